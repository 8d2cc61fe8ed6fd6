import {countDaysBetween} from './dates';
import {sumAmounts} from './money';
import type {Due} from './schedule';

export type Arrears = {overdueAmount: number; daysPastDue: number};

/** Returns what remains of each due after `paidAmount` has settled the oldest ones. */
function listUnsettledDues(
  schedule: readonly Due[],
  paidAmount: number,
): Due[] {
  const unsettledDues: Due[] = [];
  let credit = paidAmount;
  for (const due of schedule) {
    if (credit <= 0) {
      unsettledDues.push(due);
    } else if (credit < due.amount) {
      unsettledDues.push({dueDate: due.dueDate, amount: due.amount - credit});
    }
    credit -= due.amount;
  }
  return unsettledDues;
}

/** `paidAmount` includes the opening paid amount, payments and adjustments. */
export function calculateArrears(
  schedule: readonly Due[],
  paidAmount: number,
  businessDate: string,
): Arrears {
  const overdueDues = listUnsettledDues(schedule, paidAmount).filter(
    due => due.dueDate < businessDate,
  );
  const oldestDue = overdueDues[0];
  return {
    overdueAmount: sumAmounts(overdueDues),
    daysPastDue: oldestDue
      ? countDaysBetween(oldestDue.dueDate, businessDate)
      : 0,
  };
}

/**
 * Returns a loan's part of the target of `date`: its dues of that date, less any advance payment.
 * `paidBeforeDate` leaves out the payments of `date`, so collecting does not lower the target.
 */
export function calculateTargetAmount(
  schedule: readonly Due[],
  paidBeforeDate: number,
  date: string,
): number {
  return sumAmounts(
    listUnsettledDues(schedule, paidBeforeDate).filter(
      due => due.dueDate === date,
    ),
  );
}

/** Returns the date of the first unsettled due on or after `businessDate`. */
export function findNextDueDate(
  schedule: readonly Due[],
  paidAmount: number,
  businessDate: string,
): string | null {
  return (
    listUnsettledDues(schedule, paidAmount).find(
      due => due.dueDate >= businessDate,
    )?.dueDate ?? null
  );
}
