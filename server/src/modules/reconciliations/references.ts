/** The part of a UPI address before the `@`, which is often a phone or account number. */
const UPI_ADDRESS_PATTERN = /(?<![A-Z\d.])[A-Z\d.]+(-\d\d?)?@/g;
const LABEL_PREFIX_PATTERN = /^(UPI|UTR|RRN|REF|IMPS)(CR|NO|AB)?(?=\d{12}$)/;
const IFSC_PATTERN = /^[A-Z]{4}0[A-Z\d]{6}$/;
const MOBILE_PATTERN = /^0?[6-9]\d{9}$/;
const MOBILE_WITH_COUNTRY_CODE_PATTERN = /^91[6-9]\d{9}$/;
const MIN_REFERENCE_LENGTH = 6;

/** A UTR is the 12-digit reference that every UPI payment has. */
export function isUtr(token: string): boolean {
  return /^\d{12}$/.test(token);
}

export function isUpiNarration(narration: string): boolean {
  return /(?<![a-z])upi/i.test(narration);
}

/** A bank may pad a reference with zeros, and Excel drops them. */
export function toReferenceKey(reference: string): string {
  return reference.replace(/^0+/, '');
}

/** Lists the whole words of a narration that can be a payment's reference: no name, phone, address or IFSC. */
export function listReferences(narration: string): string[] {
  const tokens = narration
    .toUpperCase()
    .replace(UPI_ADDRESS_PATTERN, ' ')
    .split(/[^A-Z\d]+/)
    .map(token => token.replace(LABEL_PREFIX_PATTERN, ''))
    .filter(
      token =>
        token.length >= MIN_REFERENCE_LENGTH &&
        /[1-9]/.test(token) &&
        !MOBILE_PATTERN.test(token) &&
        !IFSC_PATTERN.test(token),
    );
  // A UTR may itself begin with 91, so such a token is a phone only beside another UTR.
  const otherTokens = tokens.filter(
    token => !MOBILE_WITH_COUNTRY_CODE_PATTERN.test(token),
  );
  return otherTokens.some(isUtr) ? otherTokens : tokens;
}
