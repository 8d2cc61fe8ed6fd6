import {getDateStartMs, groupBy} from '@dinavaravu/domain';
import {and, eq, gte, isNull, lte, or, sql} from 'drizzle-orm';
import {adjustmentRepository} from '../../db/repositories';
import {adjustments, customers, entries, loanAccounts} from '../../db/schema';
import {
  encodeList,
  matchAny,
  matchPlaceholders,
  prepareSelect,
} from '../../db/statements';
import type {BusinessContext} from '../../db/transaction';
import {isRunningLoan, loanStandingColumns} from '../loanAccounts/queries';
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

const loanIdsPlaceholder = sql.placeholder('loanIds');

const selectLoans = prepareSelect(
  {
    id: loanAccounts.id,
    accountNumber: loanAccounts.accountNumber,
    ...loanStandingColumns,
    createdDate: loanAccounts.createdDate,
    deletedAt: loanAccounts.deletedAt,
    lineId: customers.lineId,
    customerName: customers.name,
    phone: customers.phone,
  },
  select =>
    select
      .from(loanAccounts)
      .crossJoin(customers)
      .where(
        and(
          matchPlaceholders(loanAccounts.businessId),
          matchAny(loanAccounts.id, loanIdsPlaceholder),
          eq(customers.businessId, loanAccounts.businessId),
          eq(customers.id, loanAccounts.customerId),
        ),
      ),
);

const selectPayments = prepareSelect(
  {date: entries.date, amount: entries.amount},
  select =>
    select
      .from(entries)
      .where(
        and(
          matchPlaceholders(entries.businessId, entries.loanAccountId),
          gte(entries.date, sql.placeholder('from')),
          isNull(entries.voidedAt),
        ),
      )
      .orderBy(entries.date),
);

const listAdjustments = adjustmentRepository.prepareFilter(
  matchAny(adjustments.loanAccountId, loanIdsPlaceholder),
);

export type LoanRecords = {
  loan: ReturnType<typeof selectLoans>[number];
  payments: DatedAmount[];
  adjustments: DatedAmount[];
};

/**
 * Reads the loans of `ids` that are on the filter's line, each with its adjustments and its unvoided
 * entries since `from`. The read is synchronous, so those agree with the loan's `paidAmount`.
 */
export function listLoanRecords(
  context: BusinessContext,
  ids: string[],
  {from, lineId}: ReportFilter,
): LoanRecords[] {
  const {db} = context;
  const businessId = context.business.id;
  const loanIds = encodeList(ids);
  const adjustmentsByLoanId = groupBy(
    listAdjustments(context, {loanIds}),
    adjustment => adjustment.loanAccountId,
  );
  return selectLoans(db, {businessId, loanIds})
    .filter(loan => !lineId || loan.lineId === lineId)
    .map(loan => ({
      loan,
      payments: selectPayments(db, {businessId, loanAccountId: loan.id, from}),
      adjustments: adjustmentsByLoanId.get(loan.id) ?? [],
    }));
}
