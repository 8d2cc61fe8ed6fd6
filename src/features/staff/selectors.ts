import {createSelector} from '@reduxjs/toolkit';
import type {RootState} from '../../store/createStore';
import {selectAssignmentsById, selectLines} from '../records/lineSelectors';
import {selectBusinessDate} from '../sync/selectors';

/** Names the lines that a staff member holds by default or is assigned today or later. */
export const selectHeldLineNames = createSelector(
  [
    selectLines,
    selectAssignmentsById,
    selectBusinessDate,
    (_state: RootState, staffId: string) => staffId,
  ],
  (lines, assignmentsById, businessDate, staffId) => {
    const assignedLineIds = [...assignmentsById.values()]
      .filter(({agentId, date}) => agentId === staffId && date >= businessDate)
      .map(({lineId}) => lineId);
    return lines
      .filter(
        line =>
          line.defaultAgentId === staffId || assignedLineIds.includes(line.id),
      )
      .map(line => line.name);
  },
);
