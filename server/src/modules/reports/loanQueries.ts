import {getDateStartMs} from '@dinavaravu/domain';
import {and, eq, gte, isNull, lte, or, sql} from 'drizzle-orm';
import {adjustmentRepository} from '../../db/repositories';
import {adjustments, entries, loanAccounts} from '../../db/schema';
import {matchPlaceholders, prepareOnce} from '../../db/statements';
import type {BusinessContext} from '../../db/transaction';
import {isRunningLoan} from '../loanAccounts/queries';
import type {ReportFilter} from './schemas';

export type DatedAmount = {date: string; amount: number};

export const listLoanAdjustments = adjustmentRepository.prepareLookup(
  adjustments.loanAccountId,
);

/** Leaves out the loans that entered the app after the range, or were closed or deleted before it. */
export function listRangeLoanIds(
  {db, business}: BusinessContext,
  {from, to}: ReportFilter,
): string[] {
  const rangeStart = new Date(getDateStartMs(from)).toISOString();
  return db
    .select({id: loanAccounts.id})
    .from(loanAccounts)
    .where(
      and(
        eq(loanAccounts.businessId, business.id),
        lte(loanAccounts.createdDate, to),
        or(isRunningLoan, gte(loanAccounts.updatedAt, rangeStart)),
      ),
    )
    .all()
    .map(({id}) => id);
}

const getPaymentsQuery = prepareOnce(db =>
  db
    .select({date: entries.date, amount: entries.amount})
    .from(entries)
    .where(
      and(
        matchPlaceholders(entries.businessId, entries.loanAccountId),
        gte(entries.date, sql.placeholder('from')),
        isNull(entries.voidedAt),
      ),
    )
    .orderBy(entries.date)
    .prepare(),
);

/** Lists the loan's entries on and after `from`, without the voided ones. */
export function listPaymentsSince(
  {db, business}: BusinessContext,
  loanAccountId: string,
  from: string,
): DatedAmount[] {
  return getPaymentsQuery(db).all({
    businessId: business.id,
    loanAccountId,
    from,
  });
}
