import {getCustomerVisitStatus, getLoanVisitStatus} from './visits';

test.each([
  [[], 'pending'],
  [['skip'], 'skipped'],
  [['skip', 'partial'], 'collected'],
  [['above_due', 'skip'], 'collected'],
])('a loan with the entries %j is %s', (kinds, expected) => {
  expect(getLoanVisitStatus(kinds.map(kind => ({kind})))).toBe(expected);
});

test.each([
  [['collected', 'pending'], 'pending'],
  [['skipped', 'collected'], 'collected'],
  [['skipped', 'skipped'], 'skipped'],
])('a customer with the loans %j is %s', (loanStatuses, expected) => {
  expect(getCustomerVisitStatus(loanStatuses)).toBe(expected);
});
