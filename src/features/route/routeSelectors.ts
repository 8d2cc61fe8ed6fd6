import {
  buildAssignmentId,
  groupBy,
  resolveLineAgentId,
  sumBy,
} from '@dinavaravu/domain';
import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import type {Schemas} from '../../api/types';
import type {RootState} from '../../store/createStore';
import type {SyncState} from '../../store/outboxItem';
import {selectTodaySessionId} from '../daySessions/selectors';
import {selectFailedItems, selectPendingItems} from '../outbox/selectors';
import {
  selectCustomersById,
  selectCustomersByLineId,
} from '../records/customerSelectors';
import {
  selectAssignmentsById,
  selectLines,
  selectLinesById,
} from '../records/lineSelectors';
import {selectLoanAccountGetter} from '../records/loanSelectors';
import {selectEntryGetter} from '../records/moneyRecordSelectors';
import {selectBusinessDate} from '../sync/selectors';
import {isVisitNeeded, type RouteStop} from './routeStop';
import {selectSessionEntries, selectStopGetter} from './stopSelectors';

type Progress = {
  stops: RouteStop[];
  visitedCount: number;
  targetAmount: number;
};
export type RouteLine = Progress & {line: Schemas['Line']};
export type Route = Progress & {lines: RouteLine[]};

export const selectAssignedLines = createSelector(
  [
    selectLines,
    selectAssignmentsById,
    selectBusinessDate,
    (state: RootState) => state.sync.staffId,
  ],
  (lines, assignmentsById, date, staffId) =>
    lines.filter(line => {
      const assignment = assignmentsById.get(buildAssignmentId(date, line.id));
      return resolveLineAgentId(line, assignment, date) === staffId;
    }),
);

/** One customer per entry of today, oldest first. A voided entry counts, so that it can be replaced. */
const selectVisitedCustomers = createSelector(
  [
    (state: RootState) =>
      selectSessionEntries(state, selectTodaySessionId(state)),
    selectLoanAccountGetter,
    selectCustomersById,
  ],
  (entries, getLoan, customersById) =>
    entries.flatMap(entry => {
      const loan = getLoan(entry.loanAccountId);
      return (loan && customersById.get(loan.customerId)) ?? [];
    }),
);

/** Visited customers who have since been reassigned or deleted. */
const selectRetainedCustomers = createSelector(
  [selectVisitedCustomers, selectAssignedLines],
  (customers, lines) =>
    [...new Set(customers)].filter(
      ({deletedAt, lineId}) =>
        deletedAt || !lines.some(({id}) => id === lineId),
    ),
  {memoize: lruMemoize, memoizeOptions: {resultEqualityCheck: shallowEqual}},
);

const selectRouteCustomers = createSelector(
  [
    selectLines,
    selectAssignedLines,
    selectCustomersByLineId,
    selectRetainedCustomers,
  ],
  (lines, assignedLines, customersByLineId, retainedCustomers) => {
    const lineIndexes = new Map(lines.map(({id}, index) => [id, index]));
    const getLineIndex = ({lineId}: Schemas['Customer']): number =>
      lineIndexes.get(lineId) ?? lines.length;
    return assignedLines
      .flatMap(line => customersByLineId.get(line.id) ?? [])
      .concat(retainedCustomers)
      .sort(
        (first, second) =>
          getLineIndex(first) - getLineIndex(second) ||
          first.routeOrder - second.routeOrder,
      );
  },
);

const selectTodayStopGetter = (state: RootState) =>
  selectStopGetter(state, selectTodaySessionId(state));

const summarizeStops = (stops: RouteStop[]): Progress => ({
  stops,
  visitedCount: stops.filter(stop => stop.status !== 'pending').length,
  targetAmount: sumBy(stops, stop => stop.targetAmount),
});

/** Today's stops, by line and in route order. A stop keeps its identity until its records change. */
export const selectRoute = createSelector(
  [selectRouteCustomers, selectTodayStopGetter, selectLinesById],
  (customers, getStop, linesById): Route => {
    const stops = customers.flatMap(customer => getStop(customer) ?? []);
    const lines = [...groupBy(stops, stop => stop.customer.lineId)].flatMap(
      ([lineId, lineStops]) => {
        const line = linesById.get(lineId);
        return line ? {line, ...summarizeStops(lineStops)} : [];
      },
    );
    return {lines, ...summarizeStops(stops)};
  },
);

/** The first stop that needs a visit, from the last visited customer onwards and then from the start. */
export const selectNextStop = createSelector(
  [selectRouteCustomers, selectTodayStopGetter, selectVisitedCustomers],
  (customers, getStop, visitedCustomers): RouteStop | null => {
    const lastVisited = visitedCustomers.at(-1);
    const startIndex = lastVisited ? customers.indexOf(lastVisited) : 0;
    const nextCustomer = customers
      .slice(startIndex)
      .concat(customers.slice(0, startIndex))
      .find(customer => getStop(customer)?.loans.some(isVisitNeeded));
    return nextCustomer ? getStop(nextCustomer) : null;
  },
);

export const selectIsRouteFinished = (state: RootState): boolean =>
  !selectNextStop(state) && selectRoute(state).visitedCount > 0;

/** Has the customers with an entry or void that the server lacks. `failed` outranks `pending`. */
export const selectSyncStatesByCustomerId = createSelector(
  [
    selectPendingItems,
    selectFailedItems,
    selectEntryGetter,
    selectLoanAccountGetter,
  ],
  (pendingItems, failedItems, getEntry, getLoan) => {
    const syncStates = new Map<string, SyncState>();
    for (const item of [...pendingItems, ...failedItems]) {
      const entry = getEntry(item.entityId);
      const loan = entry && getLoan(entry.loanAccountId);
      if (loan) {
        syncStates.set(loan.customerId, item.syncState);
      }
    }
    return syncStates;
  },
);
