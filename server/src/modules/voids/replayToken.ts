import {createHmac, timingSafeEqual} from 'node:crypto';
import type {StaffContext} from '../../context';

/**
 * Proves that the server accepted the caller's void of a record. After a restore, the day may be
 * submitted before the phone replays that void; the token keeps it from being refused as a new one.
 */
export function createReplayToken(
  {config, business, staff}: StaffContext,
  recordId: string,
): string {
  return createHmac('sha256', config.authSecret)
    .update(`void:${business.id}:${staff.id}:${recordId}`)
    .digest('base64url');
}

export function isValidReplayToken(
  receivedToken: string | undefined,
  expectedToken: string,
): boolean {
  const received = Buffer.from(receivedToken ?? '');
  const expected = Buffer.from(expectedToken);
  return (
    received.length === expected.length && timingSafeEqual(received, expected)
  );
}
