import {setImmediate} from 'node:timers/promises';
import {ApiError} from '../errors';
import {readCsv} from './readCsv';
import {readWorkbook} from './readWorkbook';
import {
  assertRowLimit,
  assertSizeLimit,
  MAX_FILLED_ROW_COUNT,
  MAX_UNPACKED_BYTES,
  type Sheet,
} from './sheet';
import {cleanText} from './text';

const ZIP_SIGNATURE = 'PK\x03\x04';
/** The container of an .xls workbook and of an encrypted .xlsx workbook. */
const COMPOUND_FILE_SIGNATURE = '\xD0\xCF\x11\xE0';
const ENCRYPTED_STREAM_NAME = Buffer.from('EncryptedPackage', 'utf16le');
/** Banks and billing programs export HTML or XML under the name .xls. */
const MARKUP_PATTERN = /<(\?xml|!doctype|html|table)/i;
const PDF_OR_IMAGE_PATTERN = /^(%PDF|\x89PNG|\xFF\xD8\xFF)/;

async function readSheets(content: Buffer): Promise<Sheet[]> {
  const prefix = content.toString('latin1', 0, 64);
  const isCompoundFile = prefix.startsWith(COMPOUND_FILE_SIGNATURE);
  if (isCompoundFile && content.includes(ENCRYPTED_STREAM_NAME)) {
    throw new ApiError('spreadsheet_encrypted', 'file is password-protected.');
  }
  if (isCompoundFile || MARKUP_PATTERN.test(prefix)) {
    throw new ApiError(
      'spreadsheet_old_format',
      'file is an .xls workbook. Save it as .xlsx.',
    );
  }
  if (PDF_OR_IMAGE_PATTERN.test(prefix)) {
    throw new ApiError(
      'spreadsheet_unreadable',
      'file is a PDF or an image, not .xlsx or CSV.',
    );
  }
  return prefix.startsWith(ZIP_SIGNATURE)
    ? readWorkbook(content)
    : [readCsv(content)];
}

/** Reads an .xlsx or CSV file, whatever its name, as trimmed text. Returns the sheets that have a value or are hidden. */
export async function readSpreadsheet(content: Buffer): Promise<Sheet[]> {
  const rawSheets = await readSheets(content);
  // Lets other requests run between the long synchronous steps.
  await setImmediate();

  // Many cells of a small workbook can refer to one long shared string.
  let characterCount = 0;
  const cleanCell = (text: string): string => {
    characterCount += text.length;
    assertSizeLimit(characterCount, MAX_UNPACKED_BYTES, 'characters');
    return text && cleanText(text);
  };
  const sheets = rawSheets
    .map(({name, rows, ...sheet}) => ({
      ...sheet,
      name: name && cleanText(name),
      rows: rows
        .map(({rowNumber, cells}) => ({rowNumber, cells: cells.map(cleanCell)}))
        .filter(row => row.cells.some(Boolean)),
    }))
    .filter(sheet => sheet.rows.length > 0 || sheet.isHidden);
  if (sheets.length === 0) {
    throw new ApiError('spreadsheet_empty', 'file has no rows.');
  }
  assertRowLimit(
    sheets.flatMap(sheet => sheet.rows).length,
    MAX_FILLED_ROW_COUNT,
  );
  await setImmediate();
  return sheets;
}
