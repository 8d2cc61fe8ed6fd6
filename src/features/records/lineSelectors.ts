import {buildAssignmentId} from '@dinavaravu/domain';
import {createSelector} from '@reduxjs/toolkit';
import type {RootState} from '../../store/createStore';
import {indexById} from '../../utils/records';
import {createLocalItemsSelector} from '../outbox/selectors';
import {applyEdit, listUndeleted} from './applyEdit';
import {selectCache} from './cacheSelectors';

/** Includes deleted lines. */
export const selectLinesById = createSelector(
  [
    (state: RootState) => selectCache(state).lines,
    createLocalItemsSelector('line'),
  ],
  (cachedLines, items) => {
    const linesById = indexById(cachedLines);
    for (const item of items) {
      applyEdit(linesById, item, values => ({
        id: item.entityId,
        area: '',
        sortOrder: 0,
        defaultAgentId: null,
        collectionWeekdays: [],
        deletedAt: null,
        ...values,
      }));
    }
    return linesById;
  },
);

export const selectLines = createSelector([selectLinesById], linesById =>
  listUndeleted(linesById).sort(
    (first, second) =>
      first.sortOrder - second.sortOrder ||
      first.name.localeCompare(second.name),
  ),
);

/** Keyed by `buildAssignmentId`. `resolveLineAgentId` combines an assignment with its line's defaults. */
export const selectAssignmentsById = createSelector(
  [
    (state: RootState) => selectCache(state).assignments,
    createLocalItemsSelector('assignments'),
    (state: RootState) => state.sync.staffId,
  ],
  (cachedAssignments, items, staffId) => {
    const localAssignments = items.flatMap(({entityId: date, payload}) =>
      payload.assignments.map(({lineId, agentId}) => ({
        id: buildAssignmentId(date, lineId),
        date,
        lineId,
        agentId,
        assignedBy: staffId,
      })),
    );
    return indexById([...cachedAssignments, ...localAssignments]);
  },
);
