import {getCoordinates} from '@dinavaravu/domain';
import type {MapRegion} from '../../services/map';
import {fitRegion, fitRegionAround} from '../map/mapRegion';
import type {RouteStop} from './routeStop';

const UPCOMING_STOP_COUNT = 3;

const listPositions = (stops: RouteStop[]) =>
  stops.flatMap(({customer}) => getCoordinates(customer) ?? []);

/** Shows the few stops from `startIndex` on, centred on the first with a pin. If none has one, shows the whole route. */
export function getRouteRegion(
  stops: RouteStop[],
  startIndex: number,
): MapRegion {
  const [center, ...laterPositions] = listPositions(
    stops.slice(startIndex, startIndex + UPCOMING_STOP_COUNT),
  );
  return center
    ? fitRegionAround(center, laterPositions)
    : fitRegion(listPositions(stops));
}
