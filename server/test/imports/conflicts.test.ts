import {expect, test} from 'vitest';
import {buildLoanCsv, buildLoanRows} from '../support/loanFiles';
import {buildWorkbook} from '../support/spreadsheets';
import {createImportFixture, previewInNewBusiness} from './importFixture';

async function previewAfterImport(firstContent, secondContent) {
  const {importFile, previewFile} = await createImportFixture();
  await importFile(firstContent);
  return previewFile(secondContent);
}

test.each([
  ['line', {}, {Line: 'Market line'}],
  ['line and no phone', {Phone: ''}, {Line: 'Market line'}],
  [
    'line and the same account number',
    {'Account number': '7'},
    {Line: 'Temple'},
  ],
  ['name', {}, {Name: 'Arul Kumar'}],
  ['total', {}, {'Total payable': '6500'}],
  [
    'start date and the same account number',
    {'Account number': '7'},
    {'Start date': '5/1/27'},
  ],
])(
  'an imported row with another %s is a row error',
  async (_change, cells, changes) => {
    const preview = await previewAfterImport(
      buildLoanCsv(cells),
      buildLoanCsv({...cells, ...changes}),
    );

    expect(preview).toMatchObject({
      loanAccountCount: 0,
      rowErrors: [{row: 2, cause: 'similar_loan'}],
    });
  },
);

test.each([
  ['no other change', {}, {}],
  ['no phone', {Phone: ''}, {}],
  ['a newer paid amount', {}, {Paid: '1500'}],
  ['a corrected phone', {}, {Phone: '9000000202'}],
  ['a corrected name', {}, {Name: 'Arul Kumar'}],
  ['another line', {}, {Line: 'Temple'}],
])(
  'an imported row with another account number and %s is a row error',
  async (_change, cells, changes) => {
    const preview = await previewAfterImport(
      buildLoanCsv({...cells, 'Account number': '7'}),
      buildLoanCsv({...cells, ...changes, 'Account number': '8'}),
    );

    expect(preview).toMatchObject({
      loanAccountCount: 0,
      rowErrors: [{row: 2, value: '8', cause: 'account_changed'}],
    });
  },
);

test('a renumbered book neither doubles its last loan nor skips its new one', async () => {
  const mani = {Name: 'Mani', Phone: '9000000202'};
  const selvi = {Name: 'Selvi', Phone: '9000000203'};
  const buildNumberedCsv = (...rows) =>
    buildLoanCsv(
      ...rows.map((cells, index) => ({...cells, 'Account number': index + 1})),
    );

  const preview = await previewAfterImport(
    buildNumberedCsv({}, mani),
    buildNumberedCsv(selvi, {}, mani),
  );

  expect(preview.rowErrors).toMatchObject([
    {customerName: 'Selvi', cause: 'account_in_use'},
    {customerName: 'Arul Fruits', cause: 'account_changed'},
    {customerName: 'Mani', cause: 'account_changed'},
  ]);
});

const TWIN_LOANS = buildLoanCsv(
  {'Account number': '7'},
  {'Account number': '8'},
);

test('twin loans in one file are two loans', async () => {
  expect(await previewInNewBusiness(TWIN_LOANS)).toMatchObject({
    loanAccountCount: 2,
    rowErrors: [],
  });
});

test('imported twin loans are both recognized', async () => {
  expect(await previewAfterImport(TWIN_LOANS, TWIN_LOANS)).toMatchObject({
    existingLoanCount: 2,
    rowErrors: [],
  });
});

test("adds a relative's equal loan when the file also has the stored one", async () => {
  const preview = await previewAfterImport(
    buildLoanCsv({}),
    buildLoanCsv({Name: 'Selvi'}, {}),
  );

  expect(preview).toMatchObject({sampleRows: [{name: 'Selvi'}], rowErrors: []});
});

test("another person's loan with a stored account number and start date is a row error", async () => {
  const {rowErrors} = await previewAfterImport(
    buildLoanCsv({'Account number': '7'}),
    buildLoanCsv({
      'Account number': '7',
      Name: 'Mani',
      Phone: '9000000202',
      'Total payable': '12000',
    }),
  );

  expect(rowErrors).toMatchObject([{cause: 'account_in_use'}]);
});

test('the rows of a copied sheet are row errors', async () => {
  const rows = buildLoanRows([{Line: undefined}]);

  const preview = await previewInNewBusiness(
    await buildWorkbook({Market: rows, 'Market (2)': rows}),
  );

  expect(preview).toMatchObject({
    loanAccountCount: 1,
    rowErrors: [{sheetName: 'Market (2)', row: 2, cause: 'duplicate_row'}],
  });
});

test('a copy in front of an imported sheet adds nothing', async () => {
  const rows = buildLoanRows([{Line: undefined}]);

  const preview = await previewAfterImport(
    await buildWorkbook({Market: rows}),
    await buildWorkbook({'Market (2)': rows, Market: rows}),
  );

  expect(preview.loanAccountCount).toBe(0);
});

test('equal rows without a phone on two lines are two loans', async () => {
  const rows = buildLoanRows([{Line: undefined, Phone: ''}]);

  const preview = await previewInNewBusiness(
    await buildWorkbook({Market: rows, Temple: rows}),
  );

  expect(preview.loanAccountCount).toBe(2);
});
