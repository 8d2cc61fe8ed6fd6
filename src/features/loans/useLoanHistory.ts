import {useMemo} from 'react';
import {readResponse} from '../../api/readResponse';
import type {Schemas} from '../../api/types';
import {type PagedQuery, usePagedQuery} from '../../hooks/usePagedQuery';
import {useAppSelector} from '../../store/hooks';
import {selectCache, selectCurrentStaff} from '../records/cacheSelectors';
import {selectEditedLoansById} from '../records/loanSelectors';
import {selectEntries} from '../records/moneyRecordSelectors';
import {useWorkspace} from '../workspace/useWorkspace';
import {
  buildCachedHistory,
  type LoanHistory,
  mergeHistory,
  type ServerHistoryItem,
} from './loanHistory';

type Result = {history: LoanHistory; query: PagedQuery<ServerHistoryItem>};

/** Until the first page arrives, and offline, `history` holds the cached entries. */
export const useLoanHistory = (loan: Schemas['LoanAccount']): Result => {
  const {api, requestSync} = useWorkspace();
  const entries = useAppSelector(selectEntries);
  const ownName = useAppSelector(state => selectCurrentStaff(state).name);
  // Undefined for a loan that exists only in the outbox.
  const serverLoan = useAppSelector(state => {
    const isArchived = !selectEditedLoansById(state).has(loan.id);
    return isArchived
      ? loan
      : selectCache(state).loanAccounts.find(({id}) => id === loan.id);
  });

  // The key changes when a pull brings a new entry, void or adjustment.
  const query = usePagedQuery<ServerHistoryItem>(
    ['loanHistory', loan.id, serverLoan?.paidAmount, serverLoan?.recentEntries],
    async offset => {
      if (!serverLoan) {
        return {items: [], nextOffset: null};
      }
      const {items, nextOffset, paidAmount} = await readResponse(
        api.GET('/loan-accounts/{id}/history', {
          params: {path: {id: loan.id}, query: {offset}},
        }),
      );
      if (paidAmount !== serverLoan.paidAmount) {
        requestSync();
      }
      return {
        items: items.map(item => ({...item, loanPaidAmount: paidAmount})),
        nextOffset,
      };
    },
  );

  const {data: serverItems, hasNextPage} = query;
  const history = useMemo(
    () =>
      serverItems
        ? mergeHistory({
            openingPaidAmount: loan.openingPaidAmount,
            serverItems,
            hasNextPage,
            ownEntries: entries.filter(
              entry => entry.loanAccountId === loan.id,
            ),
            ownName,
          })
        : buildCachedHistory(loan),
    [serverItems, hasNextPage, entries, ownName, loan],
  );
  return {history, query};
};
