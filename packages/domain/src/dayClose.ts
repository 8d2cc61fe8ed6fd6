import type {CashMovementKind, PaymentMethod} from './enums';
import {sumAmounts, toPaise} from './money';
import {isBlank, type RuleViolation} from './ruleViolation';

type MoneyRecord = {amount: number; voidedAt?: string | null};

export type DayRecords = {
  entries: readonly (MoneyRecord & {method?: PaymentMethod | null})[];
  expenses: readonly MoneyRecord[];
  cashMovements: readonly (MoneyRecord & {kind?: CashMovementKind | null})[];
};

export type DayTotals = {
  openingCash: number;
  cashCollected: number;
  expenseTotal: number;
  cashIn: number;
  cashOut: number;
  expectedCash: number;
  expectedUpi: number;
};

export function excludeVoided<Item extends {voidedAt?: string | null}>(
  records: readonly Item[],
): Item[] {
  return records.filter(record => !record.voidedAt);
}

export function calculateDayTotals(
  openingCash: number,
  records: DayRecords,
): DayTotals {
  const entries = excludeVoided(records.entries);
  const movements = excludeVoided(records.cashMovements);
  const cashCollected = sumAmounts(
    entries.filter(({method}) => method === 'cash'),
  );
  const expenseTotal = sumAmounts(excludeVoided(records.expenses));
  const cashIn = sumAmounts(movements.filter(({kind}) => kind === 'cash_in'));
  const cashOut = sumAmounts(movements.filter(({kind}) => kind === 'cash_out'));
  return {
    openingCash,
    cashCollected,
    expenseTotal,
    cashIn,
    cashOut,
    expectedCash: openingCash + cashCollected - expenseTotal + cashIn - cashOut,
    expectedUpi: sumAmounts(entries.filter(({method}) => method === 'upi')),
  };
}

/** Negative when cash is short. */
export function calculateVariance(
  countedCash: number,
  expectedCash: number,
): number {
  return countedCash - expectedCash;
}

export const BANKNOTE_RUPEES = [500, 200, 100, 50, 20, 10] as const;

export type Denominations = {
  notes: {rupees: number; count: number}[];
  coinsAmount: number;
};

export function sumDenominations({notes, coinsAmount}: Denominations): number {
  return notes.reduce(
    (total, note) => total + toPaise(note.rupees * note.count),
    coinsAmount,
  );
}

type SubmissionViolation = RuleViolation<
  'varianceNote' | 'countedCash',
  'variance_note_required' | 'denominations_mismatch'
>;

/** `expectedCash` is the figure that the submitter saw. */
export function validateSubmission(submission: {
  countedCash: number;
  expectedCash: number;
  varianceNote?: string | null;
  denominations?: Denominations | null;
}): SubmissionViolation[] {
  const {countedCash, expectedCash, varianceNote, denominations} = submission;
  const violations: SubmissionViolation[] = [];
  if (
    calculateVariance(countedCash, expectedCash) !== 0 &&
    isBlank(varianceNote)
  ) {
    violations.push({field: 'varianceNote', code: 'variance_note_required'});
  }
  if (denominations && sumDenominations(denominations) !== countedCash) {
    violations.push({field: 'countedCash', code: 'denominations_mismatch'});
  }
  return violations;
}
