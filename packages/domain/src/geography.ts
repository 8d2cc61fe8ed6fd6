export type Coordinates = {lat: number; lng: number};

const EARTH_RADIUS_METERS = 6_371_000;
const MAX_VISIT_DISTANCE_METERS = 300;

const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;

/** Returns null for a record that has no position. */
export function getCoordinates({
  lat,
  lng,
}: {
  lat?: number | null;
  lng?: number | null;
}): Coordinates | null {
  return typeof lat === 'number' && typeof lng === 'number' ? {lat, lng} : null;
}

/** The haversine formula. */
export function calculateDistanceMeters(
  from: Coordinates,
  to: Coordinates,
): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}

export function isFarFromCustomer(
  visit: Coordinates,
  customer: Coordinates,
  accuracyMeters: number,
): boolean {
  return (
    calculateDistanceMeters(visit, customer) - accuracyMeters >
    MAX_VISIT_DISTANCE_METERS
  );
}
