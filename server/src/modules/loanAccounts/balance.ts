import {and, isNull, sql} from 'drizzle-orm';
import {adjustments, entries, loanAccounts} from '../../db/schema';
import {matchPlaceholders, prepareOnce} from '../../db/statements';
import {type BusinessContext, createStamp} from '../../db/transaction';

const getRecomputation = prepareOnce(db => {
  const paymentTotal = db
    .select({total: sql`coalesce(sum(${entries.amount}), 0)`})
    .from(entries)
    .where(
      and(
        matchPlaceholders(entries.businessId, entries.loanAccountId),
        isNull(entries.voidedAt),
      ),
    );
  const adjustmentTotal = db
    .select({total: sql`coalesce(sum(${adjustments.amount}), 0)`})
    .from(adjustments)
    .where(
      matchPlaceholders(adjustments.businessId, adjustments.loanAccountId),
    );
  return db
    .update(loanAccounts)
    .set({
      paidAmount: sql`${loanAccounts.openingPaidAmount} + ${paymentTotal} + ${adjustmentTotal}`,
      changeSequence: sql`${sql.placeholder('changeSequence')}`,
      updatedAt: sql`${sql.placeholder('updatedAt')}`,
    })
    .where(matchPlaceholders(loanAccounts.businessId, loanAccounts.id))
    .prepare();
});

/** Recomputes the loan's `paidAmount` from its records and stamps it. */
export function recomputeLoanBalance(
  context: BusinessContext,
  loanAccountId: string,
  stamp = createStamp(context),
): void {
  getRecomputation(context.db).run({
    ...stamp,
    businessId: context.business.id,
    id: loanAccountId,
    loanAccountId,
  });
}
