import { currentUser, otherUser } from './factories';

const FLAGS = { isMuted: false, isDeafened: false, isSharingScreen: false };

const ICE_SERVER = { urls: ['turn:127.0.0.1'], username: 'user', credential: 'secret' };

export function buildParticipant(id: string, overrides = {}) {
  return {
    id,
    user: id === 'own' ? currentUser : otherUser,
    canSpeak: true,
    flags: FLAGS,
    ...overrides,
  };
}

export function buildRoom(revision: number, participants: object[]) {
  return { channelId: 'voice-1', revision, participants };
}

/** The result of joining a room in which the participant `other` already is. */
export function buildJoinResult(overrides = {}) {
  const room = buildRoom(1, [buildParticipant('other'), buildParticipant('own')]);
  return { participantId: 'own', room, iceServer: ICE_SERVER, volumes: {}, ...overrides };
}
