import type {MoneyRecordType} from '@dinavaravu/domain';
import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import type {Schemas} from '../../api/types';
import type {RootState} from '../../store/createStore';
import type {OutboxItem, SyncState} from '../../store/outboxItem';
import {indexById, upsertRecords} from '../../utils/records';
import {createLocalItemsSelector, selectOutboxItems} from '../outbox/selectors';
import {selectCache} from './cacheSelectors';

type RecordFields = {
  id: string;
  voidedAt?: string | null;
  voidReason?: string | null;
};

export type Entry = Schemas['EntryInput'] & RecordFields;
export type Expense = Schemas['ExpenseInput'] & RecordFields;
export type CashMovement = Schemas['CashMovementInput'] & RecordFields;

type RecordItem<Payload> = {entityId: string; payload: Payload};

// Memoized, so that an unchanged record keeps its identity and its row is not rendered again.
const addRecordId = weakMapMemoize(<Payload>(payload: Payload, id: string) => ({
  ...payload,
  id,
}));
const applyVoid = weakMapMemoize(
  <Item>(record: Item, {voidedAt, voidReason}: Schemas['VoidInput']) => ({
    ...record,
    voidedAt,
    voidReason,
  }),
);

const indexCachedRecords = weakMapMemoize(indexById);

/** Returns the records that the outbox adds or voids. One that is both pulled and in the outbox is not added again. */
function indexLocalRecords<Payload>(
  cachedRecords: (Payload & RecordFields)[],
  items: RecordItem<Payload>[],
  voidItems: OutboxItem<'void'>[],
): Map<string, Payload & RecordFields> {
  const cachedById = indexCachedRecords(cachedRecords);
  const localById = indexById<Payload & RecordFields>(
    items
      .filter(item => !cachedById.has(item.entityId))
      .map(item => addRecordId(item.payload, item.entityId)),
  );
  for (const {entityId, payload} of voidItems) {
    const record = localById.get(entityId) ?? cachedById.get(entityId);
    if (record && !record.voidedAt) {
      localById.set(entityId, applyVoid(record, payload));
    }
  }
  return localById;
}

function mergeRecords<Payload>(
  cachedRecords: (Payload & RecordFields)[],
  items: RecordItem<Payload>[],
  voidItems: OutboxItem<'void'>[],
): (Payload & RecordFields)[] {
  const localById = indexLocalRecords(cachedRecords, items, voidItems);
  return upsertRecords(cachedRecords, [...localById.values()]);
}

/** Oldest first. */
export function listSessionRecords<
  Item extends {daySessionId: string; recordedAt: string},
>(records: Item[], daySessionId: string): Item[] {
  return records
    .filter(record => record.daySessionId === daySessionId)
    .map(record => ({record, timeMs: Date.parse(record.recordedAt)}))
    .sort((first, second) => first.timeMs - second.timeMs)
    .map(({record}) => record);
}

const selectEntryItems = createLocalItemsSelector('entry');
const selectVoidItems = createLocalItemsSelector('void');

const selectCachedEntries = (state: RootState): Schemas['Entry'][] =>
  selectCache(state).entries;

export const selectCachedEntriesById = (
  state: RootState,
): Map<string, Schemas['Entry']> =>
  indexCachedRecords(selectCachedEntries(state));

export const selectLocalEntriesById = createSelector(
  [selectCachedEntries, selectEntryItems, selectVoidItems],
  indexLocalRecords<Schemas['EntryInput']>,
);

/** The signed-in staff member's own entries of their unapproved and latest sessions, voided ones included. */
export const selectEntries = createSelector(
  [selectCachedEntries, selectEntryItems, selectVoidItems],
  mergeRecords<Schemas['EntryInput']>,
);

export const selectEntryGetter = createSelector(
  [selectLocalEntriesById, selectCachedEntriesById],
  (localById, cachedById) =>
    (id: string): Entry | undefined =>
      localById.get(id) ?? cachedById.get(id),
);

export const selectExpenses = createSelector(
  [
    (state: RootState) => selectCache(state).expenses,
    createLocalItemsSelector('expense'),
    selectVoidItems,
  ],
  mergeRecords<Schemas['ExpenseInput']>,
);

export const selectCashMovements = createSelector(
  [
    (state: RootState) => selectCache(state).cashMovements,
    createLocalItemsSelector('cashMovement'),
    selectVoidItems,
  ],
  mergeRecords<Schemas['CashMovementInput']>,
);

const RECORD_SELECTORS = {
  entry: selectEntries,
  expense: selectExpenses,
  cashMovement: selectCashMovements,
};

export function selectMoneyRecord(
  state: RootState,
  recordType: MoneyRecordType,
  id: string,
): Entry | Expense | CashMovement | undefined {
  return RECORD_SELECTORS[recordType](state).find(record => record.id === id);
}

/** Returns the state of the first unsynced item about the record: its creation, an edit or its void. */
export function selectSyncState(state: RootState, recordId: string): SyncState {
  return (
    selectOutboxItems(state).find(
      item => item.entityId === recordId && item.syncState !== 'synced',
    )?.syncState ?? 'synced'
  );
}
