/** The number of code points kept before the first match of a long text. */
const LEADING_CONTEXT_LENGTH = 24;

interface ExcerptSegment {
  text: string;
  isMatch: boolean;
}

/** Removes case and Latin accents. Other marks, such as those of voiced kana, are kept. */
function foldCharacter(character: string): string {
  return character
    .normalize('NFD')
    .replace(/^([a-z])[\u0300-\u036f]+$/i, '$1')
    .normalize('NFC')
    .toLowerCase();
}

/** Returns, for each of `characters`, whether it belongs to an occurrence of a word of `query`. */
function findMatchFlags(characters: string[], query: string): boolean[] {
  const folded = characters.map(foldCharacter);
  const flags = characters.map(() => false);
  for (const word of query.split(/\s+/)) {
    const foldedWord = Array.from(word, foldCharacter);
    folded.forEach((_character, start) => {
      if (foldedWord.every((character, offset) => folded[start + offset] === character)) {
        flags.fill(true, start, start + foldedWord.length);
      }
    });
  }
  return flags;
}

/** Splits `text` at the words of `query`, starting shortly before the first match. */
export function buildExcerpt(text: string, query: string): ExcerptSegment[] {
  const characters = Array.from(text);
  const flags = findMatchFlags(characters, query);
  const firstMatchIndex = flags.indexOf(true);
  const startIndex =
    firstMatchIndex > 2 * LEADING_CONTEXT_LENGTH ? firstMatchIndex - LEADING_CONTEXT_LENGTH : 0;

  const segments: ExcerptSegment[] = startIndex > 0 ? [{ text: '…', isMatch: false }] : [];
  characters.slice(startIndex).forEach((character, offset) => {
    const isMatch = flags[startIndex + offset] === true;
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) {
      lastSegment.text += character;
    } else {
      segments.push({ text: character, isMatch });
    }
  });
  return segments;
}
