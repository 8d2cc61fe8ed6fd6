import type {
  PreferenceService,
  StorageService,
  TokenService,
} from '../../src/services/storage';
import {
  assertDiskSpace,
  listKeySuffixes,
  type BackingMap,
  type FakeDevice,
} from './fakeDevice';

export function createFakeStorage(
  backingMap: BackingMap,
  device: FakeDevice,
): StorageService {
  return {
    openStore(storeId) {
      const prefix = `store/${storeId}/`;
      const getAllKeys = () => listKeySuffixes(backingMap, prefix);
      return {
        getAllKeys,
        getString: key => backingMap.get(prefix + key),
        set(key, value) {
          assertDiskSpace(device);
          backingMap.set(prefix + key, value);
        },
        remove: key => backingMap.delete(prefix + key),
        clearAll: () =>
          getAllKeys().forEach(key => backingMap.delete(prefix + key)),
      };
    },
  };
}

export function createFakePreferences(
  backingMap: BackingMap,
): PreferenceService {
  return {
    getItem: async key => backingMap.get(`preference/${key}`) ?? null,
    async setItem(key, value) {
      backingMap.set(`preference/${key}`, value);
    },
  };
}

export function createFakeTokens(backingMap: BackingMap): TokenService {
  return {
    getToken: async () => backingMap.get('token') ?? null,
    async setToken(token) {
      backingMap.set('token', token);
    },
    async clearToken() {
      backingMap.delete('token');
    },
  };
}
