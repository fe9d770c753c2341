import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';

import { setApiUrl } from '@/api/client';

/**
 * A proxy in front of the test server. `getFault(request)` returns undefined to forward the request, a status
 * to answer in the server's place, 'lostRequest' or 'lostResponse'. It may be asynchronous.
 */
export async function startFaultProxy() {
  const server = createServer(async (request, response) => {
    const fault = await proxy.getFault(request);
    if (fault === 'lostRequest') return request.socket.destroy();
    if (typeof fault === 'number') return request.resume().on('end', () => response.writeHead(fault).end());
    const options = { method: request.method, headers: request.headers, agent: false };
    const upstream = sendRequest(process.env.TEST_API_URL + request.url, options, (upstreamResponse) => {
      if (fault === 'lostResponse')
        return upstreamResponse.resume().on('end', () => request.socket.destroy());
      upstreamResponse.pipe(response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers));
    });
    request.pipe(upstream.on('error', () => request.socket.destroy()));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const proxy = {
    url: `http://127.0.0.1:${server.address().port}`,
    getFault: (_request) => undefined,
    close: () => server.close().closeAllConnections(),
  };
  return proxy;
}

const injectedProxies = [];

// A listening proxy would keep the Jest worker alive.
afterEach(() => injectedProxies.splice(0).forEach((proxy) => proxy.close()));

/** Until the test ends, sends the app's requests through a proxy that answers the first one of `method` with `fault`. */
export async function injectFault(method, fault) {
  const proxy = await startFaultProxy();
  proxy.getFault = (request) => {
    if (request.method !== method) return undefined;
    proxy.getFault = () => undefined;
    return fault;
  };
  setApiUrl(proxy.url);
  injectedProxies.push(proxy);
}
