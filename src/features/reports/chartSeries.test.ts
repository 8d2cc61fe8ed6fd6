import {listDates, sumBy} from '@dinavaravu/domain';
import {buildChartSeries} from './chartSeries';

const createDays = to =>
  listDates('2027-01-01', to).map(date => ({
    date,
    collectedAmount: 3,
    targetAmount: 5,
  }));

test.each([
  ['2027-01-01', 'day', 1],
  ['2027-01-31', 'day', 31],
  ['2027-02-01', 'week', 6],
  ['2027-12-31', 'month', 12],
])(
  '1 January to %s is charted by %s in %i points',
  (to, expectedInterval, expectedCount) => {
    const {interval, points} = buildChartSeries(createDays(to));

    expect([interval, points.length]).toEqual([
      expectedInterval,
      expectedCount,
    ]);
  },
);

test('the points of a year add up to its days', () => {
  const {points} = buildChartSeries(createDays('2027-12-31'));

  expect(sumBy(points, point => point.collectedAmount)).toBe(365 * 3);
});

test('a day with no due and no collection has no point', () => {
  const closedDay = {date: '2027-01-03', collectedAmount: 0, targetAmount: 0};

  expect(
    buildChartSeries([...createDays('2027-01-02'), closedDay]).points,
  ).toHaveLength(2);
});
