import {setImmediate} from 'node:timers/promises';
import {LIMITS, type ScheduleType} from '@dinavaravu/domain';
import {
  isMonthFirstColumn,
  parseDateCell,
} from '../../spreadsheets/parseDateCell';
import {assertRowLimit, getCell, type SheetRow} from '../../spreadsheets/sheet';
import {isTotalLabel} from '../../spreadsheets/text';
import {isPlaceholder} from './cellParsers';
import {type LoanValues, parseLoan, type TableSettings} from './parseLoan';
import {createRowReader, InvalidRowError} from './rowReader';
import type {ImportField, RowError} from './schemas';
import type {LoanTable} from './tables';

const ROWS_PER_BATCH = 2000;
const DITTO_PATTERN = /^(["”“〃]|''|,,|-? ?do ?-?|ditto)$/i;

export type FileLoan = LoanValues & {
  sheetName: string | null;
  row: number;
  /** The header of the account number, for an error that only a comparison of loans finds. */
  accountColumn: string;
};

type FileContent = {loans: FileLoan[]; rowErrors: RowError[]};

function resolveDittoMarks(rows: SheetRow[]): SheetRow[] {
  let previousCells: string[] = [];
  return rows.map(({rowNumber, cells}) => {
    previousCells = cells.map((cell, index) =>
      DITTO_PATTERN.test(cell) ? (previousCells[index] ?? '') : cell,
    );
    return {rowNumber, cells: previousCells};
  });
}

/** False for a total, a heading, a note and a numbered but unused row. A customer may be called Total Gas. */
function isLoanRow(table: LoanTable, row: SheetRow): boolean {
  const {getText} = createRowReader(table, row);
  const hasValue = (field: ImportField): boolean =>
    !isPlaceholder(getText(field));
  const hasDetails = hasValue('phone') || hasValue('startDate');
  if (row.cells.some(isTotalLabel) && !parseDateCell(getText('startDate'))) {
    return hasValue('name') && hasDetails && hasValue('instalmentAmount');
  }
  const isNote = row.cells.slice(1).every(cell => cell === '');
  return (
    !isNote &&
    (hasValue('name') ||
      hasDetails ||
      (hasValue('accountNumber') && hasValue('principal')))
  );
}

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

function readLoan(
  table: LoanTable,
  row: SheetRow,
  settings: TableSettings,
): FileLoan {
  const reader = createRowReader(table, row);
  // In a CSV file, an unquoted comma moves each later value into the wrong column.
  if (
    table.headers.length > 0 &&
    row.cells.slice(table.headers.length).some(Boolean)
  ) {
    throw reader.createError('name', 'extra_cells');
  }
  return {
    sheetName: table.sheetName,
    row: row.rowNumber,
    accountColumn: table.columnsByField.get('accountNumber')?.header ?? '',
    ...parseLoan(reader, settings),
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
    const rows = resolveDittoMarks(
      table.rows.filter(row => isLoanRow(table, row)),
    );
    assertRowLimit(rowCount + rows.length, LIMITS.spreadsheetRowCount);
    for (const row of rows) {
      try {
        content.loans.push(readLoan(table, row, settings));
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
