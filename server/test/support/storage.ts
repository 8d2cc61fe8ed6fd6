import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {eq} from 'drizzle-orm';
import {onTestFinished} from 'vitest';
import {auditLog} from '../../src/db/schema';

export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'dinavaravu-'));
  onTestFinished(() => rmSync(directory, {recursive: true}));
  return directory;
}

/** Returns every row of every table, by table name. */
export function dumpDatabase({db}) {
  const tableNames = db.$client
    .prepare(
      "select name from sqlite_schema where type = 'table' and name not like 'sqlite_%'",
    )
    .pluck()
    .all();
  return Object.fromEntries(
    tableNames.map(name => [
      name,
      db.$client.prepare(`select * from "${name}"`).all(),
    ]),
  );
}

export function listAuditEvents({db}, entityId) {
  return db
    .select()
    .from(auditLog)
    .where(eq(auditLog.entityId, entityId))
    .orderBy(auditLog.id)
    .all();
}
