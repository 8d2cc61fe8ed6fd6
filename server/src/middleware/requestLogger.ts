import type {RequestHandler} from 'express';
import type {Logger} from 'pino';
import {pinoHttp} from 'pino-http';

/** Logs the method, path and status only. Headers, queries and bodies hold tokens and customer data. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    customLogLevel: (_request, response) =>
      response.statusCode >= 500 ? 'error' : 'info',
    serializers: {
      req: request => ({method: request.method, path: request.path}),
      res: response => ({status: response.statusCode}),
      err: error => ({code: error.code, stack: error.stack}),
    },
  });
}
