import {expect, test} from 'vitest';
import {readSpreadsheet} from '../../src/spreadsheets/readSpreadsheet';
import {MAX_UNPACKED_BYTES} from '../../src/spreadsheets/sheet';
import {
  buildWorkbook,
  editPartXml,
  editSheetXml,
  hideSheet,
} from '../support/spreadsheets';

async function buildWorkbookWithRows(rowsXml) {
  return editSheetXml(await buildWorkbook({Book: [['Arul']]}), xml =>
    xml.replace(
      /<sheetData>.*<\/sheetData>/s,
      `<sheetData>${rowsXml}</sheetData>`,
    ),
  );
}

async function readRows(workbook) {
  const [{rows}] = await readSpreadsheet(workbook);
  return rows;
}

test.each([
  [
    'an inline string',
    '<c t="inlineStr"><is><t>A &amp; B</t></is></c>',
    'A & B',
  ],
  [
    'text in several fonts',
    '<c t="inlineStr"><is><r><t>மீனா </t></r><r><rPr><b/></rPr><t>Stores</t></r></is></c>',
    'மீனா Stores',
  ],
  [
    'an escaped line break',
    '<c t="str"><v>12_x000D_\nMadurai</v></c>',
    '12 Madurai',
  ],
  ['a number with an exponent', '<c><v>9.000000201E9</v></c>', '9000000201'],
  ['a boolean', '<c t="b"><v>1</v></c>', 'TRUE'],
  [
    'an empty formula result',
    '<c t="str"><f>IF(B1=0,"",B1)</f><v></v></c>',
    '',
  ],
  ['an uncalculated shared formula', '<c><f t="shared" si="0"/></c>', '='],
])('reads %s', async (_kind, cellXml, expectedText) => {
  const workbook = await buildWorkbookWithRows(
    `<row>${cellXml}<c><v>7</v></c></row>`,
  );

  expect(await readRows(workbook)).toEqual([
    {rowNumber: 1, cells: [expectedText, '7']},
  ]);
});

test('positions a cell by its address', async () => {
  const workbook = await buildWorkbookWithRows(
    '<row r="5"><c r="AB5"><v>7</v></c></row>',
  );

  expect(await readRows(workbook)).toEqual([
    {rowNumber: 5, cells: [...Array(27).fill(''), '7']},
  ]);
});

test('reads elements with a namespace prefix', async () => {
  const workbook = editSheetXml(await buildWorkbook({Book: [['Arul']]}), xml =>
    xml.replace(/<(\/?)(?=\w)/g, '<$1x:').replace('xmlns=', 'xmlns:x='),
  );

  expect(await readRows(workbook)).toMatchObject([{cells: ['Arul']}]);
});

test('keeps the Tamil letters that span two chunks of a part', async () => {
  const rows = Array.from({length: 3000}, (_, index) => [
    `செல்வி பூக்கடை ${index}`,
  ]);

  const readCells = (await readRows(await buildWorkbook({Book: rows}))).map(
    row => row.cells,
  );

  expect(readCells).toEqual(rows);
});

test('reads a date of the 1904 date system', async () => {
  const workbook = editPartXml(
    await buildWorkbook({Book: [['2022-12-04']]}),
    'xl/workbook.xml',
    xml => xml.replace('<workbookPr', '$& date1904="1"'),
  );

  expect(await readRows(workbook)).toMatchObject([{cells: ['2026-12-05']}]);
});

test.each([
  ['2026-12-05', '[$-449]d mmmm yyyy', '2026-12-05'],
  ['2026-12-05', 'mmm-yy', '2026-12-05'],
  ['2026-12-01', 'mmm-yy', '2026-12'],
  ['2026-12-05', '&quot;Rs.&quot; #,##0;[Red]-#,##0', '46361'],
  ['2026-12-05', '0%', '4636100%'],
])(
  'reads the serial number of %s in the format %s as %s',
  async (date, formatCode, expectedText) => {
    const workbook = await buildWorkbook({Book: [[date]]});

    const rows = await readRows(
      editPartXml(workbook, 'xl/styles.xml', xml =>
        xml.replace('dd/mm/yyyy', formatCode),
      ),
    );

    expect(rows).toMatchObject([{cells: [expectedText]}]);
  },
);

test('does not unpack a hidden sheet', async () => {
  const workbook = editSheetXml(
    await buildWorkbook({Old: [['Mani']], Book: [['Arul']]}),
    xml => xml + ' '.repeat(MAX_UNPACKED_BYTES),
  );

  expect(await readSpreadsheet(hideSheet(workbook, 'Old'))).toMatchObject([
    {name: 'Old', isHidden: true, rows: []},
    {name: 'Book', rows: [{cells: ['Arul']}]},
  ]);
});

test.each([
  ['an unclosed element', '<row><c><v>7</v></row>'],
  ['an unknown shared string', '<row><c t="s"><v>9</v></c></row>'],
  ['an invalid address', '<row><c r="1A"><v>7</v></c></row>'],
  ['a repeated row', '<row r="1"><c><v>7</v></c></row>'.repeat(2)],
])('refuses a sheet with %s', async (_fault, rowsXml) => {
  await expect(
    readSpreadsheet(await buildWorkbookWithRows(rowsXml)),
  ).rejects.toMatchObject({
    code: 'spreadsheet_unreadable',
  });
});
