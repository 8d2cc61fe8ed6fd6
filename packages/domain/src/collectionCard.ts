import {groupBy} from './collections';
import type {AdjustmentKind, EntryKind} from './enums';
import {sumAmounts} from './money';
import type {Due} from './schedule';

export const CARD_STATUSES = [
  'full',
  'partial',
  'skipped',
  'missed',
  'paid_late',
  'paid_earlier',
  'waived',
  'upcoming',
  'unknown',
] as const;
export type CardStatus = (typeof CARD_STATUSES)[number];

/** An entry that is not voided, or an adjustment. */
export type CardRecord = {
  date: string;
  kind: EntryKind | AdjustmentKind;
  amount: number;
};

export type CardDay = {
  date: string;
  status: CardStatus;
  /** What remains of the date's dues. */
  unsettledAmount: number;
};

type CardInput = {
  schedule: readonly Due[];
  /** The opening paid amount, payments and adjustments, `records` included. */
  paidAmount: number;
  records: readonly CardRecord[];
  /** The last date for which `records` may be incomplete, if there is one. */
  unknownUntilDate?: string;
  today: string;
};

type DateTotals = {
  date: string;
  dueAmount: number;
  collectedAmount: number;
  adjustedAmount: number;
  hasSkip: boolean;
};

export function isAdjustmentKind(
  kind: CardRecord['kind'],
): kind is AdjustmentKind {
  return kind === 'discount' || kind === 'write_off';
}

function listDateTotals({schedule, records}: CardInput): DateTotals[] {
  const duesByDate = groupBy(schedule, due => due.dueDate);
  const recordsByDate = groupBy(records, record => record.date);
  const dates = new Set([...duesByDate.keys(), ...recordsByDate.keys()]);
  return [...dates].sort().map(date => {
    const dateRecords = recordsByDate.get(date) ?? [];
    const adjustedAmount = sumAmounts(
      dateRecords.filter(record => isAdjustmentKind(record.kind)),
    );
    return {
      date,
      dueAmount: sumAmounts(duesByDate.get(date) ?? []),
      collectedAmount: sumAmounts(dateRecords) - adjustedAmount,
      adjustedAmount,
      hasSkip: dateRecords.some(record => record.kind === 'skip'),
    };
  });
}

/**
 * Returns what remains of each date's dues. A date's amount settles its own dues first, and only a
 * surplus goes to the oldest shortfall, so an ordinary payment does not hide an earlier missed due.
 */
function listShortfalls(
  dates: readonly DateTotals[],
  openingAmount: number,
  getAmount: (totals: DateTotals) => number,
): number[] {
  let surplus = dates.reduce(
    (sum, totals) => sum + Math.max(getAmount(totals) - totals.dueAmount, 0),
    openingAmount,
  );
  return dates.map(totals => {
    const shortfall = Math.max(totals.dueAmount - getAmount(totals), 0);
    const coveredAmount = Math.min(shortfall, surplus);
    surplus -= coveredAmount;
    return shortfall - coveredAmount;
  });
}

/** Marks each date that has a due or a visit, oldest first, like the paper card that a customer keeps. */
export function buildCollectionCard(input: CardInput): CardDay[] {
  const {schedule, paidAmount, records, unknownUntilDate = '', today} = input;
  const dates = listDateTotals(input);
  const instalmentAmount = schedule[0]?.amount ?? 0;
  const openingAmount = paidAmount - sumAmounts(records);
  const unpaidAmounts = listShortfalls(
    dates,
    openingAmount,
    totals => totals.collectedAmount,
  );
  const unsettledAmounts = listShortfalls(
    dates,
    openingAmount,
    totals => totals.collectedAmount + totals.adjustedAmount,
  );

  // Both are running values at the end of each date. A negative `unpaidToDate` is an advance.
  let unpaidToDate = -openingAmount;
  let outstanding = sumAmounts(schedule) - openingAmount;

  function getStatus(totals: DateTotals, index: number): CardStatus {
    const {date, dueAmount, collectedAmount} = totals;
    if (date <= unknownUntilDate) {
      return 'unknown';
    }
    if (collectedAmount > 0) {
      const hasClearedDues =
        unpaidToDate <= 0 && unpaidToDate + collectedAmount > 0;
      const isFull =
        collectedAmount >= (dueAmount || instalmentAmount) ||
        hasClearedDues ||
        outstanding <= 0;
      return isFull ? 'full' : 'partial';
    }
    if (dueAmount > 0 && unpaidToDate <= 0) {
      return 'paid_earlier';
    }
    if (totals.hasSkip) {
      return 'skipped';
    }
    if (unsettledAmounts[index] === 0) {
      return unpaidAmounts[index] === 0 ? 'paid_late' : 'waived';
    }
    return date < today ? 'missed' : 'upcoming';
  }

  return dates.flatMap((totals, index) => {
    const {date, dueAmount, collectedAmount, adjustedAmount} = totals;
    unpaidToDate += dueAmount - collectedAmount;
    outstanding -= collectedAmount + adjustedAmount;
    const hasMark = dueAmount > 0 || collectedAmount > 0 || totals.hasSkip;
    const unsettledAmount = unsettledAmounts[index] ?? 0;
    return hasMark
      ? [{date, status: getStatus(totals, index), unsettledAmount}]
      : [];
  });
}
