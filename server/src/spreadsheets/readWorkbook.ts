import {zipSync} from 'fflate';
import readExcelFile from 'read-excel-file/node';
import {Open} from 'unzipper-esm';
import {ApiError} from '../errors';
import {
  assertRowLimit,
  assertSizeLimit,
  MAX_CELL_COUNT,
  MAX_ROW_NUMBER,
  MAX_UNPACKED_BYTES,
  type Sheet,
} from './sheet';

const MAX_PART_COUNT = 500;
/** The workbook, its styles, strings and sheets; no image, chart or pivot cache. */
const PART_PATH_PATTERN =
  /^xl\/(_rels\/|worksheets\/)?(?!calcChain)[^/]+\.(xml|rels)$/;

const EMPTY_CELL_PATTERN = /<c [^<>]*\/>/g;
const EMPTY_ROW_PATTERN = /<row [^<>]*(\/>|><\/row>)/g;
const ERROR_CELL_PATTERN = /(<c [^<>]*)t="e"/g;
const UNCALCULATED_CELL_PATTERN =
  /<c (r="\w+")[^<>]*><f>([^<]*)<\/f>(?:<v ?\/>|<v><\/v>)?<\/c>/g;
const ADDRESS_PATTERN = /\sr\s*=\s*["']([A-Z]*)(\d+)["']/g;

/**
 * read-excel-file returns `#REF!` and a formula without a cached value as empty cells, which would
 * pass for "nothing paid", so they become text. It also allocates each row that is only formatted.
 */
function rewriteSheetXml(xml: string): string {
  return xml
    .replace(EMPTY_CELL_PATTERN, '')
    .replace(EMPTY_ROW_PATTERN, '')
    .replace(ERROR_CELL_PATTERN, '$1t="str"')
    .replace(UNCALCULATED_CELL_PATTERN, '<c $1 t="str"><v>=$2</v></c>');
}

/** Counts from the cell addresses. The sheet's `dimension` may claim a million empty rows. */
function countGridCells(xml: string): number {
  let rowCount = 0;
  let columnCount = 1;
  for (const [, letters = '', digits] of xml.matchAll(ADDRESS_PATTERN)) {
    const columnNumber = [...letters].reduce(
      (number, letter) => number * 26 + parseInt(letter, 36) - 9,
      0,
    );
    rowCount = Math.max(rowCount, Number(digits));
    columnCount = Math.max(columnCount, columnNumber);
  }
  assertRowLimit(rowCount, MAX_ROW_NUMBER);
  return rowCount * columnCount;
}

/** read-excel-file has no limits, so it receives an uncompressed archive of parts that passed ours. */
async function repackWorkbook(content: Buffer): Promise<Buffer> {
  const {files} = await Open.buffer(content);
  const partFiles = files.filter(file => PART_PATH_PATTERN.test(file.path));
  assertSizeLimit(partFiles.length, MAX_PART_COUNT, 'parts');
  const parts: Record<string, Buffer> = {};
  let byteCount = 0;
  let cellCount = 0;
  for (const file of partFiles) {
    const chunks: Buffer[] = [];
    // The size that an archive declares may be false, so the inflated bytes are counted.
    for await (const chunk of file.stream()) {
      byteCount += chunk.length;
      assertSizeLimit(byteCount, MAX_UNPACKED_BYTES, 'bytes');
      chunks.push(chunk);
    }
    const xml = rewriteSheetXml(Buffer.concat(chunks).toString());
    cellCount += countGridCells(xml);
    assertSizeLimit(cellCount, MAX_CELL_COUNT, 'cells');
    parts[file.path] = Buffer.from(xml);
  }
  return Buffer.from(zipSync(parts, {level: 0}).buffer);
}

function formatCell(value: unknown): string {
  if (value instanceof Date) {
    // `toJSON` returns null for a number that is formatted as a date but out of range.
    return value.toJSON()?.slice(0, 10) ?? '#####';
  }
  // A formula's result carries floating-point noise, such as 1050.4999999999998.
  return String(
    typeof value === 'number' ? Number(value.toFixed(6)) : (value ?? ''),
  );
}

export async function readWorkbook(content: Buffer): Promise<Sheet[]> {
  try {
    const sheets = await readExcelFile(await repackWorkbook(content));
    return sheets.map(({sheet, data}) => ({
      name: sheet,
      rows: data.map((values, index) => ({
        rowNumber: index + 1,
        cells: values.map(formatCell),
      })),
    }));
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : new ApiError(
          'spreadsheet_unreadable',
          `file is not a valid .xlsx workbook. ${String(error)}`,
        );
  }
}
