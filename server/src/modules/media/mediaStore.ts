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

async function flushDirectory(directory: string): Promise<void> {
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}

export function createDiskMediaStore(mediaDirectory: string): MediaStore {
  return {
    async writeFile(businessId, fileName, content) {
      const directory = path.join(mediaDirectory, businessId);
      const createdPath = await mkdir(directory, {recursive: true});
      if (createdPath) {
        await flushDirectory(path.dirname(createdPath));
      }
      const temporaryPath = path.join(directory, `${randomUUID()}.tmp`);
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
