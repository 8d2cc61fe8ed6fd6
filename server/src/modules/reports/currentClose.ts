import {
  calculateVariance,
  type DayStatus,
  type DayTotals,
  getDayStatus,
} from '@dinavaravu/domain';
import type {BusinessContext} from '../../db/transaction';
import {
  calculateCurrentTotals,
  type DayClose,
  describeDaySession,
} from '../daySessions/dayClose';
import type {EntryAmount} from '../daySessions/records';

/** A day's close with its changes after approval. `countedCash` and `variance` are null while it is open. */
export type CurrentClose = DayTotals & {
  status: DayStatus;
  countedCash: number | null;
  variance: number | null;
};

export function describeCurrentClose(
  context: BusinessContext,
  dayClose: DayClose,
  storedEntries?: EntryAmount[],
): CurrentClose {
  const session = describeDaySession(dayClose);
  const totals = calculateCurrentTotals(context, dayClose, storedEntries);
  const countedCash = session.status === 'open' ? null : session.countedCash;
  return {
    ...totals,
    status: getDayStatus(session),
    countedCash,
    variance:
      countedCash === null
        ? null
        : calculateVariance(countedCash, totals.expectedCash),
  };
}
