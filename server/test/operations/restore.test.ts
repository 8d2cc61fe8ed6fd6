import {
  existsSync,
  readdirSync,
  rmSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import {parseReceiptNumber} from '@dinavaravu/domain';
import {expect, onTestFinished, test} from 'vitest';
import {openDatabase} from '../../src/db/openDatabase';
import {createDiskMediaStore} from '../../src/modules/media/mediaStore';
import {createBackup} from '../../src/operations/backup';
import {getDataPaths} from '../../src/operations/dataDirectory';
import {restoreBackup} from '../../src/operations/restore';
import {START_TIME_MS} from '../support/loopbackServer';
import {createOpenDay} from '../support/openDay';
import {addPhoto} from '../support/photos';
import {expectError, pullChanges} from '../support/responses';
import {createTemporaryDirectory, dumpDatabase} from '../support/storage';
import {DAY_MS, startTestServer} from '../support/testServer';

function serveDirectory(directory) {
  const {database, media} = getDataPaths(directory);
  const db = openDatabase(database);
  onTestFinished(() => void db.$client.close());
  return startTestServer({db, mediaStore: createDiskMediaStore(media)});
}

/** The backup holds one entry with a photo. */
async function createBackedUpBusiness() {
  const dataDirectory = createTemporaryDirectory();
  const backupDirectory = path.join(createTemporaryDirectory(), 'backup');
  let server = await serveDirectory(dataDirectory);
  const fixture = await createOpenDay(server);
  await fixture.addEntry({proofKey: await addPhoto(fixture.agent)});
  await createBackup(dataDirectory, backupDirectory, START_TIME_MS);
  return {
    ...fixture,
    dataDirectory,
    backupDirectory,
    async restoreServer(elapsedMs = 60_000) {
      server.db.$client.close();
      const result = await restoreBackup(
        dataDirectory,
        backupDirectory,
        START_TIME_MS + elapsedMs,
      );
      server = await serveDirectory(dataDirectory);
      return {...server, ...result};
    },
  };
}

async function countEntries(directory) {
  return dumpDatabase(await serveDirectory(directory)).entries.length;
}

test('a backup does not overwrite a directory', async () => {
  const {dataDirectory, backupDirectory} = await createBackedUpBusiness();

  await expect(
    createBackup(dataDirectory, backupDirectory, START_TIME_MS),
  ).rejects.toThrow('exists');
  expect(await countEntries(backupDirectory)).toBe(1);
});

test('each restore has a new epoch', async () => {
  const {server, agent, restoreServer} = await createBackedUpBusiness();
  const getEpoch = async ({createClient}) =>
    (await pullChanges(createClient(agent.token))).serverEpoch;

  const epochs = [
    await getEpoch(server),
    await getEpoch(await restoreServer()),
    await getEpoch(await restoreServer(120_000)),
  ];

  expect(new Set(epochs).size).toBe(3);
});

test('a restore revokes the tokens issued since the backup', async () => {
  const {server, agent, restoreServer} = await createBackedUpBusiness();
  const {token} = await server.signIn(agent.staff.phone);

  const {createClient} = await restoreServer();

  await expectError(createClient(token).get('/sync'), 401, 'invalid_token');
});

test('no agent code repeats when one backup is restored twice onto an empty disk', async () => {
  const {server, agent, dataDirectory, restoreServer} =
    await createBackedUpBusiness();
  const agentCodes = [];
  const issueCodes = async ({signIn}) => {
    for (let index = 0; index < 20; index += 1) {
      agentCodes.push((await signIn(agent.staff.phone)).agentCode);
    }
  };

  await issueCodes(server);
  for (const elapsedMs of [10_000, 20_000]) {
    rmSync(dataDirectory, {recursive: true});
    await issueCodes(await restoreServer(elapsedMs));
  }

  expect(new Set(agentCodes).size).toBe(60);
});

test('an agent code issued after a restore in ten years fits a receipt number', async () => {
  const {agent, restoreServer} = await createBackedUpBusiness();
  const {signIn} = await restoreServer(3650 * DAY_MS);

  const {agentCode} = await signIn(agent.staff.phone);

  expect(parseReceiptNumber(`SLF-${agentCode}-000001`)).toMatchObject({
    agentCode,
  });
});

test('a restore keeps the replaced data', async () => {
  const {dataDirectory, addEntry, restoreServer} =
    await createBackedUpBusiness();
  await addEntry();

  const {replacedDirectory} = await restoreServer();

  expect(await countEntries(dataDirectory)).toBe(1);
  expect(await countEntries(replacedDirectory)).toBe(2);
});

test('a restore replaces a corrupt database', async () => {
  const {server, dataDirectory, restoreServer} = await createBackedUpBusiness();
  server.db.$client.close();
  writeFileSync(getDataPaths(dataDirectory).database, 'corrupt');

  expect(dumpDatabase(await restoreServer()).entries).toHaveLength(1);
});

test('a restore completes an interrupted one', async () => {
  const {dataDirectory, restoreServer} = await createBackedUpBusiness();
  const {restoreMarker} = getDataPaths(dataDirectory);
  writeFileSync(restoreMarker, '');

  await restoreServer();

  expect(existsSync(restoreMarker)).toBe(false);
});

test('a damaged photo is reported and does not prevent the restore', async () => {
  const {business, backupDirectory, restoreServer} =
    await createBackedUpBusiness();
  const photoDirectory = path.join(
    getDataPaths(backupDirectory).media,
    business.id,
  );
  const fileName = readdirSync(photoDirectory).find(name =>
    name.includes('full'),
  );
  truncateSync(path.join(photoDirectory, fileName), 100);

  expect((await restoreServer()).damagedFiles).toEqual([
    path.join(business.id, fileName),
  ]);
});

test.each([
  [
    'has no manifest',
    directory => rmSync(path.join(directory, 'backup.json')),
    'not a complete backup',
  ],
  [
    'has a truncated database',
    directory => truncateSync(getDataPaths(directory).database, 20_000),
    'malformed',
  ],
])(
  'a backup that %s leaves the data unchanged',
  async (_name, damageBackup, message) => {
    const {dataDirectory, backupDirectory, addEntry, restoreServer} =
      await createBackedUpBusiness();
    await addEntry();
    damageBackup(backupDirectory);

    await expect(restoreServer()).rejects.toThrow(message);

    expect(await countEntries(dataDirectory)).toBe(2);
  },
);

test('a restore is refused when the clock is behind the backup', async () => {
  const {restoreServer} = await createBackedUpBusiness();

  await expect(restoreServer(-1)).rejects.toThrow('Set the clock');
});
