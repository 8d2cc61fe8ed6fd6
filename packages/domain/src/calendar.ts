import {fromDayNumber, getDayNumberWeekday, toDayNumber} from './dates';

export type BusinessCalendar = {
  /** 0 is Sunday. */
  closedWeekdays: readonly number[];
  holidayDates: readonly string[];
};

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;

export function hasOpenWeekday(closedWeekdays: readonly number[]): boolean {
  return WEEKDAYS.some(weekday => !closedWeekdays.includes(weekday));
}

/** Returns a function that maps a day number to the first open day on or after it. */
export function createOpenDayFinder(
  calendar: BusinessCalendar,
): (dayNumber: number) => number {
  const {closedWeekdays, holidayDates} = calendar;
  if (!hasOpenWeekday(closedWeekdays)) {
    throw new RangeError(
      'closedWeekdays must leave at least one weekday open.',
    );
  }
  const holidays = new Set(holidayDates.map(toDayNumber));
  return dayNumber => {
    let candidate = dayNumber;
    while (
      holidays.has(candidate) ||
      closedWeekdays.includes(getDayNumberWeekday(candidate))
    ) {
      candidate += 1;
    }
    return candidate;
  };
}

/** Returns the first open date after `date`. */
export function getNextOpenDate(
  date: string,
  calendar: BusinessCalendar,
): string {
  return fromDayNumber(createOpenDayFinder(calendar)(toDayNumber(date) + 1));
}
