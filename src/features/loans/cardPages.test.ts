import {addDays} from '@dinavaravu/domain';
import {findPageIndex, listDuePages, listMonthPages} from './cardPages';

const MONTH_PAGES = listMonthPages([
  {date: '2026-12-30'},
  {date: '2026-12-31'},
  {date: '2027-01-01'},
]);

test('a month starts under its weekday', () => {
  expect(MONTH_PAGES[1].rows[0]).toEqual([
    null,
    null,
    null,
    null,
    '2027-01-01',
    '2027-01-02',
    '2027-01-03',
  ]);
});

test.each([
  ['2026-11-15', 0],
  ['2027-01-31', 1],
  ['2027-06-01', 1],
])('%s opens page %i', (date, expectedIndex) => {
  expect(findPageIndex(MONTH_PAGES, date)).toBe(expectedIndex);
});

test('the pages of a weekly loan hold each date once', () => {
  const dates = Array.from({length: 27}, (_, index) =>
    addDays('2027-01-01', index * 7),
  );

  const pages = listDuePages(dates.map(date => ({date})));

  expect(pages.flatMap(page => page.rows.flat()).filter(Boolean)).toEqual(
    dates,
  );
});
