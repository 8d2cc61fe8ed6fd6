import {randomBytes} from 'node:crypto';
import type {Database} from './openDatabase';
import {serverState} from './schema';

export function renewServerEpoch(db: Database): string {
  const epoch = randomBytes(4).toString('hex');
  db.delete(serverState).run();
  db.insert(serverState).values({epoch}).run();
  return epoch;
}

export function getServerEpoch(db: Database): string {
  return db.select().from(serverState).get()?.epoch ?? renewServerEpoch(db);
}
