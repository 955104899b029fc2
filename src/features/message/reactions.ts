import type { Schemas } from '@shared/api/types';
import type { ReactOperation } from './services/Outbox';

export interface Reaction {
  emoji: string;
  count: number;
  isOwn: boolean;
}

/** Returns the reactions of `message` as they will be after the queued `operations`. */
export function listReactions(
  message: Schemas['Message'],
  operations: readonly ReactOperation[],
): Reaction[] {
  const ownEmojis = message.ownReactions?.emojis ?? [];
  const reactions = new Map(
    message.reactions?.counts.map(({ emoji, count }) => [
      emoji,
      { emoji, count, isOwn: ownEmojis.includes(emoji) },
    ]),
  );
  for (const { emoji, isAdded } of operations) {
    const { count = 0, isOwn = false } = reactions.get(emoji) ?? {};
    if (isOwn !== isAdded) {
      reactions.set(emoji, { emoji, count: count + (isAdded ? 1 : -1), isOwn: isAdded });
    }
  }
  return [...reactions.values()].filter(({ count }) => count > 0);
}
