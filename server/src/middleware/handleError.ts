import type {ErrorRequestHandler} from 'express';
import {ApiError, ERROR_STATUSES} from '../errors';

// A phone retries a 503 without limit, but marks a record as failed after five 500s.
const STORAGE_ERROR_CODE_PATTERN =
  /^(SQLITE_(BUSY|LOCKED|FULL|IOERR|READONLY|CANTOPEN)|ENOSPC|EDQUOT|EROFS|EIO|EMFILE)/;

function toApiError(error: {code?: unknown; status?: number}): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (STORAGE_ERROR_CODE_PATTERN.test(String(error.code))) {
    return new ApiError(
      'storage_unavailable',
      'The database is busy or the disk is full.',
    );
  }
  // Express and its body parser mark a client's fault with a 4xx status.
  if (error.status === 413) {
    return new ApiError(
      'payload_too_large',
      'The request body exceeds the size limit.',
    );
  }
  if (error.status && error.status < 500) {
    return new ApiError(
      'invalid_request',
      'The request URL or body cannot be parsed.',
    );
  }
  return new ApiError('internal_error', 'The request failed unexpectedly.');
}

export const handleError: ErrorRequestHandler = (
  error,
  _request,
  response,
  _next,
) => {
  const apiError = toApiError(error);
  const status = ERROR_STATUSES[apiError.code];
  if (status >= 500) {
    // The request logger reports it.
    response.locals.error = {code: error.code, stack: error.stack};
  }
  if (apiError.details.retryAfterSeconds) {
    response.set('Retry-After', String(apiError.details.retryAfterSeconds));
  }
  response.status(status).json({error: apiError});
};
