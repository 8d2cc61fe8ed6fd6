import type {ClockService} from '../../src/services/clock';
import type {Services} from '../../src/services/types';
import {createFakeBilling} from '../fakes/billing';
import {createFakeCamera} from '../fakes/camera';
import {createFakeDocuments} from '../fakes/documents';
import type {FakeDevice} from '../fakes/fakeDevice';
import {createFakeFiles} from '../fakes/files';
import {createFakeLocation} from '../fakes/location';
import {createFakeMap} from '../fakes/map';
import {createFakeNetwork} from '../fakes/network';
import {createFakePermissions} from '../fakes/permissions';
import {createFakeShare} from '../fakes/share';
import {
  createFakePreferences,
  createFakeStorage,
  createFakeTokens,
} from '../fakes/storage';
import {openBrowserBackingMap} from './browserBackingMap';
import {showSharedItem} from './showSharedItem';

const clock: ClockService = {
  getTimeMs: () => Date.now(),
  startTimer(callback, delayMs) {
    const timerId = window.setTimeout(callback, delayMs);
    return () => window.clearTimeout(timerId);
  },
};

export async function createPreviewServices(
  device: FakeDevice,
  apiBaseUrl: string,
): Promise<Services> {
  const backingMap = await openBrowserBackingMap();
  const files = createFakeFiles(backingMap, device);
  return {
    clock,
    files,
    camera: createFakeCamera(device, files),
    documents: createFakeDocuments(),
    location: createFakeLocation(device, clock),
    map: createFakeMap(device),
    network: createFakeNetwork(apiBaseUrl),
    permissions: createFakePermissions(device),
    preferences: createFakePreferences(backingMap),
    share: createFakeShare(device, showSharedItem),
    storage: createFakeStorage(backingMap, device),
    tokens: createFakeTokens(backingMap),
    createBilling: createFakeBilling,
  };
}
