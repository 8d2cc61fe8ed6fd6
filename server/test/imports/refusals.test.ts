import {LIMITS} from '@dinavaravu/domain';
import {expect, test} from 'vitest';
import {MAX_UNPACKED_BYTES} from '../../src/spreadsheets/sheet';
import {
  buildLoanCsv,
  buildLoanRows,
  readSampleFile,
} from '../support/loanFiles';
import {expectError} from '../support/responses';
import {buildCsv, buildWorkbook, editSheetXml} from '../support/spreadsheets';
import {createImportFixture, previewInNewBusiness} from './importFixture';

const COMPOUND_FILE_HEADER = Buffer.from('d0cf11e0a1b11ae1', 'hex');

const buildLoanWorkbook = () => buildWorkbook({Book: buildLoanRows()});
const appendRowXml = async rowXml =>
  editSheetXml(await buildLoanWorkbook(), xml =>
    xml.replace('</sheetData>', `${rowXml}</sheetData>`),
  );
const replaceTamil = content =>
  String(content).replace(/\p{Script=Tamil}/gu, '?');

test.each([
  ['an empty file', 400, 'spreadsheet_empty', () => '\r\n,,,\r\n'],
  [
    'a header without rows',
    400,
    'spreadsheet_empty',
    () => buildCsv(buildLoanRows().slice(0, 1)),
  ],
  [
    'an .xls workbook',
    400,
    'spreadsheet_old_format',
    () => COMPOUND_FILE_HEADER,
  ],
  [
    'an HTML table',
    400,
    'spreadsheet_old_format',
    () => '<html><table><tr><td>Line</td></tr></table></html>',
  ],
  [
    'an encrypted workbook',
    400,
    'spreadsheet_encrypted',
    () =>
      Buffer.concat([
        COMPOUND_FILE_HEADER,
        Buffer.from('EncryptedPackage', 'utf16le'),
      ]),
  ],
  ['a PDF', 400, 'spreadsheet_unreadable', () => '%PDF-1.7'],
  [
    'a truncated workbook',
    400,
    'spreadsheet_unreadable',
    async () => (await buildLoanWorkbook()).subarray(0, 900),
  ],
  [
    'an unclosed quote',
    400,
    'spreadsheet_unreadable',
    () => String(buildLoanCsv({}, {})).replace('Arul', '"Arul'),
  ],
  [
    'a Tamil name that became ???',
    400,
    'spreadsheet_text_lost',
    () => replaceTamil(readSampleFile('clean.csv')),
  ],
  [
    'Tamil headers that became ???',
    400,
    'spreadsheet_text_lost',
    () => replaceTamil(readSampleFile('tamil-headers.csv')),
  ],
  [
    'a file over 10 MB',
    413,
    'payload_too_large',
    () => Buffer.alloc(LIMITS.spreadsheetBytes + 1, 'a'),
  ],
  [
    '20,001 loans',
    413,
    'spreadsheet_too_many_rows',
    () =>
      buildCsv(buildLoanRows(Array(LIMITS.spreadsheetRowCount + 1).fill({}))),
  ],
  [
    'a value in the millionth row',
    413,
    'spreadsheet_too_many_rows',
    () => appendRowXml('<row r="1000000"><c r="A1000000"><v>1</v></c></row>'),
  ],
  [
    'a value in the last column',
    413,
    'spreadsheet_too_large',
    () => appendRowXml('<row r="900"><c r="XFD900"><v>1</v></c></row>'),
  ],
  [
    'a workbook over the unpacked size',
    413,
    'spreadsheet_too_large',
    () => appendRowXml(' '.repeat(MAX_UNPACKED_BYTES)),
  ],
])(
  'refuses %s with %i %s',
  async (_description, status, code, buildContent) => {
    const {requestPreview} = await createImportFixture();

    await expectError(requestPreview(await buildContent()), status, code);
  },
);

test('ignores the empty rows that the dimensions of a sheet claim', async () => {
  const content = editSheetXml(
    await appendRowXml('<row r="1048576"><c r="XFD1048576" s="0"/></row>'),
    xml =>
      xml.replace('<sheetData>', '<dimension ref="A1:XFD1048576"/><sheetData>'),
  );

  expect((await previewInNewBusiness(content)).loanAccountCount).toBe(1);
});

test('ignores a million empty rows at the end of a CSV file', async () => {
  const content = buildLoanCsv({}) + '\r\n,,,'.repeat(1_000_000);

  expect((await previewInNewBusiness(content)).loanAccountCount).toBe(1);
});
