import { mediaDevices } from 'react-native-webrtc';
import { getAudioConstraints, type Capture } from '@shared/device/WebRtc';

export async function openMicrophone(options: { noiseSuppression: boolean }): Promise<Capture> {
  const constraints = getAudioConstraints(options.noiseSuppression);
  // Android passes these keys unchanged to libwebrtc, which does not read the standard names.
  // The library's constraints type lists only video keys.
  const audio: object = {
    googAutoGainControl: constraints.autoGainControl,
    googEchoCancellation: constraints.echoCancellation,
    googNoiseSuppression: constraints.noiseSuppression,
  };
  const stream = await mediaDevices.getUserMedia({ audio });
  const [track] = stream.getAudioTracks();
  if (!track) {
    stream.release();
    throw new Error('getUserMedia returned no audio track');
  }
  return {
    track,
    close() {
      // stop only disables the track. release frees the native audio source.
      track.stop();
      stream.release();
    },
  };
}
