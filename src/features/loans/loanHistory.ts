import {
  type CardRecord,
  parseDaySessionId,
  RECENT_ENTRY_COUNT,
  sumAmounts,
} from '@dinavaravu/domain';
import type {Schemas} from '../../api/types';
import {indexById} from '../../utils/records';
import type {Entry} from '../records/moneyRecordSelectors';

export type HistoryItem = CardRecord &
  Partial<Schemas['LoanHistoryItem']> & {id: string; isVoided?: boolean};

/** `loanPaidAmount` is the `paidAmount` of the item's page. */
export type ServerHistoryItem = Schemas['LoanHistoryItem'] & {
  loanPaidAmount: number;
};

export type LoanHistory = {
  /** Newest first. */
  items: HistoryItem[];
  /** Agrees with `items`, which may be newer than the last pull. */
  paidAmount: number;
  /** The last date for which `items` may be incomplete. */
  unknownUntilDate?: string;
};

export const listCountedItems = (items: HistoryItem[]): HistoryItem[] =>
  items.filter(item => !item.isVoided);

/** The history without the server: the last 5 entries, this phone's unsent ones among them. */
export function buildCachedHistory({
  recentEntries,
  paidAmount,
}: Schemas['LoanAccount']): LoanHistory {
  return {
    items: recentEntries.map((entry, index) => ({
      ...entry,
      id: entry.id ?? String(index),
    })),
    paidAmount,
    unknownUntilDate: recentEntries[RECENT_ENTRY_COUNT - 1]?.date,
  };
}

type HistorySources = {
  openingPaidAmount: number;
  serverItems: ServerHistoryItem[];
  hasNextPage: boolean;
  /** This phone's entries of the loan, sent or not, oldest first. */
  ownEntries: Entry[];
  ownName: string;
};

/** Adds this phone's unsent entries and voids to the server's pages. Merges by id, so nothing counts twice. */
export function mergeHistory({
  openingPaidAmount,
  serverItems,
  hasNextPage,
  ownEntries,
  ownName,
}: HistorySources): LoanHistory {
  const unknownUntilDate = hasNextPage
    ? serverItems[serverItems.length - 1]?.date
    : undefined;
  const storedItems = serverItems.map(item => ({
    ...item,
    isVoided: item.voidReason !== null,
  }));
  const ownItems = ownEntries.map(({daySessionId, ...entry}) => ({
    ...entry,
    date: parseDaySessionId(daySessionId).date,
    staffName: ownName,
    note: entry.skipNote,
    isVoided: Boolean(entry.voidedAt),
  }));
  const storedById = indexById(storedItems);
  const ownById = indexById(ownItems);

  // An entry that is older than the loaded pages may be on a later page.
  const unsentItems = ownItems
    .filter(
      ({id, date}) => !storedById.has(id) && date > (unknownUntilDate ?? ''),
    )
    .reverse();
  const updatedItems = storedItems.map(item => {
    const ownItem = ownById.get(item.id);
    return ownItem?.isVoided
      ? {...item, isVoided: true, voidReason: ownItem.voidReason}
      : item;
  });
  const items = [...unsentItems, ...updatedItems].sort(
    (first, second) => Date.parse(second.date) - Date.parse(first.date),
  );
  const unsentAmount =
    sumAmounts(listCountedItems(items)) -
    sumAmounts(listCountedItems(storedItems));
  const storedPaidAmount = serverItems[0]?.loanPaidAmount ?? openingPaidAmount;
  return {items, paidAmount: storedPaidAmount + unsentAmount, unknownUntilDate};
}
