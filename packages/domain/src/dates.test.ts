import fc from 'fast-check';
import {
  addDays,
  addMonths,
  countDaysBetween,
  getBusinessDate,
  getDateStartMs,
  getWeekday,
  isValidDate,
  listDates,
} from './dates';

fc.configureGlobal({seed: 1, numRuns: 300});

const dateArbitrary = fc
  .nat(36_000)
  .map(dayCount => addDays('2000-01-01', dayCount));

test.each([
  ['2027-01-08T18:29:59.999Z', '2027-01-08'],
  ['2027-01-08T18:30:00.000Z', '2027-01-09'],
  ['2026-12-31T11:00:00-08:00', '2027-01-01'],
])('the business date at %s is %s', (timestamp, expected) => {
  expect(getBusinessDate(Date.parse(timestamp))).toBe(expected);
});

test.each(['2000-01-01', '2024-02-29', '2099-12-31'])(
  '%s is a valid date',
  text => {
    expect(isValidDate(text)).toBe(true);
  },
);

test.each([
  '',
  '1970-01-01',
  '2100-01-01',
  '2025-02-29',
  '2027-13-01',
  '2027-1-8',
  '2027-01-08T00:00:00Z',
])('%j is not a valid date', text => {
  expect(isValidDate(text)).toBe(false);
});

test.each([
  ['2025-01-31', 1, '2025-02-28'],
  ['2024-02-29', 12, '2025-02-28'],
  ['2025-12-15', 1, '2026-01-15'],
  ['2025-03-31', -1, '2025-02-28'],
])('%s plus %i months is %s', (date, monthCount, expected) => {
  expect(addMonths(date, monthCount)).toBe(expected);
});

test('listDates includes both ends', () => {
  expect(listDates('2024-02-28', '2024-03-01')).toEqual([
    '2024-02-28',
    '2024-02-29',
    '2024-03-01',
  ]);
});

test('listDates is empty for a reversed range', () => {
  expect(listDates('2024-03-05', '2024-03-01')).toEqual([]);
});

test('a date begins one millisecond after the previous one ends', () => {
  fc.assert(
    fc.property(dateArbitrary, date => {
      expect(getBusinessDate(getDateStartMs(date))).toBe(date);
      expect(getBusinessDate(getDateStartMs(date) - 1)).toBe(addDays(date, -1));
    }),
  );
});

test('countDaysBetween inverts addDays', () => {
  fc.assert(
    fc.property(
      dateArbitrary,
      fc.integer({min: -5000, max: 5000}),
      (date, dayCount) => {
        expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
      },
    ),
  );
});

test('getWeekday agrees with Date', () => {
  fc.assert(
    fc.property(dateArbitrary, date => {
      expect(getWeekday(date)).toBe(new Date(date).getUTCDay());
    }),
  );
});
