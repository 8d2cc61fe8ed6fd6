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

// Every loan of a business shares one `holidayDates` array.
const holidayDaysCache = new WeakMap<readonly string[], number[]>();

function getHolidayDays(holidayDates: readonly string[]): number[] {
  let holidayDays = holidayDaysCache.get(holidayDates);
  if (!holidayDays) {
    holidayDays = [...new Set(holidayDates)].map(toDayNumber);
    holidayDaysCache.set(holidayDates, holidayDays);
  }
  return holidayDays;
}

/** Returns the day number of the `openDayCount`th open day after `dayNumber`. */
type OpenDayAdder = (dayNumber: number, openDayCount: number) => number;

export function createOpenDayAdder(calendar: BusinessCalendar): OpenDayAdder {
  const {closedWeekdays, holidayDates} = calendar;
  const openWeekdayCount = WEEKDAYS.length - new Set(closedWeekdays).size;
  if (openWeekdayCount === 0) {
    throw new RangeError(
      'closedWeekdays must leave at least one weekday open.',
    );
  }
  const holidayDays = getHolidayDays(holidayDates);
  const isOpenWeekday = (day: number): boolean =>
    !closedWeekdays.includes(getDayNumberWeekday(day));

  return (dayNumber, openDayCount) => {
    // Skips whole weeks, then makes up for the open days that their holidays took.
    const weekCount = Math.floor((openDayCount - 1) / openWeekdayCount);
    let day = dayNumber + weekCount * WEEKDAYS.length;
    let remainingCount = openDayCount - weekCount * openWeekdayCount;
    if (weekCount > 0) {
      remainingCount += holidayDays.filter(
        holiday =>
          holiday > dayNumber && holiday <= day && isOpenWeekday(holiday),
      ).length;
    }
    while (remainingCount > 0) {
      day += 1;
      if (isOpenWeekday(day) && !holidayDays.includes(day)) {
        remainingCount -= 1;
      }
    }
    return day;
  };
}

/** Returns the first open date after `date`. */
export function getNextOpenDate(
  date: string,
  calendar: BusinessCalendar,
): string {
  return fromDayNumber(createOpenDayAdder(calendar)(toDayNumber(date), 1));
}
