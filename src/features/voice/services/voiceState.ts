import type { Failure } from '@shared/api/RequestError';
import type { Schemas } from '@shared/api/types';
import type { CameraFacing, MediaTrack } from '@shared/device/WebRtc';
import type { LinkStatus } from './PeerLink';

export type Participant = Schemas['VoiceParticipant'];

export const DEFAULT_VOLUME = 100;
export const MAX_VOLUME = 200;

export interface VoiceTarget {
  kind: 'channel' | 'match' | 'call';
  channelId: string;
  title: string;
  subtitle: string;
  serverId?: string;
  canInvite?: boolean;
}

interface PeerState {
  status: LinkStatus;
  videoTrack?: MediaTrack;
}

/** The part of the state that lasts for one visit to a room. */
interface RoomState {
  /** Null when the user is in no room. */
  target: VoiceTarget | null;
  status: 'connecting' | 'connected' | 'reconnecting' | 'failed';
  failure?: Failure;
  participantId?: string;
  participants: readonly Participant[];
  /** By participant id. */
  peers: Readonly<Record<string, PeerState>>;
  speakingIds: readonly string[];
  roundTripMs?: number;
  /** Absent while the camera is off. */
  camera?: { track: MediaTrack; facing: CameraFacing };
  /** It is `closed` until the user asks for it, and `unavailable` when the device refuses it. */
  microphone: 'pending' | 'closed' | 'open' | 'unavailable';
}

export interface VoiceState extends RoomState {
  isMuted: boolean;
  isDeafened: boolean;
  noiseSuppression: boolean;
  /** These users are neither heard nor seen. */
  blockedUserIds: readonly string[];
  /** Percent, by user id. */
  volumes: Readonly<Record<string, number>>;
}

export const EMPTY_ROOM_STATE: RoomState = {
  target: null,
  status: 'connecting',
  failure: undefined,
  participantId: undefined,
  participants: [],
  peers: {},
  speakingIds: [],
  roundTripMs: undefined,
  camera: undefined,
  microphone: 'pending',
};

export function isInRoom({ target, status }: VoiceState): boolean {
  return target !== null && status !== 'failed';
}

export function getFlags({
  isMuted,
  isDeafened,
  microphone,
  camera,
}: VoiceState): Schemas['VoiceFlags'] {
  return {
    isMuted: isMuted || isDeafened || microphone === 'closed' || microphone === 'unavailable',
    isDeafened,
    isSharingScreen: false,
    isCameraOn: camera !== undefined,
  };
}

/** False when the backend does not let the user speak in this room. */
export function canSpeak({ participants, participantId }: VoiceState): boolean {
  return participants.find(({ id }) => id === participantId)?.canSpeak ?? true;
}

export function isTransmitting(state: VoiceState): boolean {
  return canSpeak(state) && !getFlags(state).isMuted;
}

export function getVolume({ volumes }: VoiceState, userId: string): number {
  return volumes[userId] ?? DEFAULT_VOLUME;
}

function isAdmitted({ blockedUserIds }: VoiceState, participant: Participant): boolean {
  return participant.canSpeak && !blockedUserIds.includes(participant.user.id);
}

/** The listener enforces the backend's state, so a sender that ignores it is still not heard. */
export function getGain(state: VoiceState, participant: Participant): number {
  const isAudible =
    isAdmitted(state, participant) && !participant.flags.isMuted && !state.isDeafened;
  return isAudible ? getVolume(state, participant.user.id) / DEFAULT_VOLUME : 0;
}

/** Returns the shared screen or the camera of a participant, while it is on. */
export function getVideoTrack(state: VoiceState, participantId: string): MediaTrack | undefined {
  const participant = state.participants.find(({ id }) => id === participantId);
  const isShown =
    participant &&
    isAdmitted(state, participant) &&
    (participant.flags.isSharingScreen || participant.flags.isCameraOn);
  return isShown ? state.peers[participantId]?.videoTrack : undefined;
}

export function getSharedScreen(state: VoiceState, participantId: string): MediaTrack | undefined {
  const isSharing = state.participants.some(
    ({ id, flags }) => id === participantId && flags.isSharingScreen,
  );
  return isSharing ? getVideoTrack(state, participantId) : undefined;
}

/** A room in which no other participant can be reached counts as reconnecting. */
export function getDisplayStatus({ status, peers }: VoiceState): RoomState['status'] {
  const links = Object.values(peers);
  const isCutOff = links.length > 0 && links.every(link => link.status === 'stalled');
  return status === 'connected' && isCutOff ? 'reconnecting' : status;
}
