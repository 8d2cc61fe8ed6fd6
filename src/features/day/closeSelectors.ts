import type {RootState} from '../../store/createStore';
import {selectTodaySessionId} from '../daySessions/selectors';
import {selectSessionFailedItems} from '../daySessions/submitDay';
import {selectRoute} from '../route/routeSelectors';
import {isVisitNeeded} from '../route/routeStop';

/** Returns null for an earlier day, whose route the phone no longer has. */
export function selectUnvisitedCount(
  state: RootState,
  daySessionId: string,
): number | null {
  if (daySessionId !== selectTodaySessionId(state)) {
    return null;
  }
  const {stops, visitedCount} = selectRoute(state);
  return stops.length - visitedCount;
}

/** Counts today's unvisited customers who have nothing due. They stay pending on a finished route. */
export const selectNotDueCount = (state: RootState): number =>
  selectRoute(state).stops.filter(
    ({status, loans}) => status === 'pending' && !loans.some(isVisitNeeded),
  ).length;

export const selectFailedRecordCount = (
  state: RootState,
  daySessionId: string,
): number => selectSessionFailedItems(state, daySessionId).length;
