import {
  fitRegion,
  fitRegionAround,
  getRegionAtZoom,
  getZoom,
} from './mapRegion';

const MADURAI = {lat: 9.92, lng: 78.12};

test('shows Tamil Nadu without positions', () => {
  expect(fitRegion([])).toMatchObject({latitude: 10.8, longitude: 78.3});
});

test('shows one position at street level', () => {
  expect(fitRegion([MADURAI])).toEqual({
    latitude: 9.92,
    longitude: 78.12,
    latitudeDelta: 0.002,
    longitudeDelta: 0.002,
  });
});

test('fits several positions with padding', () => {
  const positions = [
    {lat: 10, lng: 77},
    {lat: 11, lng: 79},
  ];
  expect(fitRegion(positions)).toEqual({
    latitude: 10.5,
    longitude: 78,
    latitudeDelta: 1.5,
    longitudeDelta: 3,
  });
});

test('fitRegionAround keeps its center while fitting a position to one side', () => {
  expect(fitRegionAround({lat: 10, lng: 77}, [{lat: 11, lng: 79}])).toEqual({
    latitude: 10,
    longitude: 77,
    latitudeDelta: 3,
    longitudeDelta: 6,
  });
});

test('a longitude span of 45° in 256 dp is zoom 3', () => {
  const region = {latitudeDelta: 10, longitudeDelta: 45};
  expect(getZoom(region, {width: 256, height: 256})).toBe(3);
});

test('getZoom inverts getRegionAtZoom', () => {
  const size = {width: 320, height: 240};
  expect(getZoom(getRegionAtZoom(MADURAI, 17, size), size)).toBeCloseTo(17);
});
