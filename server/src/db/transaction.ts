import {sql} from 'drizzle-orm';
import type {Database} from './openDatabase';
import {businesses} from './schema';
import {matchPlaceholders, prepareOnce} from './statements';

const getTransaction = prepareOnce(db =>
  db.$client.transaction((operation: () => unknown) => operation()),
);

/** Runs the synchronous `operation` atomically. A nested call becomes a savepoint. */
export function runInTransaction<Result>(
  db: Database,
  operation: () => Result,
): Result {
  return getTransaction(db).immediate(operation) as Result;
}

/** What reading and writing the rows of one business requires. `StaffContext` satisfies it. */
export type BusinessContext = {
  db: Database;
  business: {id: string};
  now: string;
};

export type Stamp = {changeSequence: number; updatedAt: string};

const getSequenceIncrement = prepareOnce(db =>
  db
    .update(businesses)
    .set({changeSequence: sql`${businesses.changeSequence} + 1`})
    .where(matchPlaceholders(businesses.id))
    .returning({changeSequence: businesses.changeSequence})
    .prepare(),
);

/** Takes the business's next change sequence. Call it in the transaction that writes the stamp. */
export function createStamp({db, business, now}: BusinessContext): Stamp {
  const {changeSequence} = getSequenceIncrement(db).get({id: business.id});
  return {changeSequence, updatedAt: now};
}

/** Returns the columns that record when a field record reached the server. */
export function getArrival(stamp: Stamp): {
  receivedAt: string;
  receivedSequence: number;
} {
  return {receivedAt: stamp.updatedAt, receivedSequence: stamp.changeSequence};
}
