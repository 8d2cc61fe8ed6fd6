import type {RootState} from '../../store/createStore';
import type {SyncState} from '../../store/outboxItem';
import {selectOutboxItems} from '../outbox/selectors';
import {selectIsOffline} from './selectors';

type SyncSummary = {
  status: SyncState | 'syncing' | 'offline';
  itemCount: number;
};

/** An item and its photo count as one. A routine poll does not show as `syncing`. */
export function selectSyncSummary(state: RootState): SyncSummary {
  const countItems = (syncState: SyncState): number =>
    selectOutboxItems(state).filter(
      item =>
        item.syncState === syncState || item.photo?.syncState === syncState,
    ).length;
  const failedCount = countItems('failed');
  const pendingCount = countItems('pending');
  const isOffline = selectIsOffline(state);

  if (failedCount > 0) {
    return {status: 'failed', itemCount: failedCount};
  }
  if (pendingCount > 0) {
    return {
      status: state.sync.isRunning && !isOffline ? 'syncing' : 'pending',
      itemCount: pendingCount,
    };
  }
  return {
    status: isOffline || state.sync.runError ? 'offline' : 'synced',
    itemCount: 0,
  };
}
