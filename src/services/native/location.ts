import Geolocation, {
  type GeoOptions,
  type GeoPosition,
} from 'react-native-geolocation-service';
import type {LocationService, Position} from '../location';

/** An older cached fix could be the previous customer's position. */
const MAX_FIX_AGE_MS = 10_000;

const OPTIONS: GeoOptions = {
  // iOS withholds a fix until it reaches this accuracy, so a stricter value times out indoors.
  accuracy: {android: 'high', ios: 'hundredMeters'},
  maximumAge: MAX_FIX_AGE_MS,
  // Uses GPS alone when the user declines Google Location Accuracy.
  forceRequestLocation: true,
};

const toPosition = ({coords, mocked}: GeoPosition): Position => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyMeters: coords.accuracy,
  // Only Android reports this.
  isMockLocation: mocked ?? false,
});

export const nativeLocation: LocationService = {
  getPosition: timeoutMs =>
    new Promise(resolve => {
      // On Android the library's timeout starts only after its location settings dialog closes.
      const timerId = setTimeout(() => resolve(null), timeoutMs);
      const resolvePosition = (position: Position | null): void => {
        clearTimeout(timerId);
        resolve(position);
      };
      Geolocation.getCurrentPosition(
        fix => resolvePosition(toPosition(fix)),
        () => resolvePosition(null),
        {...OPTIONS, timeout: timeoutMs},
      );
    }),
};
