import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {buildLoanCsv, readSampleFile} from '../support/loanFiles';
import {getBody} from '../support/responses';
import {createImportFixture} from './importFixture';

async function createImportedBook(content) {
  const fixture = await createImportFixture();
  await fixture.importFile(content);
  const {lines, customers, loanAccounts} = await fixture.readBook();
  return {
    ...fixture,
    line: lines[0],
    customer: customers[0],
    loan: loanAccounts[0],
  };
}

test('the same file adds nothing', async () => {
  const content = readSampleFile('clean.csv');
  const {previewFile} = await createImportedBook(content);

  expect(await previewFile(content)).toMatchObject({
    loanAccountCount: 0,
    existingLoanCount: 6,
    existingOutstanding: 12_365_050,
    rowErrors: [],
  });
});

test('a corrected file adds only the corrected row', async () => {
  const content = String(readSampleFile('row-errors.csv'));
  const {previewFile} = await createImportedBook(content);

  expect(await previewFile(content.replace('10k', '10000'))).toMatchObject({
    existingLoanCount: 1,
    sampleRows: [{name: 'Mani Saloon'}],
  });
});

test('identical rows are separate loans', async () => {
  const {importFile} = await createImportedBook(buildLoanCsv({}, {}));

  expect(await importFile(buildLoanCsv({}, {}, {}))).toMatchObject({
    loanAccountCount: 1,
    existingLoanCount: 2,
  });
});

test('a corrected row is not mistaken for a later row with the same terms', async () => {
  const {importFile} = await createImportedBook(
    buildLoanCsv({Paid: '2k'}, {Paid: '500'}),
  );

  expect(
    await importFile(buildLoanCsv({Paid: '2000'}, {Paid: '500'})),
  ).toMatchObject({
    loanAccountCount: 1,
    totalOutstanding: 400_000,
  });
});

test.each([
  ['an added account number', {}, {'Account number': '7'}],
  ['a removed account number', {'Account number': '7'}, {}],
  ['lost leading zeros', {'Account number': '007'}, {'Account number': '7'}],
  [
    'a corrected name',
    {'Account number': '7'},
    {'Account number': '7', Name: 'Arun Fruits'},
  ],
  ['a respelled initial', {Name: 'R. Shanthi'}, {Name: 'r shanthi'}],
  ['a newer paid amount', {}, {Paid: '1500'}],
])(
  'a row with %s leaves its stored loan as it is',
  async (_change, firstCells, secondCells) => {
    const {importFile, readBook, loan} = await createImportedBook(
      buildLoanCsv(firstCells),
    );

    const result = await importFile(buildLoanCsv(secondCells));

    expect(result.existingLoanCount).toBe(1);
    expect((await readBook()).loanAccounts).toEqual([loan]);
  },
);

test('a twin of a stored loan that the file also has is another loan of the customer', async () => {
  const {importFile, readBook, customer} = await createImportedBook(
    buildLoanCsv({'Account number': '7'}),
  );

  await importFile(
    buildLoanCsv({'Account number': '7'}, {'Account number': '8'}),
  );

  expect((await readBook()).loanAccounts.map(loan => loan.customerId)).toEqual([
    customer.id,
    customer.id,
  ]);
});

test("another person's loan under a stored account number is a row error", async () => {
  const {previewFile} = await createImportedBook(
    buildLoanCsv({'Account number': '7'}),
  );

  const {rowErrors} = await previewFile(
    buildLoanCsv({'Account number': '7', Name: 'Mani', 'Start date': '1/1/27'}),
  );

  expect(rowErrors).toMatchObject([
    {row: 2, column: 'Account number', value: '7', cause: 'account_in_use'},
  ]);
});

test('recognizes a loan after its line, name and total were edited in the app', async () => {
  const {owner, previewFile, line, customer, loan} = await createImportedBook(
    buildLoanCsv({}),
  );
  await getBody(owner.patch(`/lines/${line.id}`, {name: 'Bazaar'}));
  await getBody(owner.patch(`/customers/${customer.id}`, {name: 'அருள்'}));
  await getBody(
    owner.patch(`/loan-accounts/${loan.id}`, {totalPayable: 650_000}),
  );

  expect((await previewFile(buildLoanCsv({}))).loanAccountCount).toBe(0);
});

test('recognizes a loan after its customer moved to another line', async () => {
  const {owner, previewFile, customer} = await createImportedBook(
    buildLoanCsv({}),
  );
  const line = await getBody(
    owner.put(`/lines/${randomUUID()}`, {name: 'Temple'}),
  );
  await getBody(owner.patch(`/customers/${customer.id}`, {lineId: line.id}));

  expect((await previewFile(buildLoanCsv({}))).loanAccountCount).toBe(0);
});

test('recognizes a loan after its line, which was created in the app, is renamed', async () => {
  const {owner, importFile, previewFile} = await createImportFixture();
  const line = await getBody(
    owner.put(`/lines/${randomUUID()}`, {name: 'Market'}),
  );
  await importFile(buildLoanCsv({}));
  await getBody(owner.patch(`/lines/${line.id}`, {name: 'Bazaar'}));

  expect((await previewFile(buildLoanCsv({}))).loanAccountCount).toBe(0);
});

test('adds a deleted loan again', async () => {
  const {owner, importFile, line, customer} = await createImportedBook(
    buildLoanCsv({}),
  );
  await getBody(owner.delete(`/customers/${customer.id}`));
  await getBody(owner.delete(`/lines/${line.id}`));

  expect((await importFile(buildLoanCsv({}))).loanAccountCount).toBe(1);
});
