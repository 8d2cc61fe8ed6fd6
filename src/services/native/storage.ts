import {createMMKV} from 'react-native-mmkv';
import type {KeyValueStore, StorageService} from '../storage';

/** Each createMMKV call registers AppState listeners, so instances are reused. */
const storesById = new Map<string, KeyValueStore>();

export const nativeStorage: StorageService = {
  openStore(storeId) {
    const store =
      storesById.get(storeId) ??
      // By default MMKV discards the whole file after a checksum error.
      createMMKV({id: storeId, recoveryStrategy: 'recover-on-error'});
    storesById.set(storeId, store);
    return store;
  },
};
