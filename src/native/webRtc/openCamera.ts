import { mediaDevices } from 'react-native-webrtc';
import { type CameraFacing, type Capture, getVideoConstraints } from '@shared/device/WebRtc';
import { createVideoStream, releaseVideoStream } from './videoStreams';

export async function openCamera(facing: CameraFacing): Promise<Capture> {
  const stream = await mediaDevices.getUserMedia({ video: getVideoConstraints(facing) });
  const [track] = stream.getVideoTracks();
  if (!track) {
    stream.release();
    throw new Error('getUserMedia returned no video track');
  }
  createVideoStream(track);
  return {
    track,
    close() {
      track.stop();
      // Releasing the view's stream also releases its track, which frees the camera.
      releaseVideoStream(track);
      stream.release(false);
    },
  };
}
