import {AppError, getErrorCode} from '../../api/errors';
import type {AppThunk} from '../../store/createStore';
import {updateSyncStatus} from '../../store/syncSlice';
import {
  archiveCompletedItems,
  pruneJournal,
  replayJournal,
} from './journalMaintenance';
import {pullChanges} from './pullChanges';
import {pushOutbox} from './pushOutbox';
import {refreshClockStatus} from './time';

const exchangeChanges = (): AppThunk<Promise<void>> => async dispatch => {
  try {
    await dispatch(pushOutbox());
    const {isFullSnapshot} = await dispatch(pullChanges());
    await dispatch(archiveCompletedItems());
    // The first pull of each day is a full snapshot.
    if (isFullSnapshot) {
      await dispatch(pruneJournal());
    }
  } catch (error) {
    const restoredEpoch =
      error instanceof AppError && error.details.serverEpoch;
    if (!restoredEpoch) {
      throw error;
    }
    await dispatch(replayJournal(restoredEpoch));
    await dispatch(exchangeChanges());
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
