import { useEffect, useState } from 'react';

/** Returns the whole seconds until the epoch time `deadlineMs`, and 0 after it. */
export function useCountdown(deadlineMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const updateNow = (): void => {
      setNowMs(Date.now());
      if (Date.now() >= deadlineMs) {
        clearInterval(timer);
      }
    };
    const timer = setInterval(updateNow, 1000);
    updateNow();
    return () => {
      clearInterval(timer);
    };
  }, [deadlineMs]);

  return Math.max(0, Math.ceil((deadlineMs - nowMs) / 1000));
}
