import {
  calculateDistanceMeters,
  getCoordinates,
  isFarFromCustomer,
} from './geography';

const CUSTOMER = {lat: 9.92, lng: 78.12};

test.each([
  [
    {lat: 0, lng: 0},
    {lat: 0, lng: 0},
  ],
  [{lat: 9.92, lng: null}, null],
  [{}, null],
])('the coordinates of %j are %j', (record, expected) => {
  expect(getCoordinates(record)).toEqual(expected);
});

test('a degree of latitude is 111.2 km', () => {
  expect(
    calculateDistanceMeters(CUSTOMER, {...CUSTOMER, lat: 10.92}),
  ).toBeCloseTo(111_195, 0);
});

test('a degree of longitude is half of that at latitude 60', () => {
  expect(
    calculateDistanceMeters({lat: 60, lng: 0}, {lat: 60, lng: 1}),
  ).toBeCloseTo(55_597, 0);
});

test.each([
  [9.9226, 0, false],
  [9.9228, 0, true],
  [9.9228, 20, false],
])(
  'a visit at latitude %d with an accuracy of %i m is far: %s',
  (lat, accuracyMeters, expected) => {
    expect(
      isFarFromCustomer({...CUSTOMER, lat}, CUSTOMER, accuracyMeters),
    ).toBe(expected);
  },
);
