import {parseReceiptNumber} from '@dinavaravu/domain';
import {expect, test} from 'vitest';
import {DAY_MS} from '../server/test/support/loopbackServer';
import {openDay} from '../src/features/daySessions/thunks';
import {selectEntries} from '../src/features/records/moneyRecordSelectors';
import {createOpenDayFixture} from './support/syncFixture';
import {createUpiProof, takePhoto} from './support/userActions';

const listFilePaths = phone =>
  [...phone.disk.values.keys()].filter(key => key.startsWith('file/'));

const listReceiptSequences = phone =>
  phone
    .select(selectEntries)
    .map(entry => parseReceiptNumber(entry.receiptNo).sequence);

async function passDays({server, phone}, dayCount) {
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    server.advanceTime(DAY_MS);
    phone.getClock().advanceTime(DAY_MS);
    await phone.completeSync();
  }
}

/** Returns a function that puts one MMKV store back to its current content and restarts the app. */
function prepareRollback(phone, storeName) {
  const {values} = phone.disk;
  const listStoreEntries = () =>
    [...values].filter(([key]) => key.startsWith(`store/${storeName}.`));
  const earlierEntries = listStoreEntries();
  return () => {
    listStoreEntries().forEach(([key]) => values.delete(key));
    earlierEntries.forEach(([key, value]) => values.set(key, value));
    return phone.restartApp();
  };
}

test('a full disk refuses the save and changes no balance', async () => {
  const {phone, collectDue, getOutstanding} = await createOpenDayFixture();
  phone.device.isDiskFull = true;

  await expect(collectDue()).rejects.toMatchObject({code: 'storage_full'});
  expect(getOutstanding()).toBe(500_000);
});

test('the journal restores an entry that an outbox rollback removed', async () => {
  const {phone, collectDue, getSyncState} = await createOpenDayFixture();
  const rollBack = prepareRollback(phone, 'outbox');
  const entry = await collectDue();

  await rollBack();

  expect(getSyncState(entry.id)).toBe('pending');
});

test('a synced entry still counts offline after a cache rollback', async () => {
  const {phone, collectDue, getOutstanding} = await createOpenDayFixture();
  const rollBack = prepareRollback(phone, 'cache');
  await collectDue();
  await phone.completeSync();

  await rollBack();

  expect(getOutstanding()).toBe(450_000);
});

test("a day's first receipt starts the next block of 50", async () => {
  const fixture = await createOpenDayFixture();
  await fixture.collectDue();
  await fixture.collectDue();
  await passDays(fixture, 1);

  fixture.phone.dispatch(openDay(0));
  await fixture.collectDue();

  expect(listReceiptSequences(fixture.phone).toSorted()).toEqual([1, 2, 51]);
});

test('the journal and photos of synced items are kept for 7 days', async () => {
  const fixture = await createOpenDayFixture();
  await fixture.collectDue(createUpiProof(fixture.phone));
  await fixture.phone.completeSync();
  const filePaths = listFilePaths(fixture.phone);

  await passDays(fixture, 7);

  expect(listFilePaths(fixture.phone)).toEqual(filePaths);
});

test('the journal and photos of synced items are deleted on the eighth day', async () => {
  const fixture = await createOpenDayFixture();
  await fixture.collectDue(createUpiProof(fixture.phone));
  await fixture.phone.completeSync();

  await passDays(fixture, 8);

  expect(listFilePaths(fixture.phone)).toEqual([]);
});

test('a photo that no record uses is deleted a week after it is found', async () => {
  const fixture = await createOpenDayFixture();
  takePhoto(fixture.phone);

  await passDays(fixture, 9);

  expect(listFilePaths(fixture.phone)).toEqual([]);
});

test('a photo that is not uploaded is never deleted', async () => {
  const fixture = await createOpenDayFixture();
  const {proofKey} = await fixture.collectDue(createUpiProof(fixture.phone));
  fixture.phone.network.failingIds.add(proofKey);

  await passDays(fixture, 20);

  expect(listFilePaths(fixture.phone)).toContainEqual(
    expect.stringContaining(proofKey),
  );
});

test('a poll without changes for this phone does not rewrite the cache', async () => {
  const {phone, office} = await createOpenDayFixture();
  const storedCache = phone.getWorkspace().storage.cache.read();
  await office.addLine({name: 'Another line'});

  await phone.completeSync();

  expect(phone.getWorkspace().storage.cache.read()).toEqual(storedCache);
});

test('a Keychain token that outlives a reinstall forces a new sign-in', async () => {
  const {phone} = await createOpenDayFixture();
  const token = phone.disk.values.get('token');
  phone.disk.values.clear();
  phone.disk.values.set('token', token);

  await phone.restartApp();

  expect(phone.getAuthState().status).toBe('signedOut');
});
