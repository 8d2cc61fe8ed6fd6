import {and, eq, isNull, lte, sql} from 'drizzle-orm';
import {customers, entries, loanAccounts} from '../../db/schema';
import {
  encodeList,
  matchAny,
  matchPlaceholders,
  prepareSelect,
} from '../../db/statements';
import type {BusinessContext} from '../../db/transaction';
import {
  getActiveSince,
  isRecentlyActiveLoan,
  loanStandingColumns,
} from '../loanAccounts/queries';

const selectRouteLoans = prepareSelect(
  {
    id: loanAccounts.id,
    customerId: loanAccounts.customerId,
    lineId: customers.lineId,
    ...loanStandingColumns,
    deletedAt: loanAccounts.deletedAt,
  },
  select =>
    select
      .from(loanAccounts)
      .crossJoin(customers)
      .where(
        and(
          matchPlaceholders(loanAccounts.businessId),
          matchAny(loanAccounts.customerId, sql.placeholder('customerIds')),
          lte(loanAccounts.createdDate, sql.placeholder('date')),
          isRecentlyActiveLoan,
          eq(customers.businessId, loanAccounts.businessId),
          eq(customers.id, loanAccounts.customerId),
        ),
      ),
);

const selectDateEntries = prepareSelect(
  {
    loanAccountId: entries.loanAccountId,
    kind: entries.kind,
    amount: entries.amount,
  },
  select =>
    select
      .from(entries)
      .where(
        and(
          matchPlaceholders(entries.businessId, entries.date),
          matchAny(entries.loanAccountId, sql.placeholder('loanIds')),
          isNull(entries.voidedAt),
        ),
      ),
);

const selectSessionVisits = prepareSelect(
  {
    customerId: entries.customerId,
    recordedAt: entries.recordedAt,
    voidedAt: entries.voidedAt,
    flags: entries.flags,
    lat: entries.lat,
    lng: entries.lng,
  },
  select =>
    select
      .from(entries)
      .where(matchPlaceholders(entries.businessId, entries.daySessionId)),
);

export type RouteLoan = ReturnType<typeof selectRouteLoans>[number];
export type DateEntry = ReturnType<typeof selectDateEntries>[number];
export type SessionVisit = ReturnType<typeof selectSessionVisits>[number];

/** Lists the customers' loans that existed on `date`, with those closed or deleted since its start. */
export function listRouteLoans(
  {db, business}: BusinessContext,
  customerIds: Iterable<string>,
  date: string,
): RouteLoan[] {
  return selectRouteLoans(db, {
    businessId: business.id,
    customerIds: encodeList(customerIds),
    date,
    activeSince: getActiveSince(date),
  });
}

/** Lists the entries of every agent, without the voided ones. */
export function listDateEntries(
  {db, business}: BusinessContext,
  loans: RouteLoan[],
  date: string,
): DateEntry[] {
  const loanIds = encodeList(loans.map(({id}) => id));
  return selectDateEntries(db, {businessId: business.id, loanIds, date});
}

export function listSessionVisits(
  {db, business}: BusinessContext,
  daySessionId: string,
): SessionVisit[] {
  return selectSessionVisits(db, {businessId: business.id, daySessionId});
}
