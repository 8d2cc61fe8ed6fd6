import {and, eq, getTableColumns, isNull, lte, sql} from 'drizzle-orm';
import {
  customers,
  entries,
  type EntryRow,
  type LoanAccountRow,
  loanAccounts,
} from '../../db/schema';
import {matchPlaceholders, prepareOnce} from '../../db/statements';
import type {BusinessContext} from '../../db/transaction';

export type RouteLoan = LoanAccountRow & {lineId: string};

const getRouteLoansQuery = prepareOnce(db =>
  db
    .select({...getTableColumns(loanAccounts), lineId: customers.lineId})
    .from(loanAccounts)
    .innerJoin(
      customers,
      and(
        eq(customers.businessId, loanAccounts.businessId),
        eq(customers.id, loanAccounts.customerId),
      ),
    )
    .where(
      and(
        matchPlaceholders(loanAccounts.businessId, loanAccounts.customerId),
        lte(loanAccounts.createdDate, sql.placeholder('date')),
      ),
    )
    .prepare(),
);

const getLoanDateEntriesQuery = prepareOnce(db =>
  db
    .select({kind: entries.kind, amount: entries.amount})
    .from(entries)
    .where(
      and(
        matchPlaceholders(
          entries.businessId,
          entries.loanAccountId,
          entries.date,
        ),
        isNull(entries.voidedAt),
      ),
    )
    .prepare(),
);

/** Lists the customer's loans that existed on `date`, closed and deleted ones included. */
export function listRouteLoans(
  {db, business}: BusinessContext,
  customerId: string,
  date: string,
): RouteLoan[] {
  return getRouteLoansQuery(db).all({
    businessId: business.id,
    customerId,
    date,
  });
}

/** Lists the entries of every agent, without the voided ones. */
export function listLoanDateEntries(
  {db, business}: BusinessContext,
  loanAccountId: string,
  date: string,
): Pick<EntryRow, 'kind' | 'amount'>[] {
  return getLoanDateEntriesQuery(db).all({
    businessId: business.id,
    loanAccountId,
    date,
  });
}
