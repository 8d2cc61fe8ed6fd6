import {isDeepStrictEqual} from 'node:util';
import {and, eq} from 'drizzle-orm';
import type {StaffContext} from '../../context';
import {auditLog, type AuditLogRow} from '../../db/schema';
import {ApiError} from '../../errors';

export type AuditEvent = Pick<
  AuditLogRow,
  'entityType' | 'entityId' | 'action'
> &
  Partial<Pick<AuditLogRow, 'before' | 'after' | 'errorCode'>>;

export function recordAuditEvent(
  {db, business, staff, now}: StaffContext,
  event: AuditEvent,
): void {
  db.insert(auditLog)
    .values({
      ...event,
      businessId: business.id,
      staffId: staff.id,
      createdAt: now,
    })
    .run();
}

function isRefusalRecorded(
  {db, business}: StaffContext,
  event: AuditEvent,
): boolean {
  return db
    .select()
    .from(auditLog)
    .where(
      and(
        eq(auditLog.businessId, business.id),
        eq(auditLog.entityId, event.entityId),
        eq(auditLog.action, event.action),
      ),
    )
    .all()
    .some(
      row =>
        row.errorCode === event.errorCode &&
        isDeepStrictEqual(row.after, event.after ?? null),
    );
}

/** Runs `storeRecord` and logs a refusal. A phone retries a refused record, so each is logged once. */
export function auditRefusal<Result>(
  context: StaffContext,
  event: AuditEvent,
  storeRecord: () => Result,
): Result {
  try {
    return storeRecord();
  } catch (error) {
    const refusal = error instanceof ApiError && {
      ...event,
      errorCode: error.code,
    };
    if (refusal && !isRefusalRecorded(context, refusal)) {
      recordAuditEvent(context, refusal);
    }
    throw error;
  }
}
