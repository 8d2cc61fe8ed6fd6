import type {Schemas} from './types';

/** Failures that the phone detects itself. */
type DeviceErrorCode =
  | 'network_error'
  | 'storage_full'
  | 'clock_invalid'
  | 'sync_pending'
  | 'photo_missing'
  | 'unexpected';

/** Each code has a translation under `errors`. */
export type ErrorCode = Schemas['ErrorCode'] | DeviceErrorCode;

type ErrorDetails = Pick<
  Schemas['Error'],
  'retryAfterSeconds' | 'serverEpoch' | 'rowNumber'
> & {
  /** The HTTP status, when our server sent the error. */
  status?: number;
};

export class AppError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'unexpected';
}
