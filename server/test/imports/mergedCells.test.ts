import {expect, test} from 'vitest';
import {buildLoanRows, readSampleFile} from '../support/loanFiles';
import {buildWorkbook, mergeCells, parseCsv} from '../support/spreadsheets';
import {listImportedLoans, previewInNewBusiness} from './importFixture';

const CLEAN_FILE = readSampleFile('clean.csv');
const CLEAN_ROWS = parseCsv(CLEAN_FILE);
const [HEADER, ...LOAN_ROWS] = CLEAN_ROWS;

/** Like Excel, keeps the value of each range in its first row only. */
async function buildMergedWorkbook(rows, ranges) {
  const mergedRows = structuredClone(rows);
  for (const range of ranges) {
    const columnIndex = range.charCodeAt(0) - 'A'.charCodeAt(0);
    const [firstRowNumber, lastRowNumber] = range.match(/\d+/g).map(Number);
    for (const row of mergedRows.slice(firstRowNumber, lastRowNumber)) {
      row[columnIndex] = '';
    }
  }
  return mergeCells(await buildWorkbook({Book: mergedRows}), ranges);
}

function listRanges(columnLetters, firstRowNumber, lastRowNumber) {
  return [...columnLetters].map(
    letter => `${letter}${firstRowNumber}:${letter}${lastRowNumber}`,
  );
}

test.each([
  ['a line merged over its customers', CLEAN_ROWS, ['A2:A4', 'A5:A7']],
  ['a customer merged over two loans', CLEAN_ROWS, ['C2:C3', 'D2:D3']],
  ['a schedule merged over two loans', CLEAN_ROWS, ['E4:E5']],
  [
    'a line merged over an empty row and a subtotal',
    CLEAN_ROWS.toSpliced(3, 0, [], ['', '', '', '', '', '', '15000', '18000']),
    ['A2:A6'],
  ],
  [
    'a loan merged over two rows',
    CLEAN_ROWS.toSpliced(2, 0, []),
    listRanges('ABCDEFGHIJ', 2, 3),
  ],
  [
    'a loan merged over the rows of two phones',
    CLEAN_ROWS.toSpliced(2, 0, ['', '', '', '9000000109']),
    listRanges('ABCEFGHIJ', 2, 3),
  ],
  [
    'a header that groups its amounts',
    [[...HEADER.slice(0, 6), 'Amount'], HEADER, ...LOAN_ROWS],
    listRanges('ABCDEF', 1, 2),
  ],
  [
    'a header with units in its second row',
    [HEADER, HEADER.map(() => '(Rs.)'), ...LOAN_ROWS],
    listRanges('ABCDEF', 1, 2),
  ],
])(
  'a workbook with %s stores the same loans',
  async (_layout, rows, ranges) => {
    expect(
      await listImportedLoans(await buildMergedWorkbook(rows, ranges)),
    ).toEqual(await listImportedLoans(CLEAN_FILE));
  },
);

test.each([
  ['Principal', 'G2:G3'],
  ['Total payable', 'H2:H3'],
  ['Instalment', 'I2:I3'],
  ['Paid', 'J2:J3'],
])('refuses both loans that share a merged %s', async (column, range) => {
  const content = await buildMergedWorkbook(buildLoanRows([{}, {}, {}]), [
    range,
  ]);

  expect(await previewInNewBusiness(content)).toMatchObject({
    loanAccountCount: 1,
    rowErrors: [
      {row: 2, column, cause: 'amount_merged'},
      {row: 3, column, cause: 'amount_merged'},
    ],
  });
});

test('refuses two names that share all their amounts', async () => {
  const content = await buildMergedWorkbook(
    buildLoanRows([{}, {Name: 'Selvi'}]),
    listRanges('EFGHIJ', 2, 3),
  );

  expect((await previewInNewBusiness(content)).rowErrors).toMatchObject([
    {row: 2, cause: 'amount_merged'},
    {row: 3, cause: 'amount_merged'},
  ]);
});

test('a merged paid amount of 0 applies to each loan', async () => {
  const content = await buildMergedWorkbook(buildLoanRows([{Paid: '-'}, {}]), [
    'J2:J3',
  ]);

  expect((await previewInNewBusiness(content)).totalOutstanding).toBe(
    1_200_000,
  );
});

test('ignores a value that a merged cell covers', async () => {
  const workbook = await buildWorkbook({
    Book: buildLoanRows([{}, {Line: 'Temple'}]),
  });

  const {lines} = await previewInNewBusiness(mergeCells(workbook, ['A2:A3']));

  expect(lines).toMatchObject([{name: 'Market', loanAccountCount: 2}]);
});
