import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';
import {ApiError} from '../errors';
import {
  assertRowLimit,
  assertSizeLimit,
  MAX_CELL_COUNT,
  MAX_FILLED_ROW_COUNT,
  MAX_ROW_NUMBER,
  type Sheet,
  type SheetRow,
} from './sheet';

const DELIMITERS = [',', ';', '\t', '|'];
const EMPTY_ROW_CHARACTERS = new Set([...DELIMITERS, ' ', '\r', '\n']);
const DELIMITER_SAMPLE_LENGTH = 32 * 1024;

/** Returns the number of delimiters in the largest group of rows that have the same width. */
function scoreDelimiter(sample: string, delimiter: string): number {
  const scoresByWidth = new Map<number, number>();
  for (const {length} of Papa.parse<string[]>(sample, {delimiter}).data) {
    scoresByWidth.set(length, (scoresByWidth.get(length) ?? 0) + length - 1);
  }
  return Math.max(0, ...scoresByWidth.values());
}

/** Papa Parse guesses from the first 10 rows, which in a bank statement are all above the table. */
function chooseDelimiter(text: string): string | undefined {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const scores = DELIMITERS.map(delimiter => scoreDelimiter(sample, delimiter));
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

/** Excel writes a row of delimiters for each formatted row, up to a million of them. */
function trimEmptyRows(text: string): string {
  let length = text.length;
  while (EMPTY_ROW_CHARACTERS.has(text.charAt(length - 1))) {
    length -= 1;
  }
  // The last row keeps its own empty cells, whose number can show an unquoted comma.
  const [lastRowEnd = ''] = text.slice(length).split(/[\r\n]/, 1);
  return text.slice(0, length + lastRowEnd.length);
}

export function readCsv(content: Buffer): Sheet {
  // The WHATWG "decode" algorithm: UTF-8, or the encoding that a byte order mark names.
  const text = trimEmptyRows(legacyHookDecode(content)).replace(/\r\n?/g, '\n');
  const rows: SheetRow[] = [];
  let rowNumber = 0;
  let cellCount = 0;
  Papa.parse<string[]>(text, {
    delimiter: chooseDelimiter(text),
    // Fast mode splits the whole text before the first step can refuse it.
    fastMode: false,
    step({data: cells, errors: [error]}) {
      rowNumber += 1;
      cellCount += cells.length;
      // An unclosed quote would merge the following rows into one cell.
      if (error) {
        throw new ApiError(
          'spreadsheet_unreadable',
          `Row ${rowNumber}: ${error.message}.`,
          {rowNumber},
        );
      }
      if (cells.some(Boolean)) {
        rows.push({rowNumber, cells});
      }
      assertRowLimit(rows.length, MAX_FILLED_ROW_COUNT);
      assertRowLimit(rowNumber, MAX_ROW_NUMBER);
      assertSizeLimit(cellCount, MAX_CELL_COUNT, 'cells');
    },
  });
  return {name: null, rows};
}
