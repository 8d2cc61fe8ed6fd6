import {mkdirSync} from 'node:fs';
import path from 'node:path';
import {pino} from 'pino';
import {createApp} from './app';
import {createAppConfig, parseEnvironment} from './config';
import {openDatabase} from './db/openDatabase';
import {generateCode} from './modules/auth/codes';
import {createSmtpCodeSender} from './modules/auth/codeSender';
import {createDiskMediaStore} from './modules/media/mediaStore';

const SHUTDOWN_TIMEOUT_MS = 10_000;
// Longer than the app's 60 s poll, so a phone keeps its connection.
const KEEP_ALIVE_TIMEOUT_MS = 75_000;

function main(): void {
  const environment = parseEnvironment(process.env);
  const logger = pino({level: environment.LOG_LEVEL});
  mkdirSync(environment.DATA_DIRECTORY, {recursive: true, mode: 0o700});
  const db = openDatabase(
    path.join(environment.DATA_DIRECTORY, 'dinavaravu.sqlite'),
  );
  const app = createApp({
    config: createAppConfig(environment),
    db,
    logger,
    mediaStore: createDiskMediaStore(
      path.join(environment.DATA_DIRECTORY, 'media'),
    ),
    codeSender: createSmtpCodeSender(environment),
    generateCode,
    getTimeMs: Date.now,
  });

  const server = app.listen(environment.PORT, environment.HOST);
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  server.on('listening', () =>
    logger.info({address: server.address()}, 'Server started'),
  );

  const stopServer = (signal: NodeJS.Signals): void => {
    logger.info({signal}, 'Server stopping');
    server.close(() => db.$client.close());
    setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  };
  process.once('SIGTERM', stopServer);
  process.once('SIGINT', stopServer);
}

try {
  main();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
