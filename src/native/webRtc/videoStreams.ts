import { MediaStream, type MediaStreamTrack } from 'react-native-webrtc';
import type { MediaTrack } from '@shared/device/WebRtc';

// RTCView renders only streams, and remote tracks arrive without one.
const streamsByTrack = new WeakMap<MediaTrack, MediaStream>();

/** Does nothing when `track` has a stream, because a resumed track emits another track event. */
export function createVideoStream(track: MediaStreamTrack): void {
  if (!streamsByTrack.has(track)) {
    streamsByTrack.set(track, new MediaStream([track]));
  }
}

export function getVideoStreamUrl(track: MediaTrack): string | undefined {
  return streamsByTrack.get(track)?.toURL();
}

export function releaseVideoStream(track: MediaTrack): void {
  streamsByTrack.get(track)?.release();
  streamsByTrack.delete(track);
}
