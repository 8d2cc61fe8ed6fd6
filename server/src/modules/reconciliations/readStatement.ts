import {ApiError} from '../../errors';
import {parseAmountCell} from '../../spreadsheets/parseAmountCell';
import {getCell, type Sheet} from '../../spreadsheets/sheet';
import {type DateEvidence, resolveDates} from './dateOrder';
import {isUpiNarration, isUtr, listReferences} from './references';
import type {Period} from './statementPeriod';
import {
  createRowError,
  listTransactions,
  type Transaction,
} from './statementRows';

/** `amount` is negative for a debit. */
export type Transfer = {
  transaction: Transaction;
  amount: number;
  narration: string;
  references: string[];
};

/** A transfer whose `amount` is positive. */
export type Credit = Omit<Transfer, 'transaction'> & {date: string};

export type Statement = Period & {credits: Credit[]};

const DEBIT_MARK_PATTERN = /^(d|dr|db|debit|withdrawal|paid|sent)\.?$/i;
const DEBIT_AMOUNT_PATTERN = /dr|^\D*[-−(]\D*\d|\d-$/i;
const CREDIT_MARK_PATTERN = /\(?cr\.?\)?|\+/i;
const UNSIGNED_AMOUNT_PATTERN = /\d[\d,.]*/;
const UNPAID_STATUS_PATTERN = /fail|pending|declin|cancel|revers/i;
/** Excel saves a 12-digit number in a CSV file as `7.00812E+11`. */
const ROUNDED_REFERENCE_PATTERN = /\dE\+\d\d/;

function findCellText({rows}: Transaction, columnIndex?: number): string {
  return rows.map(row => getCell(row, columnIndex)).find(Boolean) ?? '';
}

/** A debit only serves to detect a reversal, so an unreadable one counts as 0. */
function parseDebitAmount(text: string): number {
  return parseAmountCell(UNSIGNED_AMOUNT_PATTERN.exec(text)?.[0] ?? '') ?? 0;
}

function readAmount(transaction: Transaction): number {
  const {columns, rows} = transaction;
  const text = findCellText(transaction, columns.amount);
  if (
    DEBIT_AMOUNT_PATTERN.test(text) ||
    DEBIT_MARK_PATTERN.test(findCellText(transaction, columns.direction))
  ) {
    return -parseDebitAmount(text);
  }
  const creditAmount = text
    ? parseAmountCell(text.replace(CREDIT_MARK_PATTERN, '').trim())
    : 0;
  if (creditAmount === null) {
    throw createRowError(rows[0], 'amount', text);
  }
  return (
    creditAmount || -parseDebitAmount(findCellText(transaction, columns.debit))
  );
}

function readTransfer(transaction: Transaction): Transfer {
  const {columns, rows} = transaction;
  const joinTexts = (separator: string): string =>
    columns.texts
      .map(index => rows.map(row => getCell(row, index)).join(separator))
      .join(' ');
  const amount = readAmount(transaction);
  const narration = joinTexts('').trim();
  // A narration wraps in the middle of the reference or just after it. A fragment is not a reference.
  const references = [
    ...new Set([
      ...listReferences(narration),
      ...listReferences(joinTexts(' ')).filter(isUtr),
    ]),
  ];
  const isReferenceLost =
    ROUNDED_REFERENCE_PATTERN.test(narration) && !references.some(isUtr);
  if (amount > 0 && isUpiNarration(narration) && isReferenceLost) {
    throw createRowError(rows[0], 'reference', narration);
  }
  return {transaction, amount, narration, references};
}

function isPaid(transaction: Transaction): boolean {
  return !UNPAID_STATUS_PATTERN.test(
    findCellText(transaction, transaction.columns.status),
  );
}

/** A debit and a credit with the same UTR and amount are a payment and its reversal. */
function listUnreversedCredits(transfers: Transfer[]): Transfer[] {
  const getReversalKey = ({
    amount,
    narration,
    references,
  }: Transfer): string | null => {
    const utrs = references.filter(isUtr).sort().join();
    return utrs && isUpiNarration(narration)
      ? `${utrs} ${Math.abs(amount)}`
      : null;
  };
  const reversedKeys = new Set(
    transfers.filter(({amount}) => amount < 0).map(getReversalKey),
  );
  reversedKeys.delete(null);
  return transfers.filter(
    transfer =>
      transfer.amount > 0 && !reversedKeys.has(getReversalKey(transfer)),
  );
}

export function readStatement(
  sheets: Sheet[],
  evidence: DateEvidence,
): Statement {
  const transactions = sheets.flatMap(listTransactions);
  if (transactions.length === 0) {
    throw new ApiError(
      'statement_not_recognized',
      'file has no transactions under a header with date, narration and credit or amount columns.',
    );
  }
  const credits = listUnreversedCredits(
    transactions.filter(isPaid).map(readTransfer),
  );
  return resolveDates({sheets, transactions, credits}, evidence);
}
