import {AppError, type ErrorCode} from '../../api/errors';
import type {Delivery} from '../../store/outboxItem';

const MAX_INTERNAL_ERROR_COUNT = 5;

/** Errors that say nothing about the item. It stays as it is, with no attempt limit. */
const RUN_ERROR_CODES: ErrorCode[] = [
  'network_error',
  'rate_limited',
  'storage_unavailable',
  'invalid_token',
  'server_restored',
];

/** Tests whether our server answered about this request. Any other error ends the run. */
export function isItemError(error: unknown): error is AppError {
  if (!(error instanceof AppError) || RUN_ERROR_CODES.includes(error.code)) {
    return false;
  }
  const {status = 400} = error.details;
  // A proxy may answer 401, 429 or 5xx in JSON that looks like ours.
  const isRefusal = status < 500 && status !== 401 && status !== 429;
  return (
    isRefusal || error.code === 'deactivated' || error.code === 'internal_error'
  );
}

/** A 2xx response counts only if it names the record, which a captive portal's cannot. */
export function assertAcknowledged(
  expectedId: string,
  responseId: unknown,
): void {
  if (responseId !== expectedId) {
    throw new AppError(
      'network_error',
      `The response does not acknowledge id ${expectedId}.`,
    );
  }
}

/** Returns the delivery state after the server's answer. `errorCode` is null for an acknowledgement. */
export function getNextDelivery(
  {attempts}: Delivery,
  errorCode: ErrorCode | null,
): Delivery {
  // After a conflict the server's record stands, and its audit log holds ours.
  if (errorCode === null || errorCode === 'immutable_conflict') {
    return {syncState: 'synced', attempts, lastError: null};
  }
  const isRetried =
    errorCode === 'internal_error' && attempts + 1 < MAX_INTERNAL_ERROR_COUNT;
  return {
    syncState: isRetried ? 'pending' : 'failed',
    attempts: attempts + 1,
    lastError: errorCode,
  };
}

/** Runs `sendRequest` and returns the resulting delivery state. Rethrows an error that ends the run. */
export async function attemptDelivery(
  delivery: Delivery,
  sendRequest: () => Promise<void>,
): Promise<Delivery> {
  try {
    await sendRequest();
    return getNextDelivery(delivery, null);
  } catch (error) {
    if (isItemError(error)) {
      return getNextDelivery(delivery, error.code);
    }
    throw error;
  }
}
