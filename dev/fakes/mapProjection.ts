import type {Coordinates} from '@dinavaravu/domain';
import {getDegreesPerDp, type MapSize} from '../../src/features/map/mapRegion';
import type {MapRegion} from '../../src/services/map';

export type Point = {x: number; y: number};

type Projection = {
  toPoint(coordinates: Coordinates): Point;
  toCoordinates(point: Point): Coordinates;
};

/** Returns an equirectangular projection that fits `region` into `size`. */
export function createProjection(region: MapRegion, size: MapSize): Projection {
  const degreesPerDp = getDegreesPerDp(region, size);
  return {
    toPoint: ({lat, lng}) => ({
      x: size.width / 2 + (lng - region.longitude) / degreesPerDp,
      y: size.height / 2 - (lat - region.latitude) / degreesPerDp,
    }),
    toCoordinates: ({x, y}) => ({
      lat: region.latitude - (y - size.height / 2) * degreesPerDp,
      lng: region.longitude + (x - size.width / 2) * degreesPerDp,
    }),
  };
}

/** Multiplies the spans of `region` by `factor`, keeping `anchor` at the same point on screen. */
export function scaleRegion(
  region: MapRegion,
  anchor: Coordinates,
  factor: number,
): MapRegion {
  return {
    latitude: anchor.lat + (region.latitude - anchor.lat) * factor,
    longitude: anchor.lng + (region.longitude - anchor.lng) * factor,
    latitudeDelta: region.latitudeDelta * factor,
    longitudeDelta: region.longitudeDelta * factor,
  };
}
