import { Platform } from 'react-native';
import {
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';
import type { PermissionName, Permissions } from '@shared/device/Device';

async function requestMicrophone(): Promise<boolean> {
  if (Platform.OS === 'ios') {
    return (await request(PERMISSIONS.IOS.MICROPHONE)) === RESULTS.GRANTED;
  }
  // From Android 12, the audio router finds Bluetooth headsets only if it starts with
  // BLUETOOTH_CONNECT granted. Android cancels a second request while one is open, so this is one.
  const { RECORD_AUDIO, BLUETOOTH_CONNECT } = PERMISSIONS.ANDROID;
  const statuses = await requestMultiple([RECORD_AUDIO, BLUETOOTH_CONNECT]);
  // From Android 13, the call's notification with Mute and Leave needs this permission.
  await requestNotifications();
  return statuses[RECORD_AUDIO] === RESULTS.GRANTED;
}

async function requestCamera(): Promise<boolean> {
  const permission = Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;
  return (await request(permission)) === RESULTS.GRANTED;
}

async function requestNotificationPermission(): Promise<boolean> {
  const { status } = await requestNotifications(['alert', 'badge', 'sound']);
  return status === RESULTS.GRANTED;
}

const REQUESTS: Record<PermissionName, () => Promise<boolean>> = {
  microphone: requestMicrophone,
  camera: requestCamera,
  notifications: requestNotificationPermission,
};

export const permissions: Permissions = {
  request: name => REQUESTS[name](),
  areNotificationsAllowed: async () => (await checkNotifications()).status === RESULTS.GRANTED,
  openSettings: () => openSettings('application'),
};
