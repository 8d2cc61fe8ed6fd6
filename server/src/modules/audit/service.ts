import {isDeepStrictEqual} from 'node:util';
import {and, eq} from 'drizzle-orm';
import type {StaffContext} from '../../context';
import {auditLog, type AuditLogRow} from '../../db/schema';
import {ApiError} from '../../errors';
import type {FailedRecord} from './schemas';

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

function listMatchingEvents(
  {db, business}: StaffContext,
  event: AuditEvent,
): AuditLogRow[] {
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
    .all();
}

function isRefusalRecorded(context: StaffContext, event: AuditEvent): boolean {
  return listMatchingEvents(context, event).some(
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

/** Logs a record that a phone reports as failed. `auditRefusal` has logged it unless the cause was a 500. */
export function logFailedRecord(
  context: StaffContext,
  {entityType, entityId, isVoid, content}: FailedRecord,
): void {
  const event: AuditEvent = {
    entityType,
    entityId,
    action: isVoid ? 'refuse_void' : 'refuse',
    after: content,
    errorCode: 'internal_error',
  };
  if (listMatchingEvents(context, event).length === 0) {
    recordAuditEvent(context, event);
  }
}
