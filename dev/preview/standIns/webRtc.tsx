import { type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';
import {
  type AudioOutput,
  type CameraFacing,
  getAudioConstraints,
  getVideoConstraints,
  type Capture,
  type PeerConnection,
  type RtpReceiver,
  type VideoViewProps,
  type WebRtc,
} from '@shared/device/WebRtc';

let audioContext: AudioContext | undefined;

async function openMicrophone({
  noiseSuppression,
}: {
  noiseSuppression: boolean;
}): Promise<Capture> {
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: getAudioConstraints(noiseSuppression),
  });
  const [track] = stream.getAudioTracks() as [MediaStreamTrack];
  return { track, close: () => track.stop() };
}

async function openCamera(facing: CameraFacing): Promise<Capture> {
  const stream = await navigator.mediaDevices.getUserMedia({ video: getVideoConstraints(facing) });
  const [track] = stream.getVideoTracks() as [MediaStreamTrack];
  return { track, close: () => track.stop() };
}

/** Plays through Web Audio, because the volume of a media element cannot exceed 1. */
function createAudioOutput(receiver: RtpReceiver, gain: number): AudioOutput {
  audioContext ??= new AudioContext();
  const stream = new MediaStream([receiver.track as MediaStreamTrack]);
  // Chromium decodes a remote track only while a media element plays it.
  const element: HTMLAudioElement = Object.assign(new Audio(), {
    srcObject: stream,
    muted: true,
    autoplay: true,
  });
  const source = audioContext.createMediaStreamSource(stream);
  const analyser = source.connect(
    new AnalyserNode(audioContext, { fftSize: 8192 }),
  ) as AnalyserNode;
  const gainNode = new GainNode(audioContext, { gain });
  source.connect(gainNode).connect(audioContext.destination);

  return {
    setGain: value => {
      gainNode.gain.value = value;
    },
    readLevel: () => {
      const samples = new Float32Array(analyser.fftSize);
      analyser.getFloatTimeDomainData(samples);
      return Promise.resolve(samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0));
    },
    close: () => {
      source.disconnect();
      gainNode.disconnect();
      element.srcObject = null;
    },
  };
}

function VideoView({ track, isCamera, isMirrored, style }: VideoViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (videoRef.current) {
      videoRef.current.srcObject = new MediaStream([track as MediaStreamTrack]);
    }
  }, [track]);
  return (
    <View style={style}>
      <video
        ref={videoRef}
        autoPlay
        muted
        playsInline
        style={{
          width: '100%',
          height: '100%',
          objectFit: isCamera ? 'cover' : 'contain',
          transform: isMirrored ? 'scaleX(-1)' : undefined,
        }}
      />
    </View>
  );
}

export const webRtc: WebRtc = {
  canToggleNoiseSuppression: true,
  openMicrophone,
  openCamera,
  createConnection: configuration =>
    new RTCPeerConnection(configuration) as unknown as PeerConnection,
  createAudioOutput,
  VideoView,
};
