import {createApiClient, TRANSFER_TIMEOUT_MS} from '../../api/createApiClient';
import {replaceCache} from '../../store/cacheSlice';
import {
  type AppStore,
  type AppThunk,
  createStore,
  type Credentials,
  type RootState,
  type StoreServices,
  type ThunkContext,
} from '../../store/createStore';
import {isRolledBack} from '../../store/outboxItem';
import {setItems} from '../../store/outboxSlice';
import {createJournal} from '../../store/persistence/journal';
import {openStaffStorage} from '../../store/persistence/staffStorage';
import {updateSyncStatus} from '../../store/syncSlice';
import {selectFailedItems, selectPendingCount} from '../outbox/selectors';
import {createRetryLoop, type RetryLoop} from '../sync/createRetryLoop';
import {recoverOutbox} from '../sync/journalMaintenance';
import {runSync} from '../sync/runSync';
import {refreshClockStatus} from '../sync/time';
import {uploadPhotos} from '../sync/uploadPhotos';

export type AccessEndCause =
  'invalid_token' | 'deactivated' | 'deactivated_unsent';

/** Everything that belongs to one signed-in staff member. Two people on one phone share none of it. */
export type Workspace = ThunkContext & {
  store: AppStore;
  /** Runs both loops now and keeps their timers running. Resolves when both runs have ended. */
  resumeSync(): Promise<unknown>;
  pauseSync(): void;
  close(): void;
};

const loadStoredState =
  (): AppThunk<Promise<void>> =>
  (dispatch, _getState, {storage, credentials}) => {
    const cache = storage.cache.read();
    if (cache) {
      dispatch(replaceCache(cache));
    }
    dispatch(
      updateSyncStatus({
        staffId: credentials.staffId,
        contact: storage.contact.read(),
      }),
    );
    dispatch(refreshClockStatus());
    dispatch(setItems(storage.readItems()));
    return dispatch(recoverOutbox());
  };

/** A deactivated staff member stays signed in until their outbox and photos are sent. */
function getAccessEndCause(state: RootState): AccessEndCause | null {
  if (state.sync.runError === 'invalid_token') {
    return 'invalid_token';
  }
  if (!state.sync.isDeactivated || selectPendingCount(state) > 0) {
    return null;
  }
  return selectFailedItems(state).every(isRolledBack)
    ? 'deactivated'
    : 'deactivated_unsent';
}

/** Loads a staff member's data from the device, with no network request. Sync starts with `resumeSync`. */
export async function openWorkspace(
  services: StoreServices,
  credentials: Credentials,
  onAccessEnd: (cause: AccessEndCause) => void,
): Promise<Workspace> {
  const {token, businessId, staffId} = credentials;
  const staffKey = `${businessId}.${staffId}`;
  let isClosed = false;

  const createLoop = (task: AppThunk<Promise<void>>): RetryLoop =>
    createRetryLoop(services.clock, async () => {
      if (!isClosed) {
        await store.dispatch(task).finally(checkAccess);
      }
    });
  const syncLoop = createLoop(runSync());
  const photoLoop = createLoop(uploadPhotos());

  const context: ThunkContext = {
    services,
    credentials,
    api: createApiClient(services, {token}),
    transferApi: createApiClient(services, {
      token,
      timeoutMs: TRANSFER_TIMEOUT_MS,
    }),
    storage: openStaffStorage(services.storage, staffKey),
    journal: createJournal(services.files, staffKey),
    requestSync() {
      photoLoop.requestRun();
      return syncLoop.requestRun();
    },
  };
  const store = createStore(context);

  function checkAccess(): void {
    const cause = getAccessEndCause(store.getState());
    if (cause && !isClosed) {
      onAccessEnd(cause);
    }
  }

  function pauseSync(): void {
    syncLoop.pause();
    photoLoop.pause();
  }

  await store.dispatch(loadStoredState());
  return {
    ...context,
    store,
    pauseSync,
    resumeSync: () => Promise.all([syncLoop.resume(), photoLoop.resume()]),
    close() {
      isClosed = true;
      pauseSync();
      context.storage.close();
    },
  };
}
