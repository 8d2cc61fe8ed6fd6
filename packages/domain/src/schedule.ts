import {type BusinessCalendar, createOpenDayAdder} from './calendar';
import {addMonths, fromDayNumber, toDayNumber} from './dates';
import type {ScheduleType} from './enums';

export type LoanTerms = {
  scheduleType: ScheduleType;
  /** The day the loan was given. The first due is one period later. */
  startDate: string;
  instalmentAmount: number;
  totalPayable: number;
  /** For `instalment` only: the period in days, instead of one month. */
  intervalDays?: number | null;
};

export type Due = {dueDate: string; amount: number};

export function countInstalments(
  terms: Pick<LoanTerms, 'instalmentAmount' | 'totalPayable'>,
): number {
  return Math.ceil(terms.totalPayable / terms.instalmentAmount);
}

/** Lists the dues from `firstIndex` up to the first that `isLastDue` accepts. */
function listDues(
  terms: LoanTerms,
  calendar: BusinessCalendar,
  firstIndex: number,
  isLastDue: (dueDate: string, index: number) => boolean,
): Due[] {
  const {scheduleType, startDate, instalmentAmount, totalPayable} = terms;
  const addOpenDays = createOpenDayAdder(calendar);
  const startDay = toDayNumber(startDate);
  const periodDays = scheduleType === 'weekly' ? 7 : terms.intervalDays;
  const instalmentCount = countInstalments(terms);
  const dues: Due[] = [];
  let dueDay = startDay;
  for (let index = firstIndex; index < instalmentCount; index += 1) {
    const period = index + 1;
    if (scheduleType === 'daily') {
      dueDay = addOpenDays(dueDay, index === firstIndex ? period : 1);
    } else {
      const periodEndDay = periodDays
        ? startDay + period * periodDays
        : toDayNumber(addMonths(startDate, period));
      dueDay = addOpenDays(periodEndDay - 1, 1);
    }
    const dueDate = fromDayNumber(dueDay);
    const remainingAmount = totalPayable - index * instalmentAmount;
    dues.push({dueDate, amount: Math.min(instalmentAmount, remainingAmount)});
    if (isLastDue(dueDate, index)) {
      break;
    }
  }
  return dues;
}

/** Every due is `instalmentAmount`, except the last, which is the remainder. */
export function buildSchedule(
  terms: LoanTerms,
  calendar: BusinessCalendar,
): Due[] {
  return listDues(terms, calendar, 0, () => false);
}

/** A loan keeps its own closed weekdays; holidays are the business's. */
export type ScheduledLoan = LoanTerms &
  Pick<BusinessCalendar, 'closedWeekdays'>;

export function buildLoanSchedule(
  loan: ScheduledLoan,
  holidayDates: readonly string[],
): Due[] {
  return buildSchedule(loan, {
    closedWeekdays: loan.closedWeekdays,
    holidayDates,
  });
}

/**
 * Builds only the dues that decide a loan's arrears, targets and next due up to `lastDate`, for a
 * paid amount from `minPaidAmount` to `maxPaidAmount`. `settledAmount` is the sum of the earlier
 * dues: subtract it from each paid amount that is applied to `dues`.
 */
export function buildScheduleSlice(
  loan: ScheduledLoan,
  holidayDates: readonly string[],
  bounds: {minPaidAmount: number; maxPaidAmount: number; lastDate: string},
): {dues: Due[]; settledAmount: number} {
  const {instalmentAmount, closedWeekdays} = loan;
  const {minPaidAmount, maxPaidAmount, lastDate} = bounds;
  const firstIndex = Math.max(Math.floor(minPaidAmount / instalmentAmount), 0);
  return {
    settledAmount: firstIndex * instalmentAmount,
    dues: listDues(
      loan,
      {closedWeekdays, holidayDates},
      firstIndex,
      (dueDate, index) =>
        dueDate > lastDate && (index + 1) * instalmentAmount > maxPaidAmount,
    ),
  };
}
