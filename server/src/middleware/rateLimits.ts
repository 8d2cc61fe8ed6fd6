import type {Express, Request, RequestHandler} from 'express';
import {
  type AugmentedRequest,
  type Options,
  rateLimit,
} from 'express-rate-limit';
import type {RateLimits} from '../config';
import {ApiError} from '../errors';

const MINUTE_MS = 60 * 1000;
const HOUR_MS = 60 * MINUTE_MS;
const MAX_AUTHORIZATION_LENGTH = 64;

function getSecondsUntilReset(request: Request): number | undefined {
  const resetTime = (request as AugmentedRequest).rateLimit?.resetTime;
  return resetTime && Math.ceil((resetTime.getTime() - Date.now()) / 1000);
}

/** Counts per client address unless `options` has a `keyGenerator`. */
function createLimiter(
  limit: number,
  windowMs: number,
  options?: Partial<Options>,
): RequestHandler {
  const message = `The limit of ${limit} requests in ${windowMs} ms is exceeded.`;
  return rateLimit({
    limit,
    windowMs,
    legacyHeaders: false,
    handler: (request, _response, next) =>
      next(
        new ApiError('rate_limited', message, {
          retryAfterSeconds: getSecondsUntilReset(request),
        }),
      ),
    ...options,
  });
}

export function mountRateLimits(app: Express, limits: RateLimits): void {
  app.post(
    '/auth/code',
    createLimiter(limits.codesPerAddressPerHour, HOUR_MS),
    createLimiter(limits.codesPerHour, HOUR_MS, {
      keyGenerator: () => 'all',
      skipFailedRequests: true,
    }),
  );
  app.post(
    '/auth/verify',
    createLimiter(limits.verificationsPerAddressPerHour, HOUR_MS),
  );
  app.use(
    createLimiter(limits.requestsPerTokenPerMinute, MINUTE_MS, {
      skip: request => !request.get('Authorization'),
      keyGenerator: request =>
        String(request.get('Authorization')).slice(0, MAX_AUTHORIZATION_LENGTH),
    }),
  );
}
