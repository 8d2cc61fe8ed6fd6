import path from 'node:path';
import type {Database} from '../db/openDatabase';
import {media} from '../db/schema';
import {
  createDiskMediaStore,
  type MediaStore,
} from '../modules/media/mediaStore';
import {
  getPhotoFileName,
  hashPhoto,
  PHOTO_SIZES,
} from '../modules/media/photoFiles';
import {getDataPaths, runWithDatabase} from './dataDirectory';

export type CopyResult = {
  photoCount: number;
  /** The media files that are unreadable or do not match their hash. They are not copied. */
  damagedFiles: string[];
};

function assertIntegrity(db: Database): void {
  const result = db.$client.pragma('integrity_check', {simple: true});
  if (result !== 'ok') {
    throw new Error(`The database fails integrity_check: ${result}`);
  }
}

/** A damaged photo is reported, but must not prevent a copy of the money records. */
async function copyPhotos(
  db: Database,
  source: MediaStore,
  target: MediaStore,
): Promise<CopyResult> {
  const photos = db
    .selectDistinct({businessId: media.businessId, sha256: media.sha256})
    .from(media)
    .all();
  const damagedFiles: string[] = [];
  for (const {businessId, sha256} of photos) {
    for (const size of PHOTO_SIZES) {
      const fileName = getPhotoFileName(sha256, size);
      const content = await source
        .readFile(businessId, fileName)
        .catch(() => null);
      if (content && (size === 'thumbnail' || hashPhoto(content) === sha256)) {
        await target.writeFile(businessId, fileName, content);
      } else {
        damagedFiles.push(path.join(businessId, fileName));
      }
    }
  }
  return {photoCount: photos.length, damagedFiles};
}

/** Copies one snapshot of the database, checks it, and copies the photos that it names. */
export async function copyData(
  sourceDirectory: string,
  targetDirectory: string,
): Promise<CopyResult> {
  const targetPaths = getDataPaths(targetDirectory);
  // SQLite's backup API restarts on each write by another process; VACUUM INTO does not.
  await runWithDatabase(sourceDirectory, db =>
    db.$client.prepare('vacuum into ?').run(targetPaths.database),
  );
  return runWithDatabase(targetDirectory, db => {
    assertIntegrity(db);
    return copyPhotos(
      db,
      createDiskMediaStore(getDataPaths(sourceDirectory).media),
      createDiskMediaStore(targetPaths.media),
    );
  });
}
