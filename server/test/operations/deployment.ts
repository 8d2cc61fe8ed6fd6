import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {text} from 'node:stream/consumers';
import {getBusinessDate} from '@dinavaravu/domain';
import Sqlite from 'better-sqlite3';
import {onTestFinished} from 'vitest';
import {getDataPaths} from '../../src/operations/dataDirectory';
import {createBusinessFixture} from '../support/businessFixture';
import {createHttpClient} from '../support/httpClient';
import {startMailRelay} from '../support/mailRelay';
import {getBody} from '../support/responses';
import {createTemporaryDirectory} from '../support/storage';

function spawnNode(args, options) {
  const child = spawn(process.execPath, args, options);
  const outputLines = [];
  const output = createInterface(child.stdout).on('line', line =>
    outputLines.push(line),
  );
  const exit = Promise.all([once(child, 'close'), text(child.stderr)]).then(
    ([[exitCode], stderr]) => ({
      exitCode,
      stdout: outputLines.join('\n'),
      stderr,
    }),
  );
  const sendSignal = signal => {
    child.kill(signal);
    return exit;
  };
  onTestFinished(() => sendSignal('SIGKILL'));
  return {
    exit,
    sendSignal,
    waitForLog: message =>
      new Promise((resolve, reject) => {
        output.on(
          'line',
          line => line.includes(message) && resolve(JSON.parse(line)),
        );
        exit.then(({stderr}) =>
          reject(
            new Error(`The process exited before "${message}": ${stderr}`),
          ),
        );
      }),
  };
}

/** Configures the built server of `installationDirectory` with a data directory and a mail relay. */
export async function createDeployment(installationDirectory) {
  const relay = await startMailRelay();
  const dataDirectory = path.join(createTemporaryDirectory(), 'data');
  const dataPaths = getDataPaths(dataDirectory);
  const spawnScript = (args, variables) =>
    spawnNode(args, {
      cwd: installationDirectory,
      env: {DATA_DIRECTORY: dataDirectory, ...variables},
    });
  const spawnServer = variables =>
    spawnScript(['dist/main.js'], {
      ...relay.settings,
      AUTH_SECRET: 'x'.repeat(32),
      PORT: '0',
      ...variables,
    });
  // The date is fixed, so a test that runs over midnight keeps its session.
  const date = getBusinessDate(Date.now());
  let serverProcess;
  let url;
  const getUrl = () => url;
  const anonymous = createHttpClient(getUrl);

  return {
    dataDirectory,
    dataPaths,
    anonymous,
    getUrl,
    getTimestamp: () => new Date().toISOString(),
    getDate: () => date,
    runCommand: (...args) => spawnScript(['dist/cli.js', ...args]).exit,
    runServerUntilExit: variables => spawnServer(variables).exit,
    async startServer() {
      serverProcess = spawnServer();
      const {address} = await serverProcess.waitForLog('Server started');
      url = `http://127.0.0.1:${address.port}`;
    },
    stopServer: (signal = 'SIGTERM') => serverProcess.sendSignal(signal),
    waitForLog: message => serverProcess.waitForLog(message),
    async signIn(phone) {
      await getBody(anonymous.post('/auth/code', {phone}));
      const [code] = relay.messages.at(-1).body.match(/\d{6}/);
      const body = await getBody(anonymous.post('/auth/verify', {phone, code}));
      return {...createHttpClient(getUrl, body.token), ...body};
    },
    /** Runs `statement` on the database file and returns the first column of its rows. */
    queryDatabase(statement) {
      const connection = new Sqlite(dataPaths.database);
      const values = connection.prepare(statement).pluck().all();
      connection.close();
      return values;
    },
  };
}

/** Starts a deployment, creates the test business on it and opens the agent's day. */
export async function deployBusiness(installationDirectory) {
  const server = await createDeployment(installationDirectory);
  await server.startServer();
  const fixture = await createBusinessFixture(server);
  await fixture.openDay();
  return fixture;
}
