import type { ReactElement } from 'react';
import { RTCView } from 'react-native-webrtc';
import type { VideoViewProps } from '@shared/device/WebRtc';
import { getVideoStreamUrl } from './videoStreams';

export function VideoView({
  track,
  isCamera,
  isMirrored,
  isOverlay,
  style,
}: VideoViewProps): ReactElement {
  return (
    <RTCView
      streamURL={getVideoStreamUrl(track)}
      objectFit={isCamera ? 'cover' : 'contain'}
      mirror={isMirrored}
      zOrder={isOverlay ? 1 : 0}
      style={style}
    />
  );
}
