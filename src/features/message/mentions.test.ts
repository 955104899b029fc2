import fc from 'fast-check';
import { decodeMentions, encodeMentions, findMentionQuery } from './mentions';

const [NYX_ID, NYX_EXE_ID, ROLE_ID] = [1, 2, 3].map(
  digit => `00000000-0000-4000-8000-00000000000${digit}`,
);
const mentions = {
  users: [
    { user: { id: NYX_ID, username: 'nyx' } },
    { user: { id: NYX_EXE_ID, username: 'nyx.exe' } },
  ],
  roles: [{ id: ROLE_ID, name: 'Mods (EU)' }],
  isEveryone: false,
};

test('encodes the longest matching name', () => {
  expect(encodeMentions('@nyx.exe @nyx. @Mods (EU)', mentions)).toBe(
    `<@${NYX_EXE_ID}> <@${NYX_ID}>. <@&${ROLE_ID}>`,
  );
});

test.each(['`@nyx`', 'mail@nyx', '@nyxie', 'https://a.example/@nyx'])(
  'does not encode %s',
  text => {
    expect(encodeMentions(text, mentions)).toBe(text);
  },
);

test('decoding restores the encoded text', () => {
  const fragment = fc.constantFrom('@nyx', '@nyx.exe', '@Mods (EU)', '@', ' ', '.', '`', 'a', '\n');
  fc.assert(
    fc.property(fc.array(fragment), fragments => {
      const text = fragments.join('');

      expect(decodeMentions(encodeMentions(text, mentions), mentions, '@unknown')).toBe(text);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('finds the query before the cursor', () => {
  expect(findMentionQuery('hi @ny there', 6)).toBe('ny');
});

test('finds no query in an email address', () => {
  expect(findMentionQuery('a@ny', 4)).toBeUndefined();
});
