import {addDays, getDateStartMs} from '@dinavaravu/domain';
import {and, eq, gte} from 'drizzle-orm';
import {auditLog, type AuditLogRow} from '../../db/schema';
import type {BusinessContext} from '../../db/transaction';

function getStartTimestamp(date: string): string {
  return new Date(getDateStartMs(date)).toISOString();
}

/** Lists the updates of an entity on and after `date`, oldest first. */
function listUpdates(
  {db, business}: BusinessContext,
  entityType: AuditLogRow['entityType'],
  entityId: string,
  date: string,
): Pick<AuditLogRow, 'before' | 'createdAt'>[] {
  return db
    .select({before: auditLog.before, createdAt: auditLog.createdAt})
    .from(auditLog)
    .where(
      and(
        eq(auditLog.businessId, business.id),
        eq(auditLog.entityId, entityId),
        eq(auditLog.entityType, entityType),
        eq(auditLog.action, 'update'),
        gte(auditLog.createdAt, getStartTimestamp(date)),
      ),
    )
    .orderBy(auditLog.id)
    .all();
}

/** Lists the versions of `row` that were current at some time on `date` and have been replaced. */
export function listEarlierVersions<Row extends {id: string}>(
  context: BusinessContext,
  entityType: AuditLogRow['entityType'],
  row: Row,
  date: string,
): Row[] {
  const updates = listUpdates(context, entityType, row.id, date);
  const dateEnd = getStartTimestamp(addDays(date, 1));
  const sameDateCount = updates.filter(
    update => update.createdAt < dateEnd,
  ).length;
  // The first later update replaced the version that was current at the end of `date`.
  return updates.slice(0, sameDateCount + 1).map(({before}) => before as Row);
}

/** Returns a function that gives `row` as it was at the end of a date on or after `fromDate`. */
export function createVersionFinder<Row extends {id: string}>(
  context: BusinessContext,
  entityType: AuditLogRow['entityType'],
  row: Row,
  fromDate: string,
): (date: string) => Row {
  const updates = listUpdates(context, entityType, row.id, fromDate);
  return date => {
    const dateEnd = getStartTimestamp(addDays(date, 1));
    const nextUpdate = updates.find(update => update.createdAt >= dateEnd);
    return nextUpdate ? (nextUpdate.before as Row) : row;
  };
}
