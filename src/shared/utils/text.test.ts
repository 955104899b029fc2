import fc from 'fast-check';
import { countCodePoints, getInitials } from './text';

test('counts each code point once', () => {
  fc.assert(
    fc.property(fc.array(fc.string({ unit: 'binary', minLength: 1, maxLength: 1 })), characters => {
      expect(countCodePoints(characters.join(''))).toBe(characters.length);
    }),
  );
});

test.each([
  ['Night Shift', 'NS'],
  ['kestrel', 'KE'],
  ['nyx.exe', 'NE'],
  ['🔥 Clutch Club 🔥', 'CC'],
  ['🔥🔥🔥', '🔥🔥'],
  ['ночная смена', 'НС'],
])('the initials of %s are %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
