import { act, screen, waitFor } from '@testing-library/react-native';
import { buildReadState } from '@test/buildReadState';
import { buildChannel, buildMessage, buildServer } from '@test/factories';
import { prepareSignedInApp, pressButton } from '@test/launchApp';
import { CONNECTION_RESET } from '@test/StubBackend';

async function launchWithUnreadChannel() {
  const channel = buildChannel();
  const server = buildServer({ channels: [channel] });
  const ids = { serverId: server.id, channelId: channel.id };
  const state = buildReadState({ ...ids, lastSequence: 1, mentionCount: 1 });
  const app = await prepareSignedInApp([server]);
  app.backend.setRoute('GET /me/read-states', { channels: [state], servers: [] });
  app.backend.setRoute(`GET /channels/${channel.id}/messages`, {
    items: [buildMessage(1, { channelId: channel.id })],
  });
  app.launch();
  await app.waitUntilSynchronized();
  await waitFor(() => expect(getChannelRow()).toHaveAccessibleName(/, 1 mention$/));
  return { ...app, ids };
}

function getChannelRow() {
  return screen.getByRole('button', { name: /^general, text channel/ });
}

test('a tap on a message notification opens its channel', async () => {
  const { device, ids } = await launchWithUnreadChannel();
  const data = { type: 'message', messageId: 'message-1', ...ids };

  await act(async () => device.notifier.openMessage({ id: '1', title: 'a', body: 'b', data }));

  expect(await screen.findByText('message 1')).toBeOnTheScreen();
});

test('a level that cannot be saved shows an error', async () => {
  const { backend, ids } = await launchWithUnreadChannel();
  backend.setRoute(`PUT /servers/${ids.serverId}/notification-level`, CONNECTION_RESET);

  await pressButton('Server notifications');
  await pressButton('Nothing', 'radio');

  expect(await screen.findByText('Check your connection and try again.')).toBeOnTheScreen();
});
