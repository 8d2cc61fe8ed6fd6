import type {Position} from '../../src/services/location';
import type {
  PermissionName,
  PermissionStatus,
} from '../../src/services/permissions';
import type {SharedFile} from '../../src/services/share';

export type SharedItem =
  | {kind: 'text'; message: string}
  | ({kind: 'file'} & SharedFile)
  | {kind: 'dialer'; phone: string}
  | {kind: 'sms' | 'whatsApp'; phone: string; message: string};

/** The state of the simulated phone. The fakes read it on every call, so a test may change it at any time. */
export type FakeDevice = {
  permissionStatuses: Record<PermissionName, PermissionStatus>;
  /** The status that results from the system prompt. */
  promptAnswers: Record<PermissionName, PermissionStatus>;
  /** `null`: there is no fix. `unresponsive`: nothing is reported until the timeout. */
  position: Position | null | 'unresponsive';
  cameraOutcome: 'captured' | 'cancelled' | 'failed' | 'unresponsive';
  isDiskFull: boolean;
  /** The map throws while it renders. */
  hasMapError: boolean;
  hasWhatsApp: boolean;
  shownPrompts: PermissionName[];
  settingsOpenCount: number;
  sharedItems: SharedItem[];
};

/** Where the storage, file, preference and token fakes keep their data. A `Map` satisfies it. */
export interface BackingMap {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  delete(key: string): void;
  keys(): Iterable<string>;
}

/** Defaults to a phone in Madurai that has granted both permissions. */
export function createFakeDevice(
  overrides: Partial<FakeDevice> = {},
): FakeDevice {
  return {
    position: {
      lat: 9.9252,
      lng: 78.1198,
      accuracyMeters: 12,
      isMockLocation: false,
    },
    cameraOutcome: 'captured',
    isDiskFull: false,
    hasMapError: false,
    hasWhatsApp: true,
    shownPrompts: [],
    settingsOpenCount: 0,
    sharedItems: [],
    ...overrides,
    permissionStatuses: {
      camera: 'granted',
      location: 'granted',
      ...overrides.permissionStatuses,
    },
    promptAnswers: {
      camera: 'granted',
      location: 'granted',
      ...overrides.promptAnswers,
    },
  };
}

export function assertDiskSpace(device: FakeDevice): void {
  if (device.isDiskFull) {
    throw new Error('ENOSPC: no space left on device.');
  }
}

/** Returns the keys that start with `prefix`, without that prefix. */
export function listKeySuffixes(
  backingMap: BackingMap,
  prefix: string,
): string[] {
  return Array.from(backingMap.keys())
    .filter(key => key.startsWith(prefix))
    .map(key => key.slice(prefix.length));
}
