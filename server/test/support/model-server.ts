import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

export function sendCompletion(response: ServerResponse, content: unknown) {
  const message = {
    role: 'assistant',
    content: typeof content === 'string' ? content : JSON.stringify(content),
  };
  response.setHeader('content-type', 'application/json');
  response.end(JSON.stringify({ choices: [{ index: 0, message, finish_reason: 'stop' }] }));
}

/** A local chat completions endpoint for one test. `respond` may leave a request unanswered. */
export async function startModelServer(respond: (response: ServerResponse) => void) {
  const requests: { request: IncomingMessage; response: ServerResponse; body: unknown }[] = [];
  const server = createServer(async (request, response) => {
    requests.push({ request, response, body: await json(request) });
    respond(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  return { baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`, requests };
}
