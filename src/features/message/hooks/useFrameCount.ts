import { useEffect, useState } from 'react';

/** Counts the frames that were drawn since the first render, up to `maxCount`. */
export function useFrameCount(maxCount: number): number {
  const [frameCount, setFrameCount] = useState(0);
  useEffect(() => {
    if (frameCount >= maxCount) {
      return undefined;
    }
    const requestId = requestAnimationFrame(() => setFrameCount(frameCount + 1));
    return () => cancelAnimationFrame(requestId);
  }, [frameCount, maxCount]);
  return frameCount;
}
