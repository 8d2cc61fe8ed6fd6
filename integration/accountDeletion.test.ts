import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {deleteAccount} from '../src/features/account/deleteAccount';
import {waitUntilIdle} from './support/phoneNetwork';
import {createOpenDayFixture} from './support/syncFixture';

/** Resolves to the error's code, or to null if the account was deleted. */
async function attemptDeletion(phone, faultAfterPull) {
  const errorCode = phone.dispatch(deleteAccount()).then(
    () => null,
    error => error.code,
  );
  await waitUntilIdle();
  await phone.network.deliverRequest();
  await phone.deliverRequests(faultAfterPull);
  return errorCode;
}

async function createRefusedEntry() {
  const fixture = await createOpenDayFixture();
  const entry = await fixture.collectDue({loanAccountId: randomUUID()});
  await fixture.phone.completeSync();
  return {...fixture, entry};
}

test('an account with a refused entry is deleted, and the owner sees the amount once', async () => {
  const {phone, listRefusedAmounts} = await createRefusedEntry();

  expect(await attemptDeletion(phone)).toBeNull();

  expect(await listRefusedAmounts()).toEqual([50_000]);
});

test('deletion shows the owner an entry that always got a 500', async () => {
  const {phone, collectDue, listRefusedAmounts} = await createOpenDayFixture();
  await phone.failItem((await collectDue()).id);

  await attemptDeletion(phone);

  expect(await listRefusedAmounts()).toEqual([50_000]);
});

test('deletion leaves no copy of a refused entry on the phone', async () => {
  const {phone, entry} = await createRefusedEntry();

  await attemptDeletion(phone);

  expect([...phone.disk.values.values()].join()).not.toContain(entry.id);
});

test('deletion first replays the entries that a restore lost', async () => {
  const {server, phone, collectDue, listStoredIds} =
    await createOpenDayFixture();
  const backup = server.createBackup();
  const entry = await collectDue();
  await phone.completeSync();
  server.restoreBackup(backup);

  await attemptDeletion(phone);

  expect(listStoredIds('entries')).toEqual([entry.id]);
});

test('a 200 with foreign JSON does not count as a deletion', async () => {
  const {phone} = await createOpenDayFixture();

  expect(await attemptDeletion(phone, 'foreignJson')).toBe('network_error');
});
