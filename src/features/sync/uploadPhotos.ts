import {AppError} from '../../api/errors';
import {readResponse} from '../../api/readResponse';
import {createUploadOptions} from '../../api/createUploadOptions';
import type {AppThunk, ThunkContext} from '../../store/createStore';
import {selectPendingPhotoItems} from '../outbox/selectors';
import {updateItems} from '../outbox/thunks';
import {assertAcknowledged, attemptDelivery} from './delivery';

async function sendPhoto(
  {services, journal, transferApi}: ThunkContext,
  key: string,
): Promise<void> {
  const path = journal.getPhotoPath(key);
  if (!(await services.files.hasFile(path))) {
    throw new AppError('photo_missing', `File ${path} does not exist.`);
  }
  const source = await services.files.getJpegUploadSource(path);
  const response = await readResponse(
    transferApi.POST('/media', createUploadOptions(source, {key})),
  );
  assertAcknowledged(key, response.key);
}

/** Uploads pending photos, oldest first. It runs beside the sync loop, so a photo delays no record. */
export const uploadPhotos =
  (): AppThunk<Promise<void>> => async (dispatch, getState, context) => {
    for (const {sequence, photo} of selectPendingPhotoItems(getState())) {
      if (!photo) {
        continue;
      }
      const delivery = await attemptDelivery(photo, () =>
        sendPhoto(context, photo.key),
      );
      // A replay during the upload replaces `photo`; the restored server may lack the file, so it stays pending.
      dispatch(
        updateItems([sequence], item =>
          item.photo === photo
            ? {...item, photo: {...photo, ...delivery}}
            : item,
        ),
      );
      if (delivery.syncState === 'pending') {
        throw new AppError(
          'internal_error',
          `The server failed on photo ${photo.key}.`,
        );
      }
    }
  };
