import {addDays, getBusinessDate} from './dates';
import type {Role} from './enums';

export const DELETION_UNDO_DAYS = 30;

/** Returns the last business date on which a deletion can be undone. The purge follows it. */
export function getLastUndoDate(deletionRequestedAt: string): string {
  return addDays(
    getBusinessDate(Date.parse(deletionRequestedAt)),
    DELETION_UNDO_DAYS,
  );
}

/** Tamil keyboards differ in how they compose vowel signs and in the zero-width joiners that they add. */
function normalizeConfirmation(text: string): string {
  return text
    .replace(/[\s\u200b-\u200d]/g, '')
    .normalize('NFC')
    .toLowerCase();
}

export function isDeletionConfirmed(
  typedName: string,
  businessName: string,
): boolean {
  return (
    normalizeConfirmation(typedName) === normalizeConfirmation(businessName)
  );
}

export function hasActiveOwner(
  staff: readonly {role: Role; active: boolean}[],
): boolean {
  return staff.some(({role, active}) => role === 'owner' && active);
}
