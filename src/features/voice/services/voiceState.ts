import type { Failure } from '@shared/api/RequestError';
import type { Schemas } from '@shared/api/types';
import type { MediaTrack } from '@shared/device/WebRtc';
import type { LinkStatus } from './PeerLink';

export type Participant = Schemas['VoiceParticipant'];

export const DEFAULT_VOLUME = 100;
export const MAX_VOLUME = 200;

export interface VoiceTarget {
  kind: 'channel' | 'match';
  channelId: string;
  title: string;
  subtitle: string;
  serverId?: string;
  canInvite?: boolean;
}

export interface PeerState {
  status: LinkStatus;
  videoTrack?: MediaTrack;
}

/** The part of the state that lasts for one visit to a room. */
export interface RoomState {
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
  /** It is `closed` until the user asks for it, and `unavailable` when the device refuses it. */
  microphone: 'pending' | 'closed' | 'open' | 'unavailable';
}

export interface VoiceState extends RoomState {
  isMuted: boolean;
  isDeafened: boolean;
  noiseSuppression: boolean;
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
  microphone: 'pending',
};

export function isInRoom({ target, status }: VoiceState): boolean {
  return target !== null && status !== 'failed';
}

export function getFlags({ isMuted, isDeafened, microphone }: VoiceState): Schemas['VoiceFlags'] {
  return {
    isMuted: isMuted || isDeafened || microphone === 'closed' || microphone === 'unavailable',
    isDeafened,
    isSharingScreen: false,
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

/** The listener enforces the backend's state, so a sender that ignores it is still not heard. */
export function getGain(state: VoiceState, participant: Participant): number {
  const isAudible = participant.canSpeak && !participant.flags.isMuted && !state.isDeafened;
  return isAudible ? getVolume(state, participant.user.id) / DEFAULT_VOLUME : 0;
}

export function getSharedScreen(state: VoiceState, participantId: string): MediaTrack | undefined {
  const participant = state.participants.find(({ id }) => id === participantId);
  const isSharing = participant?.canSpeak && participant.flags.isSharingScreen;
  return isSharing ? state.peers[participantId]?.videoTrack : undefined;
}

/** A room in which no other participant can be reached counts as reconnecting. */
export function getDisplayStatus({ status, peers }: VoiceState): RoomState['status'] {
  const links = Object.values(peers);
  const isCutOff = links.length > 0 && links.every(link => link.status === 'stalled');
  return status === 'connected' && isCutOff ? 'reconnecting' : status;
}
