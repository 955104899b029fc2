import fc from 'fast-check';
import { buildMessage, currentUser } from '@test/factories';
import { buildMessageRows } from './messageRows';
import { selectViewportRows } from './viewportRows';

const VIEWPORT = { textWidth: 300, height: 700, hasBubbles: false };
const ONE_LINE_ROW_HEIGHT = 25;

function buildRows(contents: string[]) {
  const messages = contents.map((content, index) => buildMessage(index + 1, { content }));
  return buildMessageRows(messages.reverse(), [], currentUser);
}

function countSelectedRows(content: string, viewport = VIEWPORT) {
  return selectViewportRows(buildRows(Array(50).fill(content)), viewport).length;
}

const anyRows = fc
  .array(fc.string({ minLength: 1, maxLength: 300 }), { size: 'large' })
  .map(buildRows);

test('selects the newest rows in their order', () => {
  fc.assert(
    fc.property(anyRows, rows => {
      const selected = selectViewportRows(rows, VIEWPORT);

      expect(selected).toEqual(rows.slice(rows.length - selected.length));
    }),
    { numRuns: 50 },
  );
});

test('selects no more rows than fit with one line each', () => {
  fc.assert(
    fc.property(anyRows, rows => {
      expect(selectViewportRows(rows, VIEWPORT).length).toBeLessThanOrEqual(
        VIEWPORT.height / ONE_LINE_ROW_HEIGHT,
      );
    }),
    { numRuns: 50 },
  );
});

test('fills the viewport with one-line rows', () => {
  expect(countSelectedRows('gg')).toBe(VIEWPORT.height / ONE_LINE_ROW_HEIGHT);
});

test('selects all rows of a short history', () => {
  expect(selectViewportRows(buildRows(['a', 'b']), VIEWPORT)).toHaveLength(2);
});

test('selects one row when it is taller than the viewport', () => {
  expect(countSelectedRows('a'.repeat(2000))).toBe(1);
});

test('selects fewer bubbles than plain rows', () => {
  const bubbleCount = countSelectedRows('gg', { ...VIEWPORT, hasBubbles: true });

  expect(bubbleCount).toBeLessThan(countSelectedRows('gg'));
});

test('does not count the id of a mention as text', () => {
  const content = '<@00000000-0000-4000-8000-000000000001> ready?';

  expect(countSelectedRows(content)).toBe(countSelectedRows('gg'));
});
