import type { KeyValueStorage } from '@shared/device/Device';

// The prefix separates these keys from the secureStorage stand-in, which shares localStorage.
const KEY_PREFIX = 'storage:';

export const storage: KeyValueStorage = {
  getItem: key => Promise.resolve(localStorage.getItem(KEY_PREFIX + key)),
  setItem: (key, value) => Promise.resolve(localStorage.setItem(KEY_PREFIX + key, value)),
  getAllKeys: () =>
    Promise.resolve(
      Object.keys(localStorage)
        .filter(key => key.startsWith(KEY_PREFIX))
        .map(key => key.slice(KEY_PREFIX.length)),
    ),
  removeMany(keys) {
    keys.forEach(key => localStorage.removeItem(KEY_PREFIX + key));
    return Promise.resolve();
  },
};
