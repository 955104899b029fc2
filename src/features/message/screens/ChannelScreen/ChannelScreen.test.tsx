import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildChannel, buildMessage, buildServer, currentUser, otherUser } from '@test/factories';
import { enterText, prepareSignedInApp, pressButton } from '@test/launchApp';
import { buildFailure } from '@test/StubBackend';

const HISTORY_ROUTE = 'GET /channels/channel-1/messages';
const ownMessage = buildMessage(1, { author: currentUser, content: 'mine' });

async function openChannel(history: unknown, channelOverrides = {}) {
  const channels = [buildChannel({ id: 'channel-1', ...channelOverrides })];
  const app = await prepareSignedInApp([buildServer({ channels })]);
  app.backend.setRoute(HISTORY_ROUTE, Array.isArray(history) ? { items: history } : history);
  app.backend.sockets.acknowledge = (_name, request: object) => ({
    data: buildMessage(100, { author: currentUser, ...request }),
  });
  app.launch();
  await app.waitUntilSynchronized();
  await pressButton('general, text channel');
  return app;
}

async function sendMessage(content: string) {
  await enterText('Message #general', content);
  await pressButton('Send');
}

async function openActions(content: string) {
  const message = await screen.findByText(content);
  await act(async () => fireEvent(message, 'longPress'));
  await screen.findByRole('button', { name: 'Copy text' });
}

test('shows the empty state of a new channel', async () => {
  await openChannel([]);

  expect(await screen.findByText(/No messages yet/)).toBeOnTheScreen();
});

test('loads the history on Retry after a failure', async () => {
  const { backend } = await openChannel(buildFailure(503, 'unavailable'));
  await screen.findByText('Couldn’t load');

  backend.setRoute(HISTORY_ROUTE, { items: [buildMessage(1)] });
  await pressButton('Retry');

  expect(await screen.findByText('message 1')).toBeOnTheScreen();
});

test('sends trimmed text', async () => {
  const { backend } = await openChannel([]);

  await sendMessage('  gg\r\nwp \n');

  await waitFor(() =>
    expect(backend.sockets.receivedEvents).toContainEqual({
      name: 'message:send',
      payload: expect.objectContaining({ channelId: 'channel-1', content: 'gg\nwp' }),
    }),
  );
});

test('renders only the new row for an incoming message', async () => {
  // Authors alternate, so each row draws an avatar whenever it renders.
  const history = [4, 3, 2, 1].map(sequence =>
    buildMessage(sequence, { author: sequence % 2 ? otherUser : currentUser }),
  );
  const app = await openChannel(history);
  await screen.findByText('message 4');
  const countAvatarRenders = () =>
    app.device.LinearGradient.mock.calls.filter(([props]) => props.angle === 135).length;
  const previousCount = countAvatarRenders();

  app.emit('message:new', buildMessage(5));
  await screen.findByText('message 5');

  expect(countAvatarRenders() - previousCount).toBe(1);
});

test('makes only read state requests for an incoming message', async () => {
  const app = await openChannel([buildMessage(1)]);
  await screen.findByText('message 1');
  const listOtherRequests = () =>
    app.backend.requests.filter(({ route }) => !route.endsWith('/read-state'));
  const previousCount = listOtherRequests().length;

  app.emit('message:new', buildMessage(2));
  await screen.findByText('message 2');

  expect(listOtherRequests()).toHaveLength(previousCount);
});

test('shows why a send was rejected', async () => {
  const { backend } = await openChannel([]);
  backend.sockets.acknowledge = () => ({ error: { code: 'forbidden', message: '' } });

  await sendMessage('gg');

  expect(await screen.findByText('You don’t have permission to do that.')).toBeOnTheScreen();
});

test('accepts 4,000 emoji', async () => {
  await openChannel([]);

  await enterText('Message #general', '😀'.repeat(4000));

  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
});

test('refuses 4,001 code points and names the limit', async () => {
  await openChannel([]);

  await enterText('Message #general', 'a'.repeat(4001));

  expect(screen.getByText('1 character over the limit of 4,000.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('keeps the draft when the channel is opened again', async () => {
  await openChannel([]);
  await enterText('Message #general', 'half a thought');

  await pressButton('Back');
  await pressButton('general, text channel');

  expect(await screen.findByDisplayValue('half a thought')).toBeOnTheScreen();
});

test('replaces the composer in a read-only channel', async () => {
  await openChannel([], { permissions: ['viewChannel'] });

  expect(await screen.findByText('You can’t send messages in this channel.')).toBeOnTheScreen();
});

test('shows who is typing', async () => {
  const app = await openChannel([]);

  app.emit('typing', { channelId: 'channel-1', user: otherUser });

  expect(await screen.findByText('toastie is typing')).toBeOnTheScreen();
});

test('offers neither Edit nor Delete for the message of another member', async () => {
  await openChannel([buildMessage(1)]);

  await openActions('message 1');

  expect(screen.queryByRole('button', { name: /Edit message|Delete message/ })).toBeNull();
});

test('offers a moderator Delete for the message of another member', async () => {
  await openChannel([buildMessage(1)], { permissions: ['viewChannel', 'manageMessages'] });

  await openActions('message 1');

  expect(screen.getByRole('button', { name: 'Delete message' })).toBeOnTheScreen();
});

test('asks before leaving an unsaved edit', async () => {
  await openChannel([ownMessage]);
  await openActions('mine');
  await pressButton('Edit message');
  await enterText('Edit message', 'fixed');

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});

test('delivers an edit that was made offline', async () => {
  const route = 'PATCH /channels/channel-1/messages/message-1';
  const app = await openChannel([ownMessage]);
  app.backend.setRoute(route, { ...ownMessage, content: 'fixed', revision: 1 });
  await openActions('mine');
  app.setOnline(false);

  await pressButton('Edit message');
  await enterText('Edit message', 'fixed');
  await pressButton('Save');
  app.setOnline(true);

  await waitFor(() =>
    expect(app.backend.listRequests(route)).toMatchObject([{ body: { content: 'fixed' } }]),
  );
});

test('announces a message of another member to screen readers', async () => {
  const app = await openChannel([buildMessage(1)]);
  await screen.findByText('message 1');

  app.emit('message:new', buildMessage(2, { content: '**gg** ||twist||' }));

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'toastie: gg [spoiler]',
    ),
  );
});
