import {parseAmountCell} from './parseAmountCell';
import {getCell, type SheetRow} from './sheet';

const FIRST_GROUP_PATTERN = /^\D*[1-9]\d{0,2}$/;
const LAKH_GROUP_PATTERN = /^\d\d$/;
const LAST_GROUP_PATTERN = /^\d{3}(\.\d+)?(\/-| ?cr)?$/i;
const ZERO_GROUP_PATTERN = /^000(\.\d+)?(\/-)?$/;

type CsvTable = {headers: string[]; rows: SheetRow[]};

function hasNumber(row: SheetRow, index: number): boolean {
  return Boolean(parseAmountCell(getCell(row, index)));
}

/** Tests whether a cell and the next ones could be the digit groups of `1,500` or `1,20,000`. */
function hasDigitGroups({cells}: SheetRow, index: number): boolean {
  const [first = '', second = '', third = ''] = cells.slice(index, index + 3);
  return (
    FIRST_GROUP_PATTERN.test(first) &&
    LAST_GROUP_PATTERN.test(LAKH_GROUP_PATTERN.test(second) ? third : second)
  );
}

/** Tests for the cells of `10,000` or `1,00,000`, whose last group is no value by itself. */
function hasZeroGroup(row: SheetRow): boolean {
  return row.cells.some(
    (cell, index) =>
      ZERO_GROUP_PATTERN.test(cell) &&
      /^\D*\d{1,3}$/.test(getCell(row, index - 1)),
  );
}

/** `1,500` is two values when other rows have a number in the second column too. */
function listSplitAmountRows(rows: SheetRow[], index: number): SheetRow[] {
  const isNextColumnNumeric = rows.some(
    row => hasNumber(row, index + 1) && !hasDigitGroups(row, index),
  );
  return isNextColumnNumeric
    ? []
    : rows.filter(row => hasDigitGroups(row, index));
}

/** Some programs end each row with a delimiter, so empty cells that all rows have are not extra. */
function listWideRows({headers, rows}: CsvTable): SheetRow[] {
  const widths = rows.map(row => row.cells.length);
  const commonWidth = rows.length > 1 ? Math.min(...widths) : 0;
  return rows.filter(
    ({cells}) =>
      cells.length > Math.max(headers.length, commonWidth) ||
      cells.slice(headers.length).some(Boolean),
  );
}

/** Excel pads the header to the widest row, so an extra cell shows only as a number that most rows lack. */
function listOverflowingRows({headers, rows}: CsvTable): SheetRow[] {
  const index = headers.findLastIndex(Boolean) + 1;
  const overflowingRows = rows.filter(row => hasNumber(row, index));
  return overflowingRows.length <= rows.length / 2 ? overflowingRows : [];
}

/**
 * Finds the rows of a CSV table in which an unquoted comma has moved the later values to the right.
 * `amountIndexes` are the amount columns whose digits could spill into a column that nothing validates.
 */
export function findShiftedRows(
  table: CsvTable,
  amountIndexes: number[],
): Set<SheetRow> {
  const {rows} = table;
  return new Set([
    ...listWideRows(table),
    ...listOverflowingRows(table),
    ...amountIndexes.flatMap(index => listSplitAmountRows(rows, index)),
    ...rows.filter(hasZeroGroup),
  ]);
}
