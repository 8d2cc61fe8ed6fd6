import {ApiError} from '../../errors';
import {parseAmountCell} from '../../spreadsheets/parseAmountCell';
import {parseDateCell} from '../../spreadsheets/parseDateCell';
import {getCell, type Sheet, type SheetRow} from '../../spreadsheets/sheet';
import {isUtr, listReferences} from './references';
import {findStatementColumns, type StatementColumns} from './statementColumns';
import {findPeriod, type Period} from './statementPeriod';

export type Credit = {
  date: string;
  amount: number;
  narration: string;
  references: string[];
};

export type Statement = Period & {credits: Credit[]};

/** A row and the following rows into which its narration wraps. */
type Transaction = {date: string; columns: StatementColumns; rows: SheetRow[]};

const DEBIT_MARK_PATTERN = /^(d|dr|db|debit|withdrawal)\.?$/i;
const DEBIT_AMOUNT_PATTERN = /dr|^\D*[-−(]\D*\d|\d-$/i;
const CREDIT_MARK_PATTERN = /\(?cr\.?\)?|\+/i;

function createRowError(
  {rowNumber}: SheetRow,
  column: string,
  value: string,
): ApiError {
  return new ApiError(
    'statement_row_invalid',
    `Row ${rowNumber} has the invalid ${column} "${value}".`,
    {rowNumber},
  );
}

function hasAmount(row: SheetRow, {amount, debit}: StatementColumns): boolean {
  return Boolean(getCell(row, amount) || getCell(row, debit));
}

function isContinuation(row: SheetRow, {columns, rows}: Transaction): boolean {
  return (
    rows.at(-1)?.rowNumber === row.rowNumber - 1 &&
    !getCell(row, columns.date) &&
    !(
      hasAmount(row, columns) &&
      rows.some(earlierRow => hasAmount(earlierRow, columns))
    )
  );
}

/** Skips totals and footers. A payment without a readable date would make its entry look missing, so it is refused. */
function listTransactions(rows: SheetRow[]): Transaction[] {
  const transactions: Transaction[] = [];
  let columns: StatementColumns | null = null;
  for (const row of rows) {
    const dateText = getCell(row, columns?.date);
    const date = parseDateCell(dateText);
    const headerColumns = date ? null : findStatementColumns(row.cells);
    const previous = transactions.at(-1);
    if (headerColumns || !columns) {
      columns = headerColumns;
    } else if (date) {
      transactions.push({date, columns, rows: [row]});
    } else if (previous && isContinuation(row, previous)) {
      previous.rows.push(row);
    } else if (
      hasAmount(row, columns) &&
      columns.texts.some(index => /upi|\d{12}/i.test(getCell(row, index)))
    ) {
      // Some banks write the date only on the first transaction of a day.
      if (dateText || !previous) {
        throw createRowError(row, 'date', dateText);
      }
      transactions.push({date: previous.date, columns, rows: [row]});
    }
  }
  return transactions;
}

/** Returns 0 for a debit. */
function readCreditAmount({columns, rows}: Transaction): number {
  const row = rows.find(candidate => getCell(candidate, columns.amount));
  const text = row ? getCell(row, columns.amount) : '';
  if (
    !row ||
    DEBIT_AMOUNT_PATTERN.test(text) ||
    DEBIT_MARK_PATTERN.test(getCell(row, columns.direction))
  ) {
    return 0;
  }
  const amount = parseAmountCell(text.replace(CREDIT_MARK_PATTERN, '').trim());
  if (amount === null) {
    throw createRowError(row, 'amount', text);
  }
  return amount;
}

function readCredit(transaction: Transaction): Credit {
  const {date, columns, rows} = transaction;
  const joinTexts = (separator: string): string =>
    columns.texts
      .map(index => rows.map(row => getCell(row, index)).join(separator))
      .join(' ');
  const narration = joinTexts('').trim();
  // A narration wraps in the middle of the reference or just after it. A fragment is not a reference.
  const references = new Set([
    ...listReferences(narration),
    ...listReferences(joinTexts(' ')).filter(isUtr),
  ]);
  return {
    date,
    amount: readCreditAmount(transaction),
    narration,
    references: [...references],
  };
}

export function readStatement(sheets: Sheet[]): Statement {
  const transactions = sheets.flatMap(sheet => listTransactions(sheet.rows));
  const period = findPeriod(
    sheets,
    transactions.map(transaction => transaction.date),
  );
  if (!period) {
    throw new ApiError(
      'statement_not_recognized',
      'file has no transactions under a header with date, narration and credit or amount columns.',
    );
  }
  return {
    ...period,
    credits: transactions.map(readCredit).filter(credit => credit.amount > 0),
  };
}
