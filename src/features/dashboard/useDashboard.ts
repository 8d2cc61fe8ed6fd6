import {useIsFocused} from '@react-navigation/native';
import {
  queryOptions,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {ApiClient} from '../../api/createApiClient';
import {readResponse} from '../../api/readResponse';
import type {Schemas} from '../../api/types';
import {POLL_INTERVAL_MS, REVIEW_QUERY_KEY} from '../review/queries';
import {useWorkspace} from '../workspace/useWorkspace';

const createQueryOptions = (api: ApiClient) =>
  queryOptions({
    queryKey: [REVIEW_QUERY_KEY, 'dashboard'],
    queryFn: () => readResponse(api.GET('/dashboard')),
  });

/** Polls while the calling screen is in view and the app is in the foreground. */
export const useDashboard = (): UseQueryResult<Schemas['Dashboard']> =>
  useQuery({
    ...createQueryOptions(useWorkspace().api),
    subscribed: useIsFocused(),
    refetchInterval: POLL_INTERVAL_MS,
  });

/** Follows the last dashboard response, and never polls. */
export const useAwaitingReviewCount = (): number | undefined =>
  useQuery({
    ...createQueryOptions(useWorkspace().api),
    select: dashboard => dashboard.awaitingReviewCount,
  }).data;
