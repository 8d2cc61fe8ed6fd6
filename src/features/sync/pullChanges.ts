import {shallowEqual} from 'react-redux';
import {AppError} from '../../api/errors';
import {readResponse} from '../../api/readResponse';
import type {Schemas} from '../../api/types';
import {
  type Cache,
  COLLECTION_NAMES,
  combineCollections,
  type Inclusion,
} from '../../store/cache';
import {replaceCache} from '../../store/cacheSlice';
import type {AppThunk, RootState} from '../../store/createStore';
import {updateSyncStatus} from '../../store/syncSlice';
import {upsertRecords} from '../../utils/records';
import {selectOutboxItems} from '../outbox/selectors';
import {refreshClockStatus} from './time';

/** Describes which items the server has now. Returns the cache's own object if that is unchanged. */
function getInclusion(state: RootState): Inclusion {
  const previous = state.cache?.inclusion;
  const {lastSequence} = state.outbox;
  const exceptSequences = selectOutboxItems(state)
    .filter(item => item.syncState !== 'synced')
    .map(item => item.sequence);
  const isUnchanged =
    previous?.lastSequence === lastSequence &&
    shallowEqual(previous.exceptSequences, exceptSequences);
  return isUnchanged ? previous : {lastSequence, exceptSequences};
}

function mergePull(
  cache: Cache | null,
  pull: Schemas['Pull'],
  inclusion: Inclusion,
): Cache {
  const base = pull.isFullSnapshot ? null : cache;
  const business = pull.business ?? base?.business;
  if (!business) {
    throw new AppError(
      'unexpected',
      'A full snapshot came without its business.',
    );
  }
  return {
    cursor: pull.cursor,
    inclusion,
    business,
    lastReceiptSequence:
      pull.lastReceiptSequence ?? base?.lastReceiptSequence ?? 0,
    ...combineCollections(base, pull, upsertRecords),
  };
}

function hasRecords(pull: Schemas['Pull']): boolean {
  return (
    pull.business !== undefined || COLLECTION_NAMES.some(name => pull[name])
  );
}

/** Call this only after a complete push: the pull must not contain an item that is unacknowledged. */
export const pullChanges =
  (): AppThunk<Promise<Schemas['Pull']>> =>
  async (dispatch, getState, {transferApi, storage, services}) => {
    const previousCache = getState().cache;
    const inclusion = getInclusion(getState());
    const pull = await readResponse(
      transferApi.GET('/sync', {
        params: {query: {since: previousCache?.cursor}},
      }),
    );
    const {serverEpoch} = pull;
    if (typeof serverEpoch !== 'string') {
      throw new AppError(
        'network_error',
        'The response to a pull has no serverEpoch.',
      );
    }
    const knownEpoch = storage.serverEpoch.read();
    if (serverEpoch !== knownEpoch) {
      const hasItemsToReplay = inclusion.lastSequence > 0;
      if (hasItemsToReplay) {
        throw new AppError(
          'server_restored',
          `serverEpoch changed from ${knownEpoch} to ${serverEpoch}.`,
          {serverEpoch},
        );
      }
      storage.serverEpoch.write(serverEpoch);
    }

    const serverTimeMs = Date.parse(pull.serverTime);
    const contact = {
      serverTimeMs,
      clockOffsetMs: serverTimeMs - services.clock.getTimeMs(),
    };
    storage.contact.write(contact);
    const cache = mergePull(previousCache, pull, inclusion);
    // When only the cursor advanced, the stored one is still valid.
    if (hasRecords(pull) || inclusion !== previousCache?.inclusion) {
      storage.cache.write(cache, {isReplacement: Boolean(pull.isFullSnapshot)});
    }
    dispatch(replaceCache(cache));
    dispatch(
      updateSyncStatus({
        contact,
        isConnected: true,
        isLapseReported: false,
        isDeactivated: false,
      }),
    );
    dispatch(refreshClockStatus());
    return pull;
  };
