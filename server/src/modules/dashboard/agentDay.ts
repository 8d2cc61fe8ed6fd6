import {excludeVoided, getCoordinates, getDayStatus} from '@dinavaravu/domain';
import type {StaffContext} from '../../context';
import {customerRepository} from '../../db/repositories';
import type {DaySessionRow, StaffRow} from '../../db/schema';
import {
  calculateCurrentTotals,
  describeDaySession,
  loadDayClose,
} from '../daySessions/dayClose';
import {calculateLineProgress, type LineProgress} from './routeProgress';
import {listSessionVisits, type SessionVisit} from './routeQueries';
import type {AgentProgress} from './schemas';

/** A staff member with today's lines and session. */
export type Collector = {
  member: StaffRow;
  lineIds: string[];
  session: DaySessionRow | undefined;
};

export type AgentDay = Pick<
  AgentProgress,
  | 'dayStatus'
  | 'cashCollected'
  | 'upiCollected'
  | 'noLocationCount'
  | 'lastPosition'
> & {lines: LineProgress[]};

function findLastPosition(
  context: StaffContext,
  entries: SessionVisit[],
): AgentProgress['lastPosition'] {
  const entry = entries
    .filter(getCoordinates)
    .sort((first, second) => first.recordedAt.localeCompare(second.recordedAt))
    .at(-1);
  const coordinates = entry && getCoordinates(entry);
  if (!coordinates) {
    return null;
  }
  return {
    ...coordinates,
    recordedAt: entry.recordedAt,
    customerName: customerRepository.getById(context, entry.customerId).name,
  };
}

export function calculateAgentDay(
  context: StaffContext,
  {lineIds, session}: Collector,
): AgentDay {
  const sessionEntries = session ? listSessionVisits(context, session.id) : [];
  const dayClose = session && loadDayClose(context, session);
  const totals = dayClose && calculateCurrentTotals(context, dayClose);
  return {
    dayStatus: getDayStatus(dayClose && describeDaySession(dayClose)),
    cashCollected: totals?.cashCollected ?? 0,
    upiCollected: totals?.expectedUpi ?? 0,
    noLocationCount: excludeVoided(sessionEntries).filter(({flags}) =>
      flags.includes('no_location'),
    ).length,
    lastPosition: findLastPosition(context, sessionEntries),
    lines: calculateLineProgress(context, {
      date: context.today,
      lineIds,
      sessionEntries,
    }),
  };
}
