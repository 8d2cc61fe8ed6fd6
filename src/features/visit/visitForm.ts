import {
  type EntryKind,
  isProofRequired,
  normalizeUpiReference,
  type PaymentMethod,
  type RuleViolation,
  type SkipReason,
  validateEntry,
} from '@dinavaravu/domain';
import {lazy, type Lazy, object, string} from 'yup';
import type {EntryValues} from '../entries/recordEntry';
import {
  positiveAmountSchema,
  readAmount,
  toTestResult,
} from '../forms/fieldSchemas';
import type {RouteLoan} from '../route/routeStop';

export type VisitValues = {
  kind: EntryKind;
  /** Typed rupees. A full payment ignores it. */
  amount: string;
  method: PaymentMethod;
  upiRef: string;
  proofKey: string | null;
  skipReason: SkipReason | null;
  skipNote: string;
  isPinRequested: boolean;
};

export const FULL_CASH_VALUES: VisitValues = {
  kind: 'full',
  amount: '',
  method: 'cash',
  upiRef: '',
  proofKey: null,
  skipReason: null,
  skipNote: '',
  isPinRequested: false,
};

const hasTypedAmount = (kind: EntryKind): boolean =>
  kind === 'partial' || kind === 'above_due';

/** Leaves out the fields that the chosen kind and method hide. */
export function buildEntryValues(
  // Formik turns an empty string into undefined before validation.
  {kind, method, upiRef = '', skipNote = '', ...values}: VisitValues,
  {account, dueAmount}: RouteLoan,
): Omit<EntryValues, 'daySessionId'> {
  const figures = {
    loanAccountId: account.id,
    outstandingBefore: account.outstanding,
    kind,
    dueAmount,
  };
  if (kind === 'skip') {
    return {
      ...figures,
      amount: 0,
      skipReason: values.skipReason,
      skipNote: values.skipReason === 'other' ? skipNote.trim() : undefined,
    };
  }
  return {
    ...figures,
    amount: hasTypedAmount(kind) ? readAmount(values.amount) : dueAmount,
    method,
    upiRef: method === 'upi' ? normalizeUpiReference(upiRef) : undefined,
    proofKey: values.proofKey ?? undefined,
  };
}

function listViolations(values: VisitValues, loan: RouteLoan): RuleViolation[] {
  const entry = buildEntryValues(values, loan);
  const isProofMissing = isProofRequired(entry.method) && !entry.proofKey;
  return [
    ...validateEntry(entry),
    ...(isProofMissing ? [{field: 'proofKey', code: 'proof_required'}] : []),
  ];
}

export const createVisitSchema = (loan: RouteLoan): Lazy<unknown> =>
  lazy((values: VisitValues) =>
    object({
      amount: hasTypedAmount(values.kind) ? positiveAmountSchema : string(),
    }).test('entry', () => toTestResult(listViolations(values, loan))),
  );
