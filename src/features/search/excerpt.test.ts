import fc from 'fast-check';
import { buildExcerpt } from './excerpt';

function listMatches(text: string, query: string) {
  return buildExcerpt(text, query).flatMap(segment => (segment.isMatch ? segment.text : []));
}

test.each([
  ['ignores case and Latin accents', 'Nos vemos en el CAFÉ', 'cafe', ['CAFÉ']],
  ['marks each word of the query', 'ranked at nine', 'nine rank', ['rank', 'nine']],
  ['finds Japanese inside a sentence', '今夜ランクに行こう', 'ランク', ['ランク']],
  ['distinguishes voiced kana', 'かがみ', 'か', ['か']],
  ['gives no character a special meaning', 'a.b axb', 'a.b', ['a.b']],
])('%s', (_name, text, query, expected) => {
  expect(listMatches(text, query)).toEqual(expected);
});

test('a long text starts shortly before its first match', () => {
  const [leading] = buildExcerpt(`${'x'.repeat(500)}ace`, 'ace');

  expect(leading?.text).toBe(`…${'x'.repeat(24)}`);
});

test('the segments of a short text join to that text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 40 }), fc.string(), (text, query) => {
      const segments = buildExcerpt(text, query);

      expect(segments.map(segment => segment.text).join('')).toBe(text);
    }),
  );
});
