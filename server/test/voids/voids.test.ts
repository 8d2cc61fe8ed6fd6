import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {lapseSubscription} from '../support/businessEvents';
import {createOpenDay} from '../support/openDay';
import {expectError, pullChanges} from '../support/responses';

async function createRecordedEntry(values) {
  const fixture = await createOpenDay();
  const entry = await fixture.addEntry(values);
  const putVoid = (client, voidReason = 'Wrong customer') =>
    client.put(`/entries/${entry.id}/void`, {
      voidReason,
      voidedAt: fixture.server.getTimestamp(),
    });
  return {...fixture, entry, putVoid};
}

async function createApprovedEntry() {
  const fixture = await createRecordedEntry({amount: 50_000});
  await fixture.submitDay();
  await fixture.reviewDay('approved');
  return fixture;
}

test('a void reopens a closed loan', async () => {
  const {addLoan, addEntry, voidEntry, getLoan} = await createOpenDay();
  const loan = await addLoan({principal: 100_000, totalPayable: 100_000});
  const payAmount = amount =>
    addEntry({loanAccountId: loan.id, amount, dueAmount: amount});
  const firstEntry = await payAmount(20_000);
  await payAmount(60_000);
  await payAmount(20_000);
  expect((await getLoan(loan.id)).status).toBe('closed');

  await voidEntry(firstEntry.id);

  expect(await getLoan(loan.id)).toMatchObject({
    status: 'active',
    outstanding: 20_000,
  });
});

test('a late copy of the entry does not revert its void', async () => {
  const {agent, entry, putVoid, buildEntry, getLoan} =
    await createRecordedEntry();
  await putVoid(agent).expect(200);

  await agent.put(`/entries/${entry.id}`, buildEntry()).expect(200);

  expect((await getLoan()).outstanding).toBe(500_000);
});

test('the reason of a void cannot change', async () => {
  const {agent, putVoid} = await createRecordedEntry();
  await putVoid(agent).expect(200);

  await expectError(
    putVoid(agent, 'Another reason'),
    409,
    'immutable_conflict',
  );
});

test('a void needs a reason', async () => {
  const {agent, putVoid} = await createRecordedEntry();

  await expectError(putVoid(agent, ' '), 400, 'invalid_request');
});

test('an unknown entry cannot be voided', async () => {
  const {server, agent} = await createOpenDay();

  await expectError(
    agent.put(`/entries/${randomUUID()}/void`, {
      voidReason: 'Typed twice',
      voidedAt: server.getTimestamp(),
    }),
    404,
    'not_found',
  );
});

test("an agent cannot void another agent's entry", async () => {
  const {addStaff, putVoid} = await createRecordedEntry();

  await expectError(putVoid(await addStaff('agent')), 403, 'owner_required');
});

test.each(['agent', 'owner'])(
  'the %s cannot void while the day awaits review',
  async role => {
    const fixture = await createRecordedEntry();
    await fixture.submitDay();

    await expectError(fixture.putVoid(fixture[role]), 409, 'day_not_open');
  },
);

test('the retry of a stored void succeeds after the submission', async () => {
  const {agent, putVoid, submitDay} = await createRecordedEntry();
  await putVoid(agent).expect(200);
  await submitDay();

  await putVoid(agent).expect(200);
});

test('an agent can void after a rejection', async () => {
  const {agent, putVoid, submitDay, reviewDay} = await createRecordedEntry();
  await submitDay();
  await reviewDay('rejected');

  await putVoid(agent).expect(200);
});

describe('after approval', () => {
  test.each([
    ['agent', 409, 'day_not_open'],
    ['head', 403, 'owner_required'],
  ])('the %s cannot void', async (role, status, code) => {
    const fixture = await createApprovedEntry();

    await expectError(fixture.putVoid(fixture[role]), status, code);
  });

  test("the owner's void changes the loan but not the approved totals", async () => {
    const {owner, putVoid, getLoan, getSession} = await createApprovedEntry();

    await putVoid(owner).expect(200);

    expect((await getLoan()).outstanding).toBe(500_000);
    expect((await getSession()).cashCollected).toBe(50_000);
  });

  test("the owner's void reaches the agent's history and balance", async () => {
    const {owner, agent, putVoid} = await createApprovedEntry();
    const {cursor} = await pullChanges(agent);

    await putVoid(owner).expect(200);

    expect(await pullChanges(agent, cursor)).toMatchObject({
      entries: [{voidReason: 'Wrong customer'}],
      loanAccounts: [{outstanding: 500_000, recentEntries: [{isVoided: true}]}],
    });
  });

  test("the owner's void is refused while lapsed", async () => {
    const fixture = await createApprovedEntry();
    lapseSubscription(fixture);

    await expectError(fixture.putVoid(fixture.owner), 403, 'lapsed');
  });
});

test.each([
  ['void', 200],
  ['entry', 409],
])(
  'a void after a close that lists its record as a failed %s gets %i',
  async (entityType, status) => {
    const {server, agent, addEntry, submitDay} = await createOpenDay();
    const {id, amount} = await addEntry();
    await submitDay({
      varianceNote: 'Counted',
      failedItems: [{entityType, id, amount}],
    });

    await agent
      .put(`/entries/${id}/void`, {
        voidReason: 'Wrong customer',
        voidedAt: server.getTimestamp(),
      })
      .expect(status);
  },
);
