import type {OverdueAge} from '@dinavaravu/domain';
import {useIsFocused} from '@react-navigation/native';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {readResponse} from '../../api/readResponse';
import type {Schemas} from '../../api/types';
import {type PagedQuery, usePagedQuery} from '../../hooks/usePagedQuery';
import {useWorkspace} from '../workspace/useWorkspace';
import type {ReportFilter, ReportRange} from './reportFilter';

export type StatementFilter = Partial<ReportRange> & {
  customerId: string;
  loanAccountId?: string;
};

/** A screen that a report opens may void or adjust a record, so the report reloads when it is back in view. */
const useRefetchOnReturn = () => ({subscribed: useIsFocused()});

export const useReportSummary = (
  query: ReportFilter,
): UseQueryResult<Schemas['ReportSummary']> => {
  const {transferApi} = useWorkspace();
  return useQuery({
    queryKey: ['reports', 'summary', query],
    ...useRefetchOnReturn(),
    queryFn: () =>
      readResponse(transferApi.GET('/reports/summary', {params: {query}})),
  });
};

export const useDayBook = (
  filter: ReportFilter,
): PagedQuery<Schemas['DayBookRecord']> => {
  const {transferApi} = useWorkspace();
  return usePagedQuery(
    ['reports', 'dayBook', filter],
    offset =>
      readResponse(
        transferApi.GET('/reports/day-book', {
          params: {query: {...filter, offset}},
        }),
      ),
    useRefetchOnReturn(),
  );
};

export const useOverdueAccounts = (
  filter: ReportFilter,
  age?: OverdueAge,
): PagedQuery<Schemas['OverdueAccount']> => {
  const {transferApi} = useWorkspace();
  return usePagedQuery(
    ['reports', 'overdue', filter, age],
    offset =>
      readResponse(
        transferApi.GET('/reports/overdue', {
          params: {query: {...filter, age, offset}},
        }),
      ),
    useRefetchOnReturn(),
  );
};

export const useStatement = (
  query: StatementFilter,
): UseQueryResult<Schemas['Statement']> => {
  const {api} = useWorkspace();
  return useQuery({
    queryKey: ['reports', 'statement', query],
    ...useRefetchOnReturn(),
    queryFn: () =>
      readResponse(api.GET('/reports/statement', {params: {query}})),
  });
};

/** Returns the pull-to-refresh props of a report, which reload its totals and its rows together. */
export const useReportRefresh = (): {
  isRefreshing: boolean;
  onRefresh(): void;
} => {
  const queryClient = useQueryClient();
  const {mutate, isPending} = useMutation({
    mutationFn: () => queryClient.invalidateQueries({queryKey: ['reports']}),
  });
  return {isRefreshing: isPending, onRefresh: () => mutate()};
};
