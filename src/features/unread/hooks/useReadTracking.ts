import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useAccountScope } from '@shared/account/AccountContext';
import { hasUnreadMessages } from '../readState';
import { useUnreadCache, useUnreadIndex } from './useUnread';

const MIN_MARK_INTERVAL_MS = 1000;

/** The props of `Conversation` with the same names. */
interface ReadTracking {
  firstUnreadAfterId: string | null | undefined;
  onLatestSeen: (messageId: string, sequence: number) => void;
}

/** Positions the "New" marker and marks seen messages as read. `channelId` must stay constant. */
export function useReadTracking(channelId: string): ReadTracking {
  const cache = useUnreadCache();
  const { data: unreadAfterSequence, isFetching } = useUnreadIndex(({ channels }) => {
    const state = channels[channelId];
    return state && hasUnreadMessages(state) ? state.readSequence : undefined;
  });
  const [initial, setInitial] = useState<{ unreadAfterSequence?: number }>();
  const [seenSequence, setSeenSequence] = useState(0);
  const markedAtMs = useRef(0);

  // A launch from a notification opens the screen while the stored state is being revalidated.
  if (!initial && !isFetching) {
    setInitial({ unreadAfterSequence });
  }

  const markRead = useEffectEvent(() => {
    markedAtMs.current = Date.now();
    cache.markRead(channelId, seenSequence);
  });

  useEffect(() => {
    if (!initial || seenSequence === 0) {
      return undefined;
    }
    const delayMs = Math.max(0, markedAtMs.current + MIN_MARK_INTERVAL_MS - Date.now());
    const timer = setTimeout(() => markRead(), delayMs);
    return () => clearTimeout(timer);
  }, [initial, seenSequence]);

  // Flushes a throttled read when the screen closes.
  useEffect(() => () => markRead(), []);

  return {
    firstUnreadAfterId: useMessageIdAt(channelId, initial?.unreadAfterSequence),
    onLatestSeen: (_messageId, sequence) => setSeenSequence(sequence),
  };
}

/** The id of the newest message up to `sequence` that is not deleted, or null when there is none. */
function useMessageIdAt(
  channelId: string,
  sequence: number | undefined,
): string | null | undefined {
  const { http } = useAccountScope();
  return useQuery({
    queryKey: ['message-id', channelId, sequence],
    queryFn:
      sequence === undefined
        ? skipToken
        : async () => {
            const { items } = await http('get', '/channels/{channelId}/messages', {
              path: { channelId },
              query: { cursor: String(sequence + 1) },
            });
            return items[0]?.id ?? null;
          },
    gcTime: 0,
  }).data;
}
