import {toKeyword} from '../../spreadsheets/text';

/** The header's cells, and indexes into a row's cells. */
export type StatementColumns = {
  headers: string[];
  date: number;
  /** A credit column, or one column for credits and debits. */
  amount: number;
  debit?: number;
  /** Marks each amount as Dr or Cr. */
  direction?: number;
  /** A payment app's statement also lists failed payments. */
  status?: number;
  /** The narration and reference columns. */
  texts: number[];
};

const DATE_PATTERN =
  /^(txn|tran|trans|transaction|post|posting|posted|entry)?(date|dt)/;
const VALUE_DATE_PATTERN = /^value(date|dt)/;
const CREDIT_PATTERN = /^(amount|amt)?(credit|deposit|cr)s?(amount|amt)?(cr)?$/;
const DEBIT_PATTERN =
  /^(amount|amt)?(debit|withdrawal?|dr)s?(amount|amt)?(dr)?$/;
const AMOUNT_PATTERN =
  /^(txn|tran|transaction)?(amount|amt)(drcr|crdr)?$|^withdrawal(dr)?deposit(cr)?$/;
const DIRECTION_PATTERN =
  /^(drcr|crdr|dc|cd|debitcredit|creditdebit)(indicator|flag)?$/;
const TYPE_PATTERN = /^(txn|tran|transaction)?type$/;
const STATUS_PATTERN = /^(txn|tran|transaction|payment)?status$/;
const TEXT_PATTERN =
  /narration|description|particular|remark|detail|ref|utr|rrn|chq|cheque|(txn|tran|transaction)id/;

/** Returns null unless `cells` are the header of a bank statement. */
export function findStatementColumns(cells: string[]): StatementColumns | null {
  // A header has no digits, unlike the title "Date: 08/01/2027".
  const keywords = cells.map(cell =>
    /\d/.test(cell)
      ? ''
      : toKeyword(cell).replace(/(?<!particula)(in)?(inr|rs)$/, ''),
  );
  const listIndexes = (pattern: RegExp): number[] =>
    keywords.flatMap((keyword, index) =>
      pattern.test(keyword) ? [index] : [],
    );

  const [date] = [
    ...listIndexes(DATE_PATTERN),
    ...listIndexes(VALUE_DATE_PATTERN),
  ];
  if (date === undefined) {
    return null;
  }
  const [credit] = listIndexes(CREDIT_PATTERN);
  const amount = credit ?? listIndexes(AMOUNT_PATTERN)[0];
  const texts = listIndexes(TEXT_PATTERN);
  if (amount === undefined || texts.length === 0) {
    return null;
  }
  const [status] = listIndexes(STATUS_PATTERN);
  if (credit !== undefined) {
    return {
      headers: cells,
      date,
      amount,
      texts,
      status,
      debit: listIndexes(DEBIT_PATTERN)[0],
    };
  }
  // A second Dr/Cr column belongs to the balance.
  const [direction] = [
    ...listIndexes(DIRECTION_PATTERN),
    ...listIndexes(TYPE_PATTERN),
  ];
  return {headers: cells, date, amount, texts, status, direction};
}
