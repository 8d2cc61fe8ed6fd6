import {expect, test} from 'vitest';
import {deactivateStaff} from '../server/test/support/businessEvents';
import {DAY_MS} from '../server/test/support/loopbackServer';
import {flushOutboxes} from '../src/features/auth/flushOutboxes';
import {createOpenDayFixture} from './support/syncFixture';
import {createUpiProof} from './support/userActions';

/** Verifies the agent's number and flushes their outbox, as the Code screen does. */
async function flushAgentOutbox({server, office, phone}, fault) {
  const {deactivatedMemberships} = await server.signIn(
    office.agent.staff.phone,
  );
  const result = flushOutboxes(phone.getServices(), deactivatedMemberships);
  await phone.deliverRequests(fault);
  return result;
}

async function createSignedOutAgent() {
  const fixture = await createOpenDayFixture();
  const {phone, office, collectDue} = fixture;
  const entry = await collectDue(createUpiProof(phone));
  await phone.signOut();
  phone.network.dropRequests();
  await deactivateStaff(office, office.agent);
  return {...fixture, entry};
}

async function createFailedEntryAtDeactivation() {
  const fixture = await createOpenDayFixture();
  const {phone, office, collectDue} = fixture;
  await phone.failItem((await collectDue()).id);
  await deactivateStaff(office, office.agent);
  await phone.completeSync();
  return fixture;
}

test('a deactivated agent who signed out sends their entries and photos at sign-in', async () => {
  const {entry, listStoredIds, ...fixture} = await createSignedOutAgent();

  expect(await flushAgentOutbox(fixture)).toEqual({hasSentItems: true});

  expect(listStoredIds('entries')).toEqual([entry.id]);
  expect(listStoredIds('media')).toEqual([entry.proofKey]);
});

test('a flush without signal reports the unsent entry', async () => {
  const fixture = await createSignedOutAgent();

  const {failure} = await flushAgentOutbox(fixture, 'lostRequest');

  expect(failure).toEqual({cause: 'interrupted', unsentCount: 1});
});

test('a flush more than 30 days after the deactivation reports the expiry', async () => {
  const fixture = await createSignedOutAgent();
  fixture.server.advanceTime(31 * DAY_MS);

  const {failure} = await flushAgentOutbox(fixture);

  expect(failure).toEqual({cause: 'expired', unsentCount: 1});
});

test('a deactivated agent replays the entries that a restore lost', async () => {
  const fixture = await createOpenDayFixture();
  const {server, office, phone} = fixture;
  await deactivateStaff(office, office.agent);
  const backup = server.createBackup();
  const entry = await fixture.collectDue();
  await phone.completeSync();
  server.restoreBackup(backup);

  await flushAgentOutbox(fixture);

  expect(fixture.listStoredIds('entries')).toEqual([entry.id]);
});

test('a deactivated agent with a failed entry is not told that it was sent', async () => {
  const {phone} = await createFailedEntryAtDeactivation();

  expect(phone.getAuthState().cause).toBe('deactivated_unsent');
});

test('a flush shows the owner an entry that still fails', async () => {
  const fixture = await createFailedEntryAtDeactivation();

  const {failure} = await flushAgentOutbox(fixture);

  expect(failure).toEqual({cause: 'refused', unsentCount: 1});
  expect(await fixture.listRefusedAmounts()).toEqual([50_000]);
});
