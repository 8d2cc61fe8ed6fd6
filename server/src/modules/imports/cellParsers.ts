import {LIMITS, SCHEDULE_TYPES, type ScheduleType} from '@dinavaravu/domain';
import {parsePhoneNumberFromString} from 'libphonenumber-js';
import {parseAmountCell} from '../../spreadsheets/parseAmountCell';
import {
  parseDateCell,
  parseMonthFirstDate,
} from '../../spreadsheets/parseDateCell';
import {hasLostCharacters, toKeyword} from '../../spreadsheets/text';
import type {RowError} from './schemas';

export type ParseResult<Value> = {value: Value} | {cause: RowError['cause']};

export type Schedule = {
  scheduleType: ScheduleType;
  intervalDays: number | null;
};

const SCHEDULE_KEYWORDS: Record<ScheduleType, string[]> = {
  daily: [
    'daily',
    'day',
    'everyday',
    'dly',
    'dl',
    'd',
    'தினசரி',
    'தினம்',
    'தினமும்',
    'நாள்',
    'டெய்லி',
  ],
  weekly: [
    'weekly',
    'week',
    'wkly',
    'wk',
    'wl',
    'w',
    'வாரம்',
    'வார',
    'வாராந்திர',
    'வாராந்திரம்',
    'வாராவாரம்',
    'வீக்லி',
  ],
  instalment: [
    'monthly',
    'month',
    'mthly',
    'ml',
    'm',
    'instalment',
    'installment',
    'emi',
    'மாதம்',
    'மாத',
    'மாதாந்திர',
    'மாதாந்திரம்',
    'மாதாமாதம்',
  ],
};
// A bare "100 days" is the length of a daily loan as often as an interval, so it is not accepted.
const INTERVAL_PATTERN = /^every(\d+)days$|^(\d+)(?:நாளுக்கு|நாட்களுக்கு)ஒருமுறை$/;
const PLACEHOLDER_KEYWORDS = [
  '',
  '0',
  'nil',
  'nill',
  'na',
  'no',
  'none',
  'null',
  'இல்லை',
];
const PHONE_SEPARATOR_PATTERN = /[/,;&]| or |(?<=\d{10}) (?=\+?\d{10})/i;
/** Excel shows a long number as `9.19E+11`, and stores it as 919000000000 once it has reopened the file. */
const ROUNDED_PHONE_PATTERN = /^[\d.,]+e\+?\d+$|^91\d{4}0{6}$/i;

/** Tests for a word or a dash that stands for "none". */
export function isPlaceholder(text: string): boolean {
  return PLACEHOLDER_KEYWORDS.includes(toKeyword(text));
}

export function parseText(
  text: string,
  maxLength: number,
): ParseResult<string> {
  if (hasLostCharacters(text)) {
    return {cause: 'text_lost'};
  }
  if (toKeyword(text) === '') {
    return {cause: 'empty'};
  }
  return text.length > maxLength ? {cause: 'too_long'} : {value: text};
}

/** Returns the first number of the cell in E.164 form. */
export function parsePhone(text: string): ParseResult<string> {
  if (ROUNDED_PHONE_PATTERN.test(text)) {
    return {cause: 'phone_digits_lost'};
  }
  const [firstNumber = ''] = text
    .replace(/\.0+$/, '')
    .split(PHONE_SEPARATOR_PATTERN);
  const phoneNumber = parsePhoneNumberFromString(firstNumber, 'IN');
  return phoneNumber?.isValid()
    ? {value: phoneNumber.number}
    : {cause: 'phone_invalid'};
}

export function parseSchedule(text: string): ParseResult<Schedule> {
  const keyword = toKeyword(text).replace(/(loan|collection|வசூல்|கடன்)$/, '');
  const scheduleType = SCHEDULE_TYPES.find(type =>
    SCHEDULE_KEYWORDS[type].includes(keyword),
  );
  if (scheduleType) {
    return {value: {scheduleType, intervalDays: null}};
  }
  const match = INTERVAL_PATTERN.exec(keyword);
  const intervalDays = Number(match?.[1] ?? match?.[2]);
  return intervalDays >= 1 && intervalDays <= LIMITS.intervalDays
    ? {value: {scheduleType: 'instalment', intervalDays}}
    : {cause: 'schedule_unknown'};
}

/** In a month-first column, a date that can be read both ways is refused too. */
export function parseStartDate(
  text: string,
  isMonthFirst: boolean,
): ParseResult<string> {
  const date = parseDateCell(text);
  const monthFirstDate = (isMonthFirst || !date) && parseMonthFirstDate(text);
  if (monthFirstDate && monthFirstDate !== date) {
    return {cause: 'date_month_first'};
  }
  return date ? {value: date} : {cause: 'date_invalid'};
}

export function parseAmount(text: string): ParseResult<number> {
  const paise = parseAmountCell(text);
  return paise === null ? {cause: 'amount_invalid'} : {value: paise};
}

export function parsePositiveAmount(text: string): ParseResult<number> {
  const result = parseAmount(text);
  return 'value' in result && result.value === 0
    ? {cause: 'amount_zero'}
    : result;
}
