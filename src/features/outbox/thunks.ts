import {AppError} from '../../api/errors';
import type {AppThunk} from '../../store/createStore';
import {
  type Change,
  type OutboxItem,
  PENDING_DELIVERY,
} from '../../store/outboxItem';
import {removeItems, setItems} from '../../store/outboxSlice';
import {createId} from '../../utils/createId';
import {selectReadOnlyCause} from '../sync/selectors';
import {createTimestamp} from '../sync/time';
import {selectIsDiscardable} from './selectIsDiscardable';
import {selectOutboxItem} from './selectors';

/** Writes items to storage before the store, so that a screen shows only what is stored. */
export const storeItems =
  (items: OutboxItem[]): AppThunk =>
  (dispatch, _getState, {storage}) => {
    for (const item of items) {
      storage.getItemSlot(item.sequence).write(item);
    }
    dispatch(setItems(items));
  };

/** Changes the current version of each item, which another loop may have changed during a request. */
export const updateItems =
  (
    sequences: number[],
    updateItem: (item: OutboxItem) => OutboxItem,
  ): AppThunk =>
  (dispatch, getState) => {
    const items = sequences.flatMap(
      sequence => selectOutboxItem(getState(), sequence) ?? [],
    );
    dispatch(storeItems(items.map(updateItem)));
  };

/** A save does not wait for this second copy. If the write fails, the next launch repeats it. */
export const copyToJournal =
  (item: OutboxItem): AppThunk =>
  (_dispatch, _getState, {journal}) => {
    journal.writePending(item).catch(() => undefined);
  };

/** Stores one user action as one outbox item, or throws an `AppError` and stores nothing. */
export const appendItem =
  (change: Change, photoKey?: string | null): AppThunk<OutboxItem> =>
  (dispatch, getState) => {
    const readOnlyCause = selectReadOnlyCause(getState());
    if (readOnlyCause) {
      throw new AppError(
        readOnlyCause,
        `The app is read-only: ${readOnlyCause}.`,
      );
    }
    const item: OutboxItem = {
      ...change,
      ...PENDING_DELIVERY,
      id: createId(),
      sequence: getState().outbox.lastSequence + 1,
      createdAt: dispatch(createTimestamp()),
      photo: photoKey ? {key: photoKey, ...PENDING_DELIVERY} : null,
    };
    dispatch(storeItems([item]));
    dispatch(copyToJournal(item));
    return item;
  };

/** Stores a change and starts a sync. `photoKey` names a newly taken photo that the change refers to. */
export const saveChange =
  (change: Change, photoKey?: string | null): AppThunk =>
  (dispatch, _getState, {requestSync}) => {
    dispatch(appendItem(change, photoKey));
    requestSync();
  };

export const deleteItems =
  (items: OutboxItem[]): AppThunk =>
  (dispatch, _getState, {storage}) => {
    const sequences = items.map(item => item.sequence);
    sequences.forEach(sequence => storage.getItemSlot(sequence).remove());
    dispatch(removeItems(sequences));
  };

/** Queues the failed parts of an item again: the record, its photo or both. */
export const retryItem =
  (sequence: number): AppThunk<Promise<void>> =>
  (dispatch, _getState, {requestSync}) => {
    dispatch(
      updateItems([sequence], item => ({
        ...item,
        ...(item.syncState === 'failed' && PENDING_DELIVERY),
        photo:
          item.photo?.syncState === 'failed'
            ? {...item.photo, ...PENDING_DELIVERY}
            : item.photo,
      })),
    );
    return requestSync();
  };

export const discardItem =
  (item: OutboxItem): AppThunk<Promise<void>> =>
  async (dispatch, getState, {journal}) => {
    if (!selectIsDiscardable(getState(), item)) {
      throw new Error(`Outbox item ${item.sequence} is not discardable.`);
    }
    await journal.deletePending(item);
    dispatch(deleteItems([item]));
  };

/** Stops uploading a photo that is missing or corrupt. The reviewer sees its entry flagged. */
export const discardPhoto = (sequence: number): AppThunk =>
  updateItems([sequence], item =>
    item.photo?.syncState === 'failed' ? {...item, photo: null} : item,
  );
