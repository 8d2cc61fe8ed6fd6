import {createSelector} from '@reduxjs/toolkit';
import type {RootState} from '../../store/createStore';
import {
  type Day,
  selectDay,
  selectDaySessions,
  selectTodaySessionId,
  selectTodayStatus,
} from '../daySessions/selectors';
import {selectBusinessDate} from '../sync/selectors';
import {
  selectIsRouteFinished,
  selectNextStop,
  selectRoute,
} from './routeSelectors';

/** Earlier days that were never submitted, or were rejected. */
export const selectUnclosedSessions = createSelector(
  [selectDaySessions, selectBusinessDate],
  (sessions, today) =>
    sessions.filter(({date, status}) => date < today && status === 'open'),
);

function selectPreviousClosedDay(state: RootState): Day | null {
  const session = selectDaySessions(state).find(
    ({date, status}) => date < selectBusinessDate(state) && status !== 'open',
  );
  return session ? selectDay(state, session.id) : null;
}

export const selectTodayOverview = createSelector(
  [
    selectTodayStatus,
    (state: RootState) => selectDay(state, selectTodaySessionId(state)),
    selectPreviousClosedDay,
    selectRoute,
    selectNextStop,
    selectIsRouteFinished,
  ],
  (status, day, previousDay, route, nextStop, isRouteFinished) => ({
    status,
    day,
    previousDay,
    route,
    nextStop,
    isRouteFinished,
  }),
);

export type TodayOverview = ReturnType<typeof selectTodayOverview>;
