import {and, eq, gt, max, sql} from 'drizzle-orm';
import type {StaffContext} from '../../context';
import {customers, entries, loanAccounts} from '../../db/schema';
import {matchPlaceholders, prepareOnce} from '../../db/statements';
import {type AgentDay, calculateAgentDay, type Collector} from './agentDay';

type CollectorDay = Collector & {day: AgentDay; cacheKey: string};
type Snapshot = {changeSequence: number; days: CollectorDay[]};

const getSnapshotsByBusinessId = prepareOnce(() => new Map<string, Snapshot>());

const getChangedLinesQuery = prepareOnce(db =>
  db
    .select({lineId: customers.lineId})
    .from(loanAccounts)
    // A cross join makes SQLite start from the changed loans.
    .crossJoin(customers)
    .where(
      and(
        matchPlaceholders(loanAccounts.businessId),
        gt(loanAccounts.changeSequence, sql.placeholder('changeSequence')),
        eq(customers.businessId, loanAccounts.businessId),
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
        gt(customers.changeSequence, sql.placeholder('changeSequence')),
      ),
    )
    .prepare(),
);

const getEntrySequenceQuery = prepareOnce(db =>
  db
    .select({sequence: max(entries.changeSequence)})
    .from(entries)
    .where(matchPlaceholders(entries.businessId, entries.daySessionId))
    .prepare(),
);

/** Covers every input of an `AgentDay` except customers and loans. */
function buildCacheKey(
  {db, business, today}: StaffContext,
  {lineIds, session}: Collector,
): string {
  return JSON.stringify([
    today,
    lineIds,
    business.settingsSequence,
    session?.changeSequence,
    session &&
      getEntrySequenceQuery(db).get({
        businessId: business.id,
        daySessionId: session.id,
      }),
  ]);
}

/**
 * Adds each collector's day. A route's target needs the schedule of each of its loans, so a poll
 * recalculates only the routes that changed since the last one. Each entry, void and adjustment
 * stamps its loan, which identifies the line.
 */
export function loadCollectorDays(
  context: StaffContext,
  collectors: Collector[],
): CollectorDay[] {
  const {db, business} = context;
  const snapshots = getSnapshotsByBusinessId(db);
  const {changeSequence} = business;
  const snapshot = snapshots.get(business.id) ?? {changeSequence, days: []};
  const since = {
    businessId: business.id,
    changeSequence: snapshot.changeSequence,
  };
  const changedLineIds = new Set(
    getChangedLinesQuery(db)
      .all(since)
      .map(({lineId}) => lineId),
  );
  // A changed customer may have left any line.
  const hasChangedCustomer =
    getChangedCustomerQuery(db).get(since) !== undefined;

  const days = collectors.map(collector => {
    const cacheKey = buildCacheKey(context, collector);
    const cached = snapshot.days.find(
      ({member}) => member.id === collector.member.id,
    );
    const isCurrent =
      !hasChangedCustomer &&
      cached?.cacheKey === cacheKey &&
      !cached.day.lines.some(({lineId}) => changedLineIds.has(lineId));
    const day = isCurrent ? cached.day : calculateAgentDay(context, collector);
    return {...collector, cacheKey, day};
  });
  snapshots.set(business.id, {changeSequence, days});
  return days;
}
