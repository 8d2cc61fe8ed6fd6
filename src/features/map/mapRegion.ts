import type {Coordinates} from '@dinavaravu/domain';
import type {MapRegion} from '../../services/map';

/** In dp. */
export type MapSize = {width: number; height: number};
type Bounds = [west: number, south: number, east: number, north: number];

const TAMIL_NADU: MapRegion = {
  latitude: 10.8,
  longitude: 78.3,
  latitudeDelta: 6,
  longitudeDelta: 4.5,
};
/** About 220 m. */
const STREET_LEVEL_SPAN_DEGREES = 0.002;
/** Keeps the outermost pins inside the viewport. */
const PADDING_FACTOR = 1.5;
/** Google Maps draws 360° in 256 dp at zoom 0, and each zoom level doubles the scale. */
const DEGREES_PER_DP_AT_ZOOM_0 = 360 / 256;

function fitAxis(degrees: number[]): {center: number; span: number} {
  const min = Math.min(...degrees);
  const max = Math.max(...degrees);
  return {
    center: (min + max) / 2,
    span: Math.max((max - min) * PADDING_FACTOR, STREET_LEVEL_SPAN_DEGREES),
  };
}

/** Returns a region that shows all of `positions`, or Tamil Nadu if it is empty. */
export function fitRegion(positions: Coordinates[]): MapRegion {
  if (positions.length === 0) {
    return TAMIL_NADU;
  }
  const latitude = fitAxis(positions.map(position => position.lat));
  const longitude = fitAxis(positions.map(position => position.lng));
  return {
    latitude: latitude.center,
    longitude: longitude.center,
    latitudeDelta: latitude.span,
    longitudeDelta: longitude.span,
  };
}

/** Returns a region that is centred on `center` and shows all of `positions`. */
export function fitRegionAround(
  center: Coordinates,
  positions: Coordinates[],
): MapRegion {
  const mirroredPositions = positions.map(({lat, lng}) => ({
    lat: 2 * center.lat - lat,
    lng: 2 * center.lng - lng,
  }));
  return fitRegion([center, ...positions, ...mirroredPositions]);
}

/** The scale at which `region` fits in `size`. Both axes share it: in Tamil Nadu they differ by under 3%. */
export function getDegreesPerDp(region: MapRegion, size: MapSize): number {
  return Math.max(
    region.longitudeDelta / size.width,
    region.latitudeDelta / size.height,
  );
}

export function getZoom(region: MapRegion, size: MapSize): number {
  return Math.log2(DEGREES_PER_DP_AT_ZOOM_0 / getDegreesPerDp(region, size));
}

export function getRegionAtZoom(
  center: Coordinates,
  zoom: number,
  size: MapSize,
): MapRegion {
  const degreesPerDp = DEGREES_PER_DP_AT_ZOOM_0 / 2 ** zoom;
  return {
    latitude: center.lat,
    longitude: center.lng,
    latitudeDelta: size.height * degreesPerDp,
    longitudeDelta: size.width * degreesPerDp,
  };
}

/** Returns the edges of the viewport, each moved outwards by `marginDp`. */
export function getBounds(
  region: MapRegion,
  size: MapSize,
  marginDp: number,
): Bounds {
  const degreesPerDp = getDegreesPerDp(region, size);
  const longitudeOffset = (size.width / 2 + marginDp) * degreesPerDp;
  const latitudeOffset = (size.height / 2 + marginDp) * degreesPerDp;
  return [
    region.longitude - longitudeOffset,
    region.latitude - latitudeOffset,
    region.longitude + longitudeOffset,
    region.latitude + latitudeOffset,
  ];
}
