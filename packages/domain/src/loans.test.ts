import {
  calculateDueAmount,
  calculateLoanBalance,
  canLowerBalance,
  validateLoanAmounts,
} from './loans';

test.each([
  [999, {outstanding: 1, overpaidAmount: 0, status: 'active'}],
  [1000, {outstanding: 0, overpaidAmount: 0, status: 'closed'}],
  [1200, {outstanding: 0, overpaidAmount: 200, status: 'closed'}],
])('a loan of 1000 with %i paid has the balance %j', (paidAmount, expected) => {
  expect(calculateLoanBalance({totalPayable: 1000, paidAmount})).toEqual(
    expected,
  );
});

test.each([
  [5000, 500],
  [120, 120],
])(
  'with an instalment of 500 and %i outstanding, %i is due',
  (outstanding, expected) => {
    expect(calculateDueAmount({instalmentAmount: 500, outstanding})).toBe(
      expected,
    );
  },
);

test.each([
  [{principal: 5000, instalmentAmount: 5000, openingPaidAmount: 5000}, []],
  [{principal: 5001}, ['total_below_principal']],
  [{instalmentAmount: 5001}, ['instalment_above_total']],
  [{instalmentAmount: 1}, ['too_many_instalments']],
  [{openingPaidAmount: 5001}, ['paid_above_total']],
])('a loan of 5000 with %j has the violations %j', (values, expected) => {
  const loan = {
    principal: 4000,
    totalPayable: 5000,
    instalmentAmount: 500,
    openingPaidAmount: 0,
    ...values,
  };

  expect(validateLoanAmounts(loan).map(({code}) => code)).toEqual(expected);
});

test.each([
  ['owner', true, true],
  ['head', true, false],
  ['head', false, true],
])('canLowerBalance(%s, %s) is %s', (role, hasEntries, expected) => {
  expect(canLowerBalance(role, hasEntries)).toBe(expected);
});
