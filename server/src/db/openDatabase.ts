import Sqlite from 'better-sqlite3';
import {type BetterSQLite3Database, drizzle} from 'drizzle-orm/better-sqlite3';
import {migrate} from 'drizzle-orm/better-sqlite3/migrator';
import {MIGRATIONS_DIRECTORY} from '../paths';

export type Database = BetterSQLite3Database & {$client: Sqlite.Database};

/** Opens and migrates a database. `source` is a file path, `:memory:` or a serialized database. */
export function openDatabase(source: string | Buffer): Database {
  const client = new Sqlite(source);
  client.pragma('journal_mode = WAL');
  // A reopened WAL database defaults to NORMAL, which can lose acknowledged commits in a power cut.
  client.pragma('synchronous = FULL');
  const db = drizzle({client, casing: 'snake_case'});
  migrate(db, {migrationsFolder: MIGRATIONS_DIRECTORY});
  return db;
}
