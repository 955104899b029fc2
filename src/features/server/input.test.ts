import { extractInviteCode } from './input';

test.each([
  'AB3DK9XQ',
  ' AB3DK9XQ\n',
  '\u200BAB3DK9XQ',
  'https://chat.example.com/invite/AB3DK9XQ',
  'chat.example.com/invite/AB3DK9XQ/',
  'https://chat.example.com/invite/AB3DK9XQ?utm_source=share#top',
  'fivestack://invite/AB3DK9XQ',
  'Join Squad on Fivestack: <https://chat.example.com/invite/AB3DK9XQ>.',
])('finds the code in %j', input => {
  expect(extractInviteCode(input)).toBe('AB3DK9XQ');
});

test.each(['', 'join my server', 'https://example.com/', 'https://discord.com/invite/AB3DK9XQ'])(
  'finds no code in %j',
  input => {
    expect(extractInviteCode(input)).toBeUndefined();
  },
);
