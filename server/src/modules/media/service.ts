import {createHash} from 'node:crypto';
import {eq} from 'drizzle-orm';
import type {StaffContext} from '../../context';
import {customerRepository, mediaRepository} from '../../db/repositories';
import {customers} from '../../db/schema';
import {runInTransaction} from '../../db/transaction';
import {ApiError} from '../../errors';
import {refreshProofFlags} from '../entries/proofFlags';
import {isManager} from '../staff/permissions';
import {assertInScope} from '../sync/scope';
import {createThumbnail} from './thumbnail';

export const PHOTO_SIZES = ['full', 'thumbnail'] as const;
type PhotoSize = (typeof PHOTO_SIZES)[number];

/** Files are named by content, so no upload can overwrite a different photo. */
function getFileName(sha256: string, size: PhotoSize): string {
  return `${sha256}.${size}.jpg`;
}

export async function storePhoto(
  context: StaffContext,
  key: string,
  jpeg: Buffer,
): Promise<void> {
  const {db, mediaStore, business, staff} = context;
  const thumbnail = await createThumbnail(jpeg);
  const sha256 = createHash('sha256').update(jpeg).digest('hex');
  // The files are durable before the row exists, so a crash never leaves a row without them.
  await mediaStore.writeFile(business.id, getFileName(sha256, 'full'), jpeg);
  await mediaStore.writeFile(
    business.id,
    getFileName(sha256, 'thumbnail'),
    thumbnail,
  );
  runInTransaction(db, () => {
    const storedPhoto = mediaRepository.findById(context, key);
    if (!storedPhoto) {
      mediaRepository.insertRow(context, {
        id: key,
        sha256,
        uploadedBy: staff.id,
      });
      refreshProofFlags(context, key);
    } else if (storedPhoto.sha256 !== sha256) {
      throw new ApiError(
        'immutable_conflict',
        `key ${key} exists with a different file.`,
      );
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
    const [customer] = customerRepository.listRows(
      context,
      eq(customers.photoKey, key),
    );
    assertInScope(context, 'customerIds', customer?.id);
  }
  return context.mediaStore.readFile(
    context.business.id,
    getFileName(photo.sha256, size),
  );
}
