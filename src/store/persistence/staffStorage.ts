import {AppError} from '../../api/errors';
import type {KeyValueStore, StorageService} from '../../services/storage';
import type {OutboxItem} from '../outboxItem';
import type {ServerContact} from '../syncSlice';
import {type CacheStorage, createCacheStorage} from './cacheStorage';
import {
  decodeStoredValue,
  encodeStoredValue,
  type StorageSlot,
} from './storedValue';

const ITEM_KEY_PREFIX = 'item.';

/** The two key-value stores of one staff member: the outbox outlives a sign-out, the cache does not. */
export type StaffStorage = {
  readItems(): OutboxItem[];
  getItemSlot(sequence: number): StorageSlot<OutboxItem>;
  serverEpoch: StorageSlot<string>;
  /** By photo key, the date on which a photo was first found to belong to no record. */
  unusedPhotoDates: StorageSlot<Record<string, string>>;
  cache: CacheStorage;
  contact: StorageSlot<ServerContact>;
  /** For a form's draft or a screen's preference. */
  getUiSlot<Value>(name: string): StorageSlot<Value>;
  clearCache(): void;
  /** Makes later writes throw, so that a request still in flight cannot write after a sign-out. */
  close(): void;
};

export function openStaffStorage(
  service: StorageService,
  staffKey: string,
): StaffStorage {
  const outboxStore = service.openStore(`outbox.${staffKey}`);
  const cacheStore = service.openStore(`cache.${staffKey}`);
  let isClosed = false;

  function modifyKey(key: string, operation: () => void): void {
    if (isClosed) {
      throw new Error(`Key ${key} was modified after its storage was closed.`);
    }
    try {
      operation();
    } catch (error) {
      throw new AppError(
        'storage_full',
        `Key ${key} was not stored: ${String(error)}`,
      );
    }
  }

  function createSlot<Value>(
    store: KeyValueStore,
    key: string,
  ): StorageSlot<Value> {
    return {
      read: () => decodeStoredValue(store.getString(key)),
      write: value =>
        modifyKey(key, () => store.set(key, encodeStoredValue(value))),
      remove: () => modifyKey(key, () => store.remove(key)),
    };
  }

  return {
    readItems: () =>
      outboxStore
        .getAllKeys()
        .filter(key => key.startsWith(ITEM_KEY_PREFIX))
        .flatMap(key => createSlot<OutboxItem>(outboxStore, key).read() ?? []),
    getItemSlot: sequence =>
      createSlot(outboxStore, `${ITEM_KEY_PREFIX}${sequence}`),
    serverEpoch: createSlot(outboxStore, 'serverEpoch'),
    unusedPhotoDates: createSlot(outboxStore, 'unusedPhotoDates'),
    cache: createCacheStorage(
      createSlot(cacheStore, 'records'),
      createSlot(cacheStore, 'delta'),
    ),
    contact: createSlot(cacheStore, 'contact'),
    getUiSlot: name => createSlot(cacheStore, `ui.${name}`),
    clearCache: () => cacheStore.clearAll(),
    close() {
      isClosed = true;
    },
  };
}
