import {existsSync} from 'node:fs';
import {mkdir, rename, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {openDatabase} from '../db/openDatabase';
import {flushDirectory} from '../modules/media/mediaStore';
import {readBackupTime} from './backup';
import {copyData, type CopyResult} from './copyData';
import {getDataPaths, lockDataDirectory} from './dataDirectory';
import {prepareRestoredDatabase} from './prepareRestoredDatabase';

export type RestoreResult = CopyResult & {
  backupCreatedAt: string;
  /** Holds the database and the photos that the restore replaced. */
  replacedDirectory: string;
};

async function moveData(
  sourceDirectory: string,
  targetDirectory: string,
): Promise<void> {
  const {database, media} = getDataPaths(sourceDirectory);
  const sourcePaths = [database, `${database}-wal`, `${database}-shm`, media];
  for (const sourcePath of sourcePaths.filter(existsSync)) {
    await rename(
      sourcePath,
      path.join(targetDirectory, path.basename(sourcePath)),
    );
  }
  await flushDirectory(targetDirectory);
}

async function stageBackup(
  backupDirectory: string,
  stagingDirectory: string,
  timeMs: number,
): Promise<CopyResult> {
  await rm(stagingDirectory, {recursive: true, force: true});
  await mkdir(stagingDirectory);
  const result = await copyData(backupDirectory, stagingDirectory);
  const db = openDatabase(getDataPaths(stagingDirectory).database);
  prepareRestoredDatabase(db, timeMs);
  db.$client.close();
  return result;
}

/** Replaces the data with a backup. The data is untouched until the copy has passed its checks. */
export async function restoreBackup(
  dataDirectory: string,
  backupDirectory: string,
  timeMs: number,
): Promise<RestoreResult> {
  const now = new Date(timeMs).toISOString();
  const backupCreatedAt = await readBackupTime(backupDirectory);
  // New agent codes are derived from the clock.
  if (now < backupCreatedAt) {
    throw new Error(
      `The system time ${now} is before the backup's ${backupCreatedAt}. Set the clock first.`,
    );
  }
  const stagingDirectory = path.join(dataDirectory, 'staging');
  const replacedDirectory = path.join(
    dataDirectory,
    `replaced-${now.replaceAll(':', '')}`,
  );
  const {restoreMarker} = getDataPaths(dataDirectory);
  const unlockDirectory = lockDataDirectory(dataDirectory);
  try {
    const result = await stageBackup(backupDirectory, stagingDirectory, timeMs);
    await mkdir(replacedDirectory);
    // The moves are not atomic together, so the server refuses to start while the marker exists.
    await writeFile(restoreMarker, '', {flush: true});
    await moveData(dataDirectory, replacedDirectory);
    await moveData(stagingDirectory, dataDirectory);
    await rm(restoreMarker);
    return {...result, backupCreatedAt, replacedDirectory};
  } finally {
    await rm(stagingDirectory, {recursive: true, force: true});
    unlockDirectory();
  }
}
