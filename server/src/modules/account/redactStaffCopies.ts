import {and, type Column, eq, type SQL, sql} from 'drizzle-orm';
import {staffRepository} from '../../db/repositories';
import {auditLog, idempotencyKeys, type StaffRow} from '../../db/schema';
import {matchAny} from '../../db/statements';
import type {BusinessContext} from '../../db/transaction';

/** Also matches an earlier version of another staff row that had the same number. */
function matchStaffCopy(column: Column, {id, phone}: StaffRow): SQL {
  return sql`${column} ->> 'authUserId' is not null
    and (${column} ->> 'id' = ${id} or ${column} ->> 'phone' = ${phone})`;
}

function redactStaffCopy(column: Column): SQL {
  return sql`json_replace(${column}, '$.phone', null, '$.authUserId', null)`;
}

/** Removes the phone number and user id from each JSON copy of the staff row. */
export function redactStaffCopies(
  context: BusinessContext,
  member: StaffRow,
): void {
  const {db, business} = context;
  const staffIds = staffRepository.listRows(context).map(({id}) => id);
  for (const version of ['before', 'after'] as const) {
    db.update(auditLog)
      .set({[version]: redactStaffCopy(auditLog[version])})
      .where(
        and(
          eq(auditLog.businessId, business.id),
          matchAny(auditLog.entityId, staffIds),
          matchStaffCopy(auditLog[version], member),
        ),
      )
      .run();
  }
  // The keys stay, so that a retried command still does not run twice.
  db.update(idempotencyKeys)
    .set({response: redactStaffCopy(idempotencyKeys.response)})
    .where(
      and(
        eq(idempotencyKeys.businessId, business.id),
        matchStaffCopy(idempotencyKeys.response, member),
      ),
    )
    .run();
}
