import { Platform } from 'react-native';
import type { AudioRouter } from '@shared/device/Telephony';
import { createAndroidAudioRouter } from './createAndroidAudioRouter';
import { createIosAudioRouter } from './createIosAudioRouter';

export function createAudioRouter(): AudioRouter {
  return Platform.OS === 'android' ? createAndroidAudioRouter() : createIosAudioRouter();
}
