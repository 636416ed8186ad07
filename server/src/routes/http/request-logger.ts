import type { Request, RequestHandler, Response } from 'express';
import { pinoHttp } from 'pino-http';
import { type Logger, serializeError } from '../../logger';

/** Logs method, path and status. Headers and query strings are omitted: they hold tokens and addresses. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: (request: Request) => ({ method: request.method, path: request.originalUrl.split('?')[0] }),
      res: (response: Response) => ({ status: response.statusCode }),
      err: serializeError,
    },
  });
}
