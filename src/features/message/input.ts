import { limits } from '@shared/api/limits';
import { countCodePoints } from '@shared/utils/text';

export function normalizeContent(input: string): string {
  return input.replace(/\r\n/g, '\n').trim();
}

/** Returns how many more code points fit. It is negative when `content` is too long. */
export function getRemainingLength(content: string): number {
  return limits.messageLength - countCodePoints(content);
}
