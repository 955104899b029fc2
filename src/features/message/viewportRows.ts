import { TOKEN_PATTERN } from './mentions';
import type { MessageRowModel } from './messageRows';

// Each value is at the low end of its range, because a row too many is better than a gap.
const LINE_HEIGHT = 21;
const CHARACTER_WIDTH = 7;
const ROW_PADDING = 4;
const BUBBLE_PADDING = 20;
/** The author or the time of a group of rows, and the gap before it. */
const GROUP_HEIGHT = 28;
const ATTACHMENT_HEIGHT = 56;

interface Viewport {
  /** The width of a line of message text. */
  textWidth: number;
  height: number;
  hasBubbles: boolean;
}

/** Returns the newest of `rows` that fill `viewport`, by an estimate of their heights. */
export function selectViewportRows(
  rows: readonly MessageRowModel[],
  viewport: Viewport,
): MessageRowModel[] {
  let startIndex = rows.length;
  let filledHeight = 0;
  for (const row of [...rows].reverse()) {
    if (filledHeight >= viewport.height) {
      break;
    }
    startIndex -= 1;
    filledHeight += estimateRowHeight(row, viewport);
  }
  return rows.slice(startIndex);
}

function estimateRowHeight(row: MessageRowModel, { textWidth, hasBubbles }: Viewport): number {
  const lineCount = row.content
    .replace(TOKEN_PATTERN, '@')
    .split('\n')
    .reduce((count, line) => count + Math.ceil((line.length * CHARACTER_WIDTH) / textWidth), 0);
  return (
    ROW_PADDING +
    (hasBubbles ? BUBBLE_PADDING : 0) +
    (row.isGroupStart ? GROUP_HEIGHT : 0) +
    lineCount * LINE_HEIGHT +
    (row.attachments?.length ? ATTACHMENT_HEIGHT : 0)
  );
}
