import {createSelector} from '@reduxjs/toolkit';
import {readResponse} from '../../api/readResponse';
import type {Schemas} from '../../api/types';
import type {AppThunk} from '../../store/createStore';
import {isRolledBack, type OutboxItem} from '../../store/outboxItem';
import {selectFailedItems} from '../outbox/selectors';
import {assertAcknowledged} from './delivery';

function buildFailedRecord({
  entityType,
  entityId,
  payload: content,
}: OutboxItem): Schemas['FailedRecord'] | null {
  switch (entityType) {
    case 'daySession':
    case 'entry':
    case 'expense':
    case 'cashMovement':
      return {entityType, entityId, isVoid: false, content};
    case 'void':
      return {entityType: content.recordType, entityId, isVoid: true, content};
    default:
      return null;
  }
}

/** The failed items that count in a day's totals. */
export const selectFailedRecords = createSelector([selectFailedItems], items =>
  items
    .filter(item => !isRolledBack(item))
    .flatMap(item => buildFailedRecord(item) ?? []),
);

/** Copies each failed record to the business's audit log. Rejects unless the server acknowledges them all. */
export const reportFailedRecords =
  (): AppThunk<Promise<void>> =>
  async (_dispatch, getState, {api}) => {
    for (const body of selectFailedRecords(getState())) {
      const {id} = await readResponse(api.POST('/failed-records', {body}));
      assertAcknowledged(body.entityId, id);
    }
  };
