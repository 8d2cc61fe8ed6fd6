import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {readResponse} from '../../api/readResponse';
import type {Schemas} from '../../api/types';
import {useAppSelector} from '../../store/hooks';
import {selectEditedLoansById} from '../records/loanSelectors';
import {useWorkspace} from '../workspace/useWorkspace';

// An archived loan is closed and has not changed for 30 days. It is not synced, so it is read online.

type LoanAccount = Schemas['LoanAccount'];

/** Returns an empty list while it loads and offline. */
export const useArchivedLoans = (customerId: string): LoanAccount[] => {
  const loansOnPhone = useAppSelector(selectEditedLoansById);
  const {api} = useWorkspace();
  const {data} = useQuery({
    queryKey: ['customerLoans', customerId],
    queryFn: () =>
      readResponse(
        api.GET('/customers/{id}/loan-accounts', {
          params: {path: {id: customerId}},
        }),
      ),
  });
  return (data?.loanAccounts ?? []).filter(
    ({id, status}) => status === 'closed' && !loansOnPhone.has(id),
  );
};

export const useArchivedLoan = (
  id: string,
  isEnabled: boolean,
): UseQueryResult<LoanAccount> => {
  const {api} = useWorkspace();
  return useQuery({
    queryKey: ['loanAccount', id],
    enabled: isEnabled,
    queryFn: () =>
      readResponse(api.GET('/loan-accounts/{id}', {params: {path: {id}}})),
  });
};
