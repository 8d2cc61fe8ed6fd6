export const LANGUAGES = ['ta', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const ROLES = ['owner', 'head', 'agent'] as const;
export type Role = (typeof ROLES)[number];

export const SUBSCRIPTION_STATUSES = ['trial', 'active', 'lapsed'] as const;
export type SubscriptionStatus = (typeof SUBSCRIPTION_STATUSES)[number];

export const SCHEDULE_TYPES = ['daily', 'weekly', 'instalment'] as const;
export type ScheduleType = (typeof SCHEDULE_TYPES)[number];

export const LOAN_STATUSES = ['active', 'closed'] as const;
export type LoanStatus = (typeof LOAN_STATUSES)[number];

export const ENTRY_KINDS = ['full', 'partial', 'above_due', 'skip'] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

export const PAYMENT_METHODS = ['cash', 'upi'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const SKIP_REASONS = [
  'customer_absent',
  'refused',
  'no_money',
  'shop_closed',
  'other',
] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

export const EXPENSE_CATEGORIES = ['fuel', 'food', 'other'] as const;
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

export const CASH_MOVEMENT_KINDS = ['cash_in', 'cash_out'] as const;
export type CashMovementKind = (typeof CASH_MOVEMENT_KINDS)[number];

export const CASH_MOVEMENT_REASONS = [
  'office_top_up',
  'handover',
  'bank_deposit',
  'other',
] as const;
export type CashMovementReason = (typeof CASH_MOVEMENT_REASONS)[number];

export const ADJUSTMENT_KINDS = ['discount', 'write_off'] as const;
export type AdjustmentKind = (typeof ADJUSTMENT_KINDS)[number];

/** A rejected session is `open` with a `rejectReason`; see `getDayStatus`. */
export const SESSION_STATUSES = ['open', 'submitted', 'approved'] as const;
export type SessionStatus = (typeof SESSION_STATUSES)[number];

export const REVIEW_DECISIONS = ['approved', 'rejected'] as const;
export type ReviewDecision = (typeof REVIEW_DECISIONS)[number];

export const MONEY_RECORD_TYPES = ['entry', 'expense', 'cashMovement'] as const;
export type MoneyRecordType = (typeof MONEY_RECORD_TYPES)[number];

export const ENTRY_FLAGS = [
  'no_location',
  'overpaid',
  'not_assigned',
  'deleted_loan',
  'after_submission',
  'after_deactivation',
  'duplicate_upi_reference',
  'duplicate_receipt',
  'proof_missing',
  'clock_skew',
  'far_from_customer',
  'mock_location',
  'duplicate_proof',
] as const;
export type EntryFlag = (typeof ENTRY_FLAGS)[number];

export const UPI_MATCH_STATUSES = [
  'matched',
  'amount_differs',
  'not_in_statement',
] as const;
export type UpiMatchStatus = (typeof UPI_MATCH_STATUSES)[number];

/** What a column of an imported file can hold, in the order of the template. */
export const IMPORT_FIELDS = [
  'line',
  'accountNumber',
  'name',
  'phone',
  'address',
  'scheduleType',
  'startDate',
  'principal',
  'totalPayable',
  'instalmentAmount',
  'openingPaidAmount',
  'balance',
] as const;
