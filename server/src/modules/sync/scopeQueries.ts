import {
  and,
  desc,
  eq,
  inArray,
  isNull,
  isNotNull,
  lte,
  not,
  notLike,
  or,
  sql,
} from 'drizzle-orm';
import type {StaffContext} from '../../context';
import {customers, daySessions, entries} from '../../db/schema';
import {
  encodeList,
  matchAny,
  matchPlaceholders,
  prepareOnce,
  prepareSelect,
} from '../../db/statements';

const getUnapprovedSessionsQuery = prepareOnce(db =>
  db
    .select({id: daySessions.id})
    .from(daySessions)
    .where(
      and(
        matchPlaceholders(daySessions.businessId),
        inArray(daySessions.status, ['open', 'submitted']),
        // The unary plus keeps SQLite off the agent index, which spans the agent's whole history.
        sql`+${daySessions.agentId} = ${sql.placeholder('agentId')}`,
      ),
    )
    .prepare(),
);

const getLatestSessionQuery = prepareOnce(db =>
  db
    .select({id: daySessions.id})
    .from(daySessions)
    .where(
      and(
        matchPlaceholders(daySessions.businessId, daySessions.agentId),
        // A session that a wrong clock dated in the future must not hide today's.
        lte(daySessions.date, sql.placeholder('today')),
      ),
    )
    .orderBy(desc(daySessions.date))
    .prepare(),
);

const selectLineCustomers = prepareSelect({id: customers.id}, select =>
  select
    .from(customers)
    .where(
      and(
        matchPlaceholders(customers.businessId, customers.lineId),
        isNull(customers.deletedAt),
      ),
    ),
);

const getVisitedCustomersQuery = prepareOnce(db =>
  db
    .select({id: customers.id, lineId: customers.lineId})
    .from(entries)
    .innerJoin(
      customers,
      and(
        eq(customers.businessId, entries.businessId),
        eq(customers.id, entries.customerId),
      ),
    )
    // An entry on another agent's line must not widen its author's scope.
    .where(
      and(
        matchPlaceholders(entries.businessId, entries.daySessionId),
        notLike(entries.flags, '%"not_assigned"%'),
        or(
          not(matchAny(customers.lineId, sql.placeholder('lineIds'))),
          isNotNull(customers.deletedAt),
        ),
      ),
    )
    .prepare(),
);

export function listUnapprovedSessionIds({
  db,
  business,
  staff,
}: StaffContext): string[] {
  return getUnapprovedSessionsQuery(db)
    .all({businessId: business.id, agentId: staff.id})
    .map(({id}) => id);
}

export function findLatestSessionId({
  db,
  business,
  staff,
  today,
}: StaffContext): string | undefined {
  return getLatestSessionQuery(db).get({
    businessId: business.id,
    agentId: staff.id,
    today,
  })?.id;
}

export function listLineCustomerIds(
  {db, business}: StaffContext,
  lineId: string,
): string[] {
  return selectLineCustomers(db, {businessId: business.id, lineId}).map(
    ({id}) => id,
  );
}

/** Lists the session's visited customers, except those that `lineIds` already have. */
export function listVisitedCustomers(
  {db, business}: StaffContext,
  daySessionId: string,
  lineIds: string[],
): {id: string; lineId: string}[] {
  return getVisitedCustomersQuery(db).all({
    businessId: business.id,
    daySessionId,
    lineIds: encodeList(lineIds),
  });
}
