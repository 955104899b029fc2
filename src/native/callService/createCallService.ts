import { Platform } from 'react-native';
import type { CallService } from '@shared/device/Telephony';
import { createAndroidCallService } from './createAndroidCallService';

/** iOS has no call service: the audio background mode keeps the app running while audio runs. */
const iosCallService: CallService = {
  show: () => Promise.resolve(),
  stop: () => Promise.resolve(),
  subscribe: () => () => {},
};

/** Registers headless tasks, so an entry point must call it once, outside any component. */
export function createCallService(): CallService {
  return Platform.OS === 'android' ? createAndroidCallService() : iosCallService;
}
