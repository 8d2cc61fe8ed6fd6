import {once} from 'node:events';
import type {Server} from 'node:http';
import {createAppContext, createAppWithContext} from './app';
import {createAppConfig, parseEnvironment} from './config';
import {createLogger} from './createLogger';
import {openDatabase} from './db/openDatabase';
import {createHttpServer} from './http/createHttpServer';
import {startPurgeSchedule} from './modules/account/purge';
import {generateCode} from './modules/auth/codes';
import {createSmtpCodeSender} from './modules/auth/codeSender';
import {
  createDiskMediaStore,
  deleteIncompleteFiles,
} from './modules/media/mediaStore';
import {
  assertNoInterruptedRestore,
  getDataPaths,
  lockDataDirectory,
} from './operations/dataDirectory';
import {reportFatalError} from './reportFatalError';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 100;
// Longer than the app's 60 s poll, so a phone keeps its connection.
const KEEP_ALIVE_TIMEOUT_MS = 75_000;

/** Refuses new connections and closes each open one when its request has been answered. */
function closeServer(server: Server): void {
  server.close();
  setInterval(
    () => server.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  ).unref();
  setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
}

async function main(): Promise<void> {
  const environment = parseEnvironment(process.env);
  const logger = createLogger(environment.LOG_LEVEL);
  const unlockDirectory = lockDataDirectory(environment.DATA_DIRECTORY);
  assertNoInterruptedRestore(environment.DATA_DIRECTORY);
  const dataPaths = getDataPaths(environment.DATA_DIRECTORY);
  const db = openDatabase(dataPaths.database);
  await deleteIncompleteFiles(dataPaths.media);
  const context = createAppContext({
    config: createAppConfig(environment),
    db,
    logger,
    mediaStore: createDiskMediaStore(dataPaths.media),
    codeSender: createSmtpCodeSender(environment),
    generateCode,
    getTimeMs: Date.now,
  });

  const server = createHttpServer(createAppWithContext(context)).listen(
    environment.PORT,
    environment.HOST,
  );
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(server, 'listening');
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.once(signal, () => {
      logger.info({signal}, 'Server stopping');
      closeServer(server);
    });
  }
  logger.info({address: server.address()}, 'Server started');
  const stopPurgeSchedule = startPurgeSchedule(context);

  await once(server, 'close');
  stopPurgeSchedule();
  context.syncActivity.flushSyncs();
  db.$client.close();
  unlockDirectory();
}

main().catch(reportFatalError);
