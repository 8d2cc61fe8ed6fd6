import type {SessionStatus} from '@dinavaravu/domain';
import {useIsFocused} from '@react-navigation/native';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {readResponse} from '../../api/readResponse';
import type {Schemas} from '../../api/types';
import {type PagedQuery, usePagedQuery} from '../../hooks/usePagedQuery';
import {useWorkspace} from '../workspace/useWorkspace';

/** The prefix of every query that a review command invalidates. These reads are online-only. */
export const REVIEW_QUERY_KEY = 'review';
export const POLL_INTERVAL_MS = 10_000;
const PAGE_SIZE = 20;

export type CheckStatus = 'unchecked' | 'checked';

export const useCloses = (
  status: SessionStatus,
): PagedQuery<Schemas['CloseSummary']> => {
  const {api} = useWorkspace();
  return usePagedQuery([REVIEW_QUERY_KEY, 'closes', status], offset =>
    readResponse(
      api.GET('/closes', {params: {query: {status, offset, limit: PAGE_SIZE}}}),
    ),
  );
};

/** Polls only an open day, so the totals of a close do not change while it is being read. */
export const useCloseDetail = (
  id: string,
): UseQueryResult<Schemas['CloseDetail']> => {
  const {api} = useWorkspace();
  return useQuery({
    queryKey: [REVIEW_QUERY_KEY, 'close', id],
    queryFn: () =>
      readResponse(api.GET('/closes/{id}', {params: {path: {id}}})),
    subscribed: useIsFocused(),
    refetchInterval: ({state}) =>
      state.data?.status === 'open' && POLL_INTERVAL_MS,
  });
};

export const useFlaggedEntries = (
  status: CheckStatus,
): PagedQuery<Schemas['ReviewEntry']> => {
  const {api} = useWorkspace();
  return usePagedQuery([REVIEW_QUERY_KEY, 'flaggedEntries', status], offset =>
    readResponse(
      api.GET('/flagged-entries', {
        params: {query: {status, offset, limit: PAGE_SIZE}},
      }),
    ),
  );
};
