import fc from 'fast-check';
import { getChatContrast, getNameColor } from './nameColor';

test('every role colour gives a legible name', () => {
  fc.assert(
    fc.property(fc.nat(0xffffff), value => {
      const roleColor = `#${value.toString(16).padStart(6, '0')}`;
      expect(getChatContrast(getNameColor({ id: 'user' }, roleColor))).toBeGreaterThanOrEqual(4.5);
    }),
  );
});

test('a legible role colour is unchanged', () => {
  expect(getNameColor({ id: 'user' }, '#FF9A3D')).toBe('#FF9A3D');
});
