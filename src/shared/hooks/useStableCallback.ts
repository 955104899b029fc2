import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a function of constant identity that calls the `handler` of the latest render. */
export function useStableCallback<Arguments extends unknown[]>(
  handler: (...args: Arguments) => void,
): (...args: Arguments) => void {
  const handlerRef = useRef(handler);
  useLayoutEffect(() => {
    handlerRef.current = handler;
  });
  return useCallback((...args) => handlerRef.current(...args), []);
}
