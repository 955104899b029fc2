import { useEffect, useState } from 'react';

/** Covers a batch of new messages, so that they are drawn before the list scrolls to them. */
const DRAW_DISTANCE = 400;
/** Longer than the screen's transition. */
const DELAY_MS = 500;

/** The `drawDistance` of a list that draws only its visible rows while its screen opens. */
export function useDrawDistance(): number {
  const [drawDistance, setDrawDistance] = useState(0);
  useEffect(() => {
    const timer = setTimeout(() => setDrawDistance(DRAW_DISTANCE), DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return drawDistance;
}
