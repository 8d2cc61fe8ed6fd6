import {
  type Arrears,
  calculateArrears,
  calculateTargetAmount,
  findNextDueDate,
} from './arrears';
import {calculateDueAmount, calculateLoanBalance} from './loans';
import {buildScheduleSlice, type ScheduledLoan} from './schedule';

export type LoanStanding = Arrears & {
  /** The amount of a full payment, whether or not a due falls on the date. */
  dueAmount: number;
  /** The loan's part of the date's target; 0 when nothing falls due. */
  targetAmount: number;
  nextDueDate: string | null;
};

/** `paidOnDate` is the part of `loan.paidAmount` that was collected on `date`. */
export function calculateLoanStanding(
  loan: ScheduledLoan & {paidAmount: number},
  {
    date,
    holidayDates,
    paidOnDate,
  }: {date: string; holidayDates: readonly string[]; paidOnDate: number},
): LoanStanding {
  const {paidAmount, instalmentAmount} = loan;
  const paidBeforeDate = paidAmount - paidOnDate;
  const {dues, settledAmount} = buildScheduleSlice(loan, holidayDates, {
    minPaidAmount: paidBeforeDate,
    maxPaidAmount: paidAmount,
    lastDate: date,
  });
  const credit = paidAmount - settledAmount;
  const {overdueAmount, daysPastDue} = calculateArrears(dues, credit, date);
  const {outstanding} = calculateLoanBalance(loan);
  return {
    overdueAmount,
    daysPastDue,
    dueAmount: calculateDueAmount({instalmentAmount, outstanding}),
    targetAmount: calculateTargetAmount(
      dues,
      paidBeforeDate - settledAmount,
      date,
    ),
    nextDueDate: findNextDueDate(dues, credit, date),
  };
}
