import fc from 'fast-check';
import { createI18n } from '@core/i18n/createI18n';
import { parseMarkup } from './markup';
import { formatMessagePreview } from './messagePreview';

const { t } = createI18n(['en']);
const USER_ID = '00000000-0000-4000-8000-000000000001';

test('parses bold, italic and code', () => {
  expect(parseMarkup('**a***b*`c`')).toMatchObject([
    { text: 'a', isBold: true, isItalic: false },
    { text: 'b', isBold: false, isItalic: true },
    { text: 'c', type: 'code' },
  ]);
});

test('links only http and https URLs', () => {
  const spans = parseMarkup('https://a.example/x_y_z ftp://b.example [c](javascript:alert(1))');

  expect(spans.flatMap(({ url }) => url ?? [])).toEqual(['https://a.example/x_y_z']);
});

test('ends a link at a spoiler delimiter', () => {
  expect(parseMarkup('||https://a.example/end||')).toMatchObject([
    { url: 'https://a.example/end', isSpoiler: true },
  ]);
});

test('keeps mentions and spoilers literal in code', () => {
  const text = `<@${USER_ID}> ||a||`;

  expect(parseMarkup(`\`${text}\``)).toMatchObject([{ type: 'code', text, isSpoiler: false }]);
});

test('keeps an unpaired spoiler delimiter', () => {
  expect(formatMessagePreview(t, { content: 'a || b' })).toBe('a || b');
});

test('previews a mention by name', () => {
  const mentions = {
    users: [{ user: { id: USER_ID, username: 'nyx' } }],
    roles: [],
    isEveryone: false,
  };

  expect(formatMessagePreview(t, { content: `hi\n<@${USER_ID}>`, mentions })).toBe('hi @nyx');
});

test('never previews the text of a spoiler', () => {
  const fragments = fc
    .array(
      fc.constantFrom('a', ' ', '*', '**', '_', '\n', '\n\n', '\\', '<', '>', 'https://a.example/'),
    )
    .map(parts => parts.join(''));
  fc.assert(
    fc.property(fragments, fragments, fragments, (before, inside, after) => {
      const content = `${before}||${inside}SECRET||${after}`;

      expect(formatMessagePreview(t, { content })).not.toContain('SECRET');
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('parses a line alike with and without markup after it', () => {
  const joinText = (content: string) =>
    parseMarkup(content)
      .map(({ text }) => text)
      .join('');
  const lines = fc.string({ unit: 'grapheme-ascii' }).map(text => `a${text}a`);
  fc.assert(
    fc.property(lines, line => {
      expect(joinText(`${line}\n\n**b**`)).toBe(`${joinText(line)}\n\nb`);
    }),
  );
});
