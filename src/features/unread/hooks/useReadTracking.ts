import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { hasUnreadMessages } from '../readState';
import { useUnreadCache, useUnreadIndex } from './useUnread';

const MIN_MARK_INTERVAL_MS = 1000;

interface ReadTracking {
  /** The read sequence when the screen opened, or undefined when nothing was unread. */
  unreadAfterSequence: number | undefined;
  /** Reports the newest message that the conversation shows. */
  reportSeen: (sequence: number) => void;
}

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Marks a channel as read while its screen is visible. `channelId` must not change after mount. */
export function useReadTracking(channelId: string): ReadTracking {
  const cache = useUnreadCache();
  const isFocused = useIsFocused();
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );
  const { data: unreadAfterSequence, isFetching } = useUnreadIndex(({ channels }) => {
    const state = channels[channelId];
    return state && hasUnreadMessages(state) ? state.readSequence : undefined;
  });
  const [initial, setInitial] = useState<Pick<ReadTracking, 'unreadAfterSequence'>>();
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

  const canMarkRead = initial !== undefined && seenSequence > 0 && isFocused && !isInBackground;
  useEffect(() => {
    if (!canMarkRead) {
      return undefined;
    }
    const delayMs = Math.max(0, markedAtMs.current + MIN_MARK_INTERVAL_MS - Date.now());
    const timer = setTimeout(() => markRead(), delayMs);
    return () => clearTimeout(timer);
  }, [canMarkRead, seenSequence]);

  // Flushes a throttled read when the screen stops being visible.
  useEffect(() => (canMarkRead ? () => markRead() : undefined), [canMarkRead]);

  return { unreadAfterSequence: initial?.unreadAfterSequence, reportSeen: setSeenSequence };
}
