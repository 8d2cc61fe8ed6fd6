import type {RootState} from '../../store/createStore';

export const selectBusinessDate = (state: RootState): string =>
  state.sync.businessDate;

export const selectHasCache = (state: RootState): boolean =>
  state.cache !== null;

export const selectIsOffline = ({sync}: RootState): boolean =>
  !sync.isConnected || sync.runError === 'network_error';

/** The server's time at the last successful pull. */
export const selectLastSyncedAtMs = (state: RootState): number | null =>
  state.sync.contact?.serverTimeMs ?? null;

/** Returns why the app creates nothing new, or null. */
export function selectReadOnlyCause({
  sync,
  cache,
}: RootState): 'deactivated' | 'deletion_pending' | 'lapsed' | null {
  if (sync.isDeactivated) {
    return 'deactivated';
  }
  if (cache?.business.deletionRequestedAt) {
    return 'deletion_pending';
  }
  return sync.isLapseReported || cache?.business.subscriptionStatus === 'lapsed'
    ? 'lapsed'
    : null;
}
