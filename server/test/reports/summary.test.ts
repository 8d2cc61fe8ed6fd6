import {randomUUID} from 'node:crypto';
import {addDays} from '@dinavaravu/domain';
import {describe, expect, test} from 'vitest';
import {SKIP, WHOLE_BALANCE} from '../support/entryValues';
import {createOpenDay} from '../support/openDay';
import {expectError, getBody} from '../support/responses';
import {createTestBusiness} from '../support/testBusiness';
import {DAY_MS, TODAY} from '../support/testServer';
import {
  addDiscount,
  createMixedDay,
  getReport,
  requestReport,
} from './fixtures';

async function listTargets(owner, query) {
  const {days} = await getReport(owner, 'summary', {
    to: addDays(TODAY, 3),
    ...query,
  });
  return days.map(day => day.targetAmount);
}

describe('the due of a date', () => {
  test('falls by an advance payment from the next date on', async () => {
    const {owner, addEntry} = await createOpenDay();
    await addEntry({kind: 'above_due', amount: 120_000});

    expect(await listTargets(owner)).toEqual([50_000, 0, 30_000, 50_000]);
  });

  test('counts an advance payment made before the range', async () => {
    const {owner, addEntry} = await createOpenDay();
    await addEntry({kind: 'above_due', amount: 120_000});

    expect(await listTargets(owner, {from: addDays(TODAY, 2)})).toEqual([
      30_000, 50_000,
    ]);
  });

  test('falls by a discount on the same date', async () => {
    const fixture = await createTestBusiness();
    await addDiscount(fixture, 10_000);

    expect(await listTargets(fixture.owner)).toEqual([
      40_000, 50_000, 50_000, 50_000,
    ]);
  });

  test('is 0 before the loan entered the app', async () => {
    const {owner, addLoan} = await createTestBusiness();
    await addLoan({startDate: '2027-01-01'});

    expect(
      await listTargets(owner, {from: addDays(TODAY, -2), to: TODAY}),
    ).toEqual([0, 0, 100_000]);
  });

  test('remains after the loan has closed', async () => {
    const {owner, server, addEntry} = await createOpenDay();
    await addEntry(WHOLE_BALANCE);
    server.advanceTime(3 * DAY_MS);

    expect(await listTargets(owner)).toEqual([50_000, 0, 0, 0]);
  });

  test('remains for the dates before the loan was deleted', async () => {
    const {owner, server, loan} = await createTestBusiness();
    server.advanceTime(2 * DAY_MS);
    await getBody(owner.delete(`/loan-accounts/${loan.id}`));

    expect(await listTargets(owner)).toEqual([50_000, 50_000, 0, 0]);
  });

  test("belongs to the line's default agent of that date", async () => {
    const {owner, head, agent, server, line} = await createTestBusiness();
    await getBody(
      owner.patch(`/lines/${line.id}`, {defaultAgentId: agent.staff.id}),
    );
    server.advanceTime(2 * DAY_MS);
    await getBody(
      owner.patch(`/lines/${line.id}`, {defaultAgentId: head.staff.id}),
    );

    expect(await listTargets(owner, {agentId: agent.staff.id})).toEqual([
      50_000, 50_000, 0, 0,
    ]);
  });
});

test('a customer is one visit, and a skip only if nothing was collected', async () => {
  const {owner, addEntry, addCustomer, addLoan} = await createOpenDay();
  const otherLoan = await addLoan({customerId: (await addCustomer()).id});
  await addEntry(SKIP);
  await addEntry();
  await addEntry({...SKIP, loanAccountId: otherLoan.id});

  const {agents} = await getReport(owner, 'summary');

  expect(agents).toMatchObject([
    {dayCount: 1, visitedCount: 2, skippedCount: 1},
  ]);
});

test('a rejected close has no variance', async () => {
  const {owner, submitDay, reviewDay} = await createOpenDay();
  await submitDay({countedCash: 90_000});
  await reviewDay('rejected');

  expect((await getReport(owner, 'summary')).totals.shortAmount).toBe(0);
});

test('entries that failed to sync are listed after the lines', async () => {
  const {owner, line} = await createMixedDay();

  const {lines} = await getReport(owner, 'summary');

  expect(lines).toMatchObject([
    {lineId: line.id, collectedAmount: 171_000},
    {lineId: null, collectedAmount: 7_000},
  ]);
});

test('a line filter leaves out other lines and expenses', async () => {
  const {owner, addLine, addCustomer, addLoan, addEntry, addExpense} =
    await createOpenDay();
  const {id: lineId} = await addLine({name: 'Temple line'});
  const loan = await addLoan({customerId: (await addCustomer({lineId})).id});
  await addEntry();
  await addEntry({loanAccountId: loan.id, kind: 'partial', amount: 10_000});
  await addExpense();

  const {totals, lines} = await getReport(owner, 'summary', {lineId});

  expect(totals).toMatchObject({
    targetAmount: 50_000,
    collectedAmount: 10_000,
    expenseTotal: 0,
    outstanding: 490_000,
  });
  expect(lines).toMatchObject([{lineId}]);
});

test("an agent filter leaves out other agents' days", async () => {
  const {owner, head, openDay, addEntry} = await createOpenDay();
  await addEntry();
  await openDay({}, head);
  await addEntry({kind: 'partial', amount: 10_000}, head);

  const {totals} = await getReport(owner, 'summary', {agentId: head.staff.id});

  expect(totals).toMatchObject({targetAmount: 0, collectedAmount: 10_000});
});

test("another business's records are left out", async () => {
  const {server} = await createMixedDay();
  const {owner} = await createTestBusiness(server);

  expect((await getReport(owner, 'summary')).totals).toMatchObject({
    collectedAmount: 0,
    outstanding: 500_000,
  });
});

test('a book that is read in several batches counts each loan once', async () => {
  const {owner, addLoan} = await createTestBusiness();
  for (let loanCount = 1; loanCount < 201; loanCount += 1) {
    await addLoan();
  }

  const {totals} = await getReport(owner, 'summary');

  expect(totals.outstanding).toBe(201 * 500_000);
});

test('a range of 366 days is accepted', async () => {
  const {head} = await createTestBusiness();

  expect(
    (await getReport(head, 'summary', {from: addDays(TODAY, -365)})).days,
  ).toHaveLength(366);
});

test.each([
  ['a range of 367 days', {from: addDays(TODAY, -366)}, 400, 'invalid_request'],
  ['a reversed range', {from: addDays(TODAY, 1)}, 400, 'invalid_request'],
  ['an unknown line', {lineId: randomUUID()}, 404, 'unknown_line'],
  ['an unknown agent', {agentId: randomUUID()}, 404, 'unknown_staff'],
])('%s is refused', async (_name, query, status, code) => {
  const {owner} = await createTestBusiness();

  await expectError(requestReport(owner, 'summary', query), status, code);
});
