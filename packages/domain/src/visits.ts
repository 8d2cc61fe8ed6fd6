import type {EntryKind, LoanStatus} from './enums';

export type VisitStatus = 'pending' | 'collected' | 'skipped';

/** `entries` are one loan's entries of one day, without the voided ones. */
export function getLoanVisitStatus(
  entries: readonly {kind: EntryKind}[],
): VisitStatus {
  if (entries.length === 0) {
    return 'pending';
  }
  return entries.some(entry => entry.kind !== 'skip') ? 'collected' : 'skipped';
}

/** A customer is pending until each loan has an entry. Collected outranks skipped. */
export function getCustomerVisitStatus(
  loanStatuses: readonly VisitStatus[],
): VisitStatus {
  if (loanStatuses.includes('pending')) {
    return 'pending';
  }
  return loanStatuses.includes('collected') ? 'collected' : 'skipped';
}

/**
 * Tests whether a loan counts in a day's visits. A customer counts if any of their loans does.
 * `entries` are the loan's entries of that day, without the voided ones.
 */
export function isLoanOnRoute(
  loan: {status: LoanStatus; deletedAt?: string | null},
  entries: readonly unknown[],
): boolean {
  return entries.length > 0 || (!loan.deletedAt && loan.status === 'active');
}
