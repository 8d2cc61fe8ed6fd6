import {sql} from 'drizzle-orm';
import type {AppDependencies} from '../../context';
import {staff, type StaffRow} from '../../db/schema';
import {matchPlaceholders} from '../../db/statements';
import {runInTransaction} from '../../db/transaction';

const FLUSH_INTERVAL_MS = 60_000;

export interface SyncActivity {
  recordSync(member: StaffRow, syncedAt: string): void;
  getLastSyncedAt(member: StaffRow): string | null;
  /** Stores the buffered times. */
  flushSyncs(): void;
}

const getStaffKey = (member: StaffRow): string =>
  `${member.businessId}/${member.id}`;

/** Buffers the times of the last syncs, so that a poll does not cost a durable write. */
export function createSyncActivity({
  db,
  logger,
  getTimeMs,
}: AppDependencies): SyncActivity {
  const unflushedSyncs = new Map<
    string,
    {businessId: string; id: string; syncedAt: string}
  >();
  const updateStatement = db
    .update(staff)
    .set({lastSyncedAt: sql`${sql.placeholder('syncedAt')}`})
    .where(matchPlaceholders(staff.businessId, staff.id))
    .prepare();
  let flushedAtMs = getTimeMs();

  function flushSyncs(): void {
    flushedAtMs = getTimeMs();
    try {
      runInTransaction(db, () =>
        unflushedSyncs.forEach(sync => updateStatement.run(sync)),
      );
      unflushedSyncs.clear();
    } catch (error) {
      logger.warn(
        {err: error},
        'Sync times were not stored; the next flush retries',
      );
    }
  }

  return {
    flushSyncs,
    recordSync(member, syncedAt) {
      unflushedSyncs.set(getStaffKey(member), {
        businessId: member.businessId,
        id: member.id,
        syncedAt,
      });
      if (getTimeMs() - flushedAtMs >= FLUSH_INTERVAL_MS) {
        flushSyncs();
      }
    },
    getLastSyncedAt: member =>
      unflushedSyncs.get(getStaffKey(member))?.syncedAt ?? member.lastSyncedAt,
  };
}
