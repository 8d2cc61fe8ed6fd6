import {randomUUID} from 'node:crypto';
import {eq} from 'drizzle-orm';
import {parsePhoneNumberFromString} from 'libphonenumber-js';
import type {RequestContext} from '../../context';
import type {Database} from '../../db/openDatabase';
import {authCodes, authUsers, staff, tokens} from '../../db/schema';
import {ApiError} from '../../errors';

/** Requires the canonical form, so that one number cannot have two accounts or two rate limits. */
export function assertValidPhone(phone: string): void {
  const phoneNumber = parsePhoneNumberFromString(phone);
  if (!phoneNumber?.isValid() || phoneNumber.number !== phone) {
    throw new ApiError('invalid_phone', 'phone is not a valid E.164 number.');
  }
}

/** Returns the id of the user who has `phone`, and creates that user if necessary. */
export function ensureAuthUser({db}: RequestContext, phone: string): string {
  return db
    .insert(authUsers)
    .values({id: randomUUID(), phone})
    .onConflictDoUpdate({target: authUsers.phone, set: {phone}})
    .returning()
    .get().id;
}

/** Deletes the user with their codes and tokens, unless a staff row of any business refers to them. */
export function deleteUnusedAuthUser(db: Database, authUserId: string): void {
  if (db.select().from(staff).where(eq(staff.authUserId, authUserId)).get()) {
    return;
  }
  db.delete(tokens).where(eq(tokens.authUserId, authUserId)).run();
  const user = db
    .delete(authUsers)
    .where(eq(authUsers.id, authUserId))
    .returning()
    .get();
  if (user) {
    db.delete(authCodes).where(eq(authCodes.phone, user.phone)).run();
  }
}
