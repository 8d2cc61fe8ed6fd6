import {useEffect, useMemo, useState} from 'react';
import type {Schemas} from '../../api/types';
import {useFocusedSelector} from '../../hooks/useFocusedSelector';
import {useAppSelector} from '../../store/hooks';
import {selectLoanAccountsByCustomerId} from '../records/loanSelectors';
import {createCustomerSearch} from './searchCustomers';
import {selectLineCustomers, selectOrderedCustomers} from './selectors';

const PAGE_SIZE = 40;
const INDEX_BATCH_SIZE = 300;
const INDEX_INTERVAL_MS = 20;

type CustomerResults = {matches: Schemas['Customer'][]; loadNextPage(): void};

/** Returns matches a page at a time, so the list's work does not grow with the number of customers. */
export const useCustomerSearch = (
  query: string,
  lineId: string | undefined,
): CustomerResults => {
  const customers = useAppSelector(state =>
    lineId ? selectLineCustomers(state, lineId) : selectOrderedCustomers(state),
  );
  const loansByCustomerId = useFocusedSelector(selectLoanAccountsByCustomerId);
  const search = useMemo(
    () => createCustomerSearch(customers, loansByCustomerId),
    [customers, loansByCustomerId],
  );

  useEffect(() => {
    const timer = setInterval(() => {
      if (!search.indexNext(INDEX_BATCH_SIZE)) {
        clearInterval(timer);
      }
    }, INDEX_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [search]);

  const [page, setPage] = useState({query, lineId, limit: PAGE_SIZE});
  const limit =
    page.query === query && page.lineId === lineId ? page.limit : PAGE_SIZE;
  const matches = useMemo(
    () => search.findMatches(query, limit),
    [search, query, limit],
  );
  return {
    matches,
    loadNextPage() {
      if (matches.length === limit) {
        setPage({query, lineId, limit: limit * 2});
      }
    },
  };
};
