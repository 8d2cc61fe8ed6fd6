import type {RootState} from '../../store/createStore';
import {selectDaySession, selectTodaySessionId} from '../daySessions/selectors';
import {selectReadOnlyCause} from '../sync/selectors';

/** Tests whether entries can be recorded and voided in a session. */
export const selectIsDayEditable = (
  state: RootState,
  daySessionId: string,
): boolean =>
  selectDaySession(state, daySessionId)?.status === 'open' &&
  !selectReadOnlyCause(state);

/** Only today can be opened, so a visit to an unopened day moves to today when midnight passes. */
export const selectVisitSessionId = (
  state: RootState,
  daySessionId: string,
): string =>
  selectDaySession(state, daySessionId)?.id ?? selectTodaySessionId(state);
