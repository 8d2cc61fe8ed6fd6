import {groupBy, sumAmounts} from '@dinavaravu/domain';
import type {EntryRow, ReconciliationItemRow} from '../../db/schema';
import type {Credit, Statement} from './readStatement';
import {isUpiNarration, isUtr, toReferenceKey} from './references';

const MAX_NARRATION_LENGTH = 120;

export type UpiEntry = Pick<
  EntryRow,
  'id' | 'date' | 'amount' | 'upiRef' | 'upiMatchStatus'
>;

export type MatchItem = Omit<
  ReconciliationItemRow,
  'businessId' | 'reconciliationId' | 'position'
>;

export type MatchResult = {items: MatchItem[]; foundEarlierCount: number};

function describeMissingEntry({id, date, amount, upiRef}: UpiEntry): MatchItem {
  return {
    status: 'not_in_statement',
    entryId: id,
    date,
    amount,
    reference: upiRef,
    creditAmount: null,
    recordedAmount: null,
    entryCount: null,
    narration: null,
  };
}

/** One transfer may cover several entries, so their sum is compared with it. */
function describeFoundEntries(
  credit: Credit,
  entries: UpiEntry[],
): MatchItem[] {
  const recordedAmount = sumAmounts(entries);
  return entries.map(entry => ({
    ...describeMissingEntry(entry),
    status: recordedAmount === credit.amount ? 'matched' : 'amount_differs',
    creditAmount: credit.amount,
    recordedAmount,
    entryCount: entries.length,
  }));
}

function describeUnmatchedCredit({
  date,
  amount,
  narration,
  references,
}: Credit): MatchItem {
  return {
    status: 'no_entry',
    entryId: null,
    date,
    amount,
    reference: references.find(isUtr) ?? null,
    creditAmount: amount,
    recordedAmount: null,
    entryCount: null,
    narration: narration.slice(0, MAX_NARRATION_LENGTH),
  };
}

/** Gives each entry at most one credit. Of several credits with its reference, it takes the one with its amount. */
function groupEntriesByCredit(
  credits: Credit[],
  entries: UpiEntry[],
): Map<Credit, UpiEntry[]> {
  const candidatesByKey = groupBy(
    credits.flatMap(credit =>
      credit.references.map(reference => ({credit, reference})),
    ),
    ({reference}) => toReferenceKey(reference),
  );
  const entriesByCredit = new Map<Credit, UpiEntry[]>();
  for (const [key, group] of groupBy(entries, entry =>
    toReferenceKey(entry.upiRef ?? ''),
  )) {
    const candidates = (candidatesByKey.get(key) ?? []).map(
      candidate => candidate.credit,
    );
    const recordedAmount = sumAmounts(group);
    const credit =
      candidates.find(({amount}) => amount === recordedAmount) ?? candidates[0];
    if (credit) {
      entriesByCredit.set(credit, [
        ...(entriesByCredit.get(credit) ?? []),
        ...group,
      ]);
    }
  }
  return entriesByCredit;
}

/** Compares a statement with the UPI entries in and around its period. */
export function matchEntries(
  {credits, fromDate, toDate}: Statement,
  entries: UpiEntry[],
): MatchResult {
  const entriesByCredit = groupEntriesByCredit(credits, entries);
  const foundEntries = new Set([...entriesByCredit.values()].flat());
  const absentEntries = entries.filter(
    entry =>
      !foundEntries.has(entry) &&
      entry.date >= fromDate &&
      entry.date <= toDate,
  );
  // An entry that the statement of another account has is not missing.
  const missingEntries = absentEntries.filter(
    ({upiMatchStatus}) =>
      upiMatchStatus === null || upiMatchStatus === 'not_in_statement',
  );
  const unmatchedCredits = credits.filter(
    credit => !entriesByCredit.has(credit) && isUpiNarration(credit.narration),
  );
  const items = [
    ...[...entriesByCredit].flatMap(([credit, group]) =>
      describeFoundEntries(credit, group),
    ),
    ...missingEntries.map(describeMissingEntry),
    ...unmatchedCredits.map(describeUnmatchedCredit),
  ];
  return {
    items: items.sort((first, second) => first.date.localeCompare(second.date)),
    foundEarlierCount: absentEntries.length - missingEntries.length,
  };
}
