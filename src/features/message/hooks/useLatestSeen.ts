import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { Schemas } from '@shared/api/types';

export type LatestSeenListener = (messageId: string, sequence: number) => void;

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Reports `visibleMessage` while the screen is focused and the app is in the foreground. */
export function useLatestSeen(
  visibleMessage: Schemas['Message'] | undefined,
  onLatestSeen: LatestSeenListener | undefined,
): void {
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background' && AppState.currentState !== 'inactive',
  );
  const reportSeen = useEffectEvent<LatestSeenListener>((...args) => onLatestSeen?.(...args));
  const { id, sequence } = visibleMessage ?? {};

  useEffect(() => {
    if (isFocused && isForeground && id !== undefined && sequence !== undefined) {
      reportSeen(id, sequence);
    }
  }, [isFocused, isForeground, id, sequence]);
}
