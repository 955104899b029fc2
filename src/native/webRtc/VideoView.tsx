import type { ReactElement } from 'react';
import { RTCView } from 'react-native-webrtc';
import type { VideoViewProps } from '@shared/device/WebRtc';
import { getVideoStreamUrl } from './videoStreams';

export function VideoView({ track, style }: VideoViewProps): ReactElement {
  return <RTCView streamURL={getVideoStreamUrl(track)} objectFit="contain" style={style} />;
}
