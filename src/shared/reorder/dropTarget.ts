export interface RowLayout {
  y: number;
  height: number;
}

const EDGE_SIZE = 72;
const MAX_SCROLL_STEP = 36;

/** Returns the number of rows whose centre is above `y`: the index that a drop inserts before. */
export function findGapIndex(rows: readonly RowLayout[], y: number): number {
  return rows.filter(row => row.y + row.height / 2 < y).length;
}

/** Returns the scroll distance of one frame. It grows as `y` nears an edge of the viewport. */
export function getScrollStep(y: number, viewportHeight: number): number {
  const depth = Math.min(0, y - EDGE_SIZE) + Math.max(0, y - (viewportHeight - EDGE_SIZE));
  const fraction = Math.max(-1, Math.min(1, depth / EDGE_SIZE));
  return fraction * Math.abs(fraction) * MAX_SCROLL_STEP;
}

/** Moves `items[index]` into the gap before `items[gapIndex]`. */
export function moveToGap<Item>(items: readonly Item[], index: number, gapIndex: number): Item[] {
  return items
    .toSpliced(index, 1)
    .toSpliced(gapIndex > index ? gapIndex - 1 : gapIndex, 0, ...items.slice(index, index + 1));
}
