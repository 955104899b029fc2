import { limits } from '@shared/api/limits';
import { countCodePoints } from '@shared/utils/text';

export function normalizeContent(input: string): string {
  return input.replace(/\r\n/g, '\n').trim();
}

/** Returns how many more code points fit. It is negative when `content` is too long. */
export function getRemainingLength(content: string): number {
  return limits.messageLength - countCodePoints(content);
}

/** Returns the index in `text` at which the edit that produced it from `previousText` ended. */
export function findEditEndIndex(previousText: string, text: string): number {
  const maxSuffixLength = Math.min(previousText.length, text.length);
  let suffixLength = 0;
  while (
    suffixLength < maxSuffixLength &&
    text.at(-1 - suffixLength) === previousText.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  return text.length - suffixLength;
}
