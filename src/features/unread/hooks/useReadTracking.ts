import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { hasUnreadMessages } from '../readState';
import { useUnreadCache, useUnreadIndex } from './useUnread';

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

  // A launch from a notification opens the screen while the stored state is being revalidated.
  if (!initial && !isFetching) {
    setInitial({ unreadAfterSequence });
  }

  const canMarkRead = initial !== undefined && isFocused && !isInBackground;
  useEffect(() => {
    if (canMarkRead) {
      cache.markRead(channelId, seenSequence);
    }
  }, [cache, canMarkRead, channelId, seenSequence]);

  return { unreadAfterSequence: initial?.unreadAfterSequence, reportSeen: setSeenSequence };
}
