import {createSlice, freeze, type PayloadAction} from '@reduxjs/toolkit';
import type {Cache} from './cache';

export const cacheSlice = createSlice({
  name: 'cache',
  /** Null until the first pull. */
  initialState: null as Cache | null,
  reducers: {
    // Immer would deep-freeze every record, but it skips a value that is already frozen.
    replaceCache: (_state, action: PayloadAction<Cache>) =>
      freeze(action.payload),
  },
});

export const {replaceCache} = cacheSlice.actions;
