import type {FailedItem} from '@dinavaravu/domain';
import {AppError} from '../../api/errors';
import type {Schemas} from '../../api/types';
import type {AppThunk, RootState} from '../../store/createStore';
import {
  isFieldRecord,
  isRolledBack,
  type OutboxItem,
} from '../../store/outboxItem';
import {createId} from '../../utils/createId';
import {selectFailedItems, selectPendingItems} from '../outbox/selectors';
import {saveChange} from '../outbox/thunks';
import {selectMoneyRecord} from '../records/moneyRecordSelectors';
import {assertDayOpen} from './thunks';

/** Only pending records block a close. Failed ones are listed in it, and photos upload separately. */
export const selectIsSubmitBlocked = (state: RootState): boolean =>
  selectPendingItems(state).some(isFieldRecord);

function describeFailedItem(
  state: RootState,
  item: OutboxItem,
): FailedItem | null {
  const reference = {id: item.entityId, errorCode: item.lastError};
  switch (item.entityType) {
    case 'entry': {
      const {amount, method, receiptNo} = item.payload;
      return {
        ...reference,
        entityType: 'entry',
        amount,
        method,
        description: receiptNo,
      };
    }
    case 'expense':
      return {
        ...reference,
        entityType: 'expense',
        amount: item.payload.amount,
        description: item.payload.note,
      };
    case 'cashMovement': {
      const {amount, kind, note} = item.payload;
      return {
        ...reference,
        entityType: 'cashMovement',
        amount,
        kind,
        description: note,
      };
    }
    case 'void': {
      const record = selectMoneyRecord(
        state,
        item.payload.recordType,
        item.entityId,
      );
      return {
        ...reference,
        entityType: 'void',
        amount: record?.amount ?? 0,
        description: item.payload.voidReason,
      };
    }
    default:
      return null;
  }
}

/** The records of a day that the server refused and that still count in its totals. */
export function selectSessionFailedItems(
  state: RootState,
  daySessionId: string,
): FailedItem[] {
  return selectFailedItems(state)
    .filter(
      item =>
        !isRolledBack(item) &&
        'daySessionId' in item.payload &&
        item.payload.daySessionId === daySessionId,
    )
    .flatMap(item => describeFailedItem(state, item) ?? []);
}

export const submitDay =
  (values: Omit<Schemas['SubmissionInput'], 'failedItems'>): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    assertDayOpen(state, values.daySessionId);
    if (selectIsSubmitBlocked(state)) {
      throw new AppError(
        'sync_pending',
        'The outbox has pending field records.',
      );
    }
    const failedItems = selectSessionFailedItems(state, values.daySessionId);
    dispatch(
      saveChange({
        entityType: 'submission',
        entityId: createId(),
        payload: {...values, failedItems},
      }),
    );
  };
