import {createDevDependencies} from '../../server/dev/createDevDependencies';
import {seedDemoBusiness} from '../../server/dev/demo/seedDemoBusiness';
import {createMemoryMediaStore} from '../../server/dev/memoryMediaStore';
import {openDatabase} from '../../server/src/db/openDatabase';
import {TODAY} from '../../server/test/support/loopbackServer';

/** 15:30 in India. */
export const DEMO_TIME_MS = Date.parse(`${TODAY}T10:00:00.000Z`);

async function createSnapshot() {
  const files = new Map();
  const dependencies = createDevDependencies({
    getTimeMs: () => DEMO_TIME_MS,
    mediaStore: createMemoryMediaStore(files),
  });
  await seedDemoBusiness(dependencies);
  return {database: dependencies.db.$client.serialize(), files};
}

let snapshot;

/** Returns a copy of the demo business, which is seeded once per worker. */
export async function createDemoStorage() {
  snapshot ??= await createSnapshot();
  return {
    db: openDatabase(snapshot.database),
    mediaStore: createMemoryMediaStore(new Map(snapshot.files)),
  };
}
