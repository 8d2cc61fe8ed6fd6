import {and, count, eq, gt, max, sql} from 'drizzle-orm';
import type {StaffContext} from '../../context';
import {customers, entries, loanAccounts} from '../../db/schema';
import {
  encodeList,
  matchAny,
  matchPlaceholders,
  prepareOnce,
} from '../../db/statements';
import type {Collector} from './agentDay';

type RouteChanges = {
  lineIds: Set<string>;
  /** The authors of today's entries on the changed loans. */
  agentIds: Set<string | null>;
  hasChangedCustomer: boolean;
};

const sinceSequence = sql.placeholder('sinceSequence');

const getChangedLoansQuery = prepareOnce(db =>
  db
    .selectDistinct({lineId: customers.lineId, agentId: entries.agentId})
    .from(loanAccounts)
    // A cross join makes SQLite start from the changed loans.
    .crossJoin(customers)
    .leftJoin(
      entries,
      and(
        matchPlaceholders(entries.businessId, entries.date),
        eq(entries.loanAccountId, loanAccounts.id),
      ),
    )
    .where(
      and(
        matchPlaceholders(loanAccounts.businessId, customers.businessId),
        gt(loanAccounts.changeSequence, sinceSequence),
        eq(customers.id, loanAccounts.customerId),
      ),
    )
    .prepare(),
);

const getChangedCustomerQuery = prepareOnce(db =>
  db
    .select({id: customers.id})
    .from(customers)
    .where(
      and(
        matchPlaceholders(customers.businessId),
        gt(customers.changeSequence, sinceSequence),
      ),
    )
    .prepare(),
);

/** Each entry, void and adjustment stamps its loan, which identifies the line and the agent. */
export function readRouteChanges(
  {db, business, today}: StaffContext,
  sequence: number,
): RouteChanges {
  const values = {
    businessId: business.id,
    date: today,
    sinceSequence: sequence,
  };
  const changedLoans = getChangedLoansQuery(db).all(values);
  return {
    lineIds: new Set(changedLoans.map(({lineId}) => lineId)),
    agentIds: new Set(changedLoans.map(({agentId}) => agentId)),
    hasChangedCustomer: getChangedCustomerQuery(db).get(values) !== undefined,
  };
}

const getCustomerVersionQueries = prepareOnce(db => {
  const version = {rowCount: count(), sequence: max(customers.changeSequence)};
  const lineCustomers = db
    .select(version)
    .from(customers)
    .where(
      and(
        matchPlaceholders(customers.businessId),
        matchAny(customers.lineId, sql.placeholder('lineIds')),
      ),
    );
  const visitedCustomers = db
    .select(version)
    .from(entries)
    .crossJoin(customers)
    .where(
      and(
        matchPlaceholders(
          entries.businessId,
          entries.daySessionId,
          customers.businessId,
        ),
        eq(customers.id, entries.customerId),
      ),
    );
  return [lineCustomers.prepare(), visitedCustomers.prepare()];
});

/** Changes when a customer of the collector's lines or entries is added, edited or moved away. */
export function readCustomerVersion(
  {db, business}: StaffContext,
  {lineIds, session}: Collector,
): string {
  const values = {
    businessId: business.id,
    lineIds: encodeList(lineIds),
    daySessionId: session?.id ?? null,
  };
  return JSON.stringify(
    getCustomerVersionQueries(db).map(query => query.get(values)),
  );
}
