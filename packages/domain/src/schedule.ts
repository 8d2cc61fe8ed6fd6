import {type BusinessCalendar, createOpenDayFinder} from './calendar';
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

/** Lists the day number of each due, in order. */
function listDueDayNumbers(
  terms: LoanTerms,
  calendar: BusinessCalendar,
): number[] {
  const findOpenDay = createOpenDayFinder(calendar);
  const startDay = toDayNumber(terms.startDate);
  const periodDays = terms.scheduleType === 'weekly' ? 7 : terms.intervalDays;
  const instalmentCount = countInstalments(terms);
  const dueDays: number[] = [];
  let dueDay = startDay;
  for (let period = 1; period <= instalmentCount; period += 1) {
    if (terms.scheduleType === 'daily') {
      dueDay = findOpenDay(dueDay + 1);
    } else if (periodDays) {
      dueDay = findOpenDay(startDay + period * periodDays);
    } else {
      dueDay = findOpenDay(toDayNumber(addMonths(terms.startDate, period)));
    }
    dueDays.push(dueDay);
  }
  return dueDays;
}

/** Every due is `instalmentAmount`, except the last, which is the remainder. */
export function buildSchedule(
  terms: LoanTerms,
  calendar: BusinessCalendar,
): Due[] {
  const {instalmentAmount, totalPayable} = terms;
  return listDueDayNumbers(terms, calendar).map((dayNumber, index) => ({
    dueDate: fromDayNumber(dayNumber),
    amount: Math.min(instalmentAmount, totalPayable - index * instalmentAmount),
  }));
}

/** A loan keeps its own closed weekdays; holidays are the business's. */
export function buildLoanSchedule(
  loan: LoanTerms & Pick<BusinessCalendar, 'closedWeekdays'>,
  holidayDates: readonly string[],
): Due[] {
  return buildSchedule(loan, {
    closedWeekdays: loan.closedWeekdays,
    holidayDates,
  });
}
