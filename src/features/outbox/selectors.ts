import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {isIncluded} from '../../store/cache';
import type {RootState} from '../../store/createStore';
import {
  type EntityType,
  isRolledBack,
  type OutboxItem,
} from '../../store/outboxItem';
import {outboxAdapter} from '../../store/outboxSlice';

export const {selectAll: selectOutboxItems} = outboxAdapter.getSelectors(
  (state: RootState) => state.outbox,
);

export const selectOutboxItem = (
  state: RootState,
  sequence: number,
): OutboxItem | undefined => state.outbox.entities[sequence];

/** The items that screens apply on top of the cache. */
const selectLocalItems = createSelector(
  [selectOutboxItems, (state: RootState) => state.cache?.inclusion],
  (items, inclusion) =>
    items.filter(
      item => !isIncluded(inclusion, item.sequence) && !isRolledBack(item),
    ),
);

/** Selects the local items of `entityTypes`. The result keeps its identity while they are unchanged. */
export function createLocalItemsSelector<Type extends EntityType>(
  ...entityTypes: Type[]
): (state: RootState) => OutboxItem<Type>[] {
  const hasEntityType = (
    item: OutboxItem,
  ): item is OutboxItem & OutboxItem<Type> =>
    entityTypes.some(type => type === item.entityType);
  return createSelector(
    [selectLocalItems],
    items => items.filter(hasEntityType),
    {
      memoize: lruMemoize,
      memoizeOptions: {resultEqualityCheck: shallowEqual},
    },
  );
}

export const selectPendingItems = createSelector([selectOutboxItems], items =>
  items.filter(item => item.syncState === 'pending'),
);

export const selectFailedItems = createSelector([selectOutboxItems], items =>
  items.filter(item => item.syncState === 'failed'),
);

export const selectPendingPhotoItems = createSelector(
  [selectOutboxItems],
  items => items.filter(item => item.photo?.syncState === 'pending'),
);

export const selectFailedPhotoItems = createSelector(
  [selectOutboxItems],
  items => items.filter(item => item.photo?.syncState === 'failed'),
);

/** Counts an item and its photo separately. */
export const selectPendingCount = (state: RootState): number =>
  selectPendingItems(state).length + selectPendingPhotoItems(state).length;
