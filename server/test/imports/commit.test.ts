import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {auditLog, imports} from '../../src/db/schema';
import {buildLoanCsv, readSampleFile} from '../support/loanFiles';
import {expectError, getBody, pullChanges} from '../support/responses';
import {uploadFile} from '../support/spreadsheets';
import {createTestBusiness} from '../support/testBusiness';
import {DAY_MS} from '../support/testServer';
import {createImportFixture} from './importFixture';

const CLEAN_FILE = readSampleFile('clean.csv');

test('a preview changes nothing in the book', async () => {
  const {previewFile, readBook} = await createImportFixture();
  const bookBefore = await readBook();

  await previewFile(CLEAN_FILE);

  expect(await readBook()).toEqual(bookBefore);
});

test('a repeated commit returns the first result and adds nothing', async () => {
  const {importFile, commitPreview, readBook} = await createImportFixture();
  const result = await importFile(CLEAN_FILE);

  expect(await commitPreview(result)).toEqual(result);
  expect((await readBook()).loanAccounts).toHaveLength(6);
});

test('concurrent commits of two previews add each loan once', async () => {
  const {previewFile, commitPreview, readBook} = await createImportFixture();
  const previews = [
    await previewFile(CLEAN_FILE),
    await previewFile(readSampleFile('as-typed.csv')),
  ];

  const results = await Promise.all(previews.map(commitPreview));

  expect(results.map(result => result.loanAccountCount).sort()).toEqual([0, 6]);
  expect((await readBook()).loanAccounts).toHaveLength(6);
});

test('a commit that fails on its last loan stores nothing', async () => {
  const {server, owner, previewFile, readBook} = await createImportFixture();
  const {id} = await previewFile(CLEAN_FILE);
  const bookBefore = await readBook();
  server.db.$client.exec(
    "create trigger fail_insert before insert on loan_accounts when new.account_number = '106' begin select raise(abort, 'test'); end",
  );

  await expectError(owner.post(`/imports/${id}/commit`), 500, 'internal_error');

  expect(await readBook()).toEqual(bookBefore);
});

test('a commit writes one audit row', async () => {
  const {server, importFile} = await createImportFixture();
  const rowCountBefore = server.db.select().from(auditLog).all().length;

  const {id} = await importFile(CLEAN_FILE);

  expect(
    server.db.select().from(auditLog).all().slice(rowCountBefore),
  ).toMatchObject([
    {
      entityType: 'import',
      entityId: id,
      after: {fileName: 'book.csv', loanAccountCount: 6},
    },
  ]);
});

test('a commit deletes the content of the file', async () => {
  const {server, importFile} = await createImportFixture();

  await importFile(CLEAN_FILE);

  expect(server.db.select().from(imports).all()).toMatchObject([
    {sheets: [], loans: []},
  ]);
});

test('a later upload deletes a preview that is over a day old', async () => {
  const {server, owner, previewFile} = await createImportFixture();
  const {id} = await previewFile(CLEAN_FILE);
  server.advanceTime(DAY_MS + 1);

  await previewFile(CLEAN_FILE);

  await expectError(owner.post(`/imports/${id}/commit`), 404, 'import_expired');
});

test("a head's import reaches the end of the assigned agent's route", async () => {
  const {head, agent, line, customer} = await createTestBusiness();
  const {cursor} = await pullChanges(agent);
  const {id} = await getBody(
    uploadFile(head, '/imports', buildLoanCsv({Line: line.name.toUpperCase()})),
  );

  await getBody(head.post(`/imports/${id}/commit`));

  expect((await pullChanges(agent, cursor)).customers).toContainEqual(
    expect.objectContaining({
      name: 'Arul Fruits',
      lineId: line.id,
      routeOrder: customer.routeOrder + 1,
    }),
  );
});

test('an agent cannot import', async () => {
  const {agent} = await createTestBusiness();

  await expectError(
    uploadFile(agent, '/imports', CLEAN_FILE),
    403,
    'forbidden',
  );
  await expectError(
    agent.post(`/imports/${randomUUID()}/commit`),
    403,
    'forbidden',
  );
});

test.each(['commit', 'columns'])(
  "the %s route does not find another business's preview",
  async action => {
    const {server, previewFile} = await createImportFixture();
    const {id} = await previewFile(CLEAN_FILE);
    const other = await createTestBusiness(server);

    await expectError(
      other.owner.post(`/imports/${id}/${action}`, {}),
      404,
      'import_expired',
    );
  },
);

test('a lapsed business cannot import', async () => {
  const {server, owner, previewFile, requestPreview} =
    await createImportFixture();
  const {id} = await previewFile(CLEAN_FILE);
  server.advanceTime(31 * DAY_MS);

  await expectError(requestPreview(CLEAN_FILE), 403, 'lapsed');
  await expectError(owner.post(`/imports/${id}/commit`), 403, 'lapsed');
});
