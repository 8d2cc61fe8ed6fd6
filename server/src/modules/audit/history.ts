import {addDays, getDateStartMs} from '@dinavaravu/domain';
import {and, eq, gte} from 'drizzle-orm';
import {auditLog, type AuditLogRow} from '../../db/schema';
import type {BusinessContext} from '../../db/transaction';

function getStartTimestamp(date: string): string {
  return new Date(getDateStartMs(date)).toISOString();
}

/** Lists the versions of `row` that were current at some time on `date` and have been replaced. */
export function listEarlierVersions<Row extends {id: string}>(
  {db, business}: BusinessContext,
  entityType: AuditLogRow['entityType'],
  row: Row,
  date: string,
): Row[] {
  const updates = db
    .select({before: auditLog.before, createdAt: auditLog.createdAt})
    .from(auditLog)
    .where(
      and(
        eq(auditLog.businessId, business.id),
        eq(auditLog.entityId, row.id),
        eq(auditLog.entityType, entityType),
        eq(auditLog.action, 'update'),
        gte(auditLog.createdAt, getStartTimestamp(date)),
      ),
    )
    .orderBy(auditLog.id)
    .all();
  const dateEnd = getStartTimestamp(addDays(date, 1));
  const sameDateCount = updates.filter(
    update => update.createdAt < dateEnd,
  ).length;
  // The first later update replaced the version that was current at the end of `date`.
  return updates.slice(0, sameDateCount + 1).map(({before}) => before as Row);
}
