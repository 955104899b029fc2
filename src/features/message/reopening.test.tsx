import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { buildChannel, buildMessage, buildRole, buildServer, otherUser } from '@test/factories';
import { enterText, prepareSignedInApp, pressButton } from '@test/launchApp';

const HIDDEN = { includeHiddenElements: true };
const role = buildRole();
const server = buildServer({ channels: [buildChannel({ id: 'channel-1' })] });
const roleMention = buildMessage(1, { mentions: { users: [], roles: [role], isEveryone: false } });

async function openChannel(items: object[], routes: Record<string, object> = {}) {
  const app = await prepareSignedInApp([server]);
  app.backend.setRoute('GET /channels/channel-1/messages', { items });
  Object.entries(routes).forEach(([route, body]) => app.backend.setRoute(route, body));
  app.launch();
  await app.waitUntilSynchronized();
  await pressButton('general, text channel');
  return app;
}

/** Calls `checkFirstFrame` before any timer, frame or response, and then waits for the list. */
async function reopenChannel(checkFirstFrame = (_queries: ReturnType<typeof within>) => {}) {
  await pressButton('Back');
  fireEvent.press(screen.getByRole('button', { name: 'general, text channel' }));
  checkFirstFrame(within(screen.getByTestId('static-conversation', HIDDEN)));
  await waitFor(() => expect(screen.queryByTestId('static-conversation', HIDDEN)).toBeNull());
}

test('draws the newest cached message in the first frame', async () => {
  await openChannel([buildMessage(2), buildMessage(1)]);
  await screen.findByText('message 2');

  await reopenChannel(firstFrame => {
    expect(firstFrame.getByText('message 2', HIDDEN)).toBeOnTheScreen();
  });
});

test('replaces the static rows with the list', async () => {
  await openChannel([buildMessage(1)]);
  await screen.findByText('message 1');

  await reopenChannel();

  expect(screen.getByText('message 1')).toBeOnTheScreen();
});

test('draws a queued message in the first frame', async () => {
  const app = await openChannel([buildMessage(1)]);
  await screen.findByText('message 1');
  app.setOnline(false);
  await enterText('Message #general', 'on my way');
  await pressButton('Send');

  await reopenChannel(firstFrame => {
    expect(firstFrame.getByText('on my way', HIDDEN)).toBeOnTheScreen();
  });
});

test('hides the message of a blocked user in the first frame', async () => {
  const relationships = { items: [{ type: 'blocked', user: otherUser }] };
  await openChannel([buildMessage(1)], { 'GET /relationships': relationships });
  await screen.findByText('Blocked message');

  await reopenChannel(firstFrame => {
    expect(firstFrame.getByText('Blocked message', HIDDEN)).toBeOnTheScreen();
    expect(firstFrame.queryByText('message 1', HIDDEN)).toBeNull();
  });
});

test('highlights a mention of an own role in the first frame', async () => {
  const routes = { [`GET /servers/${server.id}`]: { ...server, ownRoleIds: [role.id] } };
  await openChannel([roleMention], routes);
  await screen.findByTestId('mention-highlight');

  await reopenChannel(firstFrame => {
    expect(firstFrame.getByTestId('mention-highlight', HIDDEN)).toBeOnTheScreen();
  });
});

test('highlights a mention of a role that was granted while the channel was closed', async () => {
  const app = await openChannel([roleMention]);
  await screen.findByText('message 1');
  await pressButton('Back');
  app.backend.setRoute(`GET /servers/${server.id}`, { ...server, ownRoleIds: [role.id] });

  app.emit('server:update', { serverId: server.id });
  await pressButton('general, text channel');

  expect(await screen.findByTestId('mention-highlight')).toBeOnTheScreen();
});
