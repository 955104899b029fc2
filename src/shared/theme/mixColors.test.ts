import fc from 'fast-check';
import { mixColors } from './mixColors';

const hexColor = fc.nat(0xffffff).map(value => `#${value.toString(16).padStart(6, '0')}`);

test('the ends of a gradient are its two colours', () => {
  fc.assert(
    fc.property(hexColor, hexColor, (start, end) => {
      expect([mixColors(start, end, 0), mixColors(start, end, 1)]).toEqual([start, end]);
    }),
  );
});

test('each channel is interpolated separately', () => {
  expect(mixColors('#00FF80', '#FF0080', 0.2)).toBe('#33cc80');
});
