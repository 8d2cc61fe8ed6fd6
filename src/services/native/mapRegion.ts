import type {Coordinates} from '@dinavaravu/domain';
import type {Region} from 'react-native-maps';

const TAMIL_NADU: Region = {
  latitude: 10.8,
  longitude: 78.3,
  latitudeDelta: 6,
  longitudeDelta: 4.5,
};
/** About 550 m. */
const STREET_LEVEL_SPAN_DEGREES = 0.005;
/** Keeps the outermost pins inside the viewport. */
const PADDING_FACTOR = 1.4;

function fitAxis(degrees: number[]): {center: number; span: number} {
  const min = Math.min(...degrees);
  const max = Math.max(...degrees);
  return {
    center: (min + max) / 2,
    span: Math.max((max - min) * PADDING_FACTOR, STREET_LEVEL_SPAN_DEGREES),
  };
}

export function getInitialRegion(
  markers: Coordinates[],
  initialCenter?: Coordinates,
): Region {
  if (markers.length === 0) {
    return initialCenter ? getInitialRegion([initialCenter]) : TAMIL_NADU;
  }
  const latitude = fitAxis(markers.map(marker => marker.lat));
  const longitude = fitAxis(markers.map(marker => marker.lng));
  return {
    latitude: latitude.center,
    longitude: longitude.center,
    latitudeDelta: latitude.span,
    longitudeDelta: longitude.span,
  };
}
