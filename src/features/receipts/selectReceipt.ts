import {createSelector} from '@reduxjs/toolkit';
import type {Schemas} from '../../api/types';
import type {RootState} from '../../store/createStore';
import {selectBusiness, selectCurrentStaff} from '../records/cacheSelectors';
import {selectCustomersById} from '../records/customerSelectors';
import {selectLoanAccountGetter} from '../records/loanSelectors';
import {type Entry, selectEntryGetter} from '../records/moneyRecordSelectors';

export type Receipt = {
  entry: Entry;
  businessName: string;
  agentName: string;
  /** Null once the customer has left the agent's scope. */
  customerName: string | null;
  customerPhone: string | null;
  accountNumber: string | null;
  /** From the entry's own figures, so later payments and voids never change it. */
  newBalance: number;
};

const selectEntry = (state: RootState, entryId: string): Entry | undefined =>
  selectEntryGetter(state)(entryId);

function selectEntryLoan(
  state: RootState,
  entryId: string,
): Schemas['LoanAccount'] | undefined {
  const entry = selectEntry(state, entryId);
  return entry && selectLoanAccountGetter(state)(entry.loanAccountId);
}

function selectEntryCustomer(
  state: RootState,
  entryId: string,
): Schemas['Customer'] | undefined {
  const loan = selectEntryLoan(state, entryId);
  return loan && selectCustomersById(state).get(loan.customerId);
}

/** Selects null for a skip and for an entry that this phone no longer holds. */
export const selectReceipt = createSelector(
  [
    selectEntry,
    selectEntryLoan,
    selectEntryCustomer,
    selectBusiness,
    selectCurrentStaff,
  ],
  (entry, loan, customer, business, agent): Receipt | null =>
    entry && entry.kind !== 'skip'
      ? {
          entry,
          businessName: business.name,
          agentName: agent.name,
          customerName: customer?.name ?? null,
          customerPhone: customer?.phone ?? null,
          accountNumber: loan?.accountNumber ?? null,
          newBalance: entry.outstandingBefore - entry.amount,
        }
      : null,
);
