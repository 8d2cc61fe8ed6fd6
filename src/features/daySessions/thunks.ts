import type {MoneyRecordType} from '@dinavaravu/domain';
import {AppError} from '../../api/errors';
import type {Schemas} from '../../api/types';
import type {AppThunk, RootState} from '../../store/createStore';
import {saveChange} from '../outbox/thunks';
import {selectMoneyRecord} from '../records/moneyRecordSelectors';
import {selectBusinessDate} from '../sync/selectors';
import {createTimestamp} from '../sync/time';
import {selectDaySession, selectTodaySessionId} from './selectors';

// Each thunk stores its record before it returns, or throws an AppError and stores nothing.
// A form creates the id when it opens, so a second call with that id changes nothing.

export function assertDayOpen(state: RootState, daySessionId: string): void {
  if (selectDaySession(state, daySessionId)?.status !== 'open') {
    throw new AppError(
      'day_not_open',
      `Day session ${daySessionId} is not open.`,
    );
  }
}

export const openDay =
  (openingCash: number): AppThunk =>
  (dispatch, getState) => {
    const openedAt = dispatch(createTimestamp());
    const entityId = selectTodaySessionId(getState());
    if (!selectDaySession(getState(), entityId)) {
      const payload = {
        date: selectBusinessDate(getState()),
        openingCash,
        openedAt,
      };
      dispatch(saveChange({entityType: 'daySession', entityId, payload}));
    }
  };

export const recordExpense =
  (id: string, values: Omit<Schemas['ExpenseInput'], 'recordedAt'>): AppThunk =>
  (dispatch, getState) => {
    if (!selectMoneyRecord(getState(), 'expense', id)) {
      assertDayOpen(getState(), values.daySessionId);
      const payload = {...values, recordedAt: dispatch(createTimestamp())};
      dispatch(
        saveChange(
          {entityType: 'expense', entityId: id, payload},
          values.proofKey,
        ),
      );
    }
  };

export const recordCashMovement =
  (
    id: string,
    values: Omit<Schemas['CashMovementInput'], 'recordedAt'>,
  ): AppThunk =>
  (dispatch, getState) => {
    if (!selectMoneyRecord(getState(), 'cashMovement', id)) {
      assertDayOpen(getState(), values.daySessionId);
      const payload = {...values, recordedAt: dispatch(createTimestamp())};
      dispatch(saveChange({entityType: 'cashMovement', entityId: id, payload}));
    }
  };

export const voidRecord =
  (recordType: MoneyRecordType, id: string, voidReason: string): AppThunk =>
  (dispatch, getState) => {
    const record = selectMoneyRecord(getState(), recordType, id);
    if (!record) {
      throw new AppError(
        'not_found',
        `No ${recordType} on this phone has id ${id}.`,
      );
    }
    if (!record.voidedAt) {
      const {daySessionId} = record;
      assertDayOpen(getState(), daySessionId);
      const payload = {
        recordType,
        daySessionId,
        voidReason,
        voidedAt: dispatch(createTimestamp()),
      };
      dispatch(saveChange({entityType: 'void', entityId: id, payload}));
    }
  };
