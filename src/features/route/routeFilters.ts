import {createSearchMatcher} from '../../utils/search';
import type {Route, RouteLine} from './routeSelectors';
import type {RouteStop} from './routeStop';

export const ROUTE_FILTERS = [
  'all',
  'pending',
  'collected',
  'skipped',
  'dueToday',
  'overdue',
] as const;
export type RouteFilter = (typeof ROUTE_FILTERS)[number];

const PREDICATES: Record<RouteFilter, (stop: RouteStop) => boolean> = {
  all: () => true,
  pending: stop => stop.status === 'pending',
  collected: stop => stop.status === 'collected',
  skipped: stop => stop.status === 'skipped',
  dueToday: stop => stop.targetAmount > 0,
  overdue: stop => stop.overdueAmount > 0,
};

export type RouteItem = RouteLine | RouteStop;

export const isRouteStop = (item: RouteItem): item is RouteStop =>
  'customer' in item;

export const countStops = (route: Route, filter: RouteFilter): number =>
  route.stops.filter(PREDICATES[filter]).length;

/** Lists each line that has a matching stop, followed by those stops. */
export function listRouteItems(
  route: Route,
  filter: RouteFilter,
  query: string,
): RouteItem[] {
  const isMatch = createSearchMatcher(query);
  return route.lines.flatMap(routeLine => {
    const stops = routeLine.stops.filter(
      stop => PREDICATES[filter](stop) && isMatch(stop.searchText),
    );
    return stops.length > 0 ? [routeLine, ...stops] : [];
  });
}
