import {addDays, sumAmounts, sumBy, toRupees} from '@dinavaravu/domain';
import {beforeAll, describe, expect, test} from 'vitest';
import {createDevDependencies} from '../../dev/createDevDependencies';
import {seedDemoBusiness} from '../../dev/demo/seedDemoBusiness';
import {TEST_PHONES} from '../../dev/testLogins';
import {daySessions} from '../../src/db/schema';
import {listenOnLoopback} from '../support/loopbackServer';
import {getBody} from '../support/responses';
import {TODAY} from '../support/testServer';
import {
  createMixedDay,
  downloadSheets,
  getReport,
  MIXED_DAY_TOTALS,
  toObjects,
} from './fixtures';

const RANGE = {from: addDays(TODAY, -6), to: TODAY};
const FIGURE_NAMES = Object.keys(MIXED_DAY_TOTALS);

function sumFigures(rows, names = FIGURE_NAMES) {
  return Object.fromEntries(
    names.map(name => [name, sumBy(rows, row => row[name])]),
  );
}

async function sumCloses(server, owner) {
  const sessions = server.db
    .select()
    .from(daySessions)
    .all()
    .filter(({date}) => date >= RANGE.from);
  const closes = await Promise.all(
    sessions.map(({id}) => getBody(owner.get(`/closes/${id}`))),
  );
  return sumFigures(
    closes.map(({currentTotals}) => ({
      ...currentTotals,
      upiCollected: currentTotals.expectedUpi,
    })),
  );
}

async function listDayBook(owner, offset = 0) {
  const {items, nextOffset} = await getReport(owner, 'day-book', {
    ...RANGE,
    offset,
    limit: 200,
  });
  return nextOffset === null
    ? items
    : [...items, ...(await listDayBook(owner, nextOffset))];
}

async function startMixedDay() {
  return createMixedDay(await listenOnLoopback());
}

async function startDemoBusiness() {
  const dependencies = createDevDependencies({
    getTimeMs: () => Date.parse(`${TODAY}T15:30:00+05:30`),
  });
  await seedDemoBusiness(dependencies);
  const server = await listenOnLoopback(dependencies);
  return {server, owner: await server.signIn(TEST_PHONES.owner)};
}

describe.each([
  ['a day with every kind of record', startMixedDay],
  ['the demo business', startDemoBusiness],
])('the reports of %s', (_name, startBusiness) => {
  let owner;
  let closeTotals;

  beforeAll(async () => {
    const {server, ...business} = await startBusiness();
    owner = business.owner;
    closeTotals = await sumCloses(server, owner);
    return () => void server.listener.close();
  });

  test.each(['days', 'agents'])(
    'add up to the closes by %s',
    async groupName => {
      const summary = await getReport(owner, 'summary', RANGE);

      expect(summary.totals).toMatchObject(closeTotals);
      expect(sumFigures(summary[groupName])).toEqual(closeTotals);
    },
  );

  test("add up to the closes' collections by line", async () => {
    const {lines} = await getReport(owner, 'summary', RANGE);

    expect(closeTotals).toMatchObject(
      sumFigures(lines, ['cashCollected', 'upiCollected']),
    );
  });

  test('add up to the closes in the day book', async () => {
    const records = (await listDayBook(owner)).filter(
      record => !record.isVoided,
    );
    const sumRecords = (field, value) =>
      sumAmounts(records.filter(record => record[field] === value));

    expect({
      cashCollected: sumRecords('method', 'cash'),
      upiCollected: sumRecords('method', 'upi'),
      expenseTotal: sumRecords('type', 'expense'),
      cashIn: sumRecords('kind', 'cash_in'),
      cashOut: sumRecords('kind', 'cash_out'),
    }).toEqual(closeTotals);
  });

  test.each(['collections', 'day-book', 'agents'])(
    'add up to the closes in %s.xlsx',
    async name => {
      const [rows] = Object.values(
        await downloadSheets(owner, `files/${name}.xlsx`, {
          ...RANGE,
          language: 'en',
        }),
      );

      expect(toObjects(rows.slice(1)).at(-1)).toMatchObject({
        Cash: toRupees(closeTotals.cashCollected),
        UPI: toRupees(closeTotals.upiCollected),
        Expenses: toRupees(closeTotals.expenseTotal),
        'Cash in': toRupees(closeTotals.cashIn),
        'Cash out': toRupees(closeTotals.cashOut),
      });
    },
  );

  test("give each agent the Dashboard's due for today", async () => {
    const listTargets = ({agents}) =>
      new Map(
        agents
          .filter(agent => agent.targetAmount > 0)
          .map(agent => [agent.agentId, agent.targetAmount]),
      );

    expect(listTargets(await getReport(owner, 'summary'))).toEqual(
      listTargets(await getBody(owner.get('/dashboard'))),
    );
  });
});

test('failed items and changes after approval count, and voids do not', async () => {
  const {owner} = await createMixedDay();

  const {totals} = await getReport(owner, 'summary');

  expect(totals).toMatchObject({
    ...MIXED_DAY_TOTALS,
    shortAmount: 4_000,
    excessAmount: 0,
  });
});
