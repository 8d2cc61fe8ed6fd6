import {
  canLowerBalance,
  findLoanEditError,
  LIMITS,
  type LoanTerms,
  type Role,
  type ScheduleType,
  toAmountInput,
  validateLoanAmounts,
} from '@dinavaravu/domain';
import {object, type Schema, string} from 'yup';
import type {Schemas} from '../../api/types';
import {
  optionalAmountSchema,
  positiveAmountSchema,
  readAmount,
  toTestResult,
} from '../forms/fieldSchemas';

type LoanAccount = Schemas['LoanAccount'];
type Terms = Required<Schemas['LoanAccountPatch']>;

export type LoanValues = {
  principal: string;
  totalPayable: string;
  instalmentAmount: string;
  /** `interval` is the `instalment` schedule with `intervalDays`. */
  schedule: ScheduleType | 'interval';
  intervalDays: string;
  startDate: string;
  /** Formik passes an empty field to the schema as undefined. */
  accountNumber?: string;
  openingPaidAmount: string;
};

export function toLoanValues(
  loan: LoanAccount | undefined,
  today: string,
): LoanValues {
  const toText = (paise?: number): string =>
    paise ? toAmountInput(paise) : '';
  const hasInterval = loan?.scheduleType === 'instalment' && loan.intervalDays;
  return {
    principal: toText(loan?.principal),
    totalPayable: toText(loan?.totalPayable),
    instalmentAmount: toText(loan?.instalmentAmount),
    schedule: hasInterval ? 'interval' : (loan?.scheduleType ?? 'daily'),
    intervalDays: String(loan?.intervalDays ?? ''),
    startDate: loan?.startDate ?? today,
    accountNumber: loan?.accountNumber ?? '',
    openingPaidAmount: toText(loan?.openingPaidAmount),
  };
}

export function toLoanTerms(values: LoanValues): Terms {
  return {
    principal: readAmount(values.principal),
    totalPayable: readAmount(values.totalPayable),
    instalmentAmount: readAmount(values.instalmentAmount),
    scheduleType:
      values.schedule === 'interval' ? 'instalment' : values.schedule,
    intervalDays:
      values.schedule === 'interval' ? Number(values.intervalDays) : null,
    startDate: values.startDate,
    accountNumber: values.accountNumber?.trim() || null,
    openingPaidAmount: readAmount(values.openingPaidAmount),
  };
}

function hasValidInterval({intervalDays}: Terms): boolean {
  return (
    intervalDays === null ||
    (Number.isInteger(intervalDays) &&
      intervalDays >= 1 &&
      intervalDays <= LIMITS.intervalDays)
  );
}

/** Returns the typed terms as soon as they define a schedule, whatever the other fields hold. */
export function findScheduleTerms(values: LoanValues): LoanTerms | null {
  const terms = toLoanTerms(values);
  const isComplete =
    terms.instalmentAmount > 0 &&
    hasValidInterval(terms) &&
    !validateLoanAmounts(terms).some(({field}) => field === 'instalmentAmount');
  return isComplete ? terms : null;
}

export function canLowerLoanBalance(role: Role, loan: LoanAccount): boolean {
  return canLowerBalance(role, loan.recentEntries.length > 0);
}

export function canDeleteLoan(role: Role, loan: LoanAccount): boolean {
  return loan.outstanding === 0 || canLowerLoanBalance(role, loan);
}

const fieldsSchema: Schema = object({
  principal: positiveAmountSchema,
  totalPayable: positiveAmountSchema,
  instalmentAmount: positiveAmountSchema,
  intervalDays: string().test(
    'interval',
    'loans.form.intervalInvalid',
    (_text, {parent}) => hasValidInterval(toLoanTerms(parent)),
  ),
  accountNumber: string()
    .trim()
    .max(LIMITS.accountNumberLength, 'validation.too_long'),
  openingPaidAmount: optionalAmountSchema,
});

/** `loan` is the loan being edited, if any. */
export function createLoanSchema(
  role: Role,
  loan: LoanAccount | undefined,
): Schema {
  return fieldsSchema.test('terms', (values: LoanValues, {createError}) => {
    if (!fieldsSchema.isValidSync(values)) {
      return true;
    }
    const terms = toLoanTerms(values);
    const errorCode =
      loan && findLoanEditError(loan, terms, canLowerLoanBalance(role, loan));
    if (!errorCode) {
      return toTestResult(validateLoanAmounts(terms));
    }
    return createError({
      path:
        terms.totalPayable < loan.totalPayable
          ? 'totalPayable'
          : 'openingPaidAmount',
      message: `loans.form.${errorCode}`,
    });
  });
}
