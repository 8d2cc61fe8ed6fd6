import {setImmediate} from 'node:timers/promises';
import {getBusinessDate, getLastUndoDate} from '@dinavaravu/domain';
import {eq, isNotNull, sql} from 'drizzle-orm';
import type {AppDependencies} from '../../context';
import type {Database} from '../../db/openDatabase';
import {businesses, staff, tokens} from '../../db/schema';
import {runInTransaction} from '../../db/transaction';
import {deleteUnusedAuthUser} from '../auth/users';

const PURGE_INTERVAL_MS = 60 * 60 * 1000;
const BATCH_ROW_COUNT = 1000;

/** Read from the database itself, so that a new table cannot be forgotten. */
function listBusinessTables(db: Database): string[] {
  return db
    .all<{name: string}>(
      sql`select tables.name from sqlite_schema tables, pragma_table_info(tables.name) columns
        where tables.type = 'table' and columns.name = 'business_id'`,
    )
    .map(({name}) => name);
}

function deleteSignIns(db: Database, businessId: string): void {
  db.delete(tokens).where(eq(tokens.businessId, businessId)).run();
  const members = db
    .delete(staff)
    .where(eq(staff.businessId, businessId))
    .returning()
    .all();
  for (const {authUserId} of members) {
    if (authUserId) {
      deleteUnusedAuthUser(db, authUserId);
    }
  }
}

/** The driver is synchronous, so requests of other businesses are served between the batches. */
async function deleteRows(
  db: Database,
  tableName: string,
  businessId: string,
): Promise<void> {
  const table = sql.identifier(tableName);
  const batchDeletion = sql`delete from ${table} where rowid in
    (select rowid from ${table} where business_id = ${businessId} limit ${BATCH_ROW_COUNT})`;
  while (db.run(batchDeletion).changes > 0) {
    await setImmediate();
  }
}

/** Sign-ins go first, which stops writes. The business row goes last, so an interrupted purge resumes. */
async function purgeBusiness(
  {db, mediaStore}: AppDependencies,
  businessId: string,
): Promise<void> {
  runInTransaction(db, () => deleteSignIns(db, businessId));
  for (const tableName of listBusinessTables(db)) {
    await deleteRows(db, tableName, businessId);
  }
  await mediaStore.deleteBusinessFiles(businessId);
  db.delete(businesses).where(eq(businesses.id, businessId)).run();
}

function listExpiredBusinessIds({db, getTimeMs}: AppDependencies): string[] {
  const today = getBusinessDate(getTimeMs());
  return db
    .select({id: businesses.id, requestedAt: businesses.deletionRequestedAt})
    .from(businesses)
    .where(isNotNull(businesses.deletionRequestedAt))
    .all()
    .filter(
      ({requestedAt}) => requestedAt && getLastUndoDate(requestedAt) < today,
    )
    .map(({id}) => id);
}

/** Erases each business whose undo period has ended. */
export async function purgeDeletedBusinesses(
  dependencies: AppDependencies,
): Promise<void> {
  for (const businessId of listExpiredBusinessIds(dependencies)) {
    // An owner may undo while an earlier business is being purged.
    if (listExpiredBusinessIds(dependencies).includes(businessId)) {
      await purgeBusiness(dependencies, businessId);
      dependencies.logger.info({businessId}, 'Business purged');
    }
  }
}

/** Purges now and every hour. Returns a function that stops the schedule. */
export function startPurgeSchedule(dependencies: AppDependencies): () => void {
  const runPurge = (): Promise<void> =>
    purgeDeletedBusinesses(dependencies).catch((error: unknown) =>
      dependencies.logger.error(
        {err: error},
        'The purge failed; the next run resumes it',
      ),
    );
  const timer = setInterval(runPurge, PURGE_INTERVAL_MS);
  runPurge();
  return () => clearInterval(timer);
}
