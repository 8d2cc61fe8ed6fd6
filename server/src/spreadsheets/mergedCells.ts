import {getCell, type Sheet, type SheetRow} from './sheet';

/** `inheritedIndexes` are the columns in which the row continues a merged cell of an earlier row. */
export type FilledRow = SheetRow & {inheritedIndexes?: number[]};

export function isInherited(row?: FilledRow, columnIndex = -1): boolean {
  return row?.inheritedIndexes?.includes(columnIndex) ?? false;
}

/** Repeats the value of each merged cell in the rows that it covers. An empty row stays absent. */
export function fillMergedCells({rows, mergedRanges = []}: Sheet): FilledRow[] {
  const rowsByNumber = new Map<number, FilledRow>(
    rows.map(row => [row.rowNumber, row]),
  );

  function fillCell(row: FilledRow, columnIndex: number, text: string): void {
    // The sheet's own rows are stored with the preview, so the first change copies a row.
    const {rowNumber, inheritedIndexes = []} = row;
    const cells = row.inheritedIndexes ? row.cells : [...row.cells];
    cells[columnIndex] = text;
    inheritedIndexes.push(columnIndex);
    rowsByNumber.set(rowNumber, {rowNumber, cells, inheritedIndexes});
  }

  for (const {columnIndex, firstRowNumber, lastRowNumber} of mergedRanges) {
    const firstRow = rowsByNumber.get(firstRowNumber);
    const text = firstRow ? getCell(firstRow, columnIndex) : '';
    for (let number = firstRowNumber + 1; number <= lastRowNumber; number++) {
      const row = rowsByNumber.get(number);
      if (row) {
        fillCell(row, columnIndex, text);
      }
    }
  }
  return [...rowsByNumber.values()];
}
