import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  type SharedValue,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

/** Runs from 0 to 1 every `durationMs`. Reanimated stops it when the user has reduced motion. */
export function useLoopProgress(durationMs: number): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: durationMs, easing: Easing.linear }), -1));
    return () => {
      cancelAnimation(progress);
    };
  }, [progress, durationMs]);
  return progress;
}
