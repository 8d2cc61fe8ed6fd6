import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {ApiClient} from '../api/createApiClient';
import type {Services} from '../services/types';
import {cacheSlice} from './cacheSlice';
import {outboxSlice} from './outboxSlice';
import type {Journal} from './persistence/journal';
import type {StaffStorage} from './persistence/staffStorage';
import {syncSlice} from './syncSlice';

/** One sign-in of one staff member. */
export type Credentials = {
  token: string;
  businessId: string;
  staffId: string;
  agentCode: string;
};

export type StoreServices = Pick<
  Services,
  'clock' | 'files' | 'location' | 'network' | 'storage'
>;

export type ThunkContext = {
  services: StoreServices;
  credentials: Credentials;
  api: ApiClient;
  /** `api` with a longer timeout. */
  transferApi: ApiClient;
  storage: StaffStorage;
  journal: Journal;
  /** Starts a sync run and resolves when it has ended. Never rejects. */
  requestSync(): Promise<void>;
};

const rootReducer = combineSlices(cacheSlice, outboxSlice, syncSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkContext,
  UnknownAction
>;
export type AppStore = Store<RootState> & {dispatch: AppDispatch};

export function createStore(context: ThunkContext): AppStore {
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      // Both checks walk every cached record on each action.
      getDefaultMiddleware({
        thunk: {extraArgument: context},
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
