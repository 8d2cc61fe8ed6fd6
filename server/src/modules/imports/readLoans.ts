import {setImmediate} from 'node:timers/promises';
import {LIMITS, type ScheduleType} from '@dinavaravu/domain';
import {isMonthFirstColumn} from '../../spreadsheets/parseDateCell';
import {assertRowLimit, getCell} from '../../spreadsheets/sheet';
import {
  findMergedAmountField,
  findShiftedLoanRows,
  listLoanRows,
} from './loanRows';
import {type LoanValues, parseLoan, type TableSettings} from './parseLoan';
import {createRowReader, InvalidRowError} from './rowReader';
import type {RowError} from './schemas';
import type {LoanTable} from './tables';

const ROWS_PER_BATCH = 2000;

export type FileLoan = LoanValues & {
  sheetName: string | null;
  row: number;
  /** The header of the account number, for an error that only a comparison of loans finds. */
  accountColumn: string;
};

type FileContent = {loans: FileLoan[]; rowErrors: RowError[]};

function getTableSettings({
  lineName,
  rows,
  columnsByField,
}: LoanTable): TableSettings {
  const dateIndex = columnsByField.get('startDate')?.index;
  const paidColumn = columnsByField.get('openingPaidAmount');
  const hasBalances = Boolean(columnsByField.get('balance')?.sampleValue);
  return {
    lineName,
    isMonthFirst: isMonthFirstColumn(rows.map(row => getCell(row, dateIndex))),
    isBalanceRequired: !paidColumn || (hasBalances && !paidColumn.sampleValue),
  };
}

/** Reads each loan row as a loan or as a row error. Other requests run between batches of rows. */
export async function readLoans(
  tables: LoanTable[],
  defaultScheduleType?: ScheduleType,
): Promise<FileContent> {
  const content: FileContent = {loans: [], rowErrors: []};
  let rowCount = 0;
  for (const table of tables) {
    const settings = {...getTableSettings(table), defaultScheduleType};
    const rows = listLoanRows(table);
    assertRowLimit(rowCount + rows.length, LIMITS.spreadsheetRowCount);
    const shiftedRows = findShiftedLoanRows(table, rows);
    for (const [index, row] of rows.entries()) {
      const reader = createRowReader(table, row);
      const mergedField = findMergedAmountField(table, row, rows[index + 1]);
      try {
        if (shiftedRows.has(row)) {
          throw reader.createError('name', 'extra_cells');
        }
        if (mergedField) {
          throw reader.createError(mergedField, 'amount_merged');
        }
        content.loans.push({
          sheetName: table.sheetName,
          row: row.rowNumber,
          accountColumn:
            table.columnsByField.get('accountNumber')?.header ?? '',
          ...parseLoan(reader, settings),
        });
      } catch (error) {
        if (!(error instanceof InvalidRowError)) {
          throw error;
        }
        content.rowErrors.push(error.rowError);
      }
      rowCount += 1;
      if (rowCount % ROWS_PER_BATCH === 0) {
        await setImmediate();
      }
    }
  }
  return content;
}
