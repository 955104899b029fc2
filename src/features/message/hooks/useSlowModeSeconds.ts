import { useStore } from 'zustand';
import { isSlowModeApplied } from '@features/server';
import type { Schemas } from '@shared/api/types';
import { useCountdown } from '@shared/hooks/useCountdown';
import { useMessaging } from './useMessaging';

/** Returns the seconds until slow mode lets the user send in `channel`, or 0. */
export function useSlowModeSeconds(channel: Schemas['Channel']): number {
  const { outbox } = useMessaging();
  const hasQueuedSend = useStore(outbox.store, entries =>
    entries.some(
      entry => entry.channelId === channel.id && entry.operation.type === 'send' && !entry.failure,
    ),
  );
  const remainingSeconds = useCountdown(channel.nextSendAt ? Date.parse(channel.nextSendAt) : 0);
  if (!isSlowModeApplied(channel)) {
    return 0;
  }
  // The delay of a queued message starts when the backend accepts it.
  return hasQueuedSend ? channel.slowModeSec : Math.min(remainingSeconds, channel.slowModeSec);
}
