import { useRef } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccountScope } from '@shared/account/AccountContext';
import { TYPING_INTERVAL_MS } from '../services/TypingTracker';
import { useMessaging } from './useMessaging';

export function useTypingUsernames(channelId: string): string[] {
  return useStore(
    useMessaging().typingTracker.store,
    useShallow(entries =>
      entries.filter(entry => entry.channelId === channelId).map(({ user }) => user.username),
    ),
  );
}

interface TypingNotifier {
  notifyTyping: () => void;
  /** Lets the next keystroke notify at once, since a sent message clears the indicator. */
  resetTyping: () => void;
}

export function useTypingNotifier(channelId: string): TypingNotifier {
  const { realtime } = useAccountScope();
  const notifiedAtMs = useRef(0);
  return {
    notifyTyping: () => {
      if (Date.now() - notifiedAtMs.current >= TYPING_INTERVAL_MS) {
        notifiedAtMs.current = Date.now();
        realtime.emit('typing', { channelId });
      }
    },
    resetTyping: () => {
      notifiedAtMs.current = 0;
    },
  };
}
