import {createSelector} from '@reduxjs/toolkit';
import type {RootState} from '../../store/createStore';
import {isRolledBack, type OutboxItem} from '../../store/outboxItem';
import {selectLoanCustomer} from '../day/selectLoanCustomer';
import {selectCustomersById} from '../records/customerSelectors';
import {selectLinesById} from '../records/lineSelectors';
import {selectMoneyRecord} from '../records/moneyRecordSelectors';
import {
  selectFailedItems,
  selectFailedPhotoItems,
  selectPendingItems,
  selectPendingPhotoItems,
} from './selectors';

/** `not_saved` is a rolled-back command or void. A `failed` record still counts. */
export type UnsentStatus = 'not_saved' | 'failed' | 'pending';

/** An outbox item, or its photo, that the server does not have. */
export type UnsentRow = {
  item: OutboxItem;
  isPhoto: boolean;
  status: UnsentStatus;
};

/** The rows that need attention come first. */
export const selectUnsentRows = createSelector(
  [
    selectFailedItems,
    selectFailedPhotoItems,
    selectPendingItems,
    selectPendingPhotoItems,
  ],
  (failedItems, failedPhotoItems, pendingItems, pendingPhotoItems) => {
    const buildRows = (
      items: OutboxItem[],
      status: UnsentStatus,
      {isPhoto = false} = {},
    ): UnsentRow[] => items.map(item => ({item, isPhoto, status}));
    return [
      ...buildRows(failedItems.filter(isRolledBack), 'not_saved'),
      ...buildRows(
        failedItems.filter(item => !isRolledBack(item)),
        'failed',
      ),
      ...buildRows(failedPhotoItems, 'failed', {isPhoto: true}),
      ...buildRows(pendingItems, 'pending'),
      ...buildRows(pendingPhotoItems, 'pending', {isPhoto: true}),
    ];
  },
);

/** Returns the customer or line that an item is about, and its amount, as far as the phone knows them. */
export function selectItemSubject(
  state: RootState,
  item: OutboxItem,
): {name?: string; amount?: number} {
  const {entityId} = item;
  const getCustomerName = (id: string): string | undefined =>
    selectCustomersById(state).get(id)?.name;
  const getBorrowerName = (loanAccountId: string): string | undefined =>
    selectLoanCustomer(state, loanAccountId)?.name;

  switch (item.entityType) {
    case 'daySession':
      return {amount: item.payload.openingCash};
    case 'submission':
      return {amount: item.payload.countedCash};
    case 'expense':
    case 'cashMovement':
      return {amount: item.payload.amount};
    case 'entry':
      return {
        name: getBorrowerName(item.payload.loanAccountId),
        amount: item.payload.amount,
      };
    case 'void': {
      const record = selectMoneyRecord(
        state,
        item.payload.recordType,
        entityId,
      );
      return record && 'loanAccountId' in record
        ? {name: getBorrowerName(record.loanAccountId), amount: record.amount}
        : {amount: record?.amount};
    }
    case 'line':
      return {
        name:
          item.payload.operation === 'create'
            ? item.payload.values.name
            : selectLinesById(state).get(entityId)?.name,
      };
    case 'customer':
      return {
        name:
          item.payload.operation === 'create'
            ? item.payload.values.name
            : getCustomerName(entityId),
      };
    case 'customerPin':
      return {name: getCustomerName(entityId)};
    case 'loanAccount':
      return item.payload.operation === 'create'
        ? {
            name: getCustomerName(item.payload.values.customerId),
            amount: item.payload.values.totalPayable,
          }
        : {name: getBorrowerName(entityId)};
    case 'assignments':
      return {};
  }
}
