import { Platform } from 'react-native';
import type { Event } from 'react-native-notify-kit';
import type { CallService } from '@shared/device/Telephony';
import type { Listeners } from '@shared/utils/Listeners';
import { createAndroidCallService } from './createAndroidCallService';

/** iOS has no call service: the audio background mode keeps the app running while audio runs. */
const iosCallService: CallService = {
  show: () => Promise.resolve(),
  stop: () => Promise.resolve(),
  subscribe: () => () => {},
};

/** Registers headless tasks, so an entry point must call it once, outside any component. */
export function createCallService(events: Listeners<Event>): CallService {
  return Platform.OS === 'android' ? createAndroidCallService(events) : iosCallService;
}
