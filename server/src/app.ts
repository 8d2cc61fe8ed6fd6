import {constants} from 'node:zlib';
import compression from 'compression';
import express, {type Express} from 'express';
import {xContentTypeOptions} from 'helmet';
import type {AppContext, AppDependencies} from './context';
import {getServerEpoch} from './db/serverEpoch';
import {ApiError} from './errors';
import type {Route} from './http/defineRoute';
import {mountRoute} from './http/mountRoute';
import {handleError} from './middleware/handleError';
import {mountRateLimits} from './middleware/rateLimits';
import {createRequestLogger} from './middleware/requestLogger';
import {mountPages} from './modules/pages/mountPages';
import {createSyncActivity} from './modules/sync/syncActivity';
import {routes} from './routes';

export function createAppContext(dependencies: AppDependencies): AppContext {
  return {
    ...dependencies,
    serverEpoch: getServerEpoch(dependencies.db),
    syncActivity: createSyncActivity(dependencies),
  };
}

export function createAppWithContext(
  context: AppContext,
  additionalRoutes: Route[] = [],
): Express {
  const app = express();
  app.set('trust proxy', context.config.trustProxy);
  // A phone polls 600 times a day, so responses carry only the headers that apply to an API.
  app.disable('x-powered-by');
  app.disable('etag');
  app.use(
    createRequestLogger(context.logger),
    xContentTypeOptions(),
    // Z_FILTERED skips short matches, which in UUIDs cost more than they save.
    compression({threshold: 400, strategy: constants.Z_FILTERED}),
  );
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  mountRateLimits(app, context.config.rateLimits);
  for (const route of [...routes, ...additionalRoutes]) {
    mountRoute(app, context, route);
  }
  mountPages(app, context.config);
  app.use(request => {
    throw new ApiError(
      'not_found',
      `No route matches ${request.method} ${request.path}.`,
    );
  });
  app.use(handleError);
  return app;
}

export function createApp(
  dependencies: AppDependencies,
  additionalRoutes: Route[] = [],
): Express {
  return createAppWithContext(createAppContext(dependencies), additionalRoutes);
}
