/** Counts Unicode code points, as the backend and PostgreSQL do. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns up to two upper-case letters or digits that represent `name`. */
export function getInitials(name: string): string {
  const words = name.match(/[\p{L}\p{N}]+/gu) ?? [name];
  const characters =
    words.length > 1 ? words.map(word => Array.from(word)[0]) : Array.from(words[0]);
  return characters.slice(0, 2).join('').toUpperCase();
}

/** Selects one of `options`, always the same one for the same `id`. */
export function selectByHash<Option>(id: string, options: readonly [Option, ...Option[]]): Option {
  let hash = 0;
  for (let index = 0; index < id.length; index += 1) {
    hash = (hash * 31 + id.charCodeAt(index)) % 1_000_003;
  }
  return options[hash % options.length] ?? options[0];
}

/** Cleans a pasted identifier: full-width forms become ASCII, and invisible characters are removed. */
export function normalizeIdentifier(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();
}
