import Geolocation from 'react-native-geolocation-service';
import {nativeLocation} from './location';

jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
}));
jest.useFakeTimers();

const coords = {latitude: 9.92, longitude: 78.12, accuracy: 2000};
const respondWithFix = fix =>
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess(fix),
  );

test('returns an approximate fix with its accuracy', async () => {
  respondWithFix({coords});
  expect(await nativeLocation.getPosition(5000)).toEqual({
    lat: 9.92,
    lng: 78.12,
    accuracyMeters: 2000,
    isMockLocation: false,
  });
});

test('reports a fix from a mock provider', async () => {
  respondWithFix({coords, mocked: true});
  expect(await nativeLocation.getPosition(5000)).toMatchObject({
    isMockLocation: true,
  });
});

test('overrides the infinite default timeout and maximumAge', async () => {
  respondWithFix({coords});
  await nativeLocation.getPosition(5000);
  const [, , options] = Geolocation.getCurrentPosition.mock.lastCall;
  expect(options).toMatchObject({timeout: 5000, maximumAge: 10_000});
});

test('resolves to null on an error', async () => {
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({code: 1, message: 'Location permission not granted.'}),
  );
  expect(await nativeLocation.getPosition(5000)).toBeNull();
});

test('resolves to null at the timeout when the library does not respond', async () => {
  Geolocation.getCurrentPosition.mockImplementation(() => {});
  const position = nativeLocation.getPosition(5000);
  jest.advanceTimersByTime(5000);
  expect(await position).toBeNull();
});
