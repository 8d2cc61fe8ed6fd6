import type {EntryFlag, EntryKind, PaymentMethod, SkipReason} from './enums';
import {isBlank, type RuleViolation} from './ruleViolation';

/** The number of a loan's latest entries that a phone holds offline. */
export const RECENT_ENTRY_COUNT = 5;

type EntryInput = {
  kind: EntryKind;
  amount: number;
  dueAmount: number;
  outstandingBefore: number;
  method?: PaymentMethod | null;
  upiRef?: string | null;
  skipReason?: SkipReason | null;
  skipNote?: string | null;
};

type EntryViolation = RuleViolation<
  'amount' | 'method' | 'upiRef' | 'skipReason' | 'skipNote',
  | 'amount_not_positive'
  | 'amount_above_outstanding'
  | 'amount_not_due'
  | 'amount_not_below_due'
  | 'amount_not_above_due'
  | 'method_required'
  | 'upi_reference_required'
  | 'upi_reference_invalid'
  | 'upi_reference_is_app_id'
  | 'skip_has_payment'
  | 'skip_reason_required'
  | 'note_required'
>;

type ViolationCode = EntryViolation['code'];

export function normalizeUpiReference(text: string): string {
  return text.replace(/\s/g, '').toUpperCase();
}

function checkUpiReference(text: string): ViolationCode | null {
  const reference = normalizeUpiReference(text);
  if (reference === '') {
    return 'upi_reference_required';
  }
  if (/^[A-Z0-9]{6,22}$/.test(reference)) {
    return null;
  }
  const isPhonePeId = /^T\d{22}$/.test(reference);
  const isGooglePayId = /[-_]/.test(reference) && /[A-Z]/.test(reference);
  return isPhonePeId || isGooglePayId
    ? 'upi_reference_is_app_id'
    : 'upi_reference_invalid';
}

function checkPaymentAmount({
  kind,
  amount,
  dueAmount,
  outstandingBefore,
}: EntryInput): ViolationCode | null {
  if (amount <= 0) {
    return 'amount_not_positive';
  }
  if (kind === 'partial' && amount >= dueAmount) {
    return 'amount_not_below_due';
  }
  if (amount > outstandingBefore) {
    return 'amount_above_outstanding';
  }
  if (kind === 'full' && amount !== dueAmount) {
    return 'amount_not_due';
  }
  if (kind === 'above_due' && amount <= dueAmount) {
    return 'amount_not_above_due';
  }
  return null;
}

function validatePayment(entry: EntryInput): EntryViolation[] {
  const violations: EntryViolation[] = [];
  const amountCode = checkPaymentAmount(entry);
  if (amountCode) {
    violations.push({field: 'amount', code: amountCode});
  }
  if (!entry.method) {
    violations.push({field: 'method', code: 'method_required'});
  }
  const referenceCode =
    entry.method === 'upi' && checkUpiReference(entry.upiRef ?? '');
  if (referenceCode) {
    violations.push({field: 'upiRef', code: referenceCode});
  }
  return violations;
}

function validateSkip(entry: EntryInput): EntryViolation[] {
  if (entry.amount !== 0 || entry.method) {
    return [{field: 'amount', code: 'skip_has_payment'}];
  }
  if (!entry.skipReason) {
    return [{field: 'skipReason', code: 'skip_reason_required'}];
  }
  if (entry.skipReason === 'other' && isBlank(entry.skipNote)) {
    return [{field: 'skipNote', code: 'note_required'}];
  }
  return [];
}

/** Validates an entry against the `dueAmount` and `outstandingBefore` that it carries. */
export function validateEntry(entry: EntryInput): EntryViolation[] {
  return entry.kind === 'skip' ? validateSkip(entry) : validatePayment(entry);
}

/** The phone refuses to save without a required proof; the server flags its absence. */
export function isProofRequired(
  method: PaymentMethod | null | undefined,
): boolean {
  return method === 'upi';
}

type AboveDueShortcut = {
  name: 'double' | 'triple' | 'withOverdue' | 'balance';
  amount: number;
};

/** Lists the valid preset amounts above the due amount. Of equal amounts, the last name is used. */
export function listAboveDueShortcuts(loan: {
  dueAmount: number;
  overdueAmount: number;
  outstanding: number;
}): AboveDueShortcut[] {
  const {dueAmount, overdueAmount, outstanding} = loan;
  const namesByAmount = new Map<number, AboveDueShortcut['name']>([
    [dueAmount * 2, 'double'],
    [dueAmount * 3, 'triple'],
    [dueAmount + overdueAmount, 'withOverdue'],
    [outstanding, 'balance'],
  ]);
  return [...namesByAmount]
    .map(([amount, name]) => ({name, amount}))
    .filter(({amount}) => amount > dueAmount && amount <= outstanding);
}

/** A missing GPS fix is common indoors, so `no_location` is counted and needs no check. */
export function isAlertFlag(flag: EntryFlag): boolean {
  return flag !== 'no_location';
}
