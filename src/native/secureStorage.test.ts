import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { secureStorage } from './secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test('reads the stored password as the secret', async () => {
  (getGenericPassword as jest.Mock).mockResolvedValue({ username: 'session', password: 'secret' });

  await expect(secureStorage.readSecret()).resolves.toBe('secret');
});

test('reads null from an empty keychain', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);

  await expect(secureStorage.readSecret()).resolves.toBeNull();
});

test('rejects a write that the keychain refuses', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);

  await expect(secureStorage.writeSecret('secret')).rejects.toThrow('did not store the secret');
});
