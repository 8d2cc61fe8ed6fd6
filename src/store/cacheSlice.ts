import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Cache} from './cache';

export const cacheSlice = createSlice({
  name: 'cache',
  /** Null until the first pull. */
  initialState: null as Cache | null,
  reducers: {
    replaceCache: (_state, action: PayloadAction<Cache>) => action.payload,
  },
});

export const {replaceCache} = cacheSlice.actions;
