import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {createOpenDay} from '../support/openDay';
import {expectError, pullChanges} from '../support/responses';
import {createTestBusiness} from '../support/testBusiness';

test('a pull with no changes carries no records', async () => {
  const {server, agent} = await createTestBusiness();
  const {cursor, serverEpoch} = await pullChanges(agent);

  expect(await pullChanges(agent, cursor)).toEqual({
    cursor,
    serverEpoch,
    serverTime: server.getTimestamp(),
    isFullSnapshot: false,
  });
});

test('an entry and its loan arrive in one incremental pull', async () => {
  const {agent, addEntry} = await createOpenDay();
  const {cursor} = await pullChanges(agent);
  const {id} = await addEntry({amount: 50_000});

  const pull = await pullChanges(agent, cursor);

  expect(pull).toMatchObject({
    isFullSnapshot: false,
    entries: [{id}],
    loanAccounts: [{outstanding: 450_000, recentEntries: [{id}]}],
  });
  expect(pull).not.toHaveProperty('customers');
});

test('an incremental pull includes soft deletions', async () => {
  const {server, agent, head, loan} = await createTestBusiness();
  const {cursor} = await pullChanges(agent);

  await head.delete(`/loan-accounts/${loan.id}`).expect(200);

  expect(await pullChanges(agent, cursor)).toMatchObject({
    isFullSnapshot: false,
    loanAccounts: [{deletedAt: server.getTimestamp()}],
  });
});

test("another business's changes leave the cursor unchanged", async () => {
  const {server, agent} = await createTestBusiness();
  const {cursor} = await pullChanges(agent);

  await createTestBusiness(server);

  expect((await pullChanges(agent, cursor)).cursor).toBe(cursor);
});

test.each([
  [
    'midnight in India',
    ({server}) => server.advanceTime(14.5 * 60 * 60 * 1000),
  ],
  ['a reassignment', ({line, assignLine}) => assignLine(line.id, null)],
  ['a new customer on the route', ({addCustomer}) => addCustomer()],
  [
    'a promotion',
    ({owner, agent}) => owner.patch(`/staff/${agent.staff.id}`, {role: 'head'}),
  ],
])('%s leads to a full snapshot', async (_name, applyChange) => {
  const fixture = await createTestBusiness();
  const {cursor} = await pullChanges(fixture.agent);

  await applyChange(fixture);

  expect((await pullChanges(fixture.agent, cursor)).isFullSnapshot).toBe(true);
});

test.each([
  ['is malformed', () => 'not a cursor'],
  ['has another epoch', cursor => `0${cursor}`],
  ['is ahead of the database', cursor => cursor.replace('.', '.9')],
])('a cursor that %s leads to a full snapshot', async (_name, alterCursor) => {
  const {agent} = await createTestBusiness();
  const {cursor} = await pullChanges(agent);

  expect((await pullChanges(agent, alterCursor(cursor))).isFullSnapshot).toBe(
    true,
  );
});

test("another staff member's cursor leads to a full snapshot", async () => {
  const {agent, owner} = await createTestBusiness();
  const {cursor} = await pullChanges(agent);

  expect((await pullChanges(owner, cursor)).isFullSnapshot).toBe(true);
});

test('a write under an outdated epoch is refused with the current one', async () => {
  const {agent, buildEntry} = await createOpenDay();

  const error = await expectError(
    agent
      .put(`/entries/${randomUUID()}`, buildEntry())
      .set('Server-Epoch', 'outdated'),
    409,
    'server_restored',
  );

  expect(await pullChanges(agent)).toMatchObject({
    serverEpoch: error.serverEpoch,
    entries: [],
  });
});

describe('lastReceiptSequence', () => {
  test("is the highest number under the phone's agent code, voided or not", async () => {
    const {agent, addEntry, voidEntry} = await createOpenDay();
    await voidEntry(
      (await addEntry({receiptNo: `SLF-${agent.agentCode}-000051`})).id,
    );
    await addEntry({receiptNo: `SLF-${agent.agentCode}-000002`});
    await addEntry({receiptNo: 'SLF-A99-000400'});

    expect((await pullChanges(agent)).lastReceiptSequence).toBe(51);
  });

  test("ignores another person's entry under that code", async () => {
    const {head, addEntry} = await createOpenDay();
    await addEntry({receiptNo: `SLF-${head.agentCode}-999999999`});

    expect((await pullChanges(head)).lastReceiptSequence).toBe(0);
  });
});
