import {
  buildLoanSchedule,
  calculateTargetAmount,
  getBusinessDate,
} from '@dinavaravu/domain';
import {beforeAll, describe, expect, test} from 'vitest';
import {createDevDependencies} from '../dev/createDevDependencies';
import {seedDemoBusiness} from '../dev/demo/seedDemoBusiness';
import {TEST_PHONES} from '../dev/testLogins';
import * as schema from '../src/db/schema';
import {findLineAgentId} from '../src/modules/assignments/queries';
import {startTestServer} from './support/testServer';

async function createDemo(timeMs) {
  const dependencies = createDevDependencies({getTimeMs: () => timeMs});
  await seedDemoBusiness(dependencies);
  return dependencies;
}

describe.each([
  ['at midnight on a Sunday', '2027-01-10T00:00:00+05:30'],
  ['on a Monday afternoon', '2027-03-01T15:30:00+05:30'],
])('the demo business %s', (_, timestamp) => {
  const nowMs = Date.parse(timestamp);
  const today = getBusinessDate(nowMs);
  let demo;
  const listRows = (table, {db} = demo) => db.select().from(table).all();
  const signIn = async phone => (await startTestServer(demo)).signIn(phone);
  const pullAsAgent = async () =>
    (await (await signIn(TEST_PHONES.agent)).get('/sync').expect(200)).body;

  beforeAll(async () => {
    demo = await createDemo(nowMs);
  });

  test('gives the test agent two lines with more dues than one receipt block', async () => {
    const {lines, customers, loanAccounts} = await pullAsAgent();
    const [{holidayDates}] = listRows(schema.businesses);

    const dueLoans = loanAccounts.filter(
      loan =>
        calculateTargetAmount(
          buildLoanSchedule(loan, holidayDates),
          loan.paidAmount,
          today,
        ) > 0,
    );

    expect(lines).toHaveLength(2);
    expect(customers.length).toBeGreaterThanOrEqual(70);
    expect(dueLoans.length).toBeGreaterThan(60);
  });

  test("leaves the test agent's day unopened after an approved one", async () => {
    const {daySessions} = await pullAsAgent();

    expect(daySessions).toMatchObject([{status: 'approved'}]);
    expect(daySessions[0].date).not.toBe(today);
  });

  test('has one close awaiting review, ₹50 short', async () => {
    const head = await signIn(TEST_PHONES.head);
    const sessions = listRows(schema.daySessions).filter(
      ({status}) => status === 'submitted',
    );

    const {body} = await head
      .get(`/day-sessions/${sessions[0].id}`)
      .expect(200);

    expect(sessions).toHaveLength(1);
    expect(body).toMatchObject({date: today, variance: -5000});
  });

  test('has one earlier day that was never closed', () => {
    const sessions = listRows(schema.daySessions).filter(
      ({date, status}) => date < today && status !== 'approved',
    );

    expect(sessions).toMatchObject([{status: 'open'}]);
  });

  test('has one unassigned line', () => {
    const [business] = listRows(schema.businesses);

    const lines = listRows(schema.lines).filter(
      line => !findLineAgentId({...demo, business}, line, today),
    );

    expect(lines).toMatchObject([{name: 'Bus stand line'}]);
  });

  test('has only the intended flags', () => {
    const flags = listRows(schema.entries).flatMap(entry => entry.flags);

    expect(flags.sort()).toEqual([
      'duplicate_proof',
      'duplicate_upi_reference',
      'far_from_customer',
      'mock_location',
      'no_location',
      'no_location',
      'no_location',
    ]);
  });

  test('has no timestamp in the future', () => {
    const tables = [
      schema.staff,
      schema.loanAccounts,
      schema.daySessions,
      schema.entries,
      schema.expenses,
      schema.cashMovements,
      schema.submissions,
    ];

    const timestamps = JSON.stringify(
      tables.map(table => listRows(table)),
    ).match(/\d{4}-\d\d-\d\dT[\d:.]+Z/g);

    expect(Date.parse(timestamps.sort().at(-1))).toBeLessThanOrEqual(nowMs);
  });

  test('has the same entries when it is seeded again', async () => {
    const listEntries = source =>
      listRows(schema.entries, source).map(
        ({id, amount, recordedAt}) => `${id} ${amount} ${recordedAt}`,
      );

    expect(listEntries(await createDemo(nowMs))).toEqual(listEntries(demo));
  });
});
