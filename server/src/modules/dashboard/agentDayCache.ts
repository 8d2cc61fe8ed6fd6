import type {StaffContext} from '../../context';
import {prepareOnce} from '../../db/statements';
import {type AgentDay, calculateAgentDay, type Collector} from './agentDay';
import {readCustomerVersion, readRouteChanges} from './changeQueries';

type CachedDay = {day: AgentDay; cacheKey: string; customerVersion: string};
type CollectorDay = Collector & CachedDay;
type Snapshot = {changeSequence: number; days: CollectorDay[]};

const getSnapshotsByBusinessId = prepareOnce(() => new Map<string, Snapshot>());

/** Covers every input of an `AgentDay` except customers, loans and entries. */
function buildCacheKey(
  {business, today}: StaffContext,
  {lineIds, session}: Collector,
): string {
  return JSON.stringify([
    today,
    lineIds,
    business.settingsSequence,
    session?.changeSequence,
  ]);
}

/**
 * Adds each collector's day. A route's target needs the schedule of each of its loans, so a poll
 * recalculates only the routes that changed since the last one.
 */
export function loadCollectorDays(
  context: StaffContext,
  collectors: Collector[],
): CollectorDay[] {
  const {db, business} = context;
  const snapshots = getSnapshotsByBusinessId(db);
  const {changeSequence} = business;
  const snapshot = snapshots.get(business.id) ?? {changeSequence, days: []};
  const changes = readRouteChanges(context, snapshot.changeSequence);

  const isCurrent = (cached: CachedDay, collector: Collector): boolean =>
    cached.cacheKey === buildCacheKey(context, collector) &&
    !changes.agentIds.has(collector.member.id) &&
    !cached.day.lines.some(({lineId}) => changes.lineIds.has(lineId)) &&
    (!changes.hasChangedCustomer ||
      cached.customerVersion === readCustomerVersion(context, collector));

  const days = collectors.map(collector => {
    const cached = snapshot.days.find(
      ({member}) => member.id === collector.member.id,
    );
    if (cached && isCurrent(cached, collector)) {
      return {...cached, ...collector};
    }
    return {
      ...collector,
      day: calculateAgentDay(context, collector),
      cacheKey: buildCacheKey(context, collector),
      customerVersion: readCustomerVersion(context, collector),
    };
  });
  snapshots.set(business.id, {changeSequence, days});
  return days;
}
