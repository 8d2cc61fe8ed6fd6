import {hasActiveOwner} from '@dinavaravu/domain';
import type {RootState} from '../../store/createStore';
import {selectUnsentRows} from '../outbox/unsentRows';
import {selectCurrentStaff, selectStaff} from '../records/cacheSelectors';

/** Counts the items, pending or failed, whose record or photo the server does not have. */
export function selectUnsentCount(state: RootState): number {
  return new Set(selectUnsentRows(state).map(row => row.item)).size;
}

/**
 * Counts the items that a deletion waits for. The server may refuse a failed record for ever, so
 * it is left out. A failed photo can be retried or discarded.
 */
export function selectBlockingCount(state: RootState): number {
  const rows = selectUnsentRows(state).filter(
    row => row.isPhoto || row.status === 'pending',
  );
  return new Set(rows.map(row => row.item)).size;
}

export function selectIsOnlyOwner(state: RootState): boolean {
  const {id, role} = selectCurrentStaff(state);
  return (
    role === 'owner' &&
    !hasActiveOwner(selectStaff(state).filter(member => member.id !== id))
  );
}
