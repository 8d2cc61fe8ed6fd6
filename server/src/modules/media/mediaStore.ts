import {randomUUID} from 'node:crypto';
import {mkdir, open, readFile, rename, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';

export interface MediaStore {
  /** Resolves once the file would survive a power cut. */
  writeFile(
    businessId: string,
    fileName: string,
    content: Buffer,
  ): Promise<void>;
  readFile(businessId: string, fileName: string): Promise<Buffer>;
  deleteBusinessFiles(businessId: string): Promise<void>;
}

export async function flushDirectory(directory: string): Promise<void> {
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}

function getTemporaryDirectory(mediaDirectory: string): string {
  return path.join(mediaDirectory, 'tmp');
}

/** Deletes the files that a crash left half written. No upload may be in progress. */
export function deleteIncompleteFiles(mediaDirectory: string): Promise<void> {
  return rm(getTemporaryDirectory(mediaDirectory), {
    recursive: true,
    force: true,
  });
}

export function createDiskMediaStore(mediaDirectory: string): MediaStore {
  const temporaryDirectory = getTemporaryDirectory(mediaDirectory);
  return {
    async writeFile(businessId, fileName, content) {
      const directory = path.join(mediaDirectory, businessId);
      if (await mkdir(directory, {recursive: true})) {
        await flushDirectory(mediaDirectory);
        await flushDirectory(path.dirname(mediaDirectory));
      }
      await mkdir(temporaryDirectory, {recursive: true});
      const temporaryPath = path.join(temporaryDirectory, randomUUID());
      try {
        await writeFile(temporaryPath, content, {flush: true});
        await rename(temporaryPath, path.join(directory, fileName));
      } finally {
        await rm(temporaryPath, {force: true});
      }
      await flushDirectory(directory);
    },
    readFile: (businessId, fileName) =>
      readFile(path.join(mediaDirectory, businessId, fileName)),
    deleteBusinessFiles: businessId =>
      rm(path.join(mediaDirectory, businessId), {recursive: true, force: true}),
  };
}
