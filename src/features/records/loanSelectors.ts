import {
  calculateLoanBalance,
  excludeVoided,
  getBusinessDate,
  groupBy,
  parseDaySessionId,
  RECENT_ENTRY_COUNT,
  sumAmounts,
} from '@dinavaravu/domain';
import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import type {Schemas} from '../../api/types';
import type {RootState} from '../../store/createStore';
import type {OutboxItem} from '../../store/outboxItem';
import {indexById} from '../../utils/records';
import {createLocalItemsSelector} from '../outbox/selectors';
import {applyEdit, listUndeleted} from './applyEdit';
import {selectBusiness, selectCache} from './cacheSelectors';
import {
  type Entry,
  selectCachedEntriesById,
  selectLocalEntriesById,
} from './moneyRecordSelectors';

type LoanAccount = Schemas['LoanAccount'];

function addPaidAmount(loan: LoanAccount, amount: number): LoanAccount {
  const changedLoan = {...loan, paidAmount: loan.paidAmount + amount};
  return {...changedLoan, ...calculateLoanBalance(changedLoan)};
}

function applyLoanEdit(
  loansById: Map<string, LoanAccount>,
  item: OutboxItem<'loanAccount'>,
  closedWeekdays: number[],
): void {
  const previousOpeningPaid =
    loansById.get(item.entityId)?.openingPaidAmount ?? 0;
  applyEdit(loansById, item, values => ({
    id: item.entityId,
    accountNumber: null,
    intervalDays: null,
    openingPaidAmount: 0,
    paidAmount: 0,
    closedWeekdays,
    createdDate: getBusinessDate(Date.parse(item.createdAt)),
    deletedAt: null,
    recentEntries: [],
    ...values,
    ...calculateLoanBalance({...values, paidAmount: 0}),
  }));
  const loan = loansById.get(item.entityId);
  if (loan) {
    loansById.set(
      loan.id,
      addPaidAmount(loan, loan.openingPaidAmount - previousOpeningPaid),
    );
  }
}

/** The server deletes a customer's loans with the customer. */
function applyCustomerDeletion(
  loansById: Map<string, LoanAccount>,
  {entityId, createdAt}: OutboxItem<'customer'>,
): void {
  listUndeleted(loansById)
    .filter(loan => loan.customerId === entityId)
    .forEach(loan => loansById.set(loan.id, {...loan, deletedAt: createdAt}));
}

/** Balances here leave out the entries and voids in the outbox, so a save does not change the result. */
export const selectEditedLoansById = createSelector(
  [
    (state: RootState) => selectCache(state).loanAccounts,
    createLocalItemsSelector('loanAccount', 'customer'),
    (state: RootState) => selectBusiness(state).closedWeekdays,
  ],
  (cachedLoans, items, closedWeekdays) => {
    const loansById = indexById(cachedLoans);
    for (const item of items) {
      if (item.entityType === 'loanAccount') {
        applyLoanEdit(loansById, item, closedWeekdays);
      } else if (item.payload.operation === 'delete') {
        applyCustomerDeletion(loansById, item);
      }
    }
    return loansById;
  },
);

/** Applies an entry or void that the pulled loan does not reflect. `cachedEntry` is the version that it does. */
const applyEntry = weakMapMemoize(
  (loan: LoanAccount, entry: Entry, cachedEntry?: Entry): LoanAccount => {
    const recentEntry = {
      id: entry.id,
      date: parseDaySessionId(entry.daySessionId).date,
      kind: entry.kind,
      method: entry.method ?? undefined,
      skipReason: entry.skipReason ?? undefined,
      amount: entry.amount,
      isVoided: Boolean(entry.voidedAt),
    };
    const recentEntries = cachedEntry
      ? loan.recentEntries.map(recent =>
          recent.id === entry.id ? recentEntry : recent,
        )
      : [recentEntry, ...loan.recentEntries].slice(0, RECENT_ENTRY_COUNT);
    const difference =
      sumAmounts(excludeVoided([entry])) -
      sumAmounts(excludeVoided(cachedEntry ? [cachedEntry] : []));
    return addPaidAmount({...loan, recentEntries}, difference);
  },
);

/** Only the loans that have an entry or void in the outbox. */
const selectCollectedLoansById = createSelector(
  [selectEditedLoansById, selectLocalEntriesById, selectCachedEntriesById],
  (editedLoansById, localEntriesById, cachedEntriesById) => {
    const loansById = new Map<string, LoanAccount>();
    for (const entry of localEntriesById.values()) {
      const {id, loanAccountId} = entry;
      const loan =
        loansById.get(loanAccountId) ?? editedLoansById.get(loanAccountId);
      if (loan) {
        loansById.set(
          loan.id,
          applyEntry(loan, entry, cachedEntriesById.get(id)),
        );
      }
    }
    return loansById;
  },
);

/** Looks a loan up as `selectLoanAccountsById` does, without a copy of every loan after each save. */
export const selectLoanAccountGetter = createSelector(
  [selectEditedLoansById, selectCollectedLoansById],
  (editedById, collectedById) =>
    (id: string): LoanAccount | undefined =>
      collectedById.get(id) ?? editedById.get(id),
);

/** Includes deleted loans. Balances count the entries and voids in the outbox. */
export const selectLoanAccountsById = createSelector(
  [selectEditedLoansById, selectCollectedLoansById],
  (editedById, collectedById) =>
    collectedById.size === 0
      ? editedById
      : new Map([...editedById, ...collectedById]),
);

export const selectLoanAccountsByCustomerId = createSelector(
  [selectLoanAccountsById],
  loansById => groupBy(listUndeleted(loansById), loan => loan.customerId),
);
