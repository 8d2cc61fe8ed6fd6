import {expect, test} from 'vitest';
import {expectError, getBody} from '../support/responses';
import {createTestBusiness} from '../support/testBusiness';
import {DAY_MS} from '../support/testServer';
import {
  buildCreditRow,
  buildStatement,
  createReconciliationFixture,
  UTR,
} from './reconciliationFixture';

const STATEMENT = buildStatement(
  buildCreditRow(`UPI/${UTR}/due`),
  buildCreditRow('NEFT HOUSE RENT'),
);

test('lists the newest result first', async () => {
  const {owner, reconcileStatement} = await createReconciliationFixture();
  await reconcileStatement(STATEMENT);
  const latest = await reconcileStatement(STATEMENT);

  expect(
    await getBody(owner.get('/reconciliations').query({limit: 1})),
  ).toEqual({items: [latest], nextOffset: 1});
});

test('does not store the statement', async () => {
  const {server, reconcileStatement} = await createReconciliationFixture();

  await reconcileStatement(STATEMENT);

  expect(server.db.$client.serialize().includes('HOUSE RENT')).toBe(false);
});

test('a head can neither upload a statement nor list results', async () => {
  const {head, uploadStatement} = await createReconciliationFixture();

  await expectError(uploadStatement(STATEMENT, head), 403, 'owner_required');
  await expectError(head.get('/reconciliations'), 403, 'owner_required');
});

test('another business does not find a result', async () => {
  const {server, reconcileStatement} = await createReconciliationFixture();
  const {id} = await reconcileStatement(STATEMENT);
  const {owner} = await createTestBusiness(server);

  await expectError(
    owner.get(`/reconciliations/${id}/items?status=matched`),
    404,
    'not_found',
  );
  expect((await getBody(owner.get('/reconciliations'))).items).toEqual([]);
});

test('a lapsed business reads its results but adds none', async () => {
  const {server, owner, reconcileStatement, uploadStatement} =
    await createReconciliationFixture();
  const result = await reconcileStatement(STATEMENT);
  server.advanceTime(31 * DAY_MS);

  await expectError(uploadStatement(STATEMENT), 403, 'lapsed');
  expect(await getBody(owner.get(`/reconciliations/${result.id}`))).toEqual(
    result,
  );
});
