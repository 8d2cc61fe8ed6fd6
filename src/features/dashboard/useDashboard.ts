import {useIsFocused} from '@react-navigation/native';
import {
  queryOptions,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import dayjs from 'dayjs';
import {readResponse} from '../../api/readResponse';
import type {Schemas} from '../../api/types';
import {useAppSelector} from '../../store/hooks';
import {POLL_INTERVAL_MS, REVIEW_QUERY_KEY} from '../review/queries';
import {selectBusinessDate} from '../sync/selectors';
import {useWorkspace} from '../workspace/useWorkspace';
import {readStoredDashboard, storeDashboard} from './storedDashboard';

type Dashboard = Schemas['Dashboard'];

/** Starts from the stored response. Each date has its own query, so no figure outlasts its day. */
const useDashboardOptions = () => {
  const {api, services, storage} = useWorkspace();
  const today = useAppSelector(selectBusinessDate);
  const readStored = () => readStoredDashboard(storage, today);
  return queryOptions({
    queryKey: [REVIEW_QUERY_KEY, 'dashboard', today],
    async queryFn() {
      const dashboard = await readResponse(api.GET('/dashboard'));
      const fetchedAtMs = services.clock.getTimeMs();
      storeDashboard(storage, {dashboard, fetchedAtMs});
      return dashboard;
    },
    initialData: () => readStored()?.dashboard,
    initialDataUpdatedAt: () => readStored()?.fetchedAtMs,
  });
};

/** Screens show times to the minute. Within a minute, an unchanged poll then causes no render. */
const truncateServerTime = (dashboard: Dashboard): Dashboard => ({
  ...dashboard,
  serverTime: dayjs(dashboard.serverTime).startOf('minute').toISOString(),
});

/** Polls while the calling screen is in view and the app is in the foreground. */
export const useDashboard = (): UseQueryResult<Dashboard> =>
  useQuery({
    ...useDashboardOptions(),
    select: truncateServerTime,
    subscribed: useIsFocused(),
    refetchInterval: POLL_INTERVAL_MS,
  });

/** Follows the last dashboard response, and never polls. */
export const useAwaitingReviewCount = (): number | undefined =>
  useQuery({
    ...useDashboardOptions(),
    select: dashboard => dashboard.awaitingReviewCount,
  }).data;
