import {useIsFocused} from '@react-navigation/native';
import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {createUploadOptions} from '../../api/createUploadOptions';
import {readResponse} from '../../api/readResponse';
import type {Schemas} from '../../api/types';
import {type PagedQuery, usePagedQuery} from '../../hooks/usePagedQuery';
import {
  type SpreadsheetUpload,
  useSpreadsheetUpload,
} from '../files/useSpreadsheetUpload';
import {useWorkspace} from '../workspace/useWorkspace';

export type Reconciliation = Schemas['Reconciliation'];
export type ReconciliationItem = Schemas['ReconciliationItem'];
export type ReconciliationStatus = Schemas['ReconciliationStatus'];

const LIST_KEY = ['reconciliations'];
const getResultKey = (id: string) => ['reconciliation', id];

/** Lists past results, newest first. For the owner only. */
export const useReconciliations = (): PagedQuery<Reconciliation> => {
  const {api} = useWorkspace();
  return usePagedQuery(LIST_KEY, offset =>
    readResponse(api.GET('/reconciliations', {params: {query: {offset}}})),
  );
};

export const useReconciliation = (
  id: string,
): UseQueryResult<Reconciliation> => {
  const {api} = useWorkspace();
  return useQuery({
    queryKey: getResultKey(id),
    // The totals of a result never change.
    staleTime: Infinity,
    queryFn: () =>
      readResponse(api.GET('/reconciliations/{id}', {params: {path: {id}}})),
  });
};

export const useReconciliationItems = (
  id: string,
  status: ReconciliationStatus,
): PagedQuery<ReconciliationItem> => {
  const {api} = useWorkspace();
  return usePagedQuery(
    [...getResultKey(id), status],
    offset =>
      readResponse(
        api.GET('/reconciliations/{id}/items', {
          params: {path: {id}, query: {status, offset}},
        }),
      ),
    // Reloads on return from an entry's day, where the owner may have voided it.
    {subscribed: useIsFocused()},
  );
};

export const useStatementUpload = (
  onResult: (reconciliationId: string) => void,
): SpreadsheetUpload => {
  const {transferApi} = useWorkspace();
  const queryClient = useQueryClient();
  return useSpreadsheetUpload(
    file =>
      readResponse(
        transferApi.POST('/reconciliations', createUploadOptions(file, {})),
      ),
    result => {
      queryClient.setQueryData(getResultKey(result.id), result);
      queryClient.invalidateQueries({queryKey: LIST_KEY});
      onResult(result.id);
    },
  );
};
