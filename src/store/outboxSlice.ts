import {
  createEntityAdapter,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {OutboxItem} from './outboxItem';

export const outboxAdapter = createEntityAdapter({
  selectId: (item: OutboxItem) => item.sequence,
  sortComparer: (first, second) => first.sequence - second.sequence,
});

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: outboxAdapter.getInitialState({
    /** The highest sequence ever used, also by items that have left the outbox. */
    lastSequence: 0,
    /** Entries that wait for a GPS position before their first send. Not persisted. */
    heldSequences: [] as number[],
  }),
  reducers: {
    setItems(state, {payload: items}: PayloadAction<OutboxItem[]>) {
      outboxAdapter.setMany(state, items);
      state.lastSequence = items.reduce(
        (last, item) => Math.max(last, item.sequence),
        state.lastSequence,
      );
    },
    removeItems: outboxAdapter.removeMany,
    raiseLastSequence(state, {payload: sequence}: PayloadAction<number>) {
      state.lastSequence = Math.max(state.lastSequence, sequence);
    },
    holdItem(state, {payload: sequence}: PayloadAction<number>) {
      state.heldSequences.push(sequence);
    },
    releaseItem(state, {payload: sequence}: PayloadAction<number>) {
      state.heldSequences = state.heldSequences.filter(
        held => held !== sequence,
      );
    },
  },
});

export const {setItems, removeItems, raiseLastSequence, holdItem, releaseItem} =
  outboxSlice.actions;
