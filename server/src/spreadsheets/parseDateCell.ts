import {isValidDate} from '@dinavaravu/domain';

const MONTH_NAMES = [
  ['january', 'ஜனவரி'],
  ['february', 'பிப்ரவரி'],
  ['march', 'மார்ச்'],
  ['april', 'ஏப்ரல்'],
  ['may', 'மே'],
  ['june', 'ஜூன்'],
  ['july', 'ஜூலை'],
  ['august', 'ஆகஸ்ட்'],
  ['september', 'செப்டம்பர்'],
  ['october', 'அக்டோபர்'],
  ['november', 'நவம்பர்'],
  ['december', 'டிசம்பர்'],
];
const WEEKDAY_PATTERN = /^(sun|mon|tue|wed|thu|fri|sat)[a-z]*/;
const TIME_PATTERN = /[ t]\d{1,2}:\d\d.*$/;
const ORDINAL_PATTERN = /(?<=\d)(st|nd|rd|th)\b/;

export type DateParser = (text: string) => string | null;

function splitDate(text: string): string[] {
  const dateText = text
    .toLowerCase()
    .replace(WEEKDAY_PATTERN, '')
    .replace(TIME_PATTERN, '')
    .replace(ORDINAL_PATTERN, '');
  const parts = dateText.match(/\d+|[\p{L}\p{M}]+/gu);
  return parts?.length === 3 ? parts : [];
}

function isNumeric(text: string): boolean {
  return /^\d+$/.test(text);
}

/** Returns 0 unless `text` is a number or abbreviates exactly one month. */
function parseMonth(text: string): number {
  if (isNumeric(text)) {
    return Number(text);
  }
  const [names, ...otherMatches] = MONTH_NAMES.filter(monthNames =>
    monthNames.some(name => name.startsWith(text)),
  );
  return names && otherMatches.length === 0
    ? MONTH_NAMES.indexOf(names) + 1
    : 0;
}

function buildDate(year: string, month: string, day: string): string | null {
  const date = [
    year.length === 2 ? `20${year}` : year,
    String(parseMonth(month)).padStart(2, '0'),
    day.padStart(2, '0'),
  ].join('-');
  return isValidDate(date) ? date : null;
}

/** Parses `5/12/26`, `05.12.2026`, `5-Dec-26`, `Dec 5, 2026` or `2026-12-05`. A numeric date is day first. */
export function parseDateCell(text: string): string | null {
  const [first = '', second = '', third = ''] = splitDate(text);
  if (!isNumeric(first)) {
    return buildDate(third, first, second);
  }
  return first.length === 4
    ? buildDate(first, second, third)
    : buildDate(third, second, first);
}

/** Returns the month-first reading of a numeric date such as `12/5/26`. */
export function parseMonthFirstDate(text: string): string | null {
  const [month = '', day = '', year = ''] = splitDate(text);
  return isNumeric(month) ? buildDate(year, month, day) : null;
}

/** Excel turns the month-first `12/5/26` into a date cell for 12 May. Returns 5 December for that cell. */
export function parseSwappedDateCell(text: string): string | null {
  const [year = '', day = '', month = ''] = splitDate(text);
  return year.length === 4 ? buildDate(year, month, day) : null;
}

/** Tests whether a column has a date such as `8/31/26` and none such as `31/8/26`. */
export function isMonthFirstColumn(texts: string[]): boolean {
  return (
    texts.some(
      text =>
        /^\d\d?\W(1[3-9]|[23]\d)\W/.test(text) && parseMonthFirstDate(text),
    ) &&
    !texts.some(
      text => /^(1[3-9]|[23]\d)\W\d/.test(text) && parseDateCell(text),
    )
  );
}
