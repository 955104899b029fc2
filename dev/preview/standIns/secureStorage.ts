import type { SecureStorage } from '@shared/device/Device';

const SECRET_KEY = 'keychain';

export const secureStorage: SecureStorage = {
  readSecret: () => Promise.resolve(localStorage.getItem(SECRET_KEY)),
  writeSecret: secret => Promise.resolve(localStorage.setItem(SECRET_KEY, secret)),
  removeSecret: () => Promise.resolve(localStorage.removeItem(SECRET_KEY)),
};
