import {countRemainingDays, isInLastWeek} from './subscriptionNotice';

const TODAY = '2027-01-08';

test.each([
  ['2027-01-01', 0],
  ['2027-01-08', 1],
  ['2027-02-06', 30],
])('a subscription that ends on %s has %i days left', (endDate, expected) => {
  expect(countRemainingDays(endDate, TODAY)).toBe(expected);
});

test.each([
  ['2027-01-07', false],
  ['2027-01-08', true],
  ['2027-01-14', true],
  ['2027-01-15', false],
])('an end date of %s is within the last week: %s', (endDate, expected) => {
  expect(isInLastWeek(endDate, TODAY)).toBe(expected);
});
