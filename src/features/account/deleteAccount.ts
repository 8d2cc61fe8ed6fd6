import {AppError} from '../../api/errors';
import {readResponse} from '../../api/readResponse';
import type {AppThunk} from '../../store/createStore';
import {selectUnsentCount} from './selectors';

/** Deletes the account on the server, then the journal and photos that a sign-out would keep. */
export const deleteAccount =
  (): AppThunk<Promise<void>> =>
  async (_dispatch, getState, {api, journal}) => {
    if (selectUnsentCount(getState()) > 0) {
      throw new AppError('sync_pending', 'The outbox has unsent items.');
    }
    await readResponse(api.DELETE('/account'));
    const files = await journal.listFiles();
    const photoKeys = await journal.listPhotoKeys();
    // The account is already deleted, so a file that cannot be removed must not prevent the sign-out.
    await Promise.allSettled([
      ...files.map(journal.deleteFile),
      ...photoKeys.map(journal.deletePhoto),
    ]);
  };
