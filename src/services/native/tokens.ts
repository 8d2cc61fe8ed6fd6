import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {TokenService} from '../storage';

const SERVICE = 'com.dinavaravu.app.session';
const USERNAME = 'token';

export const nativeTokens: TokenService = {
  async getToken() {
    const credentials = await getGenericPassword({service: SERVICE});
    return credentials ? credentials.password : null;
  },

  async setToken(token) {
    const result = await setGenericPassword(USERNAME, token, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      // The manifest removes the biometric permissions.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(
        `setGenericPassword returned false for service ${SERVICE}`,
      );
    }
  },

  async clearToken() {
    await resetGenericPassword({service: SERVICE});
  },
};
