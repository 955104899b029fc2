import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { hasUnreadMessages } from '../readState';
import { useUnreadCache, useUnreadIndex } from './useUnread';

const MIN_MARK_INTERVAL_MS = 1000;

/** The read position that a channel had when its screen opened. */
export interface UnreadBoundary {
  /** Absent when the channel had no unread message. */
  readSequence?: number;
}

/**
 * Returns undefined while the read states are being revalidated, as they are when a notification
 * launches the app. `channelId` must stay constant.
 */
export function useUnreadBoundary(channelId: string): UnreadBoundary | undefined {
  const cache = useUnreadCache();
  const { isFetching } = useUnreadIndex(() => null);
  const [boundary, setBoundary] = useState<UnreadBoundary>();
  if (!boundary && !isFetching) {
    const state = cache.getState(channelId);
    setBoundary(state && hasUnreadMessages(state) ? { readSequence: state.readSequence } : {});
  }
  return boundary;
}

/** Marks the messages up to the last defined `seenSequence` as read, at most once a second. */
export function useMarkRead(channelId: string, seenSequence: number | undefined): void {
  const cache = useUnreadCache();
  const progress = useRef({ sequence: 0, markedAtMs: 0 });

  const markRead = useEffectEvent(() => {
    progress.current.markedAtMs = Date.now();
    cache.markRead(channelId, progress.current.sequence);
  });

  useEffect(() => {
    progress.current.sequence = seenSequence ?? progress.current.sequence;
    if (progress.current.sequence === 0) {
      return undefined;
    }
    const delayMs = progress.current.markedAtMs + MIN_MARK_INTERVAL_MS - Date.now();
    const timer = setTimeout(() => markRead(), Math.max(0, delayMs));
    return () => clearTimeout(timer);
  }, [seenSequence]);

  // Flushes a throttled read when the screen closes.
  useEffect(() => () => markRead(), []);
}
