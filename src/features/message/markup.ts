import MarkdownIt from 'markdown-it';

/** A run of text with one style. */
export interface Span {
  /** The text of a mention is its token, such as `<@USER_ID>`. */
  type: 'text' | 'code' | 'mention';
  text: string;
  url?: string;
  isBold?: boolean;
  isItalic?: boolean;
  isSpoiler?: boolean;
}

const SPOILER_DELIMITER = '||';
/** Replaces the delimiter during parsing, because an angle bracket ends a URL and `|` does not. */
const SPOILER_MARKER = '<||>';
const EXTENSION_PATTERN = /(<\|\|>|<@&?[0-9a-f-]{36}>|\B@everyone\b)/;
/** Matches each character that can start markup, and the whitespace that the parser changes. */
const MARKUP_PATTERN = /[*_`~\\|@:\n\r]|^\s|\s$|^$/;

const parser = new MarkdownIt('zero', { linkify: true }).enable([
  'backticks',
  'emphasis',
  'escape',
  'fence',
  'linkify',
]);
parser.linkify.set({ fuzzyLink: false, fuzzyEmail: false });
parser.validateLink = url => /^https?:\/\//i.test(url);
// A link shows its URL without decoding, so that a lookalike host stays recognizable.
parser.normalizeLinkText = url => url;

type Token = ReturnType<typeof parser.parse>[number];

/** Parses bold, italic, code, links, spoilers and mentions. Other Markdown stays literal. */
export function parseMarkup(content: string): Span[] {
  if (!MARKUP_PATTERN.test(content)) {
    return [{ type: 'text', text: content }];
  }
  const blocks = parser
    .parse(content.replaceAll(SPOILER_DELIMITER, SPOILER_MARKER), {})
    .filter(({ type }) => type === 'inline' || type === 'fence');
  const spans = blocks.flatMap((block, index): Span[] => {
    const blockSpans =
      block.type === 'fence'
        ? [buildCodeSpan(block.content.trimEnd() || block.info)]
        : convertInlineTokens(block.children ?? []);
    const previous = blocks[index - 1];
    if (!previous) {
      return blockSpans;
    }
    const isAdjacent = previous.map?.[1] === block.map?.[0];
    return [{ type: 'text', text: isAdjacent ? '\n' : '\n\n' }, ...blockSpans];
  });
  return applySpoilers(spans);
}

function buildCodeSpan(text: string): Span {
  return { type: 'code', text: text.replaceAll(SPOILER_MARKER, SPOILER_DELIMITER) };
}

function convertInlineTokens(tokens: readonly Token[]): Span[] {
  const spans: Span[] = [];
  let boldDepth = 0;
  let italicDepth = 0;
  let url: string | undefined;
  for (const token of tokens) {
    const style = { isBold: boldDepth > 0, isItalic: italicDepth > 0 };
    if (token.tag === 'strong') {
      boldDepth += token.nesting;
    } else if (token.tag === 'em') {
      italicDepth += token.nesting;
    } else if (token.tag === 'a') {
      url = token.attrGet('href') ?? undefined;
    } else if (token.type === 'code_inline') {
      spans.push(buildCodeSpan(token.content));
    } else if (url !== undefined) {
      spans.push({ ...style, type: 'text', text: token.content, url });
    } else {
      // `split` puts the captured separators at the odd indexes.
      token.content.split(EXTENSION_PATTERN).forEach((text, index) => {
        const isMention = index % 2 === 1 && text !== SPOILER_MARKER;
        spans.push({ ...style, type: isMention ? 'mention' : 'text', text });
      });
    }
  }
  return spans.filter(({ text }) => text !== '');
}

function isSpoilerMarker({ type, text }: Span): boolean {
  return type === 'text' && text === SPOILER_MARKER;
}

function applySpoilers(spans: readonly Span[]): Span[] {
  let remainingMarkerCount = spans.filter(isSpoilerMarker).length;
  let isSpoiler = false;
  return spans.flatMap(span => {
    if (!isSpoilerMarker(span)) {
      return [{ ...span, isSpoiler }];
    }
    remainingMarkerCount -= 1;
    if (!isSpoiler && remainingMarkerCount === 0) {
      return [{ ...span, text: SPOILER_DELIMITER }];
    }
    isSpoiler = !isSpoiler;
    return [];
  });
}
