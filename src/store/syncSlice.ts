import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {ErrorCode} from '../api/errors';

/** What the last successful pull showed about time. */
export type ServerContact = {serverTimeMs: number; clockOffsetMs: number};

type SyncStatus = {
  /** The signed-in staff member. */
  staffId: string;
  /** Today in India, by the corrected clock. */
  businessDate: string;
  isClockValid: boolean;
  contact: ServerContact | null;
  isRunning: boolean;
  /** Why the last run ended early, or null if it completed. */
  runError: ErrorCode | null;
  /** As the operating system reports it. It never forbids a run. */
  isConnected: boolean;
  /** Set by a `403 lapsed` until the next pull brings the business's status. */
  isLapseReported: boolean;
  isDeactivated: boolean;
};

const initialState: SyncStatus = {
  staffId: '',
  businessDate: '',
  isClockValid: true,
  contact: null,
  isRunning: false,
  runError: null,
  isConnected: true,
  isLapseReported: false,
  isDeactivated: false,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    updateSyncStatus(state, action: PayloadAction<Partial<SyncStatus>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const {updateSyncStatus} = syncSlice.actions;
