import {getRouteRegion} from './getRouteRegion';

/** A null latitude gives a customer without a pin. */
const createStops = (...latitudes) =>
  latitudes.map(lat => ({customer: {lat, lng: lat && 78}}));

test('centres on the stop at startIndex', () => {
  expect(getRouteRegion(createStops(9, 10, 11, 13), 1).latitude).toBe(10);
});

test('centres on the following stop when that one has no pin', () => {
  expect(getRouteRegion(createStops(9, null, 12, 13), 1).latitude).toBe(12);
});

test('fits the whole route when no upcoming stop has a pin', () => {
  expect(getRouteRegion(createStops(9, 10, null), 2).latitude).toBe(9.5);
});
