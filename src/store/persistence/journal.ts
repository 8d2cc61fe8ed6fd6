import type {FileService} from '../../services/files';
import type {OutboxItem} from '../outboxItem';
import {decodeStoredValue, encodeStoredValue} from './storedValue';

export type JournalFile = {
  path: string;
  sequence: number;
  /** The date on which the item left the outbox, or null while it is there. */
  archivedDate: string | null;
  /** The key of an archived item's photo. */
  photoKey: string | null;
};

/**
 * A second copy of each outbox item, one file each: `pending/<sequence>.json`, then
 * `synced/<sequence>_<date>[_<photo key>].json`. It repairs an MMKV rollback and refills a
 * restored server.
 */
export type Journal = {
  listFiles(): Promise<JournalFile[]>;
  readItem(file: JournalFile): Promise<OutboxItem | null>;
  writePending(item: OutboxItem): Promise<void>;
  deletePending(item: OutboxItem): Promise<void>;
  archiveItem(item: OutboxItem, date: string): Promise<void>;
  deleteFile(file: JournalFile): Promise<void>;
  getPhotoPath(photoKey: string): string;
  listPhotoKeys(): Promise<string[]>;
  deletePhoto(photoKey: string): Promise<void>;
};

export function createJournal(files: FileService, staffKey: string): Journal {
  const getPendingPath = (item: OutboxItem): string =>
    `${staffKey}/pending/${item.sequence}.json`;
  const photoDirectory = `${staffKey}/photos`;
  const getPhotoPath = (photoKey: string): string =>
    `${photoDirectory}/${photoKey}.jpg`;

  let lastOperation: Promise<unknown> = Promise.resolve();
  /** Runs file operations in the order of their calls, so an older write never replaces a newer one. */
  function enqueueOperation<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  async function listDirectory(directory: string): Promise<JournalFile[]> {
    const fileNames = await files.listFileNames(directory);
    return fileNames.flatMap(fileName => {
      const [, sequence, archivedDate = null, photoKey = null] =
        /^(\d+)(?:_([\d-]+))?(?:_([\da-f-]+))?\.json$/.exec(fileName) ?? [];
      return sequence
        ? {
            path: `${directory}/${fileName}`,
            sequence: Number(sequence),
            archivedDate,
            photoKey,
          }
        : [];
    });
  }

  return {
    listFiles: () =>
      enqueueOperation(async () => [
        ...(await listDirectory(`${staffKey}/pending`)),
        ...(await listDirectory(`${staffKey}/synced`)),
      ]),
    readItem: file =>
      enqueueOperation(async () =>
        decodeStoredValue(await files.readText(file.path)),
      ),
    writePending: item =>
      enqueueOperation(() =>
        files.writeText(getPendingPath(item), encodeStoredValue(item)),
      ),
    deletePending: item =>
      enqueueOperation(() => files.deleteFile(getPendingPath(item))),
    archiveItem: (item, date) =>
      enqueueOperation(async () => {
        const photoSuffix = item.photo ? `_${item.photo.key}` : '';
        await files.writeText(
          `${staffKey}/synced/${item.sequence}_${date}${photoSuffix}.json`,
          encodeStoredValue(item),
        );
        await files.deleteFile(getPendingPath(item));
      }),
    deleteFile: file => enqueueOperation(() => files.deleteFile(file.path)),
    getPhotoPath,
    listPhotoKeys: async () =>
      (await files.listFileNames(photoDirectory)).map(fileName =>
        fileName.replace('.jpg', ''),
      ),
    deletePhoto: photoKey => files.deleteFile(getPhotoPath(photoKey)),
  };
}
