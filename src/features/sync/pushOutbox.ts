import {LIMITS} from '@dinavaravu/domain';
import {AppError} from '../../api/errors';
import {readResponse} from '../../api/readResponse';
import type {AppThunk, RootState} from '../../store/createStore';
import {isRolledBack, type OutboxItem} from '../../store/outboxItem';
import {updateSyncStatus} from '../../store/syncSlice';
import {selectOutboxItems} from '../outbox/selectors';
import {updateItems} from '../outbox/thunks';
import {
  assertAcknowledged,
  attemptDelivery,
  getNextDelivery,
  isItemError,
} from './delivery';
import {type RequestHeaders, sendItem} from './sendItem';

/** Lists the unsynced items in order, up to the first entry that waits for its position. */
function listSendableItems(state: RootState): OutboxItem[] {
  const firstHeldSequence = Math.min(...state.outbox.heldSequences);
  return selectOutboxItems(state).filter(
    item =>
      item.sequence < firstHeldSequence &&
      item.syncState !== 'synced' &&
      !isRolledBack(item),
  );
}

function listLeadingEntries(items: OutboxItem[]): OutboxItem<'entry'>[] {
  const entries: OutboxItem<'entry'>[] = [];
  for (const item of items.slice(0, LIMITS.bulkEntryCount)) {
    if (item.entityType !== 'entry') {
      break;
    }
    entries.push(item);
  }
  return entries;
}

const pushItem =
  (item: OutboxItem, headers: RequestHeaders): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {api}) => {
    let {replayToken} = item;
    const delivery = await attemptDelivery(item, async () => {
      const response = await sendItem(api, item, headers);
      assertAcknowledged(item.entityId, response.id);
      replayToken = response.replayToken;
    });
    dispatch(
      updateItems([item.sequence], current => ({
        ...current,
        ...delivery,
        replayToken,
      })),
    );
    if (delivery.lastError === 'lapsed') {
      dispatch(updateSyncStatus({isLapseReported: true}));
    }
    if (delivery.syncState === 'pending') {
      throw new AppError(
        'internal_error',
        `The server failed on outbox item ${item.sequence}.`,
      );
    }
  };

const pushEntries =
  (
    items: OutboxItem<'entry'>[],
    headers: RequestHeaders,
  ): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {api}) => {
    const request = api.PUT('/entries', {
      headers: {...headers, 'Content-Encoding': 'gzip'},
      body: {
        entries: items.map(item => ({id: item.entityId, ...item.payload})),
      },
    });
    const response = await readResponse(request).catch((error: unknown) =>
      isItemError(error) ? null : Promise.reject(error),
    );
    if (!response) {
      // One entry made the whole request fail. Sending them singly finds it.
      for (const item of items) {
        await dispatch(pushItem(item, headers));
      }
      return;
    }
    items.forEach((item, index) =>
      assertAcknowledged(item.entityId, response.results?.[index]?.id),
    );
    const errorCodesById = new Map(
      response.results.map(({id, error}) => [id, error?.code]),
    );
    dispatch(
      updateItems(
        items.map(item => item.sequence),
        item => ({
          ...item,
          ...getNextDelivery(item, errorCodesById.get(item.entityId) ?? null),
        }),
      ),
    );
  };

/** Sends the outbox in order. Resolves only if the server has answered for every item that was sent. */
export const pushOutbox =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {storage}) => {
    const headers = {'Server-Epoch': storage.serverEpoch.read() ?? undefined};
    const queue = listSendableItems(getState());
    while (queue[0]) {
      const entries = listLeadingEntries(queue);
      await dispatch(
        entries.length > 0
          ? pushEntries(entries, headers)
          : pushItem(queue[0], headers),
      );
      queue.splice(0, Math.max(entries.length, 1));
    }
  };
