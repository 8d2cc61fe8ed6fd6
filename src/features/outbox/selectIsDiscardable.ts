import type {RootState} from '../../store/createStore';
import {isRolledBack, type OutboxItem} from '../../store/outboxItem';
import {selectOutboxItems} from './selectors';

/** Returns the id of the loan, customer or line that the server needs before it can store `item`. */
function getParentId({entityType, payload}: OutboxItem): string | null {
  switch (entityType) {
    case 'entry':
      return payload.loanAccountId;
    case 'loanAccount':
      return payload.operation === 'create' ? payload.values.customerId : null;
    case 'customer':
      return payload.operation === 'create' ? payload.values.lineId : null;
    default:
      return null;
  }
}

function hasDependentEntry(items: OutboxItem[], parentId: string): boolean {
  return items.some(
    item =>
      item.syncState !== 'synced' &&
      getParentId(item) === parentId &&
      (item.entityType === 'entry' || hasDependentEntry(items, item.entityId)),
  );
}

/** A money record can never be discarded, nor can the new loan, customer or line that one needs. */
export function selectIsDiscardable(
  state: RootState,
  item: OutboxItem,
): boolean {
  if (item.entityType === 'submission') {
    return item.syncState === 'failed';
  }
  const isNeeded =
    'operation' in item.payload &&
    item.payload.operation === 'create' &&
    hasDependentEntry(selectOutboxItems(state), item.entityId);
  return isRolledBack(item) && !isNeeded;
}
