import {readFileSync} from 'node:fs';
import {expect, onTestFinished, test} from 'vitest';
import {
  selectDay,
  selectTodaySessionId,
} from '../../src/features/daySessions/selectors';
import {selectOutboxItems} from '../../src/features/outbox/selectors';
import {startRestorableServer} from '../support/restorableServer';
import {createTestPhone} from '../support/testPhone';

// Never rewrite these files: they stand for data that users already have.
// The server has one loan, an approved day with every kind of record, and an open day.
// The phone has the open day, with four unsent records and one unsent photo.
const readFixture = fileName =>
  readFileSync(new URL(`format1/${fileName}`, import.meta.url));

const OWNER_PHONE = '+919800000001';
const OPEN_DAY_TOTALS = {expectedCash: 70_000, expectedUpi: 50_000};

async function openStoredData() {
  const server = await startRestorableServer({
    database: readFixture('server.sqlite'),
  });
  onTestFinished(server.stopServer);
  const phone = await createTestPhone(server);
  for (const [key, value] of Object.entries(
    JSON.parse(readFixture('phone.json')),
  )) {
    phone.disk.values.set(key, value);
  }
  await phone.restartApp();
  return {phone, owner: await server.signIn(OWNER_PHONE)};
}

test('the stored database has its approved close', async () => {
  const {phone, owner} = await openStoredData();

  const {body} = await owner.get(
    `/day-sessions/${phone.getWorkspace().credentials.staffId}_2027-01-07`,
  );

  expect(body).toMatchObject({
    status: 'approved',
    expectedCash: 100_000,
    entries: [{}, {}],
    expenses: [{}],
    cashMovements: [{}],
  });
});

test('the stored database has its loan balance', async () => {
  const {owner} = await openStoredData();

  const {body} = await owner.get('/sync');

  expect(body.loanAccounts).toMatchObject([{outstanding: 390_000}]);
});

test('the stored phone shows its open day offline', async () => {
  const {phone} = await openStoredData();

  const day = phone.select(selectDay, phone.select(selectTodaySessionId));

  expect(day.totals).toMatchObject(OPEN_DAY_TOTALS);
});

test('the stored phone sends its outbox', async () => {
  const {phone, owner} = await openStoredData();

  await phone.completeSync();

  expect(phone.select(selectOutboxItems)).toEqual([]);
  expect(
    (await owner.get(`/day-sessions/${phone.select(selectTodaySessionId)}`))
      .body,
  ).toMatchObject(OPEN_DAY_TOTALS);
});
