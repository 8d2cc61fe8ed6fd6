import {
  calculateDayTotals,
  type DayTotals,
  type Denominations,
  parseRupeesToPaise,
  sumDenominations,
  validateSubmission,
} from '@dinavaravu/domain';
import {type AnyObjectSchema, object} from 'yup';
import type {Day} from '../daySessions/selectors';
import {
  amountSchema,
  noteSchema,
  optionalAmountSchema,
  readAmount,
  toTestResult,
} from '../forms/fieldSchemas';

/** Formik turns an empty text into `undefined` before validation, so each text is optional. */
export type CloseFormValues = {
  countedCash?: string;
  varianceNote?: string;
  /** Empty unless the agent restates it. */
  openingCash?: string;
  denominations?: Denominations | null;
};

export type CloseSubmission = {
  daySessionId: string;
  countedCash: number;
  expectedCash: number;
  openingCash: number;
  varianceNote: string | null;
  denominations: Denominations | null;
};

export const EMPTY_CLOSE_FORM: CloseFormValues = {
  countedCash: '',
  varianceNote: '',
  openingCash: '',
  denominations: null,
};

export function calculateCloseTotals(
  day: Day,
  {openingCash}: CloseFormValues,
): DayTotals {
  return openingCash?.trim() && amountSchema.isValidSync(openingCash)
    ? calculateDayTotals(readAmount(openingCash), day)
    : day.totals;
}

export function buildCloseSubmission(
  day: Day,
  values: CloseFormValues,
): CloseSubmission {
  const {openingCash, expectedCash} = calculateCloseTotals(day, values);
  const countedCash = readAmount(values.countedCash);
  const {denominations} = values;
  return {
    daySessionId: day.session.id,
    countedCash,
    expectedCash,
    openingCash,
    varianceNote: values.varianceNote?.trim() || null,
    // An amount typed after counting replaces the count.
    denominations:
      denominations && sumDenominations(denominations) === countedCash
        ? denominations
        : null,
  };
}

export function createCloseSchema(day: Day): AnyObjectSchema {
  return object({
    openingCash: optionalAmountSchema,
    countedCash: amountSchema,
    varianceNote: noteSchema,
  }).test(
    values =>
      parseRupeesToPaise(values.countedCash ?? '') === null ||
      toTestResult(validateSubmission(buildCloseSubmission(day, values))),
  );
}
