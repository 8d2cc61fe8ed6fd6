import {INDIA_OFFSET_MINUTES, type Language} from '@dinavaravu/domain';
import {DATE_LOCALES} from '../locales/dateLocales';

/** A `YYYY-MM-DD` date, an ISO 8601 instant or epoch milliseconds. */
export type DateInput = string | number;
export type WeekdayWidth = 'long' | 'short' | 'narrow';

const MINUTE_MS = 60 * 1000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

/** Reads the calendar and the clock in India without `Intl` or the device's time zone. */
function getIndiaParts(value: DateInput) {
  const shifted = new Date(
    new Date(value).getTime() + INDIA_OFFSET_MINUTES * MINUTE_MS,
  );
  return {
    year: shifted.getUTCFullYear(),
    monthIndex: shifted.getUTCMonth(),
    dayOfMonth: shifted.getUTCDate(),
    weekday: shifted.getUTCDay(),
    hour: shifted.getUTCHours(),
    minute: shifted.getUTCMinutes(),
  };
}

/** `Friday`, `Fri` or `F`. `weekday` 0 is Sunday. */
export function formatWeekday(
  weekday: number,
  language: Language,
  width: WeekdayWidth = 'short',
): string {
  const locale = DATE_LOCALES[language];
  const names = {
    long: locale.weekdays,
    short: locale.shortWeekdays,
    narrow: locale.narrowWeekdays,
  };
  return names[width][weekday] ?? '';
}

/** `Jan` */
export function formatMonth(value: DateInput, language: Language): string {
  return (
    DATE_LOCALES[language].shortMonths[getIndiaParts(value).monthIndex] ?? ''
  );
}

/** `January 2027` */
export function formatMonthYear(value: DateInput, language: Language): string {
  const {monthIndex, year} = getIndiaParts(value);
  return `${DATE_LOCALES[language].months[monthIndex]} ${year}`;
}

/** `8 Jan` */
export function formatDayMonth(value: DateInput, language: Language): string {
  return `${getIndiaParts(value).dayOfMonth} ${formatMonth(value, language)}`;
}

/** `Fri, 8 Jan` */
export function formatDay(value: DateInput, language: Language): string {
  return `${formatWeekday(getIndiaParts(value).weekday, language)}, ${formatDayMonth(value, language)}`;
}

/** `8 Jan 2027` */
export function formatDate(value: DateInput, language: Language): string {
  return `${formatDayMonth(value, language)} ${getIndiaParts(value).year}`;
}

/** `9:41 am` */
export function formatTime(value: DateInput, language: Language): string {
  const {hour, minute} = getIndiaParts(value);
  const clockTime = `${hour % 12 || 12}:${String(minute).padStart(2, '0')}`;
  return DATE_LOCALES[language].formatClockTime(clockTime, hour);
}

/** `8 Jan 2027, 9:41 am` */
export function formatDateTime(value: DateInput, language: Language): string {
  return `${formatDate(value, language)}, ${formatTime(value, language)}`;
}

/** `8 Jan`, `4–8 Jan`, `25 Jan – 3 Feb` or `14 Dec 2026 – 10 Jan 2027` */
export function formatDateRange(
  from: DateInput,
  to: DateInput,
  language: Language,
): string {
  const start = getIndiaParts(from);
  const end = getIndiaParts(to);
  if (start.year !== end.year) {
    return `${formatDate(from, language)} – ${formatDate(to, language)}`;
  }
  const endText = formatDayMonth(to, language);
  if (start.monthIndex !== end.monthIndex) {
    return `${formatDayMonth(from, language)} – ${endText}`;
  }
  return start.dayOfMonth === end.dayOfMonth
    ? endText
    : `${start.dayOfMonth}–${endText}`;
}

/** `just now`, `4 min ago`, `2 h ago`, `3 days ago`, and the date after a week. */
export function formatRelativeTime(
  value: DateInput,
  nowMs: number,
  language: Language,
): string {
  const locale = DATE_LOCALES[language];
  const elapsedMs = nowMs - new Date(value).getTime();
  if (elapsedMs < MINUTE_MS) {
    return locale.justNow;
  }
  if (elapsedMs < HOUR_MS) {
    return locale.formatMinutesAgo(Math.floor(elapsedMs / MINUTE_MS));
  }
  if (elapsedMs < DAY_MS) {
    return locale.formatHoursAgo(Math.floor(elapsedMs / HOUR_MS));
  }
  return elapsedMs < 7 * DAY_MS
    ? locale.formatDaysAgo(Math.floor(elapsedMs / DAY_MS))
    : formatDate(value, language);
}
