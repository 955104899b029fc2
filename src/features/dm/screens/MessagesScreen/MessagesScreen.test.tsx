import { screen } from '@testing-library/react-native';
import { buildMessage, currentUser, otherUser } from '@test/factories';
import { prepareSignedInApp, pressButton } from '@test/launchApp';

async function openMessages(member = otherUser) {
  const app = await prepareSignedInApp();
  const thread = {
    id: 'channel-1',
    isGroup: false,
    members: [currentUser, member],
    lastMessage: buildMessage(1, { author: member }),
    lastActivityAt: '2027-01-01T12:00:00Z',
  };
  app.backend.setRoute('GET /dms', { items: [thread] });
  app.launch();
  await app.waitUntilSynchronized();
  await pressButton('Messages', 'tab');
  await screen.findByText('message 1');
  return app;
}

test('shows that the other person is typing', async () => {
  const app = await openMessages();

  app.emit('typing', { channelId: 'channel-1', user: otherUser });

  expect(await screen.findByText('typing…')).toBeOnTheScreen();
});

test('names a conversation with an erased account', async () => {
  const erasedUser = { ...otherUser, appearance: { isDeleted: true } };

  await openMessages(erasedUser);

  expect(screen.getByText('Deleted user')).toBeOnTheScreen();
});
