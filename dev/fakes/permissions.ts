import type {PermissionService} from '../../src/services/permissions';
import type {FakeDevice} from './fakeDevice';

export function createFakePermissions(device: FakeDevice): PermissionService {
  return {
    getStatus: async name => device.permissionStatuses[name],
    async requestPermission(name) {
      if (device.permissionStatuses[name] === 'requestable') {
        device.shownPrompts.push(name);
        device.permissionStatuses[name] = device.promptAnswers[name];
      }
      return device.permissionStatuses[name];
    },
    async openSettings() {
      device.settingsOpenCount += 1;
    },
  };
}
