import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Keychain } from '../platform/device';

const service = 'org.naqous.app.session';

export const keychain: Keychain = {
  async readToken() {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  async writeToken(token) {
    const result = await setGenericPassword('staff', token, {
      service,
      // iOS launches the app for background refresh while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error('The keychain did not store the session token');
    }
  },
  async deleteToken() {
    await resetGenericPassword({ service });
  },
};
