import {expect, test} from 'vitest';
import {SKIP, UPI_PAYMENT} from '../support/entryValues';
import {expectError} from '../support/responses';
import {createTestBusiness} from '../support/testBusiness';
import {DAY_MS, TODAY} from '../support/testServer';

const INPUT = {
  date: TODAY,
  openingCash: 100_000,
  openedAt: `${TODAY}T08:00:00+05:30`,
};

test('opening a day stores its opening cash and its time in UTC', async () => {
  const {openDay} = await createTestBusiness();

  expect(await openDay(INPUT)).toMatchObject({
    status: 'open',
    expectedCash: 100_000,
    openedAt: `${TODAY}T02:30:00.000Z`,
    variance: null,
  });
});

test('a second phone adopts the first opening cash', async () => {
  const {server, agent, openDay} = await createTestBusiness();
  await openDay({openingCash: 100_000});

  const session = await openDay(
    {openingCash: 5},
    await server.signIn(agent.staff.phone),
  );

  expect(session.openingCash).toBe(100_000);
});

test('an unclosed earlier day does not block today', async () => {
  const {server, openDay} = await createTestBusiness();
  await openDay();
  server.advanceTime(DAY_MS);

  expect(await openDay()).toMatchObject({date: '2027-01-09', status: 'open'});
});

test("nobody opens another person's day", async () => {
  const {owner, getSessionId} = await createTestBusiness();

  await expectError(
    owner.put(`/day-sessions/${getSessionId()}`, INPUT),
    403,
    'forbidden',
  );
});

test.each([{date: '2027-01-07'}, {date: '1970-01-01'}, {openingCash: -1}])(
  'a day with %j is refused',
  async values => {
    const {agent, getSessionId} = await createTestBusiness();

    await expectError(
      agent.put(`/day-sessions/${getSessionId()}`, {...INPUT, ...values}),
      400,
      'invalid_request',
    );
  },
);

test('an unopened day is unknown', async () => {
  const {owner, getSessionId} = await createTestBusiness();

  await expectError(
    owner.get(`/day-sessions/${getSessionId()}`),
    404,
    'unknown_day_session',
  );
});

test('the totals cover every kind of record to the paisa', async () => {
  const fixture = await createTestBusiness();
  await fixture.openDay({openingCash: 100_000});
  await fixture.addEntry({kind: 'partial', amount: 20_050});
  await fixture.addEntry({...UPI_PAYMENT, amount: 50_000});
  await fixture.addEntry(SKIP);
  await fixture.voidEntry((await fixture.addEntry()).id);
  await fixture.addExpense({amount: 7525});
  await fixture.addCashMovement({kind: 'cash_in', amount: 3000});
  await fixture.addCashMovement({kind: 'cash_out', amount: 40_000});

  expect(await fixture.getSession()).toMatchObject({
    cashCollected: 20_050,
    expenseTotal: 7525,
    cashIn: 3000,
    cashOut: 40_000,
    expectedCash: 75_525,
    expectedUpi: 50_000,
  });
});
