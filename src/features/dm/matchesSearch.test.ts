import fc from 'fast-check';
import { matchesSearch } from './matchesSearch';

const usernames = fc.stringMatching(/^[a-z0-9_.]{2,32}$/);

test('a name matches itself as people paste it', () => {
  fc.assert(
    fc.property(usernames, name => {
      expect(matchesSearch(name, ` @${name.toUpperCase()}\n`)).toBe(true);
    }),
  );
});

test('a name matches each of its substrings', () => {
  fc.assert(
    fc.property(usernames, fc.nat(32), fc.nat(32), (name, start, end) => {
      expect(matchesSearch(name, name.slice(start, end))).toBe(true);
    }),
  );
});

test('a name does not match a longer search', () => {
  fc.assert(
    fc.property(usernames, name => {
      expect(matchesSearch(name, `${name}x`)).toBe(false);
    }),
  );
});
