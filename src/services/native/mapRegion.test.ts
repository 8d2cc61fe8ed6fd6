import {getInitialRegion} from './mapRegion';

const MADURAI = {lat: 9.92, lng: 78.12};

test('shows Tamil Nadu without markers or a center', () => {
  expect(getInitialRegion([])).toMatchObject({latitude: 10.8, longitude: 78.3});
});

test('shows initialCenter at street level without markers', () => {
  expect(getInitialRegion([], MADURAI)).toEqual({
    latitude: 9.92,
    longitude: 78.12,
    latitudeDelta: 0.005,
    longitudeDelta: 0.005,
  });
});

test('fits the markers with padding', () => {
  const markers = [
    {lat: 10, lng: 77},
    {lat: 11, lng: 79},
  ];
  expect(getInitialRegion(markers, MADURAI)).toEqual({
    latitude: 10.5,
    longitude: 78,
    latitudeDelta: 1.4,
    longitudeDelta: 2.8,
  });
});
