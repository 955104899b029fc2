import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { SecureStorage } from '@shared/device/Device';

const SERVICE = 'com.fivestack.app.session';
const ACCOUNT_NAME = 'session';

export const secureStorage: SecureStorage = {
  async readSecret() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },

  async writeSecret(secret) {
    const result = await setGenericPassword(ACCOUNT_NAME, secret, {
      service: SERVICE,
      // A token refresh must work while the phone is locked, and a backup must not hold the session.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`The keychain did not store the secret of service ${SERVICE}`);
    }
  },

  async removeSecret() {
    await resetGenericPassword({ service: SERVICE });
  },
};
