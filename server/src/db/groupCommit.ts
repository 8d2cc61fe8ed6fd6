import type {Database} from './openDatabase';
import {prepareOnce} from './statements';
import {runInTransaction} from './transaction';

type QueuedWrite = {
  /** Runs the operation and returns the function that resolves its promise. */
  runOperation(): () => void;
  reject(error: unknown): void;
};

const getQueue = prepareOnce((): QueuedWrite[] => []);

/** Returns the function that settles the promise of `write`. */
function runWrite(db: Database, write: QueuedWrite): () => void {
  try {
    return write.runOperation();
  } catch (error) {
    // A full disk or an I/O error can roll back the whole transaction, earlier writes included.
    if (!db.$client.inTransaction) {
      throw error;
    }
    return () => write.reject(error);
  }
}

function commitQueue(db: Database): void {
  const writes = getQueue(db).splice(0);
  try {
    const settlers = runInTransaction(db, () =>
      writes.map(write => runWrite(db, write)),
    );
    settlers.forEach(settlePromise => settlePromise());
  } catch (error) {
    writes.forEach(write => write.reject(error));
  }
}

/**
 * Runs the synchronous `operation` in one transaction with the others that are queued in this event
 * loop iteration, so that they share one fsync. The promise settles after the commit. To be
 * rolled back when it throws, `operation` must call `runInTransaction` itself.
 */
export function runInGroupCommit<Result>(
  db: Database,
  operation: () => Result,
): Promise<Result> {
  const queue = getQueue(db);
  if (queue.length === 0) {
    setImmediate(commitQueue, db);
  }
  return new Promise((resolve, reject) => {
    queue.push({
      runOperation() {
        const result = operation();
        return () => resolve(result);
      },
      reject,
    });
  });
}
