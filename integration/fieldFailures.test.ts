import {expect, test} from 'vitest';
import {selectDaySessions} from '../src/features/daySessions/selectors';
import {selectIsSubmitBlocked} from '../src/features/daySessions/submitDay';
import {openDay} from '../src/features/daySessions/thunks';
import {selectFailedPhotoItems} from '../src/features/outbox/selectors';
import {selectLoanAccountsById} from '../src/features/records/loanSelectors';
import {createOpenDayFixture, createSyncFixture} from './support/syncFixture';
import {createUpiProof, submitExpectedCash} from './support/userActions';

test('a committed entry whose response is lost counts once on both sides', async () => {
  const {phone, office, collectDue, getOutstanding, listStoredIds} =
    await createOpenDayFixture();
  const entry = await collectDue();

  await phone.network.deliverRequest('lostResponse');
  await phone.completeSync();

  expect(listStoredIds('entries')).toEqual([entry.id]);
  expect((await office.getLoan()).outstanding).toBe(450_000);
  expect(getOutstanding()).toBe(450_000);
});

test.each(['htmlPage', 'foreignJson', 'foreignUnauthorized'])(
  'an entry stays pending after the fault %s',
  async fault => {
    const {phone, collectDue, getSyncState} = await createOpenDayFixture();
    const entry = await collectDue();

    await phone.network.deliverRequest(fault);

    expect(getSyncState(entry.id)).toBe('pending');
  },
);

test('a photo taken offline reaches the reviewer after the app is killed', async () => {
  const {phone, office, collectDue} = await createOpenDayFixture();
  const {proofKey} = await collectDue(createUpiProof(phone));

  await phone.restartApp();
  await phone.completeSync();

  expect((await office.head.get(`/media/${proofKey}`)).type).toBe('image/jpeg');
});

test('an entry saved during a sync run stays pending and blocks Submit', async () => {
  const {phone, collectDue, getSyncState} = await createOpenDayFixture();
  await phone.startSync();

  const entry = await collectDue();
  await phone.network.deliverRequest();

  expect(getSyncState(entry.id)).toBe('pending');
  expect(phone.select(selectIsSubmitBlocked)).toBe(true);
});

test('a day opened offline reaches the server before its entries', async () => {
  const {phone, collectDue} = await createSyncFixture();
  phone.dispatch(openDay(100_000));
  await collectDue();
  await phone.network.deliverRequest('lostRequest');

  const [firstRequest, secondRequest] = await phone.completeSync();

  expect(firstRequest.url).toContain('/day-sessions/');
  expect(secondRequest.url).toContain('/entries');
});

test('a clock reset to 1970 opens no day', async () => {
  const {phone} = await createSyncFixture();
  phone.getClock().setTimeMs(0);

  expect(() => phone.dispatch(openDay(100_000))).toThrow(
    expect.objectContaining({code: 'clock_invalid'}),
  );
  expect(phone.select(selectDaySessions)).toEqual([]);
});

test('one missing photo file does not stop the other 149 entries and photos', async () => {
  const {phone, collectDue, listStoredIds} = await createOpenDayFixture();
  const entries = [];
  while (entries.length < 150) {
    entries.push(
      await collectDue({
        kind: 'partial',
        amount: 100,
        ...createUpiProof(phone),
      }),
    );
  }
  const {services, journal} = phone.getWorkspace();
  await services.files.deleteFile(journal.getPhotoPath(entries[40].proofKey));

  await phone.completeSync();

  expect(listStoredIds('entries')).toHaveLength(150);
  expect(listStoredIds('media')).toHaveLength(149);
  expect(phone.select(selectFailedPhotoItems)).toMatchObject([
    {entityId: entries[40].id, photo: {lastError: 'photo_missing'}},
  ]);
});

test("an owner's void reaches the agent's history and balance", async () => {
  const {phone, office, collectDue} = await createOpenDayFixture();
  const entry = await collectDue();
  await phone.completeSync();
  submitExpectedCash(phone);
  await phone.completeSync();
  await office.reviewDay('approved');

  await office.voidEntry(entry.id, office.owner);
  await phone.completeSync();

  expect(
    phone.select(selectLoanAccountsById).get(office.loan.id),
  ).toMatchObject({outstanding: 500_000, recentEntries: [{isVoided: true}]});
});
