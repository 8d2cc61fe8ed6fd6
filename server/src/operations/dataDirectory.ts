import {existsSync, mkdirSync} from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import {
  assertKnownSchema,
  connectDatabase,
  type Database,
} from '../db/openDatabase';

type DataPaths = Record<'database' | 'media' | 'restoreMarker', string>;

/** A backup has the same layout as the data directory. */
export function getDataPaths(directory: string): DataPaths {
  return {
    database: path.join(directory, 'dinavaravu.sqlite'),
    media: path.join(directory, 'media'),
    restoreMarker: path.join(directory, 'restore-in-progress'),
  };
}

/**
 * Creates and locks `directory`, and returns the function that unlocks it. The lock is SQLite's
 * file lock, which the operating system releases when the process dies.
 */
export function lockDataDirectory(directory: string): () => void {
  mkdirSync(directory, {recursive: true, mode: 0o700});
  const lock = new Sqlite(path.join(directory, 'lock'), {timeout: 0});
  try {
    lock.exec('pragma journal_mode = memory; begin exclusive');
  } catch (error) {
    lock.close();
    throw error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY'
      ? new Error(
          `A server or a restore is running in ${directory}. Stop it first.`,
        )
      : error;
  }
  return () => lock.close();
}

export function assertNoInterruptedRestore(directory: string): void {
  if (existsSync(getDataPaths(directory).restoreMarker)) {
    throw new Error(
      `A restore into ${directory} did not finish. Run it again.`,
    );
  }
}

/** Runs `operation` on the existing database of `directory`, which a server may be using. */
export async function runWithDatabase<Result>(
  directory: string,
  operation: (db: Database) => Result | Promise<Result>,
): Promise<Result> {
  assertNoInterruptedRestore(directory);
  const databasePath = getDataPaths(directory).database;
  if (!existsSync(databasePath)) {
    throw new Error(`The database ${databasePath} does not exist.`);
  }
  const db = connectDatabase(databasePath);
  try {
    assertKnownSchema(db);
    return await operation(db);
  } finally {
    db.$client.close();
  }
}
