import {LIMITS} from '@dinavaravu/domain';
import {ApiError} from '../errors';

/** `rowNumber` is the one that Excel shows. A date cell is `YYYY-MM-DD` and an empty cell is ''. */
export type SheetRow = {rowNumber: number; cells: string[]};

/** Cells that are merged over several rows. The value is in the first row. */
export type MergedRange = {
  columnIndex: number;
  firstRowNumber: number;
  lastRowNumber: number;
};

export type Sheet = {
  /** Null for the one sheet of a CSV file. */
  name: string | null;
  /** Holds no empty row, and no row at all of a hidden sheet. */
  rows: SheetRow[];
  isHidden?: boolean;
  mergedRanges?: MergedRange[];
};

export const MAX_UNPACKED_BYTES = 15 * 1024 * 1024;
/** The last row that may hold a value, however many rows above it are empty. */
export const MAX_ROW_NUMBER = 100_000;
/** Counts the empty cells between values too, because each of them takes memory. */
export const MAX_CELL_COUNT = 2_000_000;
/** Allows for title, header and total rows beside the records. */
export const MAX_FILLED_ROW_COUNT = LIMITS.spreadsheetRowCount + 500;

export function assertRowLimit(rowCount: number, maxRowCount: number): void {
  if (rowCount > maxRowCount) {
    throw new ApiError(
      'spreadsheet_too_many_rows',
      `file has more than ${maxRowCount} rows.`,
    );
  }
}

export function assertSizeLimit(
  size: number,
  maxSize: number,
  unit: 'bytes' | 'cells' | 'characters' | 'sheets' | 'nested elements',
): void {
  if (size > maxSize) {
    throw new ApiError(
      'spreadsheet_too_large',
      `file unpacks to more than ${maxSize} ${unit}.`,
    );
  }
}

export function isCsvSheet({name}: Sheet): boolean {
  return name === null;
}

/** Returns '' for an absent column. */
export function getCell(row: SheetRow, columnIndex = -1): string {
  return row.cells[columnIndex] ?? '';
}
