import {existsSync, rmSync} from 'node:fs';
import path from 'node:path';
import {expect, test} from 'vitest';
import {addPhoto, createJpeg} from '../support/photos';
import {getBody} from '../support/responses';
import {createTemporaryDirectory} from '../support/storage';
import {createTestBusiness} from '../support/testBusiness';
import {createDeployment, deployBusiness} from './deployment';
import {setUpInstallation} from './installation';

const installationDirectory = setUpInstallation();

async function deployBackedUpBusiness() {
  const fixture = await deployBusiness(installationDirectory);
  const entry = await fixture.addEntry({
    proofKey: await addPhoto(fixture.agent),
  });
  const backupDirectory = path.join(createTemporaryDirectory(), 'backup');
  expect(
    await fixture.server.runCommand('backup', backupDirectory),
  ).toMatchObject({exitCode: 0, stderr: ''});
  return {...fixture, entry, backupDirectory};
}

test("list-businesses shows each business with its owner's number", async () => {
  const {server, business, owner} = await deployBusiness(installationDirectory);

  const {stdout} = await server.runCommand('list-businesses');

  expect(stdout).toContain(business.id);
  expect(stdout).toContain(owner.staff.phone);
});

test('list-renewal-requests shows only the businesses that asked', async () => {
  const {server, business, owner} = await deployBusiness(installationDirectory);
  const other = await createTestBusiness(server);
  await owner.post('/subscription/renewal-request').expect(200);

  const {stdout} = await server.runCommand('list-renewal-requests');

  expect(stdout).toContain(business.id);
  expect(stdout).not.toContain(other.business.id);
});

test('set-subscription takes effect on the running server and clears the request', async () => {
  const {server, business, owner} = await deployBusiness(installationDirectory);
  await owner.post('/subscription/renewal-request').expect(200);

  await server.runCommand(
    'set-subscription',
    business.id,
    '--status',
    'active',
    '--end-date',
    '2099-03-31',
  );

  expect(await getBody(owner.get('/subscription'))).toMatchObject({
    status: 'active',
    endDate: '2099-03-31',
    renewalRequestedAt: null,
  });
});

test('restore recovers the records and photos of an online backup onto an empty disk', async () => {
  const {server, agent, entry, backupDirectory, getSession} =
    await deployBackedUpBusiness();
  await server.stopServer('SIGKILL');
  rmSync(server.dataDirectory, {recursive: true});

  const result = await server.runCommand('restore', backupDirectory);
  await server.startServer();

  expect(result).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining(
      'Online-only commands made since the backup are not recovered',
    ),
  });
  expect((await getSession()).entries).toEqual([entry]);
  expect(await getBody(agent.get(`/media/${entry.proofKey}`))).toEqual(
    await createJpeg(),
  );
});

test('restore is refused while the server runs', async () => {
  const {server, backupDirectory} = await deployBackedUpBusiness();

  expect(await server.runCommand('restore', backupDirectory)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Stop it first'),
  });
});

test.each([
  ['list-businesses', 'does not exist'],
  ['backup', 'takes one argument'],
  ['export', 'Unknown command'],
])(
  '%s without data or arguments fails and creates nothing',
  async (command, message) => {
    const server = await createDeployment(installationDirectory);

    expect(await server.runCommand(command)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining(message),
    });
    expect(existsSync(server.dataDirectory)).toBe(false);
  },
);
