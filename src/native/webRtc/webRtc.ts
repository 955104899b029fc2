import { Platform } from 'react-native';
import type { PeerConnection, WebRtc } from '@shared/device/WebRtc';
import { createAudioOutput } from './createAudioOutput';
import { NativeConnection } from './NativeConnection';
import { openCamera } from './openCamera';
import { openMicrophone } from './openMicrophone';
import { VideoView } from './VideoView';

export const webRtc: WebRtc = {
  // On iOS the library ignores audio constraints, so the system's voice processing is always on.
  canToggleNoiseSuppression: Platform.OS === 'android',
  openMicrophone,
  openCamera,
  // The library declares looser types than it returns, such as string for a direction.
  createConnection: configuration =>
    new NativeConnection(configuration) as unknown as PeerConnection,
  createAudioOutput,
  VideoView,
};
