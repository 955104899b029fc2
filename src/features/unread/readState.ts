import type { Schemas } from '@shared/api/types';

type ReadState = Schemas['ReadState'];

export type Sender = 'self' | 'blocked' | 'other';

const MAX_MENTION_COUNT: Schemas['MessagingLimits']['mentionCount'] = 100;

/** What the badge of one channel, or of a group of channels, shows. */
export interface UnreadStatus {
  isUnread: boolean;
  mentionCount: number;
}

export function hasUnreadMessages({ lastSequence, readSequence }: ReadState): boolean {
  return lastSequence > readSequence;
}

/** Channels at level `none` add nothing to the result. */
export function sumUnreadStatus(states: readonly (ReadState | undefined)[]): UnreadStatus {
  const unreadStates = states
    .filter(state => state !== undefined)
    .filter(state => state.notificationLevel !== 'none' && hasUnreadMessages(state));
  return {
    isUnread: unreadStates.length > 0,
    mentionCount: unreadStates.reduce((sum, state) => sum + state.mentionCount, 0),
  };
}

/** Raises `readSequence`. Until the backend recounts, `mentionCount` is an upper bound. */
export function applyRead(state: ReadState, sequence: number): ReadState {
  const readSequence = Math.max(state.readSequence, sequence);
  const unreadCount = Math.max(0, state.lastSequence - readSequence);
  return { ...state, readSequence, mentionCount: Math.min(state.mentionCount, unreadCount) };
}

/** Applies `message:new`. In a server only the backend counts mentions, since it resolves roles. */
export function applyMessage(state: ReadState, sequence: number, sender: Sender): ReadState {
  const isNew = sequence > Math.max(state.lastSequence, state.readSequence);
  const isCounted = isNew && sender === 'other' && state.serverId === undefined;
  const updated = {
    ...state,
    lastSequence: Math.max(state.lastSequence, sequence),
    mentionCount: Math.min(MAX_MENTION_COUNT, state.mentionCount + Number(isCounted)),
  };
  return sender === 'self' ? applyRead(updated, sequence) : updated;
}

/** Merges a backend state that can predate the messages and reads applied to `cached`. */
export function mergeReadState(cached: ReadState | undefined, received: ReadState): ReadState {
  if (!cached) {
    return received;
  }
  if (received.lastSequence >= cached.lastSequence) {
    return applyRead(received, cached.readSequence);
  }
  const mentionCount = Math.max(cached.mentionCount, received.mentionCount);
  return applyRead({ ...cached, mentionCount }, received.readSequence);
}

/** A role mention gives true, because the event does not list the members of the role. */
export function canMentionUser({ mentions, replyTo }: Schemas['Message'], userId: string): boolean {
  return (
    replyTo?.author.id === userId ||
    (mentions !== undefined &&
      (mentions.isEveryone ||
        mentions.roles.length > 0 ||
        mentions.users.some(({ user }) => user.id === userId)))
  );
}
