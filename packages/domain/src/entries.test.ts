import {listAboveDueShortcuts, validateEntry, isAlertFlag} from './entries';
import {ENTRY_FLAGS} from './enums';

const FULL_PAYMENT = {
  kind: 'full',
  amount: 500,
  dueAmount: 500,
  outstandingBefore: 5000,
  method: 'cash',
};
const SKIP = {kind: 'skip', amount: 0, method: null};

function listViolationCodes(values) {
  return validateEntry({...FULL_PAYMENT, ...values}).map(({code}) => code);
}

test.each([
  {},
  {kind: 'partial', amount: 1},
  {kind: 'partial', amount: 499},
  {kind: 'above_due', amount: 501},
  {kind: 'above_due', amount: 5000},
  {...SKIP, skipReason: 'shop_closed'},
  {...SKIP, skipReason: 'other', skipNote: 'Festival'},
])('an entry with %j is valid', values => {
  expect(listViolationCodes(values)).toEqual([]);
});

test.each([
  [{amount: 499}, 'amount_not_due'],
  [{kind: 'partial', amount: 0}, 'amount_not_positive'],
  [{kind: 'partial', amount: 500}, 'amount_not_below_due'],
  [{kind: 'above_due', amount: 500}, 'amount_not_above_due'],
  [{kind: 'above_due', amount: 5001}, 'amount_above_outstanding'],
  [{method: null}, 'method_required'],
  [SKIP, 'skip_reason_required'],
  [{...SKIP, skipReason: 'other', skipNote: ' '}, 'note_required'],
  [{...SKIP, amount: 1}, 'skip_has_payment'],
])('an entry with %j violates %s', (values, code) => {
  expect(listViolationCodes(values)).toEqual([code]);
});

test.each([
  ['4012 3456 7890', []],
  ['abc123', []],
  ['1'.repeat(22), []],
  [' ', ['upi_reference_required']],
  ['12345', ['upi_reference_invalid']],
  ['1'.repeat(23), ['upi_reference_invalid']],
  [`T${'1'.repeat(22)}`, ['upi_reference_is_app_id']],
  ['CICAgOC-x_9Q', ['upi_reference_is_app_id']],
])('the UPI reference %j has the violations %j', (upiRef, expected) => {
  expect(listViolationCodes({method: 'upi', upiRef})).toEqual(expected);
});

test.each([
  [200, 5000, {double: 1000, triple: 1500, withOverdue: 700, balance: 5000}],
  [0, 1200, {double: 1000, balance: 1200}],
  [500, 1500, {withOverdue: 1000, balance: 1500}],
  [0, 500, {}],
])(
  'with 500 due, %i overdue and %i outstanding, the shortcuts are %j',
  (overdueAmount, outstanding, expected) => {
    const shortcuts = listAboveDueShortcuts({
      dueAmount: 500,
      overdueAmount,
      outstanding,
    });

    expect(shortcuts.map(({name, amount}) => [name, amount])).toEqual(
      Object.entries(expected),
    );
  },
);

test('no_location is the only flag that is not an alert', () => {
  expect(ENTRY_FLAGS.filter(flag => !isAlertFlag(flag))).toEqual([
    'no_location',
  ]);
});
