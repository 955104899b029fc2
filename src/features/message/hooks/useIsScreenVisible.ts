import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Reports whether the screen is focused and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background' && AppState.currentState !== 'inactive',
  );
  return isFocused && isForeground;
}
