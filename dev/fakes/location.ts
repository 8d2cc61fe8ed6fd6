import type {ClockService} from '../../src/services/clock';
import type {LocationService} from '../../src/services/location';
import type {FakeDevice} from './fakeDevice';

export function createFakeLocation(
  device: FakeDevice,
  clock: ClockService,
): LocationService {
  return {
    async getPosition(timeoutMs) {
      if (device.permissionStatuses.location !== 'granted') {
        return null;
      }
      if (device.position === 'unresponsive') {
        return new Promise<null>(resolve =>
          clock.startTimer(() => resolve(null), timeoutMs),
        );
      }
      return device.position;
    },
  };
}
