import {randomUUID} from 'node:crypto';
import path from 'node:path';
import {expect, test} from 'vitest';
import {createJpeg, uploadPhoto} from '../support/photos';
import {getBody, listIds} from '../support/responses';
import {createTemporaryDirectory} from '../support/storage';
import {deployBusiness} from './deployment';
import {setUpInstallation} from './installation';

// `npm run test:crash` sets the mode.
const KILL_COUNT = import.meta.env.MODE === 'crash' ? 100 : 3;
const ROUND_TIMEOUT_MS = 30_000;
const PAYMENT = {kind: 'partial', amount: 1};
const BULK_ENTRY_COUNT = 20;
const CONNECTION_ERROR_CODES = ['ECONNRESET', 'ECONNREFUSED', 'EPIPE'];

const installationDirectory = setUpInstallation();

/** Each writer sends one kind of request and adds what the server confirms to `acknowledged`. */
function createWriters(fixture, acknowledged) {
  const {agent} = fixture;
  const writeEntry = async () => {
    const {id} = await fixture.addEntry(PAYMENT);
    acknowledged.entryIds.push(id);
    return id;
  };
  const writeVoid = async () =>
    acknowledged.voidedIds.push(
      (await fixture.voidEntry(await writeEntry())).id,
    );
  const writeExpense = async () =>
    acknowledged.expenseIds.push((await fixture.addExpense()).id);
  const writeBulkEntries = async () => {
    const entries = Array.from({length: BULK_ENTRY_COUNT}, () =>
      fixture.buildEntry({...PAYMENT, id: randomUUID()}),
    );
    const {results} = await getBody(agent.put('/entries', {entries}));
    acknowledged.entryIds.push(...listIds(results));
  };
  const writePhoto = async () => {
    // Bytes after the end of the image make each file unique.
    const content = Buffer.concat([
      await createJpeg(),
      Buffer.alloc(100_000, randomUUID()),
    ]);
    const {key} = await getBody(uploadPhoto(agent, content));
    acknowledged.photos.push({key, content});
  };
  return [writePhoto, writeBulkEntries, writeVoid, writeEntry, writeExpense];
}

async function repeatWrite(writer, writeCount) {
  for (let index = 0; index < writeCount; index += 1) {
    await writer();
  }
}

/** Runs all writers at once, and kills the server as the third write of `triggerWriter` is confirmed. */
async function writeUntilKilled(server, writers, triggerWriter) {
  const runWriter = writer =>
    writer === triggerWriter
      ? repeatWrite(writer, 3).finally(() => server.stopServer('SIGKILL'))
      : repeatWrite(writer, Infinity);
  const outcomes = await Promise.allSettled(writers.map(runWriter));
  const errors = outcomes.flatMap(outcome => outcome.reason ?? []);
  expect(
    errors.filter(error => !CONNECTION_ERROR_CODES.includes(error.code)),
  ).toEqual([]);
}

function expectStoredIds(server, query, expectedIds) {
  const storedIds = new Set(server.queryDatabase(query));
  expect(expectedIds.filter(id => !storedIds.has(id))).toEqual([]);
}

function expectIntactDatabase(server, acknowledged) {
  expect(server.queryDatabase('pragma integrity_check')).toEqual(['ok']);
  expectStoredIds(server, 'select id from entries', acknowledged.entryIds);
  expectStoredIds(
    server,
    'select id from entries where voided_at is not null',
    acknowledged.voidedIds,
  );
  expectStoredIds(server, 'select id from expenses', acknowledged.expenseIds);
  expect(server.queryDatabase('select paid_amount from loan_accounts')).toEqual(
    server.queryDatabase(
      'select total(amount) from entries where voided_at is null',
    ),
  );
}

test(
  `${KILL_COUNT} SIGKILLs lose no acknowledged record or photo`,
  {timeout: (KILL_COUNT + 1) * ROUND_TIMEOUT_MS},
  async ({annotate}) => {
    const fixture = await deployBusiness(installationDirectory);
    const {server, owner} = fixture;
    const acknowledged = {
      entryIds: [],
      voidedIds: [],
      expenseIds: [],
      photos: [],
    };
    const writers = createWriters(fixture, acknowledged);

    for (let round = 0; round < KILL_COUNT; round += 1) {
      await writeUntilKilled(server, writers, writers[round % writers.length]);
      await server.startServer();
      expectIntactDatabase(server, acknowledged);
    }

    for (const {key, content} of acknowledged.photos) {
      expect(content.equals(await getBody(owner.get(`/media/${key}`)))).toBe(
        true,
      );
    }
    // A backup reads the files of every media row, acknowledged or not.
    const backup = await server.runCommand(
      'backup',
      path.join(createTemporaryDirectory(), 'backup'),
    );
    expect(backup).toMatchObject({exitCode: 0, stderr: ''});
    await annotate(
      Object.entries(acknowledged)
        .map(([name, items]) => `${name}: ${items.length}`)
        .join(', '),
    );
  },
);
