import type {EntryFlag} from '@dinavaravu/domain';
import {and, eq, isNull, type SQL, sql} from 'drizzle-orm';
import {entries, type EntryRow} from '../../db/schema';
import type {BusinessContext} from '../../db/transaction';

type FlagFields = Pick<EntryRow, 'flags' | 'proofKey' | 'receivedAt'>;

/** A photo follows its entry in a separate upload, which a weak signal can delay this long. */
export const PHOTO_GRACE_PERIOD_MS = 2 * 60 * 60 * 1000;

function getGracePeriodStart(now: string): string {
  return new Date(Date.parse(now) - PHOTO_GRACE_PERIOD_MS).toISOString();
}

/** SQLite uses the partial index `entries_flagged` only if a query repeats its condition literally. */
export const hasAlertFlag = sql`${entries.flags} not in ('[]', '["no_location"]')`;

export function isPhotoUploading(entry: FlagFields, now: string): boolean {
  return (
    entry.flags.includes('proof_missing') &&
    entry.proofKey !== null &&
    entry.receivedAt > getGracePeriodStart(now)
  );
}

export function listVisibleFlags(entry: FlagFields, now: string): EntryFlag[] {
  return isPhotoUploading(entry, now)
    ? entry.flags.filter(flag => flag !== 'proof_missing')
    : entry.flags;
}

/** Matches the entries that a manager has yet to check. A voided entry is reviewed with its close. */
export function matchUncheckedEntries({
  business,
  now,
}: BusinessContext): SQL | undefined {
  const isOnlyAwaitingPhoto = sql`${entries.flags} in ('["proof_missing"]', '["no_location","proof_missing"]')
    and ${entries.proofKey} is not null
    and ${entries.receivedAt} > ${getGracePeriodStart(now)}`;
  return and(
    eq(entries.businessId, business.id),
    hasAlertFlag,
    isNull(entries.flagsCheckedAt),
    isNull(entries.voidedAt),
    sql`not (${isOnlyAwaitingPhoto})`,
  );
}
