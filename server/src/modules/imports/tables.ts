import {isDeepStrictEqual} from 'node:util';
import {IMPORT_FIELDS} from '@dinavaravu/domain';
import {ApiError} from '../../errors';
import {type FilledRow, fillMergedCells} from '../../spreadsheets/mergedCells';
import {parseDateCell} from '../../spreadsheets/parseDateCell';
import {isCsvSheet, type Sheet, type SheetRow} from '../../spreadsheets/sheet';
import {hasLostCharacters} from '../../spreadsheets/text';
import {matchColumns, MAX_COLUMN_COUNT, type TableColumn} from './columns';
import {matchHeader} from './headers';
import type {ImportField, ImportMapping} from './schemas';

/** A total row may have three labels: Total, Paid and Balance. */
const MIN_HEADER_MATCH_COUNT = 4;
const MAX_TITLE_ROW_COUNT = 30;
const DEFAULT_SHEET_NAME_PATTERN = /^(sheet|தாள்) ?\d*$/i;

type Section = {headers: string[]; rows: FilledRow[]};

/** The rows under one header. */
export type LoanTable = Section & {
  /** Null when the file has one sheet. */
  sheetName: string | null;
  isCsv: boolean;
  /** The sheet's name, when no column names the line. */
  lineName: string | null;
  columns: TableColumn[];
  columnsByField: Map<TableColumn['field'], TableColumn>;
  missingFields: ImportField[];
};

function listLabels({cells}: SheetRow): string[] {
  return cells
    .slice(0, MAX_COLUMN_COUNT)
    .filter(cell => /^[^\d+₹-]/.test(cell));
}

function isKnownHeader(row: SheetRow): boolean {
  const labels = listLabels(row);
  return (
    labels.length >= MIN_HEADER_MATCH_COUNT &&
    labels.filter(matchHeader).length >= MIN_HEADER_MATCH_COUNT
  );
}

/** Finds a header in words that we do not know: the row with the most labels and no date. */
function findUnknownHeader(rows: SheetRow[]): SheetRow | undefined {
  return rows
    .slice(0, MAX_TITLE_ROW_COUNT)
    .filter(
      row =>
        listLabels(row).length >= MIN_HEADER_MATCH_COUNT &&
        !row.cells.some(parseDateCell),
    )
    .sort(
      (first, second) => listLabels(second).length - listLabels(first).length,
    )[0];
}

/** A header of two rows has `Paid` under `Amount`, or `Rs.` under `Paid`. */
function combineHeaders(upperCells: string[], lowerCells: string[]): string[] {
  const length = Math.max(upperCells.length, lowerCells.length);
  return Array.from({length}, (_, index) => {
    const lowerCell = lowerCells[index] ?? '';
    return matchHeader(lowerCell) ? lowerCell : upperCells[index] || lowerCell;
  });
}

/** Drops the title rows. A repeated header continues its section, and a different one starts another. */
function splitSections(rows: FilledRow[]): Section[] {
  const knownHeaders = new Set(rows.filter(isKnownHeader));
  const unknownHeader = knownHeaders.size === 0 && findUnknownHeader(rows);
  const isHeader = (row: SheetRow): boolean =>
    unknownHeader
      ? isDeepStrictEqual(row.cells, unknownHeader.cells)
      : knownHeaders.has(row);

  const sections: Section[] = [];
  for (const [index, row] of rows.entries()) {
    const section = sections.at(-1);
    const previousRow = rows[index - 1];
    if (!isHeader(row)) {
      section?.rows.push(row);
    } else if (row.inheritedIndexes && previousRow && isHeader(previousRow)) {
      const headers = combineHeaders(previousRow.cells, row.cells);
      sections.push({headers, rows: []});
    } else if (!isDeepStrictEqual(row.cells, section?.headers)) {
      sections.push({headers: row.cells, rows: []});
    }
  }
  // A sheet of notes has no header either, but its rows are too short for a loan.
  if (
    sections.length === 0 &&
    rows.some(row => row.cells.filter(Boolean).length >= MIN_HEADER_MATCH_COUNT)
  ) {
    return [{headers: [], rows}];
  }
  return sections.filter(section => section.rows.length > 0);
}

function buildTable(
  section: Section,
  sheetName: string | null,
  mapping: ImportMapping,
): Omit<LoanTable, 'sheetName' | 'isCsv'> {
  const columns = matchColumns(section.headers, section.rows, mapping.columns);
  const columnsByField = new Map(columns.map(column => [column.field, column]));
  const hasValues = (field: ImportField): boolean =>
    Boolean(columnsByField.get(field)?.sampleValue);
  const lineName =
    hasValues('line') || DEFAULT_SHEET_NAME_PATTERN.test(sheetName ?? '')
      ? null
      : sheetName;
  const isOptionalByField: Partial<Record<ImportField, boolean>> = {
    line: lineName !== null,
    accountNumber: true,
    phone: true,
    address: true,
    scheduleType: mapping.defaultScheduleType !== undefined,
    openingPaidAmount: columnsByField.has('balance'),
    balance: true,
  };
  const missingFields = IMPORT_FIELDS.filter(
    field => !columnsByField.has(field) && !isOptionalByField[field],
  );
  return {...section, lineName, columns, columnsByField, missingFields};
}

/** The cause is the way in which the file was saved, so no correction of a row would help. */
function assertTextPreserved({headers, rows, columnsByField}: LoanTable): void {
  const textIndexes = (
    ['line', 'name', 'address', 'scheduleType'] as const
  ).map(field => columnsByField.get(field)?.index);
  const hasLostText = ({cells}: SheetRow): boolean =>
    cells.some(
      (cell, index) => textIndexes.includes(index) && hasLostCharacters(cell),
    );
  if (headers.filter(hasLostCharacters).length > 1 || rows.some(hasLostText)) {
    throw new ApiError(
      'spreadsheet_text_lost',
      'file was not saved as Unicode, so its Tamil text is lost. Save it as .xlsx or CSV UTF-8.',
    );
  }
}

export function findLoanTables(
  sheets: Sheet[],
  mapping: ImportMapping,
): LoanTable[] {
  const visibleSheets = sheets.filter(sheet => !sheet.isHidden);
  const tables = visibleSheets.flatMap(sheet =>
    splitSections(fillMergedCells(sheet)).map(section => ({
      ...buildTable(section, sheet.name, mapping),
      sheetName: visibleSheets.length > 1 ? sheet.name : null,
      isCsv: isCsvSheet(sheet),
    })),
  );
  // The loans may be in a hidden sheet, which the preview names.
  if (tables.length === 0 && visibleSheets.length === sheets.length) {
    throw new ApiError('spreadsheet_empty', 'file has no table of loans.');
  }
  tables.filter(table => table.isCsv).forEach(assertTextPreserved);
  return tables;
}
