import {expect, test} from 'vitest';
import {
  selectTodaySessionId,
  selectTodayStatus,
} from '../src/features/daySessions/selectors';
import {submitDay} from '../src/features/daySessions/submitDay';
import {selectOutboxItems} from '../src/features/outbox/selectors';
import {discardItem} from '../src/features/outbox/thunks';
import {createOpenDayFixture} from './support/syncFixture';

/** Returns the submission's outbox item. */
function submitCount(phone, countedCash, varianceNote = 'Counted') {
  phone.dispatch(
    submitDay({
      daySessionId: phone.select(selectTodaySessionId),
      countedCash,
      varianceNote,
    }),
  );
  return phone.select(selectOutboxItems).at(-1);
}

/** The server refuses a variance without a note. */
async function createRefusedSubmission() {
  const fixture = await createOpenDayFixture();
  submitCount(fixture.phone, 90_000, null);
  await fixture.phone.completeSync();
  return fixture;
}

test('a refused submission leaves the day open on the phone', async () => {
  const {phone} = await createRefusedSubmission();

  expect(phone.select(selectTodayStatus)).toBe('open');
});

test('a new submission replaces a refused one', async () => {
  const {phone, office} = await createRefusedSubmission();

  submitCount(phone, 100_000);
  await phone.completeSync();

  expect(await office.getSession()).toMatchObject({
    status: 'submitted',
    countedCash: 100_000,
  });
  expect(phone.select(selectOutboxItems)).toEqual([]);
});

test('a refused submission can be discarded', async () => {
  const {phone} = await createRefusedSubmission();

  await phone.dispatch(discardItem(phone.select(selectOutboxItems)[0]));
  await phone.restartApp();

  expect(phone.select(selectOutboxItems)).toEqual([]);
});

test('a failed submission is retried until the server stores it', async () => {
  const {phone} = await createOpenDayFixture();
  await phone.failItem(submitCount(phone, 100_000).entityId);

  phone.network.failingIds.clear();
  await phone.completeSync();

  expect(phone.select(selectTodayStatus)).toBe('submitted');
});

test('a failed submission does not supersede a replacement whose response was lost', async () => {
  const {phone, office} = await createOpenDayFixture();
  await phone.failItem(submitCount(phone, 90_000).entityId);
  const replacement = submitCount(phone, 100_000);
  await phone.startSync();
  const request = await phone.network.deliverRequest('lostResponse');

  phone.network.failingIds.clear();
  await phone.completeSync();

  expect(request.url).toContain(replacement.entityId);
  expect((await office.getSession()).countedCash).toBe(100_000);
});

test('a submission that fails in a replay does not supersede a later one', async () => {
  const {server, phone, office} = await createOpenDayFixture();
  const backup = server.createBackup();
  const rejectedItem = submitCount(phone, 90_000);
  await phone.completeSync();
  await office.reviewDay('rejected');
  await phone.completeSync();
  submitCount(phone, 100_000);
  await phone.completeSync();
  server.restoreBackup(backup);
  await phone.failItem(rejectedItem.entityId);

  phone.network.failingIds.clear();
  await phone.completeSync();

  expect((await office.getSession()).countedCash).toBe(100_000);
});
