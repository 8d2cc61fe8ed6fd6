import type {StaffContext} from '../../context';
import {customerRepository, mediaRepository} from '../../db/repositories';
import {customers} from '../../db/schema';
import {runInTransaction} from '../../db/transaction';
import {ApiError} from '../../errors';
import {refreshProofFlags} from '../entries/proofFlags';
import {isManager} from '../staff/permissions';
import {assertInScope} from '../sync/scope';
import {getPhotoFileName, hashPhoto, type PhotoSize} from './photoFiles';
import {createThumbnail} from './thumbnail';

const listCustomersByPhotoKey = customerRepository.prepareLookup(
  customers.photoKey,
);

/** Throws if `key` names a different photo. */
function isPhotoStored(
  context: StaffContext,
  key: string,
  sha256: string,
): boolean {
  const storedPhoto = mediaRepository.findById(context, key);
  if (storedPhoto && storedPhoto.sha256 !== sha256) {
    throw new ApiError(
      'immutable_conflict',
      `key ${key} exists with a different file.`,
    );
  }
  return storedPhoto !== undefined;
}

export async function storePhoto(
  context: StaffContext,
  key: string,
  jpeg: Buffer,
): Promise<void> {
  const {db, mediaStore, business, staff} = context;
  const sha256 = hashPhoto(jpeg);
  const thumbnail = await createThumbnail(jpeg);
  if (isPhotoStored(context, key, sha256)) {
    return;
  }
  // The files are durable before the row exists, so a crash never leaves a row without them.
  await mediaStore.writeFile(
    business.id,
    getPhotoFileName(sha256, 'full'),
    jpeg,
  );
  await mediaStore.writeFile(
    business.id,
    getPhotoFileName(sha256, 'thumbnail'),
    thumbnail,
  );
  runInTransaction(db, () => {
    // A concurrent request may have stored the key while the files were written.
    if (!isPhotoStored(context, key, sha256)) {
      mediaRepository.insertRow(context, {
        id: key,
        sha256,
        uploadedBy: staff.id,
      });
      refreshProofFlags(context, key);
    }
  });
}

/** An agent reads their own uploads and the photos of the customers in their scope. */
export function readPhoto(
  context: StaffContext,
  key: string,
  size: PhotoSize,
): Promise<Buffer> {
  const photo = mediaRepository.getById(context, key);
  if (!isManager(context.staff) && photo.uploadedBy !== context.staff.id) {
    const [customer] = listCustomersByPhotoKey(context, key);
    assertInScope(context, 'customerIds', customer?.id);
  }
  return context.mediaStore.readFile(
    context.business.id,
    getPhotoFileName(photo.sha256, size),
  );
}
