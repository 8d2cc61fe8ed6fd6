import {useMemo} from 'react';
import * as formatters from '../utils/formatDate';
import type {DateInput, WeekdayWidth} from '../utils/formatDate';
import {useLanguage} from './useLanguage';

export type DateFormat = {
  formatDay(value: DateInput): string;
  formatDayMonth(value: DateInput): string;
  formatDate(value: DateInput): string;
  formatTime(value: DateInput): string;
  formatDateTime(value: DateInput): string;
  formatMonth(value: DateInput): string;
  formatMonthYear(value: DateInput): string;
  formatDateRange(from: DateInput, to: DateInput): string;
  formatRelativeTime(value: DateInput, nowMs: number): string;
  formatWeekday(weekday: number, width?: WeekdayWidth): string;
};

/** Binds the functions of `utils/formatDate` to the interface language. */
export const useDateFormat = (): DateFormat => {
  const language = useLanguage();
  return useMemo<DateFormat>(
    () => ({
      formatDay: value => formatters.formatDay(value, language),
      formatDayMonth: value => formatters.formatDayMonth(value, language),
      formatDate: value => formatters.formatDate(value, language),
      formatTime: value => formatters.formatTime(value, language),
      formatDateTime: value => formatters.formatDateTime(value, language),
      formatMonth: value => formatters.formatMonth(value, language),
      formatMonthYear: value => formatters.formatMonthYear(value, language),
      formatDateRange: (from, to) =>
        formatters.formatDateRange(from, to, language),
      formatRelativeTime: (value, nowMs) =>
        formatters.formatRelativeTime(value, nowMs, language),
      formatWeekday: (weekday, width) =>
        formatters.formatWeekday(weekday, language, width),
    }),
    [language],
  );
};
