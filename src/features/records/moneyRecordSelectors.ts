import type {MoneyRecordType} from '@dinavaravu/domain';
import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import type {Schemas} from '../../api/types';
import type {RootState} from '../../store/createStore';
import type {OutboxItem, SyncState} from '../../store/outboxItem';
import {indexById} from '../../utils/records';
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

/** Merges by id, so a record that is both pulled and in the outbox counts once. Oldest first. */
function mergeRecords<Payload extends {recordedAt: string}>(
  cachedRecords: (Payload & RecordFields)[],
  items: RecordItem<Payload>[],
  voidItems: OutboxItem<'void'>[],
): (Payload & RecordFields)[] {
  const localRecords = items.map(item =>
    addRecordId(item.payload, item.entityId),
  );
  const recordsById = indexById<Payload & RecordFields>([
    ...localRecords,
    ...cachedRecords,
  ]);
  for (const {entityId, payload} of voidItems) {
    const record = recordsById.get(entityId);
    if (record && !record.voidedAt) {
      recordsById.set(entityId, applyVoid(record, payload));
    }
  }
  return [...recordsById.values()].sort(
    (first, second) =>
      Date.parse(first.recordedAt) - Date.parse(second.recordedAt),
  );
}

const selectVoidItems = createLocalItemsSelector('void');

export const selectCachedEntries = (state: RootState): Schemas['Entry'][] =>
  selectCache(state).entries;

/** The signed-in staff member's own entries of their unapproved and latest sessions, voided ones included. */
export const selectEntries = createSelector(
  [selectCachedEntries, createLocalItemsSelector('entry'), selectVoidItems],
  mergeRecords<Schemas['EntryInput']>,
);

export const selectEntriesById = createSelector([selectEntries], entries =>
  indexById(entries),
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
