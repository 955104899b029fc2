import type { Point, Rect, SlotLayout } from './layout';
import type { Slot } from './tree';

function measureDistance({ x, y }: Point, rect: Rect): number {
  return Math.hypot(
    Math.max(rect.x - x, 0, x - rect.x - rect.width),
    Math.max(rect.y - y, 0, y - rect.y - rect.height),
  );
}

export function findNearestSlot(candidates: readonly SlotLayout[], point: Point): Slot | undefined {
  const distances = candidates.map(({ rect }) => measureDistance(point, rect));
  return candidates[distances.indexOf(Math.min(...distances))]?.slot;
}
