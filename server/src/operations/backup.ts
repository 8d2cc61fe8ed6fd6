import {existsSync} from 'node:fs';
import {mkdir, readFile, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {z} from 'zod';
import {flushDirectory} from '../modules/media/mediaStore';
import {copyData, type CopyResult} from './copyData';

const manifestSchema = z.object({createdAt: z.iso.datetime()});

function getManifestPath(backupDirectory: string): string {
  return path.join(backupDirectory, 'backup.json');
}

/** Returns the timestamp at which the backup was made. */
export async function readBackupTime(backupDirectory: string): Promise<string> {
  const manifestPath = getManifestPath(backupDirectory);
  if (!existsSync(manifestPath)) {
    throw new Error(
      `${backupDirectory} is not a complete backup: ${manifestPath} is missing.`,
    );
  }
  return manifestSchema.parse(JSON.parse(await readFile(manifestPath, 'utf8')))
    .createdAt;
}

/** Copies the database and the photos into the new `backupDirectory`. The server may be running. */
export async function createBackup(
  dataDirectory: string,
  backupDirectory: string,
  timeMs: number,
): Promise<CopyResult> {
  if (!(await mkdir(backupDirectory, {recursive: true, mode: 0o700}))) {
    throw new Error(`${backupDirectory} exists. Name a new directory.`);
  }
  try {
    const result = await copyData(dataDirectory, backupDirectory);
    // The manifest is written last, so an interrupted backup has none.
    await writeFile(
      getManifestPath(backupDirectory),
      JSON.stringify({createdAt: new Date(timeMs).toISOString()}),
      {flush: true},
    );
    await flushDirectory(backupDirectory);
    return result;
  } catch (error) {
    await rm(backupDirectory, {recursive: true});
    throw error;
  }
}
