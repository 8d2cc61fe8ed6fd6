import {createFakeDevice} from '../../../dev/fakes/fakeDevice';
import {createFakeStorage} from '../../../dev/fakes/storage';
import {upsertRecords} from '../../utils/records';
import {COLLECTION_NAMES} from '../cache';
import {openStaffStorage} from './staffStorage';

const SNAPSHOT_KEY = 'store/cache.staff/records';
const DELTA_KEY = 'store/cache.staff/delta';

const createLoans = (length, paidAmount) =>
  Array.from({length}, (_, index) => ({id: `loan-${index}`, paidAmount}));

const FIRST_CACHE = {
  ...Object.fromEntries(COLLECTION_NAMES.map(name => [name, []])),
  loanAccounts: createLoans(100, 0),
  cursor: '0',
  inclusion: {lastSequence: 0, exceptSequences: []},
};

const payLoans = (cache, loanCount, sequence) => ({
  ...cache,
  loanAccounts: upsertRecords(
    cache.loanAccounts,
    createLoans(loanCount, sequence * 500),
  ),
  cursor: String(sequence),
  inclusion: {lastSequence: sequence, exceptSequences: []},
});

/** Stores a snapshot and then a pull that changes two loans. */
function createFixture() {
  const disk = new Map();
  const openStorage = () =>
    openStaffStorage(createFakeStorage(disk, createFakeDevice()), 'staff')
      .cache;
  const storage = openStorage();
  storage.write(FIRST_CACHE, {isReplacement: true});
  const firstSnapshot = disk.get(SNAPSHOT_KEY);
  const cache = payLoans(FIRST_CACHE, 2, 1);
  storage.write(cache, {isReplacement: false});
  return {disk, storage, openStorage, cache, firstSnapshot};
}

test('a small change does not rewrite the snapshot', () => {
  const {disk, firstSnapshot} = createFixture();
  expect(disk.get(SNAPSHOT_KEY)).toBe(firstSnapshot);
});

test('a launch reads the snapshot with its delta', () => {
  const {openStorage, cache} = createFixture();
  expect(openStorage().read()).toEqual(cache);
});

test('a write after a launch keeps the earlier delta', () => {
  const {openStorage} = createFixture();
  const storage = openStorage();
  const nextCache = payLoans(storage.read(), 1, 2);
  storage.write(nextCache, {isReplacement: false});
  expect(openStorage().read()).toEqual(nextCache);
});

test('a lost delta leaves the records, cursor and inclusion of the snapshot', () => {
  const {disk, openStorage} = createFixture();
  disk.delete(DELTA_KEY);
  expect(openStorage().read()).toEqual(FIRST_CACHE);
});

test('a delta without its snapshot is no cache', () => {
  const {disk, openStorage} = createFixture();
  disk.delete(SNAPSHOT_KEY);
  expect(openStorage().read()).toBeNull();
});

test('a large change supersedes the delta', () => {
  const {storage, openStorage, cache} = createFixture();
  const nextCache = payLoans(cache, 50, 2);
  storage.write(nextCache, {isReplacement: false});
  expect(openStorage().read()).toEqual(nextCache);
});

test('a replacement drops the records that it lacks', () => {
  const {storage, openStorage, cache} = createFixture();
  const nextCache = {
    ...cache,
    cursor: '2',
    loanAccounts: cache.loanAccounts.slice(0, 99),
  };
  storage.write(nextCache, {isReplacement: true});
  expect(openStorage().read()).toEqual(nextCache);
});
