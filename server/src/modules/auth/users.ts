import {randomUUID} from 'node:crypto';
import {parsePhoneNumberFromString} from 'libphonenumber-js';
import type {RequestContext} from '../../context';
import {authUsers} from '../../db/schema';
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
