import {
  formatDate,
  formatDateRange,
  formatDateTime,
  formatDay,
  formatRelativeTime,
  formatTime,
} from './formatDate';

test.each([
  ['en', 'Fri, 8 Jan'],
  ['ta', 'வெள்ளி, 8 ஜன'],
])('formats a day in %s', (language, expected) => {
  expect(formatDay('2027-01-08', language)).toBe(expected);
});

test('formats a date with its year', () => {
  expect(formatDate('2027-01-08', 'en')).toBe('8 Jan 2027');
});

test('changes the date at midnight in India', () => {
  expect(formatDateTime('2026-12-31T18:30:00Z', 'en')).toBe(
    '1 Jan 2027, 12:00 am',
  );
});

test.each([
  ['09:41', 'en', '9:41 am'],
  ['12:05', 'en', '12:05 pm'],
  ['09:41', 'ta', 'காலை 9:41'],
  ['13:05', 'ta', 'மதியம் 1:05'],
  ['18:42', 'ta', 'மாலை 6:42'],
  ['21:00', 'ta', 'இரவு 9:00'],
])('formats the time %s in %s', (time, language, expected) => {
  expect(formatTime(`2027-01-08T${time}:00+05:30`, language)).toBe(expected);
});

test.each([
  ['2027-01-08', '2027-01-08', '8 Jan'],
  ['2027-01-04', '2027-01-08', '4–8 Jan'],
  ['2027-01-25', '2027-02-03', '25 Jan – 3 Feb'],
  ['2026-12-14', '2027-01-10', '14 Dec 2026 – 10 Jan 2027'],
])('formats the range from %s to %s', (from, to, expected) => {
  expect(formatDateRange(from, to, 'en')).toBe(expected);
});

test.each([
  ['2027-01-08T10:05:00Z', 'just now'],
  ['2027-01-08T09:59:01Z', 'just now'],
  ['2027-01-08T09:56:00Z', '4 min ago'],
  ['2027-01-08T07:30:00Z', '2 h ago'],
  ['2027-01-07T10:00:00Z', '1 day ago'],
  ['2027-01-01T10:00:00Z', '1 Jan 2027'],
])(
  'formats %s relative to 10:00 UTC on 8 January as %s',
  (instant, expected) => {
    expect(
      formatRelativeTime(instant, Date.parse('2027-01-08T10:00:00Z'), 'en'),
    ).toBe(expected);
  },
);
