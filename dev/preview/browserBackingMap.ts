import type {BackingMap} from '../fakes/fakeDevice';

const STORE_NAME = 'entries';
const LOG_PREFIX = 'uncommitted/';
/** Leaves part of localStorage's quota of 5 million characters free for small writes. */
const MAX_LOG_RECORD_LENGTH = 4_000_000;

const waitForResult = <Result>(request: IDBRequest<Result>) =>
  new Promise<Result>((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

function writeLogRecord(logKey: string, record: string): void {
  localStorage.removeItem(logKey);
  try {
    if (record.length <= MAX_LOG_RECORD_LENGTH) {
      localStorage.setItem(logKey, record);
    }
  } catch {
    // The quota is exceeded, so this value relies on its IndexedDB transaction alone.
  }
}

/**
 * A synchronous map that survives a reload. IndexedDB has the capacity but is asynchronous,
 * so localStorage is a write-ahead log for each change until its transaction completes.
 */
export async function openBrowserBackingMap(): Promise<BackingMap> {
  const openRequest = indexedDB.open('dinavaravu-preview');
  openRequest.onupgradeneeded = () =>
    openRequest.result.createObjectStore(STORE_NAME);
  const database = await waitForResult(openRequest);
  const entries = new Map<string, string>(
    await waitForResult(
      database.transaction(STORE_NAME).objectStore(STORE_NAME).getAll(),
    ),
  );
  const latestTransactions = new Map<string, IDBTransaction>();

  /** A null `value` deletes the entry. */
  const writeEntry = (key: string, value: string | null) => {
    writeLogRecord(LOG_PREFIX + key, JSON.stringify(value));
    const transaction = database.transaction(STORE_NAME, 'readwrite');
    if (value === null) {
      entries.delete(key);
      transaction.objectStore(STORE_NAME).delete(key);
    } else {
      entries.set(key, value);
      transaction.objectStore(STORE_NAME).put([key, value], key);
    }
    latestTransactions.set(key, transaction);
    transaction.oncomplete = () => {
      if (latestTransactions.get(key) === transaction) {
        latestTransactions.delete(key);
        localStorage.removeItem(LOG_PREFIX + key);
      }
    };
    transaction.commit();
  };

  for (const [logKey, record] of Object.entries<string>(localStorage)) {
    if (logKey.startsWith(LOG_PREFIX)) {
      writeEntry(logKey.slice(LOG_PREFIX.length), JSON.parse(record));
    }
  }

  return {
    get: key => entries.get(key),
    keys: () => entries.keys(),
    set: writeEntry,
    delete: key => writeEntry(key, null),
  };
}
