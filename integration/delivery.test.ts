import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {setSubscription} from '../server/src/modules/subscription/service';
import {openDay, voidRecord} from '../src/features/daySessions/thunks';
import {recordEntry} from '../src/features/entries/recordEntry';
import {selectFailedItems} from '../src/features/outbox/selectors';
import {discardItem, saveChange} from '../src/features/outbox/thunks';
import {selectLines} from '../src/features/records/lineSelectors';
import {selectReadOnlyCause} from '../src/features/sync/selectors';
import {createOpenDayFixture} from './support/syncFixture';
import {
  collectPayment,
  createLoan,
  createUpiProof,
  submitExpectedCash,
} from './support/userActions';

async function createFailedEntry({phone, collectDue}) {
  const entry = await collectDue();
  await phone.failItem(entry.id);
  return entry;
}

async function createRefusedVoid({phone, office, collectDue}) {
  const entry = await collectDue();
  await phone.completeSync();
  await office.submitDay();
  phone.dispatch(voidRecord('entry', entry.id, 'Wrong amount'));
  await phone.completeSync();
}

test('a second save with the same id records nothing', async () => {
  const {phone, collectDue, getOutstanding} = await createOpenDayFixture();
  const {id, ...values} = await collectDue();

  phone.dispatch(recordEntry(id, values));

  expect(getOutstanding()).toBe(450_000);
});

test('a position that arrives after the save is sent with the entry', async () => {
  const {phone, office, collectDue} = await createOpenDayFixture();

  await collectDue();
  await phone.completeSync();

  expect((await office.getSession()).entries).toMatchObject([
    {lat: phone.device.position.lat},
  ]);
});

test('an entry that always gets a 500 fails, and the queue continues', async () => {
  const fixture = await createOpenDayFixture();
  const failedEntry = await createFailedEntry(fixture);

  const nextEntry = await fixture.collectDue();
  await fixture.phone.completeSync();

  expect([failedEntry.id, nextEntry.id].map(fixture.getSyncState)).toEqual([
    'failed',
    'synced',
  ]);
});

test('a failed entry counts in the close', async () => {
  const fixture = await createOpenDayFixture();
  await createFailedEntry(fixture);

  submitExpectedCash(fixture.phone);
  await fixture.phone.completeSync();

  expect(await fixture.office.getSession()).toMatchObject({
    entries: [],
    expectedCash: 150_000,
    variance: 0,
  });
});

test('a failed entry that the server stores after the close counts once', async () => {
  const fixture = await createOpenDayFixture();
  const {id} = await createFailedEntry(fixture);
  submitExpectedCash(fixture.phone);
  await fixture.phone.completeSync();

  fixture.phone.network.failingIds.clear();
  await fixture.phone.completeSync();

  expect(await fixture.office.getSession()).toMatchObject({
    entries: [{id}],
    expectedCash: 150_000,
  });
});

test('a failed void that the close lists takes effect when the server accepts it', async () => {
  const fixture = await createOpenDayFixture();
  const {phone, office} = fixture;
  const {id} = await createFailedEntry(fixture);
  phone.dispatch(voidRecord('entry', id, 'Wrong customer'));
  await phone.failItem(id);
  submitExpectedCash(phone);
  await phone.completeSync();

  phone.network.failingIds.clear();
  await phone.completeSync();

  expect((await office.getSession()).cashCollected).toBe(0);
  expect((await office.getLoan()).outstanding).toBe(500_000);
});

test('a void that arrives after the submission has no effect on the phone', async () => {
  const fixture = await createOpenDayFixture();

  await createRefusedVoid(fixture);

  expect(fixture.getOutstanding()).toBe(450_000);
});

test('a refused void does not take effect by itself when the day reopens', async () => {
  const fixture = await createOpenDayFixture();
  await createRefusedVoid(fixture);

  await fixture.office.reviewDay('rejected');
  await fixture.phone.completeSync();

  expect(fixture.getOutstanding()).toBe(450_000);
});

test('a refused command is rolled back on the phone', async () => {
  const {office, addPhone} = await createOpenDayFixture();
  const ownerPhone = await addPhone(office.owner);

  ownerPhone.dispatch(
    saveChange({
      entityType: 'line',
      entityId: office.line.id,
      payload: {operation: 'delete'},
    }),
  );
  await ownerPhone.completeSync();

  expect(ownerPhone.select(selectLines)).toMatchObject([{id: office.line.id}]);
});

test.each(['customer', 'loanAccount'])(
  'a refused new %s cannot be discarded while an entry needs it',
  async entityType => {
    const {office, addPhone} = await createOpenDayFixture();
    const ownerPhone = await addPhone(office.owner);
    const [customerId, unknownLineId] = [randomUUID(), randomUUID()];
    ownerPhone.dispatch(
      saveChange({
        entityType: 'customer',
        entityId: customerId,
        payload: {
          operation: 'create',
          values: {name: 'Anbu', lineId: unknownLineId},
        },
      }),
    );
    ownerPhone.dispatch(openDay(0));
    collectPayment(ownerPhone, createLoan(ownerPhone, customerId));
    await ownerPhone.completeSync();

    const refusedItem = ownerPhone
      .select(selectFailedItems)
      .find(item => item.entityType === entityType);

    await expect(ownerPhone.dispatch(discardItem(refusedItem))).rejects.toThrow(
      'not discardable',
    );
  },
);

test('a 403 lapsed makes the app read-only before the next pull', async () => {
  const {server, office, addPhone} = await createOpenDayFixture();
  const ownerPhone = await addPhone(office.owner);
  setSubscription(
    {db: server.db, business: office.business, now: server.getTimestamp()},
    'lapsed',
    null,
  );

  createLoan(ownerPhone, office.customer.id);
  await ownerPhone.startSync();
  await ownerPhone.network.deliverRequest();

  expect(ownerPhone.select(selectReadOnlyCause)).toBe('lapsed');
});

test('a deactivated agent is signed out after the entries and photos are sent', async () => {
  const {phone, office, collectDue, listStoredIds} =
    await createOpenDayFixture();
  const entry = await collectDue(createUpiProof(phone));
  await office.owner.patch(`/staff/${office.agent.staff.id}`, {active: false});

  await phone.completeSync();

  expect(phone.getAuthState()).toEqual({
    status: 'signedOut',
    cause: 'deactivated',
  });
  expect([listStoredIds('entries'), listStoredIds('media')]).toEqual([
    [entry.id],
    [entry.proofKey],
  ]);
});

test('an entry survives a revoked token and is sent after the next sign-in', async () => {
  const {server, phone, office, collectDue, listStoredIds} =
    await createOpenDayFixture();
  const entry = await collectDue();
  await server
    .createClient(phone.getWorkspace().credentials.token)
    .post('/auth/sign-out');
  await phone.completeSync();

  await phone.signIn(office.agent.staff.phone);
  await phone.completeSync();

  expect(listStoredIds('entries')).toEqual([entry.id]);
});
