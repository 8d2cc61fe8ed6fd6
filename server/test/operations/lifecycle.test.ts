import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {mkdirSync, writeFileSync} from 'node:fs';
import {request} from 'node:http';
import {describe, expect, test} from 'vitest';
import {getBody, pullChanges} from '../support/responses';
import {createDeployment, deployBusiness} from './deployment';
import {setUpInstallation} from './installation';

const installationDirectory = setUpInstallation();

async function startDeployment() {
  const server = await createDeployment(installationDirectory);
  await server.startServer();
  return server;
}

async function expectStartFailure(server, message, variables) {
  expect(await server.runServerUntilExit(variables)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(message),
  });
}

test('the built server runs from the deployed files alone', async () => {
  const {anonymous} = await startDeployment();

  expect(await getBody(anonymous.get('/health'))).toEqual({status: 'ok'});
});

test('the deployed files include the fonts of a PDF', async () => {
  const {owner, customer} = await deployBusiness(installationDirectory);

  await owner
    .get(`/reports/statement/pdf?customerId=${customer.id}&language=ta`)
    .expect(200);
});

describe('the server refuses to start', () => {
  test('without a required variable', async () => {
    await expectStartFailure(
      await createDeployment(installationDirectory),
      'AUTH_SECRET',
      {AUTH_SECRET: ''},
    );
  });

  test('on a port that is in use', async () => {
    const {port} = new URL((await startDeployment()).getUrl());

    await expectStartFailure(
      await createDeployment(installationDirectory),
      'EADDRINUSE',
      {PORT: port},
    );
  });

  test('on the data directory of a running server', async () => {
    await expectStartFailure(await startDeployment(), 'is running in');
  });

  test('on a database from a newer version', async () => {
    const server = await startDeployment();
    await server.stopServer();
    server.queryDatabase(
      'update __drizzle_migrations set created_at = created_at + 1 returning hash',
    );

    await expectStartFailure(server, 'Run a newer server');
  });

  test('after an interrupted restore', async () => {
    const server = await createDeployment(installationDirectory);
    mkdirSync(server.dataDirectory);
    writeFileSync(server.dataPaths.restoreMarker, '');

    await expectStartFailure(server, 'did not finish');
  });
});

describe('on SIGTERM the server', () => {
  test('answers the request in progress and exits with 0', async () => {
    const {server, agent, buildEntry} = await deployBusiness(
      installationDirectory,
    );
    const pendingRequest = request(
      `${server.getUrl()}/entries/${randomUUID()}`,
      {
        method: 'PUT',
        headers: {
          Authorization: `Bearer ${agent.token}`,
          'Content-Type': 'application/json',
          Expect: '100-continue',
        },
      },
    );
    await once(pendingRequest, 'continue');

    const exit = server.stopServer('SIGTERM');
    await server.waitForLog('Server stopping');
    const [response] = await once(
      pendingRequest.end(JSON.stringify(buildEntry())),
      'response',
    );

    expect(response.resume().statusCode).toBe(200);
    expect((await exit).exitCode).toBe(0);
  });

  test('stores the time of the last sync', async () => {
    const {server, agent} = await deployBusiness(installationDirectory);
    const {serverTime} = await pullChanges(agent);

    await server.stopServer('SIGTERM');

    expect(server.queryDatabase('select last_synced_at from staff')).toContain(
      serverTime,
    );
  });
});
