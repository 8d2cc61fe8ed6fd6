import {createSelector} from '@reduxjs/toolkit';
import type {Schemas} from '../../api/types';
import type {Cache} from '../../store/cache';
import type {RootState} from '../../store/createStore';
import {indexById} from '../../utils/records';

/** The root navigator shows no screen that reads records before the first pull. */
export function selectCache(state: RootState): Cache {
  if (!state.cache) {
    throw new Error('Records were read before the first pull.');
  }
  return state.cache;
}

export const selectBusiness = (state: RootState): Schemas['Business'] =>
  selectCache(state).business;

export const selectStaff = createSelector(
  [(state: RootState) => selectCache(state).staff],
  staff =>
    [...staff].sort((first, second) => first.name.localeCompare(second.name)),
);

export const selectStaffById = createSelector([selectStaff], staff =>
  indexById(staff),
);

export function selectCurrentStaff(state: RootState): Schemas['Staff'] {
  const member = selectStaffById(state).get(state.sync.staffId);
  if (!member) {
    throw new Error(
      `The cache lacks the signed-in staff member ${state.sync.staffId}.`,
    );
  }
  return member;
}
