import {hasActiveOwner} from '@dinavaravu/domain';
import type {RootState} from '../../store/createStore';
import {selectUnsentRows} from '../outbox/unsentRows';
import {selectCurrentStaff, selectStaff} from '../records/cacheSelectors';

/** Counts the items, pending or failed, whose record or photo the server does not have. */
export function selectUnsentCount(state: RootState): number {
  return new Set(selectUnsentRows(state).map(row => row.item)).size;
}

export function selectIsOnlyOwner(state: RootState): boolean {
  const {id, role} = selectCurrentStaff(state);
  return (
    role === 'owner' &&
    !hasActiveOwner(selectStaff(state).filter(member => member.id !== id))
  );
}
