import {getGenericPassword, setGenericPassword} from 'react-native-keychain';
import {nativeTokens} from './tokens';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'ThisDeviceOnly'},
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test('getToken returns the stored token', async () => {
  getGenericPassword.mockResolvedValue({password: 'abc'});
  expect(await nativeTokens.getToken()).toBe('abc');
});

test('getToken returns null when no token is stored', async () => {
  getGenericPassword.mockResolvedValue(false);
  expect(await nativeTokens.getToken()).toBeNull();
});

test('setToken excludes the token from device transfer', async () => {
  setGenericPassword.mockResolvedValue({});
  await nativeTokens.setToken('abc');
  expect(setGenericPassword).toHaveBeenLastCalledWith(
    'token',
    'abc',
    expect.objectContaining({accessible: 'ThisDeviceOnly'}),
  );
});

test('setToken rejects when the token was not stored', async () => {
  setGenericPassword.mockResolvedValue(false);
  await expect(nativeTokens.setToken('abc')).rejects.toThrow('returned false');
});
