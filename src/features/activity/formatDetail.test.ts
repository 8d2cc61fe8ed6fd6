import {createI18n} from '../../locales/i18n';
import {formatDate, formatWeekday} from '../../utils/formatDate';
import {formatDetailValue} from './formatDetail';

const createFormatters = language => ({
  t: createI18n(language).t,
  formatDate: date => formatDate(date, language),
  formatWeekday: (weekday, width) => formatWeekday(weekday, language, width),
});

test.each([
  ['totalPayable', 10_440_000, '₹1,04,400.00'],
  ['countedCash', 0, '₹0.00'],
  ['addedHolidays', ['2027-01-15', '2027-01-26'], '15 Jan 2027, 26 Jan 2027'],
  ['closedWeekdays', [0], 'Sunday'],
  ['closedWeekdays', [], 'None'],
  ['collectionWeekdays', [4, 1], 'Mon, Thu'],
  ['collectionWeekdays', [], 'Every day'],
  ['hasBilingualReceipts', false, 'No'],
  ['phone', '+919000000003', '+91 90000 00003'],
  ['phone', null, 'None'],
  ['role', 'head', 'Collection head'],
  ['errorCode', 'code_of_a_newer_server', 'Other'],
])('%s with the value %j reads "%s"', (field, value, expectedText) => {
  expect(formatDetailValue(createFormatters('en'), field, value)).toBe(
    expectedText,
  );
});

test('a code is translated into Tamil', () => {
  expect(formatDetailValue(createFormatters('ta'), 'role', 'head')).toBe(
    'வசூல் மேனேஜர்',
  );
});
