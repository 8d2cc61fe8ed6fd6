import {createServer} from 'node:http';
import {createMemoryMediaStore} from '../../server/dev/memoryMediaStore';
import {createApp} from '../../server/src/app';
import {openDatabase} from '../../server/src/db/openDatabase';
import {prepareRestoredDatabase} from '../../server/src/operations/prepareRestoredDatabase';
import {listenOnLoopback} from '../../server/test/support/loopbackServer';

const RESTORE_DURATION_MS = 60_000;

/** The production app at a fixed address, which can be restarted and restored from a backup. */
export async function startRestorableServer(storedData) {
  let files = new Map(storedData?.files);
  let dependencies;
  let app;

  function startApp(overrides) {
    dependencies = {...dependencies, ...overrides};
    app = createApp(dependencies);
  }

  const server = await listenOnLoopback(
    {
      db: openDatabase(storedData?.database ?? ':memory:'),
      mediaStore: createMemoryMediaStore(files),
    },
    initialDependencies => {
      startApp(initialDependencies);
      // An idle connection that times out while a request starts would be an unplanned fault.
      return createServer({keepAliveTimeout: 0}, (request, response) =>
        app(request, response),
      );
    },
  );

  return {
    ...server,
    url: `http://127.0.0.1:${server.listener.address().port}`,
    getDatabase: () => dependencies.db,
    selectRows: (sql, ...parameters) =>
      dependencies.db.$client.prepare(sql).all(...parameters),
    restartApp: () => startApp(),
    createBackup: () => ({
      database: dependencies.db.$client.serialize(),
      files: new Map(files),
    }),
    restoreBackup(backup) {
      server.advanceTime(RESTORE_DURATION_MS);
      dependencies.db.$client.close();
      const db = openDatabase(backup.database);
      prepareRestoredDatabase(db, server.getTimeMs());
      files = new Map(backup.files);
      startApp({db, mediaStore: createMemoryMediaStore(files)});
    },
    stopServer() {
      server.listener.close();
      server.listener.closeAllConnections();
      dependencies.db.$client.close();
    },
  };
}
