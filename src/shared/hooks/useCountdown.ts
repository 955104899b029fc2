import { useEffect, useState } from 'react';

/** Returns the whole seconds until the epoch time `deadlineMs`, and 0 after it. */
export function useCountdown(deadlineMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  const isExpired = nowMs >= deadlineMs;

  useEffect(() => {
    if (isExpired) {
      return undefined;
    }
    const updateNow = (): void => setNowMs(Date.now());
    const timer = setInterval(updateNow, 1000);
    updateNow();
    return () => clearInterval(timer);
  }, [deadlineMs, isExpired]);

  return isExpired ? 0 : Math.ceil((deadlineMs - nowMs) / 1000);
}
