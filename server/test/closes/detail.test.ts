import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {createOpenDay} from '../support/openDay';
import {expectError, getBody} from '../support/responses';
import {DAY_MS} from '../support/testServer';

const FAILED_ENTRY = {
  entityType: 'entry',
  id: randomUUID(),
  amount: 50_000,
  method: 'cash',
};

async function createDay() {
  const fixture = await createOpenDay();
  const path = `/closes/${fixture.getSessionId()}`;
  return {...fixture, getClose: () => getBody(fixture.head.get(path))};
}

test('a day that was never opened is unknown', async () => {
  const {head, getSessionId} = await createDay();

  await expectError(
    head.get(`/closes/${getSessionId(head)}`),
    404,
    'unknown_day_session',
  );
});

test('an entry names its customer, also a deleted one', async () => {
  const {owner, customer, addEntry, getClose} = await createDay();
  await addEntry();
  await owner.delete(`/customers/${customer.id}`).expect(200);

  expect((await getClose()).entries).toMatchObject([
    {customerName: 'Meena Stores'},
  ]);
});

test('shows the restated and the original opening cash', async () => {
  const {submitDay, getClose} = await createDay();
  await submitDay({openingCash: 120_000});

  expect(await getClose()).toMatchObject({
    originalOpeningCash: 100_000,
    totals: {openingCash: 120_000},
  });
});

test('a submitted day keeps the unvisited count that its agent saw', async () => {
  const {submitDay, getClose} = await createDay();
  await submitDay({unvisitedCount: 7});

  expect((await getClose()).unvisitedCount).toBe(7);
});

test('an open day counts the unvisited customers of its own date', async () => {
  const {server, addCustomer, addLoan, getClose} = await createDay();
  server.advanceTime(DAY_MS);
  await addLoan({customerId: (await addCustomer()).id});

  expect((await getClose()).unvisitedCount).toBe(1);
});

test('lists who submitted and reviewed each submission', async () => {
  const {head, getSessionId, submitDay, reviewDay, getClose} =
    await createDay();
  await submitDay().then(() => reviewDay('rejected'));
  await submitDay({daySessionId: getSessionId()}, head);

  expect((await getClose()).submissions).toMatchObject([
    {
      submittedByName: 'Test agent',
      reviewedByName: 'Lakshmi',
      rejectReason: 'Count again',
    },
    {submittedByName: 'Test head', reviewedByName: null},
  ]);
});

test('shows a void that was refused after the submission', async () => {
  const {addEntry, voidEntry, submitDay, getClose} = await createDay();
  const entry = await addEntry();
  await submitDay();
  await expect(voidEntry(entry.id)).rejects.toThrow('day_not_open');

  expect((await getClose()).entries).toMatchObject([
    {voidedAt: null, refusedVoidReason: 'Wrong customer'},
  ]);
});

test('a failed entry is listed and counted', async () => {
  const {submitDay, getClose} = await createDay();
  await submitDay({failedItems: [FAILED_ENTRY]});

  expect(await getClose()).toMatchObject({
    failedItems: [FAILED_ENTRY],
    totals: {cashCollected: 50_000},
  });
});

test('a failed entry that arrives after the approval is no change', async () => {
  const {agent, buildEntry, submitDay, reviewDay, getClose} = await createDay();
  await submitDay({failedItems: [FAILED_ENTRY]}).then(() => reviewDay());

  await agent.put(`/entries/${FAILED_ENTRY.id}`, buildEntry()).expect(200);

  expect(await getClose()).toMatchObject({
    failedItems: [],
    hasChangedTotals: false,
    entries: [{changeAfterApproval: null}],
  });
});

test('a void before the approval is no change after it', async () => {
  const {addEntry, voidEntry, submitDay, reviewDay, getClose} =
    await createDay();
  await voidEntry((await addEntry()).id);
  await submitDay().then(() => reviewDay());

  expect((await getClose()).entries).toMatchObject([
    {changeAfterApproval: null},
  ]);
});

test("the owner's void changes the current totals but not the approved ones", async () => {
  const {owner, addEntry, voidEntry, submitDay, reviewDay, getClose} =
    await createDay();
  const entry = await addEntry();
  await submitDay().then(() => reviewDay());

  await voidEntry(entry.id, owner);

  expect(await getClose()).toMatchObject({
    totals: {expectedCash: 150_000},
    currentTotals: {expectedCash: 100_000},
    entries: [{changeAfterApproval: 'voided'}],
  });
});

test.each([
  ['entries', 'addEntry'],
  ['expenses', 'addExpense'],
  ['cashMovements', 'addCashMovement'],
])('late %s are changes after approval', async (collection, addRecord) => {
  const fixture = await createDay();
  await fixture.submitDay().then(() => fixture.reviewDay());

  await fixture[addRecord]();

  expect(await fixture.getClose()).toMatchObject({
    hasChangedTotals: true,
    [collection]: [{changeAfterApproval: 'added'}],
  });
});
