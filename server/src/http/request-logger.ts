import type { Request, Response } from 'express';
import { pinoHttp } from 'pino-http';
import { type Logger, serializeError } from '../logger.js';

/** Logs the operation and the status. URLs and headers are omitted because they hold tokens and positions. */
export function createRequestLogger(logger: Logger) {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: {
      req: ({ id, method }: Request) => ({ id, method }),
      res: ({ statusCode, locals }: Response) => ({ statusCode, operationId: locals.operationId as unknown }),
      err: serializeError,
    },
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
  });
}
