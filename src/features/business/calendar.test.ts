import {orderHolidays, selectDifferingLoanCount} from './calendar';

test('upcoming holidays come before past ones, each nearest first', () => {
  const dates = ['2026-10-02', '2027-01-26', '2027-01-01', '2027-01-08'];

  expect(orderHolidays(dates, '2027-01-08')).toEqual([
    '2027-01-08',
    '2027-01-26',
    '2027-01-01',
    '2026-10-02',
  ]);
});

test.each([
  ['a running loan with other weekdays', {}, 1],
  ['the same weekdays in another order', {closedWeekdays: [6, 0]}, 0],
  ['a closed loan', {status: 'closed'}, 0],
  ['a deleted loan', {deletedAt: '2027-01-08T04:00:00.000Z'}, 0],
])('%s counts as differing: %j gives %i', (_name, values, expectedCount) => {
  const loan = {
    status: 'active',
    deletedAt: null,
    closedWeekdays: [0],
    ...values,
  };

  expect(
    selectDifferingLoanCount({cache: {loanAccounts: [loan]}}, [0, 6]),
  ).toBe(expectedCount);
});
