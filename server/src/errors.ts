import type {RuleViolation} from '@dinavaravu/domain';

/** Every error code of the API, with its HTTP status. The app translates each code. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  invalid_phone: 400,
  invalid_image: 400,
  spreadsheet_unreadable: 400,
  spreadsheet_empty: 400,
  spreadsheet_old_format: 400,
  spreadsheet_encrypted: 400,
  spreadsheet_text_lost: 400,
  statement_not_recognized: 400,
  statement_row_invalid: 400,
  statement_row_shifted: 400,
  statement_dates_ambiguous: 400,
  invalid_code: 401,
  invalid_token: 401,
  deactivated: 401,
  forbidden: 403,
  owner_required: 403,
  own_close: 403,
  lapsed: 403,
  deletion_pending: 403,
  not_found: 404,
  unknown_day_session: 404,
  unknown_loan_account: 404,
  unknown_customer: 404,
  unknown_line: 404,
  unknown_staff: 404,
  import_expired: 404,
  immutable_conflict: 409,
  server_restored: 409,
  day_not_open: 409,
  already_reviewed: 409,
  totals_changed: 409,
  line_not_empty: 409,
  total_below_paid: 409,
  amount_above_outstanding: 409,
  phone_in_use: 409,
  last_owner: 409,
  staff_inactive: 409,
  payload_too_large: 413,
  spreadsheet_too_large: 413,
  spreadsheet_too_many_rows: 413,
  report_too_large: 422,
  pdf_too_large: 422,
  rate_limited: 429,
  too_many_attempts: 429,
  internal_error: 500,
  code_not_sent: 503,
  storage_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

type ErrorDetails = {
  retryAfterSeconds?: number;
  serverEpoch?: string;
  rowNumber?: number;
};

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }

  toJSON(): {code: ErrorCode; message: string} & ErrorDetails {
    return {code: this.code, message: this.message, ...this.details};
  }
}

export function assertNoViolations(violations: RuleViolation[]): void {
  if (violations.length > 0) {
    const causes = violations.map(({field, code}) => `${field}: ${code}`);
    throw new ApiError('invalid_request', causes.join('; '));
  }
}
