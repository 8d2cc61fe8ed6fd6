import {
  buildDaySessionId,
  calculateDayTotals,
  type DayStatus,
  type DayTotals,
  getDayStatus,
} from '@dinavaravu/domain';
import {createSelector} from '@reduxjs/toolkit';
import type {Schemas} from '../../api/types';
import type {RootState} from '../../store/createStore';
import type {OutboxItem} from '../../store/outboxItem';
import {indexById} from '../../utils/records';
import {createLocalItemsSelector} from '../outbox/selectors';
import {selectCache} from '../records/cacheSelectors';
import {
  type CashMovement,
  type Entry,
  type Expense,
  listSessionRecords,
  selectCashMovements,
  selectEntries,
  selectExpenses,
} from '../records/moneyRecordSelectors';

type DaySession = Schemas['DaySession'];

function createSession(
  {entityId, payload}: OutboxItem<'daySession'>,
  agentId: string,
): DaySession {
  return {
    ...payload,
    id: entityId,
    agentId,
    status: 'open',
    submissionId: null,
    submittedAt: null,
    countedCash: null,
    varianceNote: null,
    reviewedBy: null,
    rejectReason: null,
    approvedTotals: null,
  };
}

function applySubmission(
  session: DaySession,
  {entityId, createdAt, payload}: OutboxItem<'submission'>,
): DaySession {
  if (session.status === 'approved' || session.submissionId === entityId) {
    return session;
  }
  return {
    ...session,
    status: 'submitted',
    submissionId: entityId,
    submittedAt: createdAt,
    openingCash: payload.openingCash ?? session.openingCash,
    countedCash: payload.countedCash,
    varianceNote: payload.varianceNote ?? null,
    reviewedBy: null,
    rejectReason: null,
  };
}

const selectSubmissionItems = createLocalItemsSelector('submission');

/** The signed-in staff member's unapproved and latest sessions, newest first. */
export const selectDaySessions = createSelector(
  [
    (state: RootState) => selectCache(state).daySessions,
    createLocalItemsSelector('daySession'),
    selectSubmissionItems,
    (state: RootState) => state.sync.staffId,
  ],
  (cachedSessions, sessionItems, submissionItems, staffId) => {
    // A pulled session comes last and wins: the first opening cash stands.
    const sessionsById = indexById([
      ...sessionItems.map(item => createSession(item, staffId)),
      ...cachedSessions,
    ]);
    for (const item of submissionItems) {
      const session = sessionsById.get(item.payload.daySessionId);
      // A failed submission leaves the day open, as it is on the server.
      if (session && item.syncState !== 'failed') {
        sessionsById.set(session.id, applySubmission(session, item));
      }
    }
    return [...sessionsById.values()].sort((first, second) =>
      second.date.localeCompare(first.date),
    );
  },
);

export const selectTodaySessionId = ({sync}: RootState): string =>
  buildDaySessionId(sync.staffId, sync.businessDate);

export const selectDaySession = (
  state: RootState,
  daySessionId: string,
): DaySession | undefined =>
  selectDaySessions(state).find(session => session.id === daySessionId);

export const selectTodayStatus = (state: RootState): DayStatus =>
  getDayStatus(selectDaySession(state, selectTodaySessionId(state)));

/** The pending submission that closed the day on this phone, or the failed one that left it open. */
export function selectUnsentSubmission(
  state: RootState,
  daySessionId: string,
): OutboxItem<'submission'> | undefined {
  const latestItem = selectSubmissionItems(state)
    .filter(item => item.payload.daySessionId === daySessionId)
    .pop();
  const status = selectDaySession(state, daySessionId)?.status;
  const isUnsent =
    (latestItem?.syncState === 'pending' && status === 'submitted') ||
    (latestItem?.syncState === 'failed' && status === 'open');
  return isUnsent ? latestItem : undefined;
}

export type Day = {
  session: DaySession;
  entries: Entry[];
  expenses: Expense[];
  cashMovements: CashMovement[];
  totals: DayTotals;
};

/** Selects a session with its records and current totals, or null if it has not been opened. */
export const selectDay = createSelector(
  [selectDaySession, selectEntries, selectExpenses, selectCashMovements],
  (session, entries, expenses, cashMovements): Day | null => {
    if (!session) {
      return null;
    }
    const records = {
      entries: listSessionRecords(entries, session.id),
      expenses: listSessionRecords(expenses, session.id),
      cashMovements: listSessionRecords(cashMovements, session.id),
    };
    return {
      session,
      ...records,
      totals: calculateDayTotals(session.openingCash, records),
    };
  },
);
