import {createSelector} from '@reduxjs/toolkit';
import type {Schemas} from '../../api/types';
import type {RootState} from '../../store/createStore';
import {isFieldRecord, type OutboxItem} from '../../store/outboxItem';
import {selectFailedItems, selectPendingItems} from '../outbox/selectors';
import {selectCustomersByLineId} from '../records/customerSelectors';
import {selectLines} from '../records/lineSelectors';
import {selectLoanAccountsByCustomerId} from '../records/loanSelectors';

const NO_RECORDS: never[] = [];

/** By line, then in route order, like the business's ledger. */
export const selectOrderedCustomers = createSelector(
  [selectLines, selectCustomersByLineId],
  (lines, customersByLineId) =>
    lines.flatMap(line => customersByLineId.get(line.id) ?? []),
);

export const selectLineCustomers = (
  state: RootState,
  lineId: string,
): Schemas['Customer'][] =>
  selectCustomersByLineId(state).get(lineId) ?? NO_RECORDS;

export const selectCustomerLoans = (
  state: RootState,
  customerId: string,
): Schemas['LoanAccount'][] =>
  selectLoanAccountsByCustomerId(state).get(customerId) ?? NO_RECORDS;

const selectUnsyncedCommands = createSelector(
  [selectFailedItems, selectPendingItems],
  (failedItems, pendingItems) =>
    [...failedItems, ...pendingItems].filter(item => !isFieldRecord(item)),
);

/** Returns an edit of one of the records that the server does not have. A refused one comes first. */
export const selectUnsyncedEdit = (
  state: RootState,
  recordIds: readonly string[],
): OutboxItem | undefined =>
  selectUnsyncedCommands(state).find(item => recordIds.includes(item.entityId));
