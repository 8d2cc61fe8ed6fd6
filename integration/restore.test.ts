import {expect, test} from 'vitest';
import {voidRecord} from '../src/features/daySessions/thunks';
import {saveChange} from '../src/features/outbox/thunks';
import {createOpenDayFixture} from './support/syncFixture';
import {
  collectPayment,
  createLoan,
  createUpiProof,
  submitExpectedCash,
} from './support/userActions';

async function recordEntryOnLostLoan({server, office, phone, addPhone}) {
  const ownerPhone = await addPhone(office.owner);
  const backup = server.createBackup();
  const loanId = createLoan(ownerPhone, office.customer.id);
  await ownerPhone.completeSync();
  await phone.completeSync();
  const entry = collectPayment(phone, loanId);
  await phone.completeSync();
  server.restoreBackup(backup);
  await phone.completeSync();
  return {ownerPhone, entry};
}

test('a phone resends the entries and photos that a restore lost', async () => {
  const {server, phone, collectDue, listStoredIds} =
    await createOpenDayFixture();
  const backup = server.createBackup();
  const entry = await collectDue(createUpiProof(phone));
  await phone.completeSync();

  server.restoreBackup(backup);
  await phone.completeSync();

  expect([listStoredIds('entries'), listStoredIds('media')]).toEqual([
    [entry.id],
    [entry.proofKey],
  ]);
});

test('the replay follows the next sign-in when the restore revoked the token', async () => {
  const {server, office, addPhone, collectDue, listStoredIds} =
    await createOpenDayFixture();
  const backup = server.createBackup();
  const newPhone = await addPhone(office.agent);
  const entry = await collectDue({}, newPhone);
  await newPhone.completeSync();
  server.restoreBackup(backup);
  await newPhone.completeSync();

  await newPhone.signIn(office.agent.staff.phone);
  await newPhone.completeSync();

  expect(listStoredIds('entries')).toEqual([entry.id]);
});

test('a replayed entry whose loan the backup lacks stays failed', async () => {
  const fixture = await createOpenDayFixture();

  const {entry} = await recordEntryOnLostLoan(fixture);

  expect(fixture.getSyncState(entry.id)).toBe('failed');
});

test("that entry is stored once the manager's phone has replayed the loan", async () => {
  const fixture = await createOpenDayFixture();
  const {ownerPhone, entry} = await recordEntryOnLostLoan(fixture);

  await ownerPhone.completeSync();
  await fixture.phone.completeSync();

  expect(fixture.listStoredIds('entries')).toEqual([entry.id]);
});

test('a replayed edit does not overwrite a newer one', async () => {
  const {server, office, addPhone} = await createOpenDayFixture();
  const ownerPhone = await addPhone(office.owner);
  const renameLine = name => {
    ownerPhone.dispatch(
      saveChange({
        entityType: 'line',
        entityId: office.line.id,
        payload: {operation: 'update', values: {name}},
      }),
    );
    return ownerPhone.completeSync();
  };
  const backup = server.createBackup();
  await renameLine('Older name');

  server.restoreBackup(backup);
  await renameLine('Newer name');

  expect(server.selectRows('select name from lines')).toEqual([
    {name: 'Newer name'},
  ]);
});

test('a void stands after a restore has lost the rejection that reopened its day', async () => {
  const {server, office, phone, collectDue} = await createOpenDayFixture();
  const entry = await collectDue();
  await phone.completeSync();
  submitExpectedCash(phone);
  await phone.completeSync();
  const backup = server.createBackup();
  await office.reviewDay('rejected');
  await phone.completeSync();
  phone.dispatch(voidRecord('entry', entry.id, 'Wrong amount'));
  await phone.completeSync();

  server.restoreBackup(backup);
  await phone.completeSync();

  expect((await office.getLoan()).outstanding).toBe(500_000);
});
