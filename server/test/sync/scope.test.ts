import {describe, expect, test} from 'vitest';
import {createOpenDay} from '../support/openDay';
import {expectError, listIds, pullChanges} from '../support/responses';
import {createTestBusiness} from '../support/testBusiness';
import {DAY_MS} from '../support/testServer';

/** Adds a line that is assigned to nobody, with a customer and a loan. */
async function addUnassignedLine({addLine, addCustomer, addLoan}) {
  const line = await addLine();
  const customer = await addCustomer({lineId: line.id});
  return {line, customer, loan: await addLoan({customerId: customer.id})};
}

async function listCustomerIds({agent}) {
  return listIds((await pullChanges(agent)).customers);
}

describe("an agent's scope", () => {
  test('holds only their own lines, staff row and sessions', async () => {
    const fixture = await createTestBusiness();
    await addUnassignedLine(fixture);
    await fixture.openDay({}, fixture.head);
    await fixture.addExpense({}, fixture.head);

    expect(await pullChanges(fixture.agent)).toMatchObject({
      staff: [fixture.agent.staff],
      lines: [fixture.line],
      customers: [fixture.customer],
      loanAccounts: [fixture.loan],
      daySessions: [],
      expenses: [],
    });
  });

  test.each([
    ['line', '/lines'],
    ['customer', '/customers'],
    ['loan', '/loan-accounts'],
  ])('hides an unassigned %s from a direct read', async (name, basePath) => {
    const fixture = await createTestBusiness();
    const unassigned = await addUnassignedLine(fixture);

    await expectError(
      fixture.agent.get(`${basePath}/${unassigned[name].id}`),
      404,
      'not_found',
    );
  });

  test.each([
    ['2027-01-07', false],
    ['2027-01-09', true],
    ['2027-01-10', false],
  ])('on 2027-01-08 holds the line of %s: %s', async (date, isHeld) => {
    const fixture = await createTestBusiness();
    const {line, customer} = await addUnassignedLine(fixture);

    await fixture.assignLine(line.id, fixture.agent.staff.id, date);

    expect((await listCustomerIds(fixture)).includes(customer.id)).toBe(isHeld);
  });

  test('holds the line of the first open day after a weekend', async () => {
    const fixture = await createTestBusiness();
    const {line, customer} = await addUnassignedLine(fixture);
    await fixture.owner
      .patch(`/businesses/${fixture.business.id}`, {closedWeekdays: [6, 0]})
      .expect(200);

    await fixture.assignLine(line.id, fixture.agent.staff.id, '2027-01-11');

    expect(await listCustomerIds(fixture)).toContain(customer.id);
  });

  test('keeps only the visited customers of a reassigned line', async () => {
    const fixture = await createOpenDay();
    await fixture.addCustomer({name: 'Unvisited'});
    await fixture.addEntry();

    await fixture.assignLine(fixture.line.id, fixture.head.staff.id);

    expect(await listCustomerIds(fixture)).toEqual([fixture.customer.id]);
  });

  test('keeps a customer who was visited offline and then moved', async () => {
    const fixture = await createOpenDay();
    await fixture.head
      .patch(`/customers/${fixture.customer.id}`, {
        lineId: (await fixture.addLine()).id,
      })
      .expect(200);

    await fixture.addEntry();

    expect(await listCustomerIds(fixture)).toEqual([fixture.customer.id]);
  });

  test('drops the visited customers when the day is approved', async () => {
    const fixture = await createOpenDay();
    await fixture.addEntry();
    await fixture.assignLine(fixture.line.id, null);
    await fixture.submitDay();

    await fixture.reviewDay('approved');

    expect(await listCustomerIds(fixture)).toEqual([]);
  });

  test('does not grow by an entry on a line that was never theirs', async () => {
    const fixture = await createOpenDay();
    const {loan} = await addUnassignedLine(fixture);

    await fixture.addEntry({loanAccountId: loan.id});

    expect(await listCustomerIds(fixture)).toEqual([fixture.customer.id]);
  });

  test('holds the unapproved sessions and the latest one', async () => {
    const {server, agent, openDay, submitDay, reviewDay} =
      await createTestBusiness();
    for (const decision of ['rejected', 'approved', 'approved']) {
      await openDay();
      await submitDay();
      await reviewDay(decision);
      server.advanceTime(DAY_MS);
    }

    const {daySessions} = await pullChanges(agent);

    expect(daySessions.map(({date}) => date).sort()).toEqual([
      '2027-01-08',
      '2027-01-10',
    ]);
  });

  test("holds today's approved session beside one dated in the future", async () => {
    const {server, agent, submitDay, reviewDay, getSessionId} =
      await createOpenDay();
    await agent
      .put(`/day-sessions/${agent.staff.id}_2030-01-01`, {
        date: '2030-01-01',
        openingCash: 0,
        openedAt: server.getTimestamp(),
      })
      .expect(200);
    await submitDay();

    await reviewDay('approved');

    expect(listIds((await pullChanges(agent)).daySessions)).toContain(
      getSessionId(),
    );
  });
});

test("a manager's scope is the whole loan book with only their own sessions", async () => {
  const fixture = await createOpenDay();
  await addUnassignedLine(fixture);
  await fixture.addEntry();
  const {id} = await fixture.openDay({}, fixture.head);

  const pull = await pullChanges(fixture.head);

  expect(pull.staff).toHaveLength(3);
  expect(pull.loanAccounts).toHaveLength(2);
  expect(pull).toMatchObject({daySessions: [{id}], entries: []});
});
