import {findLoanEditError} from './loanChanges';

const LOAN = {totalPayable: 1000, openingPaidAmount: 100, paidAmount: 400};

test.each([
  ['a higher total', {totalPayable: 1100}, null],
  ['a lower total', {totalPayable: 900}, 'owner_required'],
  ['a higher opening paid amount', {openingPaidAmount: 200}, 'owner_required'],
])(
  'without the right to lower the balance, checks %s',
  (_name, changes, expected) => {
    expect(findLoanEditError(LOAN, {...LOAN, ...changes}, false)).toBe(
      expected,
    );
  },
);

test('the total may drop to the paid amount', () => {
  expect(
    findLoanEditError(LOAN, {...LOAN, totalPayable: 400}, true),
  ).toBeNull();
});

test('the total may not drop below the paid amount', () => {
  expect(findLoanEditError(LOAN, {...LOAN, totalPayable: 399}, true)).toBe(
    'total_below_paid',
  );
});
