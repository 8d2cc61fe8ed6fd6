import {LIMITS, parseRupeesToPaise} from '@dinavaravu/domain';

/** Excel's accounting format shows zero as a dash. */
const ZERO_PATTERN = /^(₹|rs\.?)? ?([-–—]+|nill?|இல்லை)$/i;
const CURRENCY_SUFFIX_PATTERN = /(₹|rs\.?|inr|rupees|ரூ\.?|ரூபாய்)$/i;

/** Returns the paise in a cell such as `Rs. 10,000/-`, or null when it is negative, invalid or ambiguous. */
export function parseAmountCell(text: string): number | null {
  if (ZERO_PATTERN.test(text)) {
    return 0;
  }
  const paise = parseRupeesToPaise(text.replace(CURRENCY_SUFFIX_PATTERN, ''));
  return paise !== null && paise <= LIMITS.amountPaise ? paise : null;
}
