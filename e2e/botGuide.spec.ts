import { readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import {
  connectUser,
  EXAMPLE_PATH,
  interact,
  startExampleBot,
  waitForSocketEvent,
} from './support/codeBots';
import { createCommunity } from './support/createCommunity';

test('the bot guide prints the example file', () => {
  expect(readFileSync('docs/bots.md', 'utf8')).toContain(readFileSync(EXAMPLE_PATH, 'utf8'));
});

test('the example answers its command, updates its card and replies privately', async () => {
  const { owner, member, server, channelId } = await createCommunity();
  const { botId, stop } = await startExampleBot(owner, server.id);
  const socket = await connectUser(member);
  const [sent, edited, reply] = ['message:new', 'message:edit', 'private-reply:new'].map(name =>
    waitForSocketEvent(socket, name),
  );

  try {
    await interact(member, channelId, { type: 'command', botId, command: 'scrim' });
    const messageId = (await sent).id;
    await interact(member, channelId, { type: 'button', messageId, componentId: 'join' });

    expect(await edited).toMatchObject({ components: { card: { fields: [{ value: '1 / 10' }] } } });
    expect(await reply).toMatchObject({ author: { id: botId }, content: "You're on the list!" });
  } finally {
    socket.close();
    stop();
  }
});
