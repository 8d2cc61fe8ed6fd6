import {
  cashMovementRepository,
  entryRepository,
  expenseRepository,
  submissionRepository,
} from '../../db/repositories';
import {
  cashMovements,
  entries,
  type EntryRow,
  expenses,
  submissions,
} from '../../db/schema';
import {matchPlaceholders, prepareOnce} from '../../db/statements';
import type {BusinessContext} from '../../db/transaction';

export const listSessionEntries = entryRepository.prepareLookup(
  entries.daySessionId,
);
export const listSessionExpenses = expenseRepository.prepareLookup(
  expenses.daySessionId,
);
export const listSessionCashMovements = cashMovementRepository.prepareLookup(
  cashMovements.daySessionId,
);
export const listSessionSubmissions = submissionRepository.prepareLookup(
  submissions.daySessionId,
);

const getEntryAmountsQuery = prepareOnce(db =>
  db
    .select({
      id: entries.id,
      amount: entries.amount,
      method: entries.method,
      voidedAt: entries.voidedAt,
    })
    .from(entries)
    .where(matchPlaceholders(entries.businessId, entries.daySessionId))
    .prepare(),
);

export type EntryAmount = Pick<
  EntryRow,
  'id' | 'amount' | 'method' | 'voidedAt'
>;

/** Reads only the columns that totals depend on. */
export function listSessionEntryAmounts(
  {db, business}: BusinessContext,
  daySessionId: string,
): EntryAmount[] {
  return getEntryAmountsQuery(db).all({businessId: business.id, daySessionId});
}
