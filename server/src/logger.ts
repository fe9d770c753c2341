import { type DestinationStream, type Logger, pino } from 'pino';

export type { Logger };

/** Keeps only these fields, because drivers attach row values and addresses to their errors. */
export function serializeError(error: Error & { code?: unknown }) {
  return { type: error.name, code: error.code, stack: error.stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
