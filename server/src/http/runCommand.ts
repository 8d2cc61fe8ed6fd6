import {and, eq} from 'drizzle-orm';
import type {StaffContext} from '../context';
import {idempotencyKeys} from '../db/schema';
import {runInTransaction} from '../db/transaction';

function findStoredResponse(
  {db, business, staff}: StaffContext,
  requestKey: string,
): unknown {
  return db
    .select()
    .from(idempotencyKeys)
    .where(
      and(
        eq(idempotencyKeys.businessId, business.id),
        eq(idempotencyKeys.staffId, staff.id),
        eq(idempotencyKeys.requestKey, requestKey),
      ),
    )
    .get()?.response;
}

/** Runs a management command at most once per `requestKey`, and repeats its response after that. */
export function runCommand(
  context: StaffContext,
  requestKey: string | undefined,
  command: () => unknown,
): unknown {
  const {db, business, staff, now} = context;
  return runInTransaction(db, () => {
    const storedResponse =
      requestKey && findStoredResponse(context, requestKey);
    if (storedResponse) {
      return storedResponse;
    }
    const response = command();
    if (requestKey) {
      db.insert(idempotencyKeys)
        .values({
          businessId: business.id,
          staffId: staff.id,
          requestKey,
          response,
          createdAt: now,
        })
        .run();
    }
    return response;
  });
}
