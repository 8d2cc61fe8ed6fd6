import {createMMKV} from 'react-native-mmkv';
import {nativeStorage} from './storage';

jest.mock('react-native-mmkv', () => ({createMMKV: jest.fn(() => ({}))}));

test('opens a store with recovery enabled', () => {
  nativeStorage.openStore('outbox');
  expect(createMMKV).toHaveBeenCalledWith({
    id: 'outbox',
    recoveryStrategy: 'recover-on-error',
  });
});

test('reuses the instance for the same storeId', () => {
  expect(nativeStorage.openStore('a')).toBe(nativeStorage.openStore('a'));
});

test('opens a separate instance for another storeId', () => {
  expect(nativeStorage.openStore('a')).not.toBe(nativeStorage.openStore('b'));
});
