import {
  type Arrears,
  calculateArrears,
  calculateTargetAmount,
  findNextDueDate,
} from './arrears';
import type {BusinessCalendar} from './calendar';
import {calculateDueAmount, calculateLoanBalance} from './loans';
import {buildLoanSchedule, type LoanTerms} from './schedule';

export type LoanStanding = Arrears & {
  /** The amount of a full payment, whether or not a due falls on the date. */
  dueAmount: number;
  /** The loan's part of the date's target; 0 when nothing falls due. */
  targetAmount: number;
  nextDueDate: string | null;
};

/** `paidOnDate` is the part of `loan.paidAmount` that was collected on `date`. */
export function calculateLoanStanding(
  loan: LoanTerms &
    Pick<BusinessCalendar, 'closedWeekdays'> & {paidAmount: number},
  {
    date,
    holidayDates,
    paidOnDate,
  }: {date: string; holidayDates: readonly string[]; paidOnDate: number},
): LoanStanding {
  const {paidAmount, instalmentAmount} = loan;
  const schedule = buildLoanSchedule(loan, holidayDates);
  return {
    ...calculateArrears(schedule, paidAmount, date),
    dueAmount: calculateDueAmount({
      instalmentAmount,
      ...calculateLoanBalance(loan),
    }),
    targetAmount: calculateTargetAmount(
      schedule,
      paidAmount - paidOnDate,
      date,
    ),
    nextDueDate: findNextDueDate(schedule, paidAmount, date),
  };
}
