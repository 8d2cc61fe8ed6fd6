import {validateYupSchema, yupToFormErrors} from 'formik';
import {
  createLoanSchema,
  findScheduleTerms,
  toLoanTerms,
  toLoanValues,
} from './loanForm';

const TERMS = {
  principal: 900_000,
  totalPayable: 1_000_050,
  instalmentAmount: 10_000,
  scheduleType: 'instalment',
  intervalDays: 15,
  startDate: '2027-01-01',
  accountNumber: null,
  openingPaidAmount: 0,
};
const LOAN = {...TERMS, paidAmount: 950_000, recentEntries: [{}]};
const VALUES = toLoanValues(LOAN, '2027-01-08');

const getErrors = (changes, role = 'owner', loan = undefined) =>
  validateYupSchema({...VALUES, ...changes}, createLoanSchema(role, loan)).then(
    () => ({}),
    yupToFormErrors,
  );

test('an untouched form gives back the same terms', () => {
  expect(toLoanTerms(VALUES)).toEqual(TERMS);
});

test.each([
  ['totalPayable', '', 'validation.amount_required'],
  ['totalPayable', '8,000', 'validation.total_below_principal'],
  ['instalmentAmount', '1', 'validation.too_many_instalments'],
  ['openingPaidAmount', '20000', 'validation.paid_above_total'],
  ['intervalDays', '', 'loans.form.intervalInvalid'],
  ['intervalDays', '1.5', 'loans.form.intervalInvalid'],
])('%s "%s" is refused with %s', async (field, text, expectedError) => {
  expect(await getErrors({[field]: text})).toEqual({[field]: expectedError});
});

test('a head cannot lower the balance of a loan that has entries', async () => {
  expect(await getErrors({openingPaidAmount: '100'}, 'head', LOAN)).toEqual({
    openingPaidAmount: 'loans.form.owner_required',
  });
});

test('the total cannot drop below what was paid', async () => {
  expect(await getErrors({totalPayable: '9000'}, 'owner', LOAN)).toEqual({
    totalPayable: 'loans.form.total_below_paid',
  });
});

test.each(['', '0.01'])(
  'the instalment "%s" gives no schedule',
  instalmentAmount => {
    expect(findScheduleTerms({...VALUES, instalmentAmount})).toBeNull();
  },
);
