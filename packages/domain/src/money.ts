const PAISE_PER_RUPEE = 100;
const CURRENCY_AFFIX_PATTERN = /^(₹|rs\.?|inr|ரூ\.?)|\/[-=]$/gi;
// A comma counts only as Indian or Western grouping, so "12,50" is rejected, not read as 1250.
const RUPEES_PATTERN = /^(\d*|\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.(\d{0,2})0*)?$/;

/** Parses an amount such as `500`, `₹1,050.50` or `Rs. 10,000/-`. Returns null when it is invalid. */
export function parseRupeesToPaise(text: string): number | null {
  const number = text.trim().replace(CURRENCY_AFFIX_PATTERN, '').trim();
  const match = RUPEES_PATTERN.exec(number);
  // "10.000" may be ten rupees or ten thousand.
  const isAmbiguous = /^\d{1,3}\.\d{3}$/.test(number);
  if (!match || !/\d/.test(number) || isAmbiguous) {
    return null;
  }
  const [, rupeeDigits = '', paiseDigits = ''] = match;
  const paise = Number(
    rupeeDigits.replace(/,/g, '') + paiseDigits.padEnd(2, '0'),
  );
  return Number.isSafeInteger(paise) ? paise : null;
}

function splitPaise(paise: number): [rupees: string, paise: string] {
  if (!Number.isSafeInteger(paise)) {
    throw new RangeError(`paise must be a safe integer, received ${paise}.`);
  }
  const digits = String(Math.abs(paise)).padStart(3, '0');
  return [digits.slice(0, -2), digits.slice(-2)];
}

/** Formats a non-negative integer with en-IN grouping: `1,04,400`. */
export function formatCount(count: number | string): string {
  return String(count).replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
}

/** Formats an amount for display: `₹1,04,400.00`, `−₹50.00`. Hermes's `Intl` varies by OS version. */
export function formatPaise(paise: number): string {
  const [rupeeDigits, paiseDigits] = splitPaise(paise);
  return `${paise < 0 ? '−' : ''}₹${formatCount(rupeeDigits)}.${paiseDigits}`;
}

/** Returns the text that prefills an amount field: `500`, `1050.50`. */
export function toAmountInput(paise: number): string {
  return splitPaise(paise).join('.').replace(/\.00$/, '');
}

/** Converts to rupees for a spreadsheet cell or a chart. Never use the result in arithmetic. */
export function toRupees(paise: number): number {
  return paise / PAISE_PER_RUPEE;
}

export function toPaise(wholeRupees: number): number {
  return wholeRupees * PAISE_PER_RUPEE;
}

export function sumAmounts(records: readonly {amount: number}[]): number {
  return records.reduce((total, record) => total + record.amount, 0);
}
