import type {RootState} from '../../store/createStore';
import {selectTodaySessionId} from '../daySessions/selectors';
import {selectSessionFailedItems} from '../daySessions/submitDay';
import {selectRoute} from '../route/routeSelectors';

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

export const selectFailedRecordCount = (
  state: RootState,
  daySessionId: string,
): number => selectSessionFailedItems(state, daySessionId).length;
