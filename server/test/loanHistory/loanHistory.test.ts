import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {createOpenDay} from '../support/openDay';
import {expectError, getBody, listIds} from '../support/responses';
import {createTestBusiness} from '../support/testBusiness';

const requestHistory = (client, loan, query = {}) =>
  client.get(`/loan-accounts/${loan.id}/history`).query(query);

test('lists entries and adjustments together, newest first', async () => {
  const {server, owner, loan, addEntry} = await createOpenDay();
  await addEntry();
  server.advanceTime(1000);
  await owner.put(`/adjustments/${randomUUID()}`, {
    loanAccountId: loan.id,
    kind: 'discount',
    amount: 10_000,
    reason: 'Festival',
  });
  server.advanceTime(1000);
  await addEntry({kind: 'partial', amount: 20_000});

  expect(await getBody(requestHistory(owner, loan))).toMatchObject({
    paidAmount: 80_000,
    items: [
      {kind: 'partial', amount: 20_000, staffName: 'Test agent'},
      {kind: 'discount', note: 'Festival', staffName: 'Lakshmi'},
      {kind: 'full', method: 'cash'},
    ],
  });
});

test('a voided entry stays in the history with its reason', async () => {
  const {head, loan, addEntry, voidEntry} = await createOpenDay();
  await voidEntry((await addEntry()).id);

  const {items} = await getBody(requestHistory(head, loan));

  expect(items).toMatchObject([{voidReason: 'Wrong customer'}]);
});

test("leaves out the entries of the customer's other loan", async () => {
  const {head, addLoan, addEntry} = await createOpenDay();
  await addEntry();

  const {items} = await getBody(requestHistory(head, await addLoan()));

  expect(items).toEqual([]);
});

test('the pages hold each entry once', async () => {
  const {head, loan, addEntry} = await createOpenDay();
  const entries = [await addEntry(), await addEntry(), await addEntry()];

  const first = await getBody(requestHistory(head, loan, {limit: 2}));
  const second = await getBody(
    requestHistory(head, loan, {limit: 2, offset: first.nextOffset}),
  );

  expect(listIds([...first.items, ...second.items]).sort()).toEqual(
    listIds(entries).sort(),
  );
  expect(second.nextOffset).toBeNull();
});

test('only a manager gets the proof and the day session', async () => {
  const {head, agent, loan, addEntry} = await createOpenDay();
  const {proofKey, daySessionId} = await addEntry({proofKey: randomUUID()});

  expect((await getBody(requestHistory(head, loan))).items).toMatchObject([
    {proofKey, daySessionId},
  ]);
  expect((await getBody(requestHistory(agent, loan))).items).toMatchObject([
    {proofKey: null, daySessionId: null},
  ]);
});

test("a loan outside an agent's scope is unknown", async () => {
  const {loan, addStaff} = await createTestBusiness();

  await expectError(
    requestHistory(await addStaff('agent'), loan),
    404,
    'not_found',
  );
});

test("another business's loan is unknown", async () => {
  const {server, loan} = await createTestBusiness();
  const {owner} = await createTestBusiness(server);

  await expectError(requestHistory(owner, loan), 404, 'unknown_loan_account');
});
