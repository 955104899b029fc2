import { Platform } from 'react-native';
import {
  openSettings,
  request,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import { permissions } from './permissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const RECORD_AUDIO = 'android.permission.RECORD_AUDIO';
const BLUETOOTH_CONNECT = 'android.permission.BLUETOOTH_CONNECT';
const STATUSES = [
  { status: 'granted', isGranted: true },
  { status: 'denied', isGranted: false },
  { status: 'blocked', isGranted: false },
  { status: 'unavailable', isGranted: false },
] as const;

test.each(STATUSES)('maps the iOS microphone status $status', async ({ status, isGranted }) => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.mocked(request).mockResolvedValue(status);

  await expect(permissions.request('microphone')).resolves.toBe(isGranted);
  expect(request).toHaveBeenLastCalledWith('ios.permission.MICROPHONE');
});

test.each(STATUSES)(
  'maps the Android microphone status $status regardless of Bluetooth',
  async ({ status, isGranted }) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    (requestMultiple as jest.Mock).mockResolvedValue({
      [RECORD_AUDIO]: status,
      [BLUETOOTH_CONNECT]: isGranted ? 'denied' : 'granted',
    });

    await expect(permissions.request('microphone')).resolves.toBe(isGranted);
    expect(requestMultiple).toHaveBeenLastCalledWith([RECORD_AUDIO, BLUETOOTH_CONNECT]);
  },
);

test('requests notifications with the Android microphone', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  (requestMultiple as jest.Mock).mockResolvedValue({ [RECORD_AUDIO]: 'granted' });
  jest.mocked(requestNotifications).mockClear();

  await permissions.request('microphone');

  expect(requestNotifications).toHaveBeenCalledTimes(1);
});

test.each(STATUSES)('maps the notification status $status', async ({ status, isGranted }) => {
  jest.mocked(requestNotifications).mockResolvedValue({ status, settings: {} });

  await expect(permissions.request('notifications')).resolves.toBe(isGranted);
});

test("opens the app's page in the system settings", async () => {
  await permissions.openSettings();

  expect(openSettings).toHaveBeenCalledWith('application');
});
