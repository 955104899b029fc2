import { botUser } from '@test/botFactories';
import { findCommand, parseCommandInput } from './commands';

test.each(['/scrim 8 PM', '  /Scrim   8 PM ', '／scrim\n8 PM'])('%j is a command', content => {
  expect(parseCommandInput(content)).toEqual({ name: 'scrim', text: '8 PM' });
});

test.each(['', 'scrim', 'try /scrim', '/r/games', '//'])('%j is not a command', content => {
  expect(parseCommandInput(content)).toBeUndefined();
});

test('of two bots with one command, the selected bot wins', () => {
  const commands = ['first', 'second'].map(id => ({
    bot: { ...botUser, id },
    name: 'roll',
    description: '',
  }));
  expect(findCommand(commands, 'roll', 'second')).toBe(commands[1]);
});
