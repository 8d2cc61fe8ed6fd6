import {randomUUID} from 'node:crypto';
import {eq} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {auditLog} from '../../src/db/schema';
import {PHOTO_GRACE_PERIOD_MS} from '../../src/modules/flags/alerts';
import {UPI_PAYMENT} from '../support/entryValues';
import {createOpenDay} from '../support/openDay';
import {expectError, getBody, listIds} from '../support/responses';

const MOCK_LOCATION = {isMockLocation: true};

const getPage = (client, query) =>
  getBody(client.get('/flagged-entries').query(query ?? {}));
const listFlagged = async (client, query) =>
  (await getPage(client, query)).items;
const checkEntry = (client, entry) => client.put(`/entries/${entry.id}/check`);

test('a flagged entry is listed with its customer and agent', async () => {
  const {head, addEntry} = await createOpenDay();
  await addEntry();
  await addEntry(MOCK_LOCATION);

  expect(await listFlagged(head)).toMatchObject([
    {
      flags: ['mock_location'],
      customerName: 'Meena Stores',
      agentName: 'Test agent',
    },
  ]);
});

test.each([
  ['no location', {lat: null, lng: null}],
  ['an uploading photo', {proofKey: randomUUID()}],
  [
    'no location and an uploading photo',
    {lat: null, lng: null, proofKey: randomUUID()},
  ],
])('an entry with only %s is not listed', async (_name, values) => {
  const {head, addEntry} = await createOpenDay();
  await addEntry(values);

  expect(await listFlagged(head)).toEqual([]);
});

test('a photo that never arrives is listed after the grace period', async () => {
  const {server, head, addEntry} = await createOpenDay();
  await addEntry({proofKey: randomUUID()});

  server.advanceTime(PHOTO_GRACE_PERIOD_MS);

  expect(await listFlagged(head)).toMatchObject([{flags: ['proof_missing']}]);
});

test('a UPI entry without a proofKey is listed at once', async () => {
  const {head, addEntry} = await createOpenDay();
  await addEntry(UPI_PAYMENT);

  expect(await listFlagged(head)).toMatchObject([{flags: ['proof_missing']}]);
});

test('an uploading photo is not shown as a flag beside an alert', async () => {
  const {head, addEntry} = await createOpenDay();
  await addEntry({...MOCK_LOCATION, proofKey: randomUUID()});

  expect(await listFlagged(head)).toMatchObject([
    {flags: ['mock_location'], isPhotoUploading: true},
  ]);
});

test('a voided entry needs no check', async () => {
  const {head, addEntry, voidEntry} = await createOpenDay();
  await voidEntry((await addEntry(MOCK_LOCATION)).id);

  expect(await listFlagged(head)).toEqual([]);
});

test('the list is paged, newest first', async () => {
  const {head, addEntry} = await createOpenDay();
  const older = await addEntry(MOCK_LOCATION);
  const newer = await addEntry(MOCK_LOCATION);

  expect(await getPage(head, {limit: 1})).toMatchObject({
    items: [{id: newer.id}],
    nextOffset: 1,
  });
  expect(await getPage(head, {limit: 1, offset: 1})).toMatchObject({
    items: [{id: older.id}],
    nextOffset: null,
  });
});

test('a check moves the entry to the checked list', async () => {
  const {head, addEntry} = await createOpenDay();
  const entry = await addEntry(MOCK_LOCATION);

  await checkEntry(head, entry).expect(200);

  expect(await listFlagged(head)).toEqual([]);
  expect(listIds(await listFlagged(head, {status: 'checked'}))).toEqual([
    entry.id,
  ]);
});

test('only the first check is audited', async () => {
  const {server, owner, head, addEntry} = await createOpenDay();
  const entry = await addEntry(MOCK_LOCATION);

  await checkEntry(head, entry).expect(200);
  await checkEntry(owner, entry).expect(200);

  expect(
    server.db.select().from(auditLog).where(eq(auditLog.action, 'check')).all(),
  ).toMatchObject([{entityId: entry.id, staffId: head.staff.id}]);
});

test('a head cannot check their own entry', async () => {
  const {head, openDay, addEntry} = await createOpenDay();
  await openDay({}, head);
  const entry = await addEntry(MOCK_LOCATION, head);

  await expectError(checkEntry(head, entry), 403, 'own_close');
});

test('an entry without flags cannot be checked', async () => {
  const {head, addEntry} = await createOpenDay();

  await expectError(checkEntry(head, await addEntry()), 400, 'invalid_request');
});
