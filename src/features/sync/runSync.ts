import {AppError, getErrorCode} from '../../api/errors';
import type {AppThunk} from '../../store/createStore';
import {updateSyncStatus} from '../../store/syncSlice';
import {discardReplacedSubmissions} from './discardReplacedSubmissions';
import {archiveCompletedItems, replayJournal} from './journalMaintenance';
import {pruneJournal, pruneUnusedPhotos} from './pruneFiles';
import {pullChanges} from './pullChanges';
import {pushOutbox} from './pushOutbox';
import {refreshClockStatus} from './time';

const exchangeChanges =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {requestSync}) => {
    try {
      await dispatch(discardReplacedSubmissions());
      await dispatch(pushOutbox());
      // A replayed submission can fail in the run that takes its replacement out of the outbox.
      await dispatch(discardReplacedSubmissions());
      const {isFullSnapshot} = await dispatch(pullChanges());
      await dispatch(archiveCompletedItems());
      // The first pull of each day is a full snapshot.
      if (isFullSnapshot) {
        await dispatch(pruneJournal());
        await dispatch(pruneUnusedPhotos());
      }
    } catch (error) {
      const restoredEpoch =
        error instanceof AppError && error.details.serverEpoch;
      if (!restoredEpoch) {
        throw error;
      }
      await dispatch(replayJournal(restoredEpoch));
      // Not awaited: the new run starts when this one has ended.
      requestSync();
    }
  };

/** One sync run: push, then pull. Rejects if it ends early. The caller starts one run at a time. */
export const runSync = (): AppThunk<Promise<void>> => async dispatch => {
  dispatch(refreshClockStatus());
  dispatch(updateSyncStatus({isRunning: true}));
  try {
    await dispatch(exchangeChanges());
    dispatch(updateSyncStatus({isRunning: false, runError: null}));
  } catch (error) {
    const runError = getErrorCode(error);
    dispatch(
      updateSyncStatus({
        isRunning: false,
        runError,
        ...(runError === 'deactivated' && {isDeactivated: true}),
      }),
    );
    throw error;
  }
};
