const RECEIPT_BLOCK_SIZE = 50;
const DEFAULT_RECEIPT_PREFIX = 'DV';

export const RECEIPT_PREFIX_PATTERN = /^[A-Z0-9]{1,6}$/;

export type ReceiptNumberParts = {
  prefix: string;
  agentCode: string;
  sequence: number;
};

/** A server restore advances `receiptSeq` to at least this value. */
export const FIRST_RESTORED_RECEIPT_SEQ = 1_000_000;

/** Returns a code such as `A17`. After a restore, base 36 keeps the code short: `R57R7K1`. */
export function formatAgentCode(receiptSeq: number): string {
  return receiptSeq < FIRST_RESTORED_RECEIPT_SEQ
    ? `A${String(receiptSeq).padStart(2, '0')}`
    : `R${receiptSeq.toString(36).toUpperCase()}`;
}

export function formatReceiptNumber({
  prefix,
  agentCode,
  sequence,
}: ReceiptNumberParts): string {
  return `${prefix}-${agentCode}-${String(sequence).padStart(6, '0')}`;
}

export function parseReceiptNumber(
  receiptNo: string,
): ReceiptNumberParts | null {
  const [, prefix, agentCode, digits] =
    /^([A-Z0-9]{1,12})-([A-Z0-9]{1,12})-(\d{1,9})$/.exec(receiptNo) ?? [];
  return prefix && agentCode
    ? {prefix, agentCode, sequence: Number(digits)}
    : null;
}

/** The first receipt of a day starts the next unused block. Later ones run on into further blocks. */
export function getNextReceiptSequence(
  lastSequence: number,
  isFirstOfDay: boolean,
): number {
  const blockEnd =
    Math.ceil(lastSequence / RECEIPT_BLOCK_SIZE) * RECEIPT_BLOCK_SIZE;
  return (isFirstOfDay ? blockEnd : lastSequence) + 1;
}

/** Suggests the initials of the Latin words of `businessName`, or three letters of a single word. */
export function suggestReceiptPrefix(businessName: string): string {
  const words = businessName.toUpperCase().match(/[A-Z0-9]+/g) ?? [
    DEFAULT_RECEIPT_PREFIX,
  ];
  const letterCount = words.length === 1 ? 3 : 1;
  return words
    .slice(0, 4)
    .map(word => word.slice(0, letterCount))
    .join('');
}
