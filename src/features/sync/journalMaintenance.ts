import {isIncluded} from '../../store/cache';
import type {AppThunk} from '../../store/createStore';
import {
  isRolledBack,
  type OutboxItem,
  resetDelivery,
} from '../../store/outboxItem';
import {raiseLastSequence, setItems} from '../../store/outboxSlice';
import type {Journal, JournalFile} from '../../store/persistence/journal';
import {selectOutboxItem, selectOutboxItems} from '../outbox/selectors';
import {copyToJournal, deleteItems, storeItems} from '../outbox/thunks';
import {selectBusinessDate} from './selectors';

async function readItems(
  journal: Journal,
  files: JournalFile[],
): Promise<OutboxItem[]> {
  const items = await Promise.all(files.map(journal.readItem));
  return items.filter(item => item !== null);
}

/** At launch, restores the items that an MMKV rollback removed from the outbox or from the cache. */
export const recoverOutbox =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {journal}) => {
    const files = await journal.listFiles();
    const state = getState();
    const inclusion = state.cache?.inclusion;
    const lostFiles = files.filter(
      ({sequence, archivedDate}) =>
        !selectOutboxItem(state, sequence) &&
        (archivedDate === null ||
          (inclusion && !isIncluded(inclusion, sequence))),
    );
    // Their files stay, so they need no MMKV write, which a full disk would refuse.
    dispatch(
      setItems((await readItems(journal, lostFiles)).map(resetDelivery)),
    );

    const journalSequences = new Set(files.map(file => file.sequence));
    dispatch(
      raiseLastSequence(
        Math.max(inclusion?.lastSequence ?? 0, ...journalSequences),
      ),
    );
    for (const item of selectOutboxItems(state)) {
      if (!journalSequences.has(item.sequence)) {
        dispatch(copyToJournal(item));
      }
    }
  };

/** After a server restore, queues every retained item again. The server ignores those that it has. */
export const replayJournal =
  (serverEpoch: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, {journal, storage}) => {
    const files = await journal.listFiles();
    const archivedItems = await readItems(
      journal,
      files.filter(file => !selectOutboxItem(getState(), file.sequence)),
    );
    const currentItems = selectOutboxItems(getState()).filter(
      item => !isRolledBack(item),
    );
    dispatch(
      storeItems([...archivedItems, ...currentItems].map(resetDelivery)),
    );
    storage.serverEpoch.write(serverEpoch);
  };

/** Moves out of the outbox each item that the cache contains and whose photo is uploaded. */
export const archiveCompletedItems =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {journal}) => {
    const state = getState();
    const completedItems = selectOutboxItems(state).filter(
      ({syncState, sequence, photo}) =>
        syncState === 'synced' &&
        isIncluded(state.cache?.inclusion, sequence) &&
        (!photo || photo.syncState === 'synced'),
    );
    await Promise.all(
      completedItems.map(item =>
        journal.archiveItem(item, selectBusinessDate(state)),
      ),
    );
    dispatch(deleteItems(completedItems));
  };
