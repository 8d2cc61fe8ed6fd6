import {calculateLoanBalance, RECENT_ENTRY_COUNT} from '@dinavaravu/domain';
import {and, desc, isNull, lt} from 'drizzle-orm';
import {loanAccountRepository} from '../../db/repositories';
import {entries, type LoanAccountRow, loanAccounts} from '../../db/schema';
import {matchPlaceholders, prepareOnce} from '../../db/statements';
import type {BusinessContext} from '../../db/transaction';
import type {LoanAccount, RecentEntry} from './schemas';

export const isRunningLoan = and(
  isNull(loanAccounts.deletedAt),
  lt(loanAccounts.paidAmount, loanAccounts.totalPayable),
);

export const listCustomerLoans = loanAccountRepository.prepareLookup(
  loanAccounts.customerId,
);

const getRecentEntriesQuery = prepareOnce(db => {
  const {id, daySessionId, date, kind, method, skipReason, amount, voidedAt} =
    entries;
  return db
    .select({
      id,
      daySessionId,
      date,
      kind,
      method,
      skipReason,
      amount,
      voidedAt,
    })
    .from(entries)
    .where(matchPlaceholders(entries.businessId, entries.loanAccountId))
    .orderBy(desc(entries.date), desc(entries.recordedAt))
    .limit(RECENT_ENTRY_COUNT)
    .prepare();
});

/** Only the entries of `daySessionIds` carry their id. */
export function listRecentEntries(
  {db, business}: BusinessContext,
  loanAccountId: string,
  daySessionIds?: ReadonlySet<string>,
): RecentEntry[] {
  return getRecentEntriesQuery(db)
    .all({businessId: business.id, loanAccountId})
    .map(entry => ({
      id: daySessionIds?.has(entry.daySessionId) ? entry.id : undefined,
      date: entry.date,
      kind: entry.kind,
      method: entry.method ?? undefined,
      skipReason: entry.skipReason ?? undefined,
      amount: entry.amount,
      isVoided: entry.voidedAt ? true : undefined,
    }));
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
