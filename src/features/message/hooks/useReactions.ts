import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Schemas } from '@shared/api/types';
import { useDevice } from '@shared/device/DeviceContext';
import { listReactions, type Reaction } from '../reactions';
import { useMessaging } from './useMessaging';

export interface Reactions {
  reactions: Reaction[];
  toggleReaction: (emoji: string) => void;
}

/** The reactions of `message`, including the user's queued changes. */
export function useReactions(message: Schemas['Message']): Reactions {
  const { outbox } = useMessaging();
  const device = useDevice();
  const operations = useStore(
    outbox.store,
    useShallow(entries =>
      entries.flatMap(({ operation, failure }) =>
        operation.type === 'react' && operation.messageId === message.id && !failure
          ? [operation]
          : [],
      ),
    ),
  );
  const reactions = listReactions(message, operations);

  function toggleReaction(emoji: string): void {
    const isAdded = !reactions.some(reaction => reaction.emoji === emoji && reaction.isOwn);
    device.triggerHaptic('selection');
    outbox.enqueue(message.channelId, { type: 'react', messageId: message.id, emoji, isAdded });
  }

  return { reactions, toggleReaction };
}
