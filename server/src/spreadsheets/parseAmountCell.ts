import {LIMITS, parseRupeesToPaise} from '@dinavaravu/domain';

/** Excel's accounting format shows zero as a dash. */
const ZERO_PATTERN = /^(₹|rs\.?)? ?([-–—]+|nill?|இல்லை)$/i;
/** Takes the dot of `₹.500`, which is not a decimal point. */
const CURRENCY_PREFIX_PATTERN = /^(₹|rupees|rs|re|inr|ரூபாய்|ரூ) ?[.:]?/i;
const CURRENCY_SUFFIX_PATTERN =
  /( ?(₹|rupees|rs\.?|inr|ரூபாய்|ரூ\.?|\/[-–=]?|only)){1,3}$/i;

/** Returns the paise in a cell such as `Rs. 10,000/-`, or null when it is negative, invalid or ambiguous. */
export function parseAmountCell(text: string): number | null {
  if (ZERO_PATTERN.test(text)) {
    return 0;
  }
  const paise = parseRupeesToPaise(
    text
      .replace(CURRENCY_PREFIX_PATTERN, '')
      .replace(CURRENCY_SUFFIX_PATTERN, ''),
  );
  return paise !== null && paise <= LIMITS.amountPaise ? paise : null;
}
