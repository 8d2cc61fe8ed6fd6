import type {ApiClient} from '../../api/createApiClient';
import {AppError} from '../../api/errors';
import {readResponse} from '../../api/readResponse';
import type {AppThunk} from '../../store/createStore';
import {selectOutboxItems} from '../outbox/selectors';
import {deleteItems} from '../outbox/thunks';
import {reportFailedRecords} from '../sync/reportFailedRecords';
import {selectBlockingCount} from './selectors';

/** A 2xx response counts only if it confirms the deletion, which a captive portal's cannot. */
export async function requestAccountDeletion(api: ApiClient): Promise<void> {
  const {isDeleted} = await readResponse(api.DELETE('/account'));
  if (!isDeleted) {
    throw new AppError('network_error', 'The response lacks isDeleted.');
  }
}

/** Deletes the outbox, journal and photos, which a sign-out would keep. */
const eraseLocalRecords =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {journal}) => {
    const files = await journal.listFiles();
    const photoKeys = await journal.listPhotoKeys();
    await Promise.allSettled([
      ...files.map(journal.deleteFile),
      ...photoKeys.map(journal.deletePhoto),
    ]);
    dispatch(deleteItems(selectOutboxItems(getState())));
  };

/** Deletes the account once the server has stored or logged each of its money records. */
export const deleteAccount =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {api, requestSync}) => {
    // The server may have been restored since the last run, and need the journal.
    await requestSync();
    const {runError} = getState().sync;
    if (runError || selectBlockingCount(getState()) > 0) {
      throw new AppError(
        runError ?? 'sync_pending',
        'The sync before the deletion did not complete.',
      );
    }
    await dispatch(reportFailedRecords());
    await requestAccountDeletion(api);
    // The account is already deleted, so a storage error must not prevent the sign-out.
    await dispatch(eraseLocalRecords()).catch(() => undefined);
  };
