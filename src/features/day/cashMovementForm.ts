import {
  CASH_MOVEMENT_REASONS,
  type CashMovementKind,
  type CashMovementReason,
  validateCashMovement,
} from '@dinavaravu/domain';
import {object, string} from 'yup';
import {
  noteSchema,
  positiveAmountSchema,
  toTestResult,
} from '../forms/fieldSchemas';

export type CashMovementFormValues = {
  kind: CashMovementKind;
  reason: CashMovementReason;
  amount: string;
  note: string;
};

export const DEFAULT_REASONS: Record<CashMovementKind, CashMovementReason> = {
  cash_in: 'office_top_up',
  cash_out: 'handover',
};

export const cashMovementSchema = object({
  reason: string().oneOf(CASH_MOVEMENT_REASONS).required(),
  amount: positiveAmountSchema,
  note: noteSchema,
}).test(values => toTestResult(validateCashMovement(values)));
