import {expect, test} from 'vitest';
import {buildLoanRows} from '../support/loanFiles';
import {buildWorkbook} from '../support/spreadsheets';
import {previewInNewBusiness} from './importFixture';

const AMOUNT_HEADERS = 'Principal,Total,Instalment,Paid';
const AMOUNTS = '5000,6000,60,1000';

/** Puts the line, name, schedule and date columns in front of `header` and `rows`. */
function buildCsvText(header, ...rows) {
  return [
    `Line,Name,Schedule,Date,${header}`,
    ...rows.map(row => `Market,Arul,daily,05/12/2026,${row}`),
  ].join('\n');
}

test.each([
  ['in the last column', AMOUNT_HEADERS, AMOUNTS, '5000,6000,60,1,500'],
  [
    'before an empty last cell',
    `${AMOUNT_HEADERS},Remarks`,
    `${AMOUNTS},`,
    '5000,6000,60,1,500,',
  ],
  [
    'before an omitted last cell',
    `${AMOUNT_HEADERS},Remarks`,
    AMOUNTS,
    '5000,6000,60,Rs. 1,500/-',
  ],
  [
    'before an omitted address',
    `${AMOUNT_HEADERS},Address`,
    `${AMOUNTS},Madurai`,
    '5000,6000,60,1,500',
  ],
  ['before an empty paid cell', AMOUNT_HEADERS, AMOUNTS, '3000,3600,1,200,'],
  ['before an omitted paid cell', AMOUNT_HEADERS, AMOUNTS, '10,000,12000,120'],
  [
    'in an address',
    'Principal,Total,Instalment,Address,Paid',
    '5000,6000,60,Madurai,1000',
    '5000,6000,60,Gandhi Nagar, 12,',
  ],
  [
    'under a padded header',
    'Principal,Total,Instalment,Address,Paid,',
    '5000,6000,60,Madurai,1000,',
    '5000,6000,60,Gandhi Nagar,12,1000',
  ],
])(
  'refuses a row with an unquoted comma %s',
  async (_position, header, validRow, shiftedRow) => {
    const content = buildCsvText(header, validRow, shiftedRow);

    expect(await previewInNewBusiness(content)).toMatchObject({
      totalOutstanding: 500_000,
      rowErrors: [{row: 3, cause: 'extra_cells'}],
    });
  },
);

test('refuses every row when each has an unquoted comma', async () => {
  const content = buildCsvText(
    `${AMOUNT_HEADERS},Remarks`,
    '5000,6000,60,1,500,',
    '5000,6000,60,2,400,',
  );

  expect((await previewInNewBusiness(content)).rowErrors).toMatchObject([
    {row: 2, cause: 'extra_cells'},
    {row: 3, cause: 'extra_cells'},
  ]);
});

test.each([
  [
    'a comma at the end of each row',
    AMOUNT_HEADERS,
    [`${AMOUNTS},`, `${AMOUNTS},`],
  ],
  [
    'quoted commas',
    `${AMOUNT_HEADERS},Address`,
    ['"5,000",6000,60,"1,000","12, North Street"'],
  ],
  [
    'a three-digit paid amount after the instalment',
    AMOUNT_HEADERS,
    ['5000,6000,60,500'],
  ],
  [
    'a three-digit balance after the paid amount',
    `${AMOUNT_HEADERS},Balance`,
    ['1000,1200,100,700,500'],
  ],
  [
    'a numeric column after the paid amount',
    `${AMOUNT_HEADERS},Days`,
    [`${AMOUNTS},100`, '5000,6000,60,500,100'],
  ],
  [
    'a note in a column without a header',
    `${AMOUNT_HEADERS},`,
    [`${AMOUNTS},`, `${AMOUNTS},call first`],
  ],
  [
    'a numeric column without a header',
    `${AMOUNT_HEADERS},`,
    [`${AMOUNTS},5000`, `${AMOUNTS},5000`],
  ],
])('accepts a file with %s', async (_layout, header, rows) => {
  expect(
    await previewInNewBusiness(buildCsvText(header, ...rows)),
  ).toMatchObject({
    loanAccountCount: rows.length,
    rowErrors: [],
  });
});

test('accepts a value beside the table of a workbook', async () => {
  const [header, row] = buildLoanRows();
  const content = await buildWorkbook({Book: [header, row, [...row, '500']]});

  expect((await previewInNewBusiness(content)).loanAccountCount).toBe(2);
});
