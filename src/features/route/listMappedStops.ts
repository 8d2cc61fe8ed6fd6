import type {RouteStop} from './routeStop';

/** Each pin is a native view with a bitmap of its own. */
const MAX_STOP_COUNT = 300;

/** Returns the stops that are nearest to `centerIndex` in route order. */
export function listMappedStops(
  stops: RouteStop[],
  centerIndex: number,
): RouteStop[] {
  const endIndex = Math.max(centerIndex + MAX_STOP_COUNT / 2, MAX_STOP_COUNT);
  return stops.slice(0, endIndex).slice(-MAX_STOP_COUNT);
}
