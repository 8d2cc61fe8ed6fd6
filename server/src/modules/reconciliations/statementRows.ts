import {groupBy} from '@dinavaravu/domain';
import {ApiError} from '../../errors';
import {
  parseDateCell,
  parseMonthFirstDate,
} from '../../spreadsheets/parseDateCell';
import {
  getCell,
  isCsvSheet,
  type Sheet,
  type SheetRow,
} from '../../spreadsheets/sheet';
import {findShiftedRows} from '../../spreadsheets/shiftedRows';
import {findStatementColumns, type StatementColumns} from './statementColumns';

const PAYMENT_TEXT_PATTERN = /upi|\d{12}/i;
const AMOUNT_HEADER_PATTERN = /bal|debit|withdraw|\bdr\b/i;

/** A row and the following rows into which its narration wraps. */
export type Transaction = {
  dateText: string;
  columns: StatementColumns;
  rows: [SheetRow, ...SheetRow[]];
};

export function createRowError(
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

function createShiftedRowError({rowNumber}: SheetRow): ApiError {
  return new ApiError(
    'statement_row_shifted',
    `Row ${rowNumber} has an unquoted delimiter, which shifts its cells.`,
    {rowNumber},
  );
}

function isDateText(text: string): boolean {
  return Boolean(parseDateCell(text) ?? parseMonthFirstDate(text));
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

/** A comma in front of the date column moves the date too, so that the row looks like a footer. */
function hasShiftedDate(
  {cells}: SheetRow,
  {headers, date}: StatementColumns,
): boolean {
  return (
    cells.length > headers.length &&
    cells.slice(date + 1).some(isDateText) &&
    cells.some(cell => PAYMENT_TEXT_PATTERN.test(cell))
  );
}

function assertCellsAligned(transactions: Transaction[]): void {
  const groups = groupBy(transactions, transaction => transaction.columns);
  for (const [{headers, amount}, group] of groups) {
    const [shiftedRow] = findShiftedRows(
      {headers, rows: group.map(({rows}) => rows[0])},
      AMOUNT_HEADER_PATTERN.test(headers[amount + 1] ?? '') ? [] : [amount],
    );
    if (shiftedRow) {
      throw createShiftedRowError(shiftedRow);
    }
  }
}

/** Skips totals and footers. A payment without a readable date would make its entry look missing, so it is refused. */
export function listTransactions(sheet: Sheet): Transaction[] {
  const transactions: Transaction[] = [];
  let columns: StatementColumns | null = null;
  for (const row of sheet.rows) {
    const dateText = getCell(row, columns?.date);
    const hasDate = isDateText(dateText);
    const headerColumns = hasDate ? null : findStatementColumns(row.cells);
    const previous = transactions.at(-1);
    if (headerColumns || !columns) {
      columns = headerColumns;
    } else if (hasDate) {
      transactions.push({dateText, columns, rows: [row]});
    } else if (isCsvSheet(sheet) && hasShiftedDate(row, columns)) {
      throw createShiftedRowError(row);
    } else if (previous && isContinuation(row, previous)) {
      previous.rows.push(row);
    } else if (
      hasAmount(row, columns) &&
      columns.texts.some(index =>
        PAYMENT_TEXT_PATTERN.test(getCell(row, index)),
      )
    ) {
      // Some banks write the date only on the first transaction of a day.
      if (dateText || !previous) {
        throw createRowError(row, 'date', dateText);
      }
      transactions.push({dateText: previous.dateText, columns, rows: [row]});
    }
  }
  if (isCsvSheet(sheet)) {
    assertCellsAligned(transactions);
  }
  return transactions;
}
