import {describe, expect, test} from 'vitest';
import {readSampleFile} from '../support/loanFiles';
import {buildCsv, buildWorkbook, parseCsv} from '../support/spreadsheets';
import {listImportedLoans, previewInNewBusiness} from './importFixture';

const CLEAN_FILE = readSampleFile('clean.csv');
const CLEAN_ROWS = parseCsv(CLEAN_FILE);
const [HEADER, ...LOAN_ROWS] = CLEAN_ROWS;

describe.each([
  ['CSV', readSampleFile],
  [
    '.xlsx',
    fileName => buildWorkbook({Sheet1: parseCsv(readSampleFile(fileName))}),
  ],
])('as %s', (_format, readContent) => {
  test.each(['clean.csv', 'as-typed.csv', 'tamil-headers.csv'])(
    '%s has the expected totals',
    async fileName => {
      expect(
        await previewInNewBusiness(await readContent(fileName)),
      ).toMatchObject({
        lineCount: 2,
        customerCount: 5,
        loanAccountCount: 6,
        totalOutstanding: 12_365_050,
        rowErrors: [],
      });
    },
  );

  test.each(['as-typed.csv', 'tamil-headers.csv'])(
    '%s stores the same loans as the clean file',
    async fileName => {
      expect(await listImportedLoans(await readContent(fileName))).toEqual(
        await listImportedLoans(CLEAN_FILE),
      );
    },
  );

  test('row-errors.csv has 1 loan and 5 row errors', async () => {
    expect(
      await previewInNewBusiness(await readContent('row-errors.csv')),
    ).toMatchObject({
      loanAccountCount: 1,
      rowErrors: [
        {
          row: 3,
          column: 'Phone',
          customerName: 'Kumar Bakery',
          cause: 'phone_digits_lost',
        },
        {
          row: 4,
          column: 'Balance',
          value: '7000',
          cause: 'balance_above_total',
        },
        {row: 5, column: 'Instalment', value: '', cause: 'empty'},
        {row: 6, column: 'Principal', value: '10k', cause: 'amount_invalid'},
        {
          row: 7,
          column: 'Start date',
          value: '31/02/2026',
          cause: 'date_invalid',
        },
      ],
    });
  });
});

test('stores each value of a row', async () => {
  const loans = await listImportedLoans(CLEAN_FILE);

  expect(loans.at(-1)).toMatchObject({
    lineName: 'Temple',
    accountNumber: '106',
    name: 'Fathima Tailors',
    phone: '+919000000102',
    routeOrder: 3,
    scheduleType: 'instalment',
    startDate: '2026-08-31',
    principal: 10_000_000,
    totalPayable: 12_000_000,
    instalmentAmount: 500_000,
    openingPaidAmount: 2_040_000,
    outstanding: 9_960_000,
  });
});

test('totals each line', async () => {
  const {lines} = await previewInNewBusiness(CLEAN_FILE);

  expect(lines).toEqual([
    {
      name: 'Market',
      customerCount: 2,
      loanAccountCount: 3,
      totalOutstanding: 2_040_000,
    },
    {
      name: 'Temple',
      customerCount: 3,
      loanAccountCount: 3,
      totalOutstanding: 10_325_050,
    },
  ]);
});

test('samples the first, the middle and the last row', async () => {
  const {sampleRows} = await previewInNewBusiness(CLEAN_FILE);

  expect(sampleRows).toMatchObject([
    {row: 2, startDate: '2026-12-05', outstanding: 840_000},
    {row: 5, startDate: '2026-10-12', outstanding: 105_050},
    {row: 7, startDate: '2026-08-31', outstanding: 9_960_000},
  ]);
});

const dropLineColumn = rows => rows.map(row => row.slice(1));
const reverseColumns = rows => rows.map(row => row.toReversed());
const MARKET_ROWS = [HEADER, ...LOAN_ROWS.slice(0, 3)];
const TEMPLE_ROWS = [HEADER, ...LOAN_ROWS.slice(3)];

test.each(
  Object.entries({
    pipes: () => buildCsv(CLEAN_ROWS, {delimiter: '|'}),
    'CR line ends': () => buildCsv(CLEAN_ROWS, {newline: '\r'}),
    'tabs in UTF-16': () =>
      Buffer.from(
        `\uFEFF${buildCsv(CLEAN_ROWS, {delimiter: '\t'})}`,
        'utf16le',
      ),
    'semicolons under 15 title rows with commas': () =>
      '12, West Masi Street, Madurai\n'.repeat(15) +
      buildCsv(CLEAN_ROWS, {delimiter: ';'}),
    'uppercase headers': () =>
      buildCsv([HEADER.map(header => header.toUpperCase()), ...LOAN_ROWS]),
    'spaces around each value': () =>
      buildCsv(CLEAN_ROWS.map(row => row.map(cell => `\u00A0${cell} `))),
    'a subtotal and a repeated header': () =>
      buildCsv([
        ...MARKET_ROWS,
        ['Market total', '', '', '', '', '', '23000', '28000'],
        [],
        ...TEMPLE_ROWS,
      ]),
    'a second table with other columns': () =>
      buildCsv([...MARKET_ROWS, ...reverseColumns(TEMPLE_ROWS)]),
    'an unlabelled total and a footer': () =>
      buildCsv([
        ...CLEAN_ROWS,
        ['', '', '', '', '', '', '131000', '157600'],
        ['Checked by Lakshmi'],
      ]),
    'a total row that has a line, a schedule and a date': () =>
      `${CLEAN_FILE}Temple,,Total,,daily,2027-01-08,131000,157600,6080,33949.50`,
    'a total that is carried forward': () =>
      buildCsv([
        ...MARKET_ROWS,
        ['', '', 'C/F', '', '', '', '23000', '28000'],
        ...TEMPLE_ROWS,
      ]),
    'a note in the name column': () =>
      buildCsv([...CLEAN_ROWS, ['', '', 'Fathima closes next month']]),
    'a ditto mark': () =>
      buildCsv(CLEAN_ROWS.with(2, CLEAN_ROWS[2].with(0, '"'))),
    'the ditto word "do"': () =>
      buildCsv(CLEAN_ROWS.with(2, CLEAN_ROWS[2].with(0, '- do -'))),
    'a sheet for each line': () =>
      buildWorkbook({
        Market: dropLineColumn(MARKET_ROWS),
        Temple: reverseColumns(dropLineColumn(TEMPLE_ROWS)),
      }),
    'a sheet of notes': () =>
      buildWorkbook({Notes: [['Call the auditor']], Book: CLEAN_ROWS}),
  }),
)('a file with %s stores the same loans', async (_variation, buildContent) => {
  expect(await listImportedLoans(await buildContent())).toEqual(
    await listImportedLoans(CLEAN_FILE),
  );
});
