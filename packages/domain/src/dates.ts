// A "date" is a `YYYY-MM-DD` string, so dates compare correctly as strings.

const DAY_MS = 24 * 60 * 60 * 1000;

/** India has one time zone and no daylight saving. */
export const INDIA_OFFSET_MINUTES = 330;
const INDIA_OFFSET_MS = INDIA_OFFSET_MINUTES * 60 * 1000;

/** Returns the number of days from 1970-01-01 to `date`. */
export function toDayNumber(date: string): number {
  return Date.parse(date) / DAY_MS;
}

// The schedules of a route name the same few hundred dates many thousands of times.
const datesByDayNumber = new Map<number, string>();

export function fromDayNumber(dayNumber: number): string {
  let date = datesByDayNumber.get(dayNumber);
  if (date === undefined) {
    date = new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);
    datesByDayNumber.set(dayNumber, date);
  }
  return date;
}

/** Returns the date in India at `timeMs`, whatever the time zone of this device. */
export function getBusinessDate(timeMs: number): string {
  return fromDayNumber(Math.floor((timeMs + INDIA_OFFSET_MS) / DAY_MS));
}

/** Returns the instant at which `date` begins in India. */
export function getDateStartMs(date: string): number {
  return Date.parse(date) - INDIA_OFFSET_MS;
}

/** Tests for an existing calendar date in the years 2000 to 2099. */
export function isValidDate(text: string): boolean {
  const dayNumber = toDayNumber(text);
  return (
    /^20\d\d-\d\d-\d\d$/.test(text) &&
    Number.isInteger(dayNumber) &&
    fromDayNumber(dayNumber) === text
  );
}

export function addDays(date: string, dayCount: number): string {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Keeps the day of the month, clamped to the last day of a shorter month. */
export function addMonths(date: string, monthCount: number): string {
  const start = new Date(date);
  const year = start.getUTCFullYear();
  const monthIndex = start.getUTCMonth() + monthCount;
  const sameDayMs = Date.UTC(year, monthIndex, start.getUTCDate());
  const monthEndMs = Date.UTC(year, monthIndex + 1, 0);
  return fromDayNumber(Math.min(sameDayMs, monthEndMs) / DAY_MS);
}

export function countDaysBetween(fromDate: string, toDate: string): number {
  return toDayNumber(toDate) - toDayNumber(fromDate);
}

/** Lists the dates from `fromDate` to `toDate`, both included. */
export function listDates(fromDate: string, toDate: string): string[] {
  const length = countDaysBetween(fromDate, toDate) + 1;
  return Array.from({length}, (_, index) => addDays(fromDate, index));
}

/** 0 is Sunday. Day number 0 was a Thursday. */
export function getDayNumberWeekday(dayNumber: number): number {
  return (dayNumber + 4) % 7;
}

/** 0 is Sunday. */
export function getWeekday(date: string): number {
  return getDayNumberWeekday(toDayNumber(date));
}
