import { type IncomingMessage, STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';
import { type Language, languageSchema } from '../../language.js';

export interface Handshake {
  token: string;
  language: Language;
}

/** Undefined unless the path is `/ws`. */
export function parseHandshake(request: IncomingMessage): Handshake | undefined {
  const [path, query] = (request.url ?? '').split('?');
  if (path !== '/ws') return undefined;
  const parameters = new URLSearchParams(query);
  return {
    token: parameters.get('token') ?? '',
    language: languageSchema.catch('en').parse(parameters.get('language')),
  };
}

export function refuseHandshake(stream: Duplex, status: number): void {
  stream.end(
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\nContent-Length: 0\r\n\r\n`,
    () => stream.destroy(),
  );
}
