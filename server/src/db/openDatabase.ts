import Sqlite from 'better-sqlite3';
import {type BetterSQLite3Database, drizzle} from 'drizzle-orm/better-sqlite3';
import {migrate} from 'drizzle-orm/better-sqlite3/migrator';
import {readMigrationFiles} from 'drizzle-orm/migrator';
import {MIGRATIONS_DIRECTORY} from '../paths';

// The driver is synchronous, so every request waits while one waits for the write lock.
const BUSY_TIMEOUT_MS = 2000;
// An entry changes about 10 pages, so the default of 1000 runs a checkpoint every 100 entries.
const CHECKPOINT_PAGE_COUNT = 8000;
const MIGRATION_CONFIG = {migrationsFolder: MIGRATIONS_DIRECTORY};

export type Database = BetterSQLite3Database & {$client: Sqlite.Database};

/** Opens a database without migrating it, for a command that runs beside the server. */
export function connectDatabase(source: string | Buffer): Database {
  const client = new Sqlite(source, {timeout: BUSY_TIMEOUT_MS});
  // A reopened WAL database defaults to NORMAL, which can lose acknowledged commits in a power cut.
  client.pragma('synchronous = FULL');
  return drizzle({client, casing: 'snake_case'});
}

export function assertKnownSchema(db: Database): void {
  const appliedVersion = Number(
    db.$client
      .prepare('select max(created_at) from __drizzle_migrations')
      .pluck()
      .get(),
  );
  const knownVersion = Math.max(
    ...readMigrationFiles(MIGRATION_CONFIG).map(file => file.folderMillis),
  );
  if (appliedVersion > knownVersion) {
    throw new Error(
      `The database has schema version ${appliedVersion}, but this server supports at most ${knownVersion}. Run a newer server, or restore a backup made before the upgrade.`,
    );
  }
}

/** Opens and migrates a database. `source` is a file path, `:memory:` or a serialized database. */
export function openDatabase(source: string | Buffer): Database {
  const db = connectDatabase(source);
  db.$client.pragma('journal_mode = WAL');
  db.$client.pragma(`wal_autocheckpoint = ${CHECKPOINT_PAGE_COUNT}`);
  migrate(db, MIGRATION_CONFIG);
  assertKnownSchema(db);
  return db;
}
