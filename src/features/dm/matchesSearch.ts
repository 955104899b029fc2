import { normalizeIdentifier } from '@shared/utils/text';

/** Compares ignoring case, and ignores a leading `@` of `search`. */
export function matchesSearch(name: string, search: string): boolean {
  return normalizeIdentifier(name)
    .toLowerCase()
    .includes(normalizeIdentifier(search).replace(/^@/, '').toLowerCase());
}
