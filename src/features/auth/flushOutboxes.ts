import type {Schemas} from '../../api/types';
import type {RootState, StoreServices} from '../../store/createStore';
import {isFieldRecord, isRolledBack} from '../../store/outboxItem';
import {selectOutboxItems, selectPendingCount} from '../outbox/selectors';
import {replayJournal} from '../sync/journalMaintenance';
import {reportFailedRecords} from '../sync/reportFailedRecords';
import {selectIsOffline} from '../sync/selectors';
import {openWorkspace, type Workspace} from '../workspace/openWorkspace';

export type FlushFailure = {
  cause: 'interrupted' | 'refused' | 'expired';
  unsentCount: number;
};

type FlushResult = {hasSentItems: boolean; failure?: FlushFailure};

const countUnsentItems = (state: RootState): number =>
  selectOutboxItems(state).filter(
    item =>
      item.photo?.syncState === 'pending' ||
      (item.syncState !== 'synced' &&
        isFieldRecord(item) &&
        !isRolledBack(item)),
  ).length;

/** Returns the cause that applies to any item that is still unsent. */
async function pushRemainingItems(
  {store, storage, resumeSync}: Workspace,
  serverEpoch: string,
): Promise<FlushFailure['cause']> {
  if (serverEpoch !== storage.serverEpoch.read()) {
    await store.dispatch(replayJournal(serverEpoch));
  }
  await resumeSync();
  if (
    selectPendingCount(store.getState()) > 0 ||
    selectIsOffline(store.getState())
  ) {
    return 'interrupted';
  }
  return store.dispatch(reportFailedRecords()).then(
    () => 'refused',
    () => 'interrupted',
  );
}

async function flushOutbox(
  services: StoreServices,
  {token, businessId, staffId, serverEpoch}: Schemas['DeactivatedMembership'],
): Promise<FlushResult> {
  // No screen shows this workspace, so it issues no receipt and has no sign-in to end.
  const workspace = await openWorkspace(
    services,
    {token: token ?? '', businessId, staffId, agentCode: ''},
    () => undefined,
  );
  const initialCount = countUnsentItems(workspace.store.getState());
  const cause = token
    ? await pushRemainingItems(workspace, serverEpoch)
    : 'expired';
  workspace.close();
  workspace.storage.clearCache();
  const unsentCount = countUnsentItems(workspace.store.getState());
  return {
    hasSentItems: unsentCount < initialCount,
    failure: unsentCount > 0 ? {cause, unsentCount} : undefined,
  };
}

/** Sends what this phone still holds for the businesses that have deactivated the user. */
export async function flushOutboxes(
  services: StoreServices,
  memberships: Schemas['DeactivatedMembership'][],
): Promise<FlushResult> {
  const results = await Promise.all(
    memberships.map(membership => flushOutbox(services, membership)),
  );
  return {
    hasSentItems: results.some(result => result.hasSentItems),
    failure: results.find(result => result.failure)?.failure,
  };
}
