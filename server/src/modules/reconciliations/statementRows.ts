import {ApiError} from '../../errors';
import {parseDateCell} from '../../spreadsheets/parseDateCell';
import {getCell, type SheetRow} from '../../spreadsheets/sheet';
import {findStatementColumns, type StatementColumns} from './statementColumns';

/** A row and the following rows into which its narration wraps. */
export type Transaction = {
  date: string;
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
export function listTransactions(rows: SheetRow[]): Transaction[] {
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
