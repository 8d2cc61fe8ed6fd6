import type {CashMovementKind, CashMovementReason} from './enums';
import {isBlank, type RuleViolation} from './ruleViolation';

/** The reasons that a form offers. Cash is handed over in either direction. */
export const CASH_MOVEMENT_REASONS_BY_KIND: Record<
  CashMovementKind,
  readonly CashMovementReason[]
> = {
  cash_in: ['office_top_up', 'handover', 'other'],
  cash_out: ['handover', 'bank_deposit', 'other'],
};

export function validateCashMovement(movement: {
  reason: CashMovementReason;
  note?: string | null;
}): RuleViolation<'note', 'note_required'>[] {
  return movement.reason === 'other' && isBlank(movement.note)
    ? [{field: 'note', code: 'note_required'}]
    : [];
}
