import {
  calculateLoanBalance,
  getDateStartMs,
  RECENT_ENTRY_COUNT,
} from '@dinavaravu/domain';
import {and, desc, gte, isNull, lt, or, sql} from 'drizzle-orm';
import {loanAccountRepository} from '../../db/repositories';
import {entries, type LoanAccountRow, loanAccounts} from '../../db/schema';
import {matchPlaceholders, prepareSelect} from '../../db/statements';
import type {BusinessContext} from '../../db/transaction';
import type {LoanAccount, RecentEntry} from './schemas';

/** The columns that a loan's schedule and balance are calculated from. */
export const loanStandingColumns = {
  scheduleType: loanAccounts.scheduleType,
  intervalDays: loanAccounts.intervalDays,
  instalmentAmount: loanAccounts.instalmentAmount,
  startDate: loanAccounts.startDate,
  totalPayable: loanAccounts.totalPayable,
  closedWeekdays: loanAccounts.closedWeekdays,
  paidAmount: loanAccounts.paidAmount,
};

export const isRunningLoan = and(
  isNull(loanAccounts.deletedAt),
  lt(loanAccounts.paidAmount, loanAccounts.totalPayable),
);

/** Leaves out the loans that were closed or deleted before the timestamp `activeSince`. */
export const isRecentlyActiveLoan = or(
  isRunningLoan,
  gte(loanAccounts.updatedAt, sql.placeholder('activeSince')),
);

export function getActiveSince(date: string): string {
  return new Date(getDateStartMs(date)).toISOString();
}

export const listCustomerLoans = loanAccountRepository.prepareLookup(
  loanAccounts.customerId,
);

const selectRecentEntries = prepareSelect(
  {
    id: entries.id,
    daySessionId: entries.daySessionId,
    date: entries.date,
    kind: entries.kind,
    method: entries.method,
    skipReason: entries.skipReason,
    amount: entries.amount,
    voidedAt: entries.voidedAt,
  },
  select =>
    select
      .from(entries)
      .where(matchPlaceholders(entries.businessId, entries.loanAccountId))
      .orderBy(desc(entries.date), desc(entries.recordedAt))
      .limit(RECENT_ENTRY_COUNT),
);

/** Only the entries of `daySessionIds` carry their id. */
export function listRecentEntries(
  {db, business}: BusinessContext,
  loanAccountId: string,
  daySessionIds?: ReadonlySet<string>,
): RecentEntry[] {
  return selectRecentEntries(db, {businessId: business.id, loanAccountId}).map(
    entry => ({
      id: daySessionIds?.has(entry.daySessionId) ? entry.id : undefined,
      date: entry.date,
      kind: entry.kind,
      method: entry.method ?? undefined,
      skipReason: entry.skipReason ?? undefined,
      amount: entry.amount,
      isVoided: entry.voidedAt ? true : undefined,
    }),
  );
}

export function describeLoanAccount(
  context: BusinessContext,
  loan: LoanAccountRow,
  daySessionIds?: ReadonlySet<string>,
): LoanAccount {
  return {
    ...loan,
    ...calculateLoanBalance(loan),
    recentEntries: listRecentEntries(context, loan.id, daySessionIds),
  };
}
