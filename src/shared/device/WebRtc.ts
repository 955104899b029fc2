import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

// These types are the part of the W3C WebRTC API that the app uses.

export interface MediaTrack {
  readonly kind: string;
  enabled: boolean;
}

export interface SessionDescription {
  type: 'offer' | 'answer';
  sdp: string;
}

export interface IceCandidate {
  candidate: string;
  sdpMid: string | null;
}

export interface ConnectionConfiguration {
  iceServers: { urls: string[]; username: string; credential: string }[];
  iceTransportPolicy: 'relay';
  bundlePolicy: 'max-bundle';
}

interface StatsEntry {
  type: string;
  kind?: string;
  audioLevel?: number;
  nominated?: boolean;
  currentRoundTripTime?: number;
}

interface StatsSource {
  getStats(): Promise<ReadonlyMap<string, StatsEntry>>;
}

export interface RtpReceiver extends StatsSource {
  readonly track: MediaTrack;
}

export interface RtpTransceiver {
  direction: 'sendrecv' | 'recvonly';
  readonly sender: StatsSource & { replaceTrack(track: MediaTrack | null): Promise<void> };
  readonly receiver: RtpReceiver;
}

export interface PeerConnection extends StatsSource {
  readonly connectionState: string;
  onconnectionstatechange: (() => void) | null;
  onicecandidate: ((event: { candidate: IceCandidate | null }) => void) | null;
  ontrack: ((event: { receiver: RtpReceiver }) => void) | null;
  addTransceiver(kind: 'audio' | 'video', init: Pick<RtpTransceiver, 'direction'>): RtpTransceiver;
  getTransceivers(): RtpTransceiver[];
  setConfiguration(configuration: ConnectionConfiguration): void;
  createOffer(options: { iceRestart: boolean }): Promise<SessionDescription>;
  createAnswer(): Promise<SessionDescription>;
  setLocalDescription(description: SessionDescription): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  addIceCandidate(candidate: IceCandidate): Promise<void>;
  close(): void;
}

export type CameraFacing = 'front' | 'back';

/** An open microphone or camera. */
export interface Capture {
  readonly track: MediaTrack;
  close(): void;
}

/** The playback of one participant's audio. */
export interface AudioOutput {
  /** `gain` is linear: 0 is silent, 1 is unchanged and 2 is the maximum. */
  setGain(gain: number): void;
  /** Resolves to the peak level of the received audio, from 0 to 1. */
  readLevel(): Promise<number>;
  close(): void;
}

export interface VideoViewProps {
  track: MediaTrack;
  /** A camera fills the view. Other video is scaled to fit. */
  isCamera?: boolean;
  isMirrored?: boolean;
  /** The view lies on top of another video. */
  isOverlay?: boolean;
  style?: StyleProp<ViewStyle>;
}

export interface WebRtc {
  /** False where the platform always suppresses noise. */
  readonly canToggleNoiseSuppression: boolean;
  /** Requires the microphone permission. Close the previous microphone before a change of options. */
  openMicrophone(options: { noiseSuppression: boolean }): Promise<Capture>;
  /** Requires the camera permission. */
  openCamera(facing: CameraFacing): Promise<Capture>;
  createConnection(configuration: ConnectionConfiguration): PeerConnection;
  /** Starts playing the audio track of `receiver` at `gain`. */
  createAudioOutput(receiver: RtpReceiver, gain: number): AudioOutput;
  VideoView: ComponentType<VideoViewProps>;
}

/** The audio processing that both the phone and the preview request. */
export function getAudioConstraints(noiseSuppression: boolean): Record<string, boolean> {
  // Automatic gain control would raise the noise that suppression has lowered.
  return { noiseSuppression, echoCancellation: true, autoGainControl: false };
}

/** The picture is small because a mesh encodes and sends it once per participant. */
export function getVideoConstraints(facing: CameraFacing): {
  facingMode: string;
  width: number;
  height: number;
  frameRate: number;
} {
  return {
    facingMode: facing === 'front' ? 'user' : 'environment',
    width: 640,
    height: 480,
    frameRate: 24,
  };
}
