import type {Coordinates} from '@dinavaravu/domain';

export type Size = {width: number; height: number};
type Point = {x: number; y: number};

type Projection = {
  toPoint(coordinates: Coordinates): Point;
  toCoordinates(point: Point): Coordinates;
};

const TAMIL_NADU_CORNERS = [
  {lat: 8.1, lng: 76.2},
  {lat: 13.5, lng: 80.3},
];
const STREET_SPAN_DEGREES = 0.004;
const EDGE_PADDING = 40;

/** Returns an equirectangular projection that fits `positions` into `size`. */
export function createProjection(
  positions: Coordinates[],
  {width, height}: Size,
): Projection {
  const fittedPositions = positions.length > 0 ? positions : TAMIL_NADU_CORNERS;
  const measureAxis = (axis: keyof Coordinates, length: number) => {
    const values = fittedPositions.map(position => position[axis]);
    const [min, max] = [Math.min(...values), Math.max(...values)];
    return {
      center: (min + max) / 2,
      scale:
        Math.max(length - 2 * EDGE_PADDING, 1) /
        Math.max(max - min, STREET_SPAN_DEGREES),
    };
  };
  const latitude = measureAxis('lat', height);
  const longitude = measureAxis('lng', width);
  const scale = Math.min(latitude.scale, longitude.scale);
  return {
    toPoint: ({lat, lng}) => ({
      x: width / 2 + (lng - longitude.center) * scale,
      y: height / 2 - (lat - latitude.center) * scale,
    }),
    toCoordinates: ({x, y}) => ({
      lat: latitude.center - (y - height / 2) / scale,
      lng: longitude.center + (x - width / 2) / scale,
    }),
  };
}
