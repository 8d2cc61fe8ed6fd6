import {type CellContext, formatCell} from './formatCell';
import {
  assertRowLimit,
  assertSizeLimit,
  MAX_CELL_COUNT,
  MAX_FILLED_ROW_COUNT,
  MAX_ROW_NUMBER,
  type MergedRange,
  type Sheet,
  type SheetRow,
} from './sheet';
import type {WorkbookArchive, XmlElement} from './workbookArchive';

const ADDRESS_PATTERN = /^([A-Z]{1,3})(\d+)$/;

type WorksheetReader = (path: string) => Promise<Omit<Sheet, 'name'>>;

function parseAddress(address: string): {
  columnIndex: number;
  rowNumber: number;
} {
  const [, letters, digits] = ADDRESS_PATTERN.exec(address) ?? [];
  if (!letters) {
    throw new Error(`"${address}" is not a cell address.`);
  }
  const columnNumber = [...letters].reduce(
    (number, letter) => number * 26 + parseInt(letter, 36) - 9,
    0,
  );
  return {columnIndex: columnNumber - 1, rowNumber: Number(digits)};
}

function parseMergedRange(reference: string): MergedRange {
  const [firstAddress = '', lastAddress = firstAddress] = reference.split(':');
  const {columnIndex, rowNumber} = parseAddress(firstAddress);
  return {
    columnIndex,
    firstRowNumber: rowNumber,
    lastRowNumber: parseAddress(lastAddress).rowNumber,
  };
}

/** The sheets that one reader reads share the cell limit. */
export function createWorksheetReader(
  archive: WorkbookArchive,
  context: CellContext,
): WorksheetReader {
  let cellCount = 0;
  const countCells = (count: number): void => {
    cellCount += count;
    assertSizeLimit(cellCount, MAX_CELL_COUNT, 'cells');
  };

  return async path => {
    const rows: SheetRow[] = [];
    const mergedRanges: MergedRange[] = [];
    let rowNumber = 0;
    let columnIndex = -1;
    let sparseCells: string[] = [];
    let value: string | undefined;
    let formula: string | undefined;

    function appendValue({text}: XmlElement): void {
      value = (value ?? '') + text;
    }

    // A cell or a row without the address `r` follows the previous one.
    function finishCell({attributes}: XmlElement): void {
      const {r: address, t: type = 'n', s: style = '0'} = attributes;
      columnIndex = address
        ? parseAddress(address).columnIndex
        : columnIndex + 1;
      const cell = {type, styleIndex: Number(style), value, formula};
      const text = formatCell(cell, context);
      if (text) {
        sparseCells[columnIndex] = text;
      }
      value = undefined;
      formula = undefined;
    }

    function finishRow({attributes}: XmlElement): void {
      rowNumber = Number(attributes.r ?? rowNumber + 1);
      if (sparseCells.length > 0) {
        const addedRowCount = rowNumber - (rows.at(-1)?.rowNumber ?? 0);
        if (!(addedRowCount > 0)) {
          throw new Error(`Row ${attributes.r} is out of order.`);
        }
        assertRowLimit(rowNumber, MAX_ROW_NUMBER);
        countCells(addedRowCount * sparseCells.length);
        rows.push({
          rowNumber,
          cells: Array.from(sparseCells, text => text ?? ''),
        });
        assertRowLimit(rows.length, MAX_FILLED_ROW_COUNT);
      }
      sparseCells = [];
      columnIndex = -1;
    }

    function addMergedRange({attributes}: XmlElement): void {
      const range = parseMergedRange(attributes.ref ?? '');
      const lastRowNumber = Math.min(
        range.lastRowNumber,
        rows.at(-1)?.rowNumber ?? 0,
      );
      if (lastRowNumber > range.firstRowNumber) {
        // Filling a merged cell widens each row that it covers.
        countCells(
          (lastRowNumber - range.firstRowNumber) * (range.columnIndex + 1),
        );
        mergedRanges.push({...range, lastRowNumber});
      }
    }

    await archive.parsePart(path, {
      'c/v': appendValue,
      'is/t': appendValue,
      'r/t': appendValue,
      'c/f': ({text}) => {
        formula = text;
      },
      'row/c': finishCell,
      'sheetData/row': finishRow,
      'mergeCells/mergeCell': addMergedRange,
    });
    return {rows, mergedRanges};
  };
}
