import {addDays} from '@dinavaravu/domain';
import {describe, expect, test} from 'vitest';
import {createOpenDay} from '../support/openDay';
import {listIds} from '../support/responses';
import {createTestBusiness} from '../support/testBusiness';
import {DAY_MS, TODAY} from '../support/testServer';
import {createMixedDay, getReport} from './fixtures';

describe('the day book', () => {
  const listAmounts = records =>
    records.map(({amount}) => amount).sort((first, second) => first - second);

  test('marks voided records, also when the void failed to sync', async () => {
    const {items} = await getReport((await createMixedDay()).owner, 'day-book');

    expect(listAmounts(items.filter(item => item.isVoided))).toEqual([
      9_000, 11_000, 12_000, 13_000,
    ]);
  });

  test('marks the records that only the submission lists', async () => {
    const {items} = await getReport((await createMixedDay()).owner, 'day-book');

    expect(listAmounts(items.filter(item => item.isFailed))).toEqual([
      4_000, 7_000,
    ]);
  });

  test('lists a failed entry once after the server has stored it', async () => {
    const {owner, addEntry, submitDay} = await createOpenDay();
    const {id, amount, method} = await addEntry();
    await submitDay({failedItems: [{entityType: 'entry', id, amount, method}]});

    const {items} = await getReport(owner, 'day-book');

    expect(items).toMatchObject([
      {id, isFailed: false, customerName: 'Meena Stores'},
    ]);
  });

  test('is paged across days, newest first', async () => {
    const {owner, server, openDay, addEntry, addExpense} =
      await createOpenDay();
    const oldest = await addEntry();
    server.advanceTime(1000);
    const middle = await addExpense();
    server.advanceTime(DAY_MS);
    await openDay();
    const newest = await addEntry();
    const query = {to: server.getDate(), limit: 2};

    const firstPage = await getReport(owner, 'day-book', query);
    const lastPage = await getReport(owner, 'day-book', {
      ...query,
      offset: firstPage.nextOffset,
    });

    expect(listIds(firstPage.items)).toEqual([newest.id, middle.id]);
    expect(lastPage).toMatchObject({
      items: [{id: oldest.id}],
      nextOffset: null,
    });
  });
});

describe('overdue accounts', () => {
  async function createOverdueLoans() {
    const {owner, addLoan} = await createTestBusiness();
    const recentLoan = await addLoan({startDate: addDays(TODAY, -3)});
    const oldLoan = await addLoan({startDate: addDays(TODAY, -41)});
    return {owner, recentLoan, oldLoan};
  }

  test('are listed with the longest overdue first', async () => {
    const {owner, recentLoan, oldLoan} = await createOverdueLoans();

    const {items} = await getReport(owner, 'overdue');

    expect(items).toMatchObject([
      {id: oldLoan.id, daysPastDue: 40, overdueAmount: 500_000},
      {id: recentLoan.id, daysPastDue: 2, overdueAmount: 100_000},
    ]);
  });

  test('are filtered by age', async () => {
    const {owner, recentLoan} = await createOverdueLoans();

    expect(
      listIds((await getReport(owner, 'overdue', {age: '1_to_7'})).items),
    ).toEqual([recentLoan.id]);
  });

  test('are totalled by age in the summary', async () => {
    const {overdueAges} = await getReport(
      (await createOverdueLoans()).owner,
      'summary',
    );

    expect(overdueAges.map(age => age.overdueAmount)).toEqual([
      100_000, 0, 500_000, 0,
    ]);
  });

  test('of a past date ignore later payments', async () => {
    const {owner, server, openDay, addEntry} = await createTestBusiness();
    server.advanceTime(3 * DAY_MS);
    await openDay();
    await addEntry({kind: 'above_due', amount: 500_000});

    const {items} = await getReport(owner, 'overdue', {to: addDays(TODAY, 2)});

    expect(items).toMatchObject([
      {overdueAmount: 100_000, outstanding: 500_000},
    ]);
  });
});
