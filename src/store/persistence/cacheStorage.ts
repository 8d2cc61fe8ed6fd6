import {sumBy} from '@dinavaravu/domain';
import {
  type Cache,
  COLLECTION_NAMES,
  type Collections,
  combineCollections,
} from '../cache';
import {upsertRecords} from '../../utils/records';
import type {StorageSlot} from './storedValue';

/** A larger delta is folded into a new snapshot. */
const MAX_DELTA_SHARE = 0.1;

/** The cache without the records that the snapshot at `snapshotCursor` has unchanged. */
type CacheDelta = {snapshotCursor: string; changes: Cache};

export type CacheStorage = {
  read(): Cache | null;
  /** Unless `isReplacement` is set, `cache` must have every record id of the previous one. */
  write(cache: Cache, options: {isReplacement: boolean}): void;
};

const countRecords = (collections: Collections): number =>
  sumBy(COLLECTION_NAMES, name => collections[name].length);

/** `upsertRecords` keeps the identity and the index of an unchanged record. */
const listChangedRecords = <Item>(
  storedRecords: Item[] = [],
  records: Item[] = [],
): Item[] =>
  records === storedRecords
    ? []
    : records.filter((record, index) => record !== storedRecords[index]);

/**
 * Stores the cache as a snapshot and one delta, so that a pull does not serialize every record.
 * Each write changes one value, which holds its own cursor and inclusion, so a kill or a rollback
 * leaves an earlier cache and never a mixed one.
 */
export function createCacheStorage(
  snapshotSlot: StorageSlot<Cache>,
  deltaSlot: StorageSlot<CacheDelta>,
): CacheStorage {
  let snapshot: Cache | null = null;

  return {
    read() {
      snapshot = snapshotSlot.read();
      const delta = deltaSlot.read();
      return snapshot && delta?.snapshotCursor === snapshot.cursor
        ? {
            ...delta.changes,
            ...combineCollections(snapshot, delta.changes, upsertRecords),
          }
        : snapshot;
    },
    write(cache, {isReplacement}) {
      if (snapshot && !isReplacement) {
        const changes = {
          ...cache,
          ...combineCollections(snapshot, cache, listChangedRecords),
        };
        if (countRecords(changes) <= countRecords(cache) * MAX_DELTA_SHARE) {
          deltaSlot.write({snapshotCursor: snapshot.cursor, changes});
          return;
        }
      }
      snapshotSlot.write(cache);
      snapshot = cache;
    },
  };
}
