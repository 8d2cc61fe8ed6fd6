import {randomUUID} from 'node:crypto';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import {expect, onTestFinished, test, vi} from 'vitest';
import {openDatabase} from '../../src/db/openDatabase';
import {createOpenDay} from '../support/openDay';
import {addPhoto, createJpeg, uploadPhoto} from '../support/photos';
import {expectError} from '../support/responses';
import {createTemporaryDirectory} from '../support/storage';
import {createTestBusiness} from '../support/testBusiness';
import {startTestServer} from '../support/testServer';

async function createDayOnDisk() {
  const databasePath = path.join(createTemporaryDirectory(), 'test.sqlite');
  const db = openDatabase(databasePath);
  onTestFinished(() => void db.$client.close());
  const fixture = await createOpenDay(await startTestServer({db}));
  const entries = Array.from({length: 200}, () =>
    fixture.buildEntry({id: randomUUID(), kind: 'partial', amount: 100}),
  );
  return {
    ...fixture,
    databasePath,
    connection: db.$client,
    putEntries: () => fixture.agent.put('/entries', {entries}),
  };
}

test('a reopened database syncs each commit to the disk', async () => {
  const {databasePath} = await createDayOnDisk();

  const connection = openDatabase(databasePath).$client;
  onTestFinished(() => void connection.close());

  expect(connection.pragma('journal_mode', {simple: true})).toBe('wal');
  expect(connection.pragma('synchronous', {simple: true})).toBe(2);
});

test('a full database answers 503, and the retry stores each entry once', async () => {
  const {connection, addEntry, putEntries, getLoan} = await createDayOnDisk();
  await addEntry({amount: 50_000});
  // SQLite raises the limit to the current size, and reports it as it does a full disk.
  connection.pragma('max_page_count = 1');

  await expectError(putEntries(), 503, 'storage_unavailable');
  expect((await getLoan()).paidAmount).toBe(50_000);

  connection.pragma('max_page_count = 1000000');
  await putEntries().expect(200);
  expect((await getLoan()).paidAmount).toBe(70_000);
});

test('a busy database answers 503, and the retry stores each entry once', async () => {
  const {databasePath, putEntries, getLoan} = await createDayOnDisk();
  const otherWriter = new Sqlite(databasePath).exec('begin immediate');

  await expectError(putEntries(), 503, 'storage_unavailable');
  expect((await getLoan()).paidAmount).toBe(0);

  otherWriter.close();
  await putEntries().expect(200);
  expect((await getLoan()).paidAmount).toBe(20_000);
});

test('a read-only database answers a write with 503 and still serves pulls', async () => {
  const {server, agent, connection, putEntries} = await createDayOnDisk();
  connection.pragma('query_only = on');
  server.advanceTime(120_000);

  await expectError(putEntries(), 503, 'storage_unavailable');
  await agent.get('/sync').expect(200);
});

test('a full disk answers an upload with 503, and the retry stores the photo', async () => {
  const {server, agent} = await createTestBusiness();
  const diskError = Object.assign(new Error('No space left on device'), {
    code: 'ENOSPC',
  });
  vi.spyOn(server.mediaStore, 'writeFile').mockRejectedValueOnce(diskError);
  const key = randomUUID();

  await expectError(
    uploadPhoto(agent, await createJpeg(), key),
    503,
    'storage_unavailable',
  );
  await agent.get(`/media/${key}`).expect(404);

  await addPhoto(agent, key);
  await agent.get(`/media/${key}`).expect(200);
});
