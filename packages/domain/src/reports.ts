import {calculateTargetAmount} from './arrears';
import {groupBy} from './collections';
import {sumAmounts} from './money';
import type {Due} from './schedule';

export const REPORT_LIMITS = {
  dayCount: 366,
  workbookRecordCount: 500_000,
  pdfRecordCount: 5000,
} as const;

/** Bands of days past due. */
export const OVERDUE_AGES = [
  '1_to_7',
  '8_to_30',
  '31_to_90',
  'over_90',
] as const;
export type OverdueAge = (typeof OVERDUE_AGES)[number];

export function getOverdueAge(daysPastDue: number): OverdueAge {
  if (daysPastDue <= 7) {
    return '1_to_7';
  }
  if (daysPastDue <= 30) {
    return '8_to_30';
  }
  return daysPastDue <= 90 ? '31_to_90' : 'over_90';
}

/** Rounds down, so 100 means that the whole due was collected. Null when nothing was due. */
export function calculateCollectedPercent(figures: {
  collectedAmount: number;
  targetAmount: number;
}): number | null {
  return figures.targetAmount > 0
    ? Math.floor((figures.collectedAmount * 100) / figures.targetAmount)
    : null;
}

/**
 * Returns `calculateTargetAmount` for each due date, in one pass over `schedule`. `payments` are in
 * date order and follow `initialPaidAmount`. A payment lowers only the targets after its date.
 */
export function listTargetAmounts(
  schedule: readonly Due[],
  initialPaidAmount: number,
  payments: readonly {date: string; amount: number}[],
): Due[] {
  const targets: Due[] = [];
  let advanceAmount = initialPaidAmount;
  let paymentIndex = 0;
  for (const [dueDate, dues] of groupBy(schedule, due => due.dueDate)) {
    let payment = payments[paymentIndex];
    while (payment && payment.date < dueDate) {
      advanceAmount += payment.amount;
      paymentIndex += 1;
      payment = payments[paymentIndex];
    }
    targets.push({
      dueDate,
      amount: calculateTargetAmount(dues, advanceAmount, dueDate),
    });
    advanceAmount -= sumAmounts(dues);
  }
  return targets;
}
