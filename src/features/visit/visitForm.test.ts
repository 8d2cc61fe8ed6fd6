import {validateYupSchema, yupToFormErrors} from 'formik';
import {
  buildEntryValues,
  createVisitSchema,
  FULL_CASH_VALUES,
} from './visitForm';

const LOAN = {dueAmount: 50_000, account: {id: 'loan', outstanding: 500_000}};
const UPI_VALUES = {
  ...FULL_CASH_VALUES,
  kind: 'partial',
  amount: '200',
  method: 'upi',
  upiRef: '7008 1234 5678',
  proofKey: 'photo',
};

const getErrors = changes =>
  validateYupSchema(
    {...FULL_CASH_VALUES, ...changes},
    createVisitSchema(LOAN),
  ).then(() => ({}), yupToFormErrors);

test.each([
  ['partial', '', 'amount_required'],
  ['partial', '0', 'amount_not_positive'],
  ['partial', '2oo', 'amount_invalid'],
  ['partial', '500', 'amount_not_below_due'],
  ['above_due', '500', 'amount_not_above_due'],
  ['above_due', '5000.01', 'amount_above_outstanding'],
])('the %s amount "%s" gives %s', async (kind, amount, code) => {
  expect(await getErrors({kind, amount})).toEqual({
    amount: `validation.${code}`,
  });
});

test('the skip reason "other" needs a note', async () => {
  expect(await getErrors({kind: 'skip', skipReason: 'other'})).toEqual({
    skipNote: 'validation.note_required',
  });
});

test('a full payment ignores a typed amount', () => {
  expect(buildEntryValues({...UPI_VALUES, kind: 'full'}, LOAN).amount).toBe(
    50_000,
  );
});

test('a cash payment drops a typed UPI reference', () => {
  expect(
    buildEntryValues({...UPI_VALUES, method: 'cash'}, LOAN).upiRef,
  ).toBeUndefined();
});

test('a skip drops every payment field', () => {
  expect(
    buildEntryValues(
      {...UPI_VALUES, kind: 'skip', skipReason: 'refused'},
      LOAN,
    ),
  ).toEqual({
    loanAccountId: 'loan',
    kind: 'skip',
    amount: 0,
    dueAmount: 50_000,
    outstandingBefore: 500_000,
    skipReason: 'refused',
  });
});
