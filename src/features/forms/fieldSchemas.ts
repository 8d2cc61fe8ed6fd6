import {
  LIMITS,
  parseRupeesToPaise,
  RECEIPT_PREFIX_PATTERN,
  type RuleViolation,
} from '@dinavaravu/domain';
import {string, type StringSchema, ValidationError} from 'yup';
import {parsePhone} from '../../utils/phone';

// Each message is a translation key. The form fields translate it.

export const nameSchema = string()
  .trim()
  .required('validation.name_required')
  .max(LIMITS.nameLength, 'validation.too_long');

export const noteSchema = string()
  .trim()
  .max(LIMITS.noteLength, 'validation.too_long');

export const optionalPhoneSchema = string()
  .trim()
  .test(
    'phone',
    'validation.phone_invalid',
    text => !text || parsePhone(text) !== null,
  );

export const phoneSchema = optionalPhoneSchema.required(
  'validation.phone_invalid',
);

export const receiptPrefixSchema = string()
  .trim()
  .uppercase()
  .required('validation.prefix_invalid')
  .matches(RECEIPT_PREFIX_PATTERN, 'validation.prefix_invalid');

function findAmountError(text: string, minPaise: number): string | null {
  const paise = parseRupeesToPaise(text);
  if (paise === null) {
    return 'validation.amount_invalid';
  }
  if (paise > LIMITS.amountPaise) {
    return 'validation.amount_too_large';
  }
  return paise < minPaise ? 'validation.amount_not_positive' : null;
}

function createAmountSchema(minPaise: number): StringSchema {
  return string()
    .trim()
    .test('amount', (text, {createError}) => {
      const message = text && findAmountError(text, minPaise);
      return message ? createError({message}) : true;
    });
}

/** Typed rupees: empty, zero or more. */
export const optionalAmountSchema = createAmountSchema(0);
export const amountSchema = optionalAmountSchema.required(
  'validation.amount_required',
);
export const positiveAmountSchema = createAmountSchema(1).required(
  'validation.amount_required',
);

/** Reads an amount field as paise. Empty or invalid text is 0. */
export function readAmount(text: string | undefined): number {
  return parseRupeesToPaise(text ?? '') ?? 0;
}

/** Turns the result of a domain rule into the result of a Yup object test. */
export function toTestResult(
  violations: RuleViolation[],
): true | ValidationError {
  const errors = violations.map(
    ({field, code}) =>
      new ValidationError(`validation.${code}`, undefined, field),
  );
  return errors.length === 0 || new ValidationError(errors);
}
