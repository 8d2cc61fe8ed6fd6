import type {RequestHandler} from 'express';
import type {Logger} from 'pino';

/** Logs the method, path and status only. Headers, queries and bodies hold tokens and customer data. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return ({method, path}, response, next) => {
    const startMs = performance.now();
    response.on('close', () => {
      const {statusCode, writableEnded, locals} = response;
      logger[statusCode >= 500 ? 'error' : 'info'](
        {
          req: {method, path},
          res: {status: statusCode},
          err: locals.error,
          responseTime: Math.round(performance.now() - startMs),
        },
        writableEnded ? 'request completed' : 'request aborted',
      );
    });
    next();
  };
}
