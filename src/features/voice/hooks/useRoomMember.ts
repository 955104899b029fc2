import { useVoiceState } from './useVoice';

type RoomPresence = 'speaking' | 'listening' | 'muted' | 'absent' | 'unknown';

/** What `userId` is doing in the room of `channelId`. It is unknown unless the user is in that room. */
export function useRoomMember(channelId: string, userId: string): RoomPresence {
  return useVoiceState(({ target, participants, speakingIds }) => {
    if (target?.channelId !== channelId || participants.length === 0) {
      return 'unknown';
    }
    const participant = participants.find(({ user }) => user.id === userId);
    if (!participant) {
      return 'absent';
    }
    if (participant.flags.isMuted) {
      return 'muted';
    }
    return speakingIds.includes(participant.id) ? 'speaking' : 'listening';
  });
}
