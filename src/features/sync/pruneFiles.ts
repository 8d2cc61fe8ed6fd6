import {addDays} from '@dinavaravu/domain';
import type {AppThunk, RootState} from '../../store/createStore';
import {selectOutboxItem, selectOutboxItems} from '../outbox/selectors';
import {selectBusinessDate} from './selectors';

const RETENTION_DAYS = 7;

const isExpired = (state: RootState, date: string): boolean =>
  date < addDays(selectBusinessDate(state), -RETENTION_DAYS);

/** Deletes the files and photos of items that left the outbox more than 7 days ago. */
export const pruneJournal =
  (): AppThunk<Promise<void>> =>
  async (_dispatch, getState, {journal}) => {
    for (const file of await journal.listFiles()) {
      const {archivedDate, sequence, photoKey} = file;
      if (
        archivedDate &&
        isExpired(getState(), archivedDate) &&
        !selectOutboxItem(getState(), sequence)
      ) {
        if (photoKey) {
          await journal.deletePhoto(photoKey);
        }
        await journal.deleteFile(file);
      }
    }
  };

/** Deletes retaken and abandoned photos. An open form or a draft may hold one, so each gets 7 days. */
export const pruneUnusedPhotos =
  (): AppThunk<Promise<void>> =>
  async (_dispatch, getState, {journal, storage}) => {
    const photoKeys = await journal.listPhotoKeys();
    const files = await journal.listFiles();
    const state = getState();
    const usedKeys = new Set([
      ...files.map(file => file.photoKey),
      ...selectOutboxItems(state).map(item => item.photo?.key),
    ]);
    const previousDates = storage.unusedPhotoDates.read();
    const unusedDates: Record<string, string> = {};
    for (const photoKey of photoKeys.filter(key => !usedKeys.has(key))) {
      const unusedDate = previousDates?.[photoKey] ?? selectBusinessDate(state);
      if (isExpired(state, unusedDate)) {
        await journal.deletePhoto(photoKey);
      } else {
        unusedDates[photoKey] = unusedDate;
      }
    }
    storage.unusedPhotoDates.write(unusedDates);
  };
