import { screen, waitFor } from '@testing-library/react-native';
import { buildChannel, buildServer, otherUser } from '@test/factories';
import { prepareSignedInApp, pressButton } from '@test/launchApp';
import { buildFailure, CONNECTION_RESET } from '@test/StubBackend';

test('shows the channels of the selected server', async () => {
  const second = buildServer({ name: 'Clutch Club', channels: [buildChannel({ name: 'clips' })] });
  (await prepareSignedInApp([buildServer(), second])).launch();

  await pressButton('Clutch Club', 'radio');

  expect(await screen.findByText('clips')).toBeOnTheScreen();
});

test('hides the channels of a collapsed category', async () => {
  const categories = [{ id: 'category-1', name: 'Chat' }];
  const channels = [buildChannel({ categoryId: 'category-1' })];
  (await prepareSignedInApp([buildServer({ categories, channels })])).launch();
  await screen.findByText('general');

  await pressButton('Chat');

  expect(screen.queryByText('general')).toBeNull();
});

test('counts a member who joins', async () => {
  const server = buildServer();
  const app = await prepareSignedInApp([server]);
  app.launch();
  await app.waitUntilSynchronized();

  app.emit('member:join', { serverId: server.id, user: otherUser, memberCount: 1380 });

  expect(await screen.findByText('1,380 members')).toBeOnTheScreen();
});

test('shows the stored server after a restart without a network', async () => {
  const server = buildServer();
  const app = await prepareSignedInApp([server]);
  app.launch();
  await waitFor(() => expect([...app.device.storage.values.values()].join()).toContain('general'));
  screen.unmount();

  app.backend.setRoute('GET /servers', CONNECTION_RESET);
  app.backend.setRoute(`GET /servers/${server.id}`, CONNECTION_RESET);
  app.device.network.setOnline(false);
  app.launch();

  expect(await screen.findByText('general')).toBeOnTheScreen();
  expect(screen.getByText('You’re offline.')).toBeOnTheScreen();
});

test('returns to sign-in when the session was revoked', async () => {
  const app = await prepareSignedInApp();
  app.backend.setRoute('GET /servers', buildFailure(401, 'unauthorized'));
  app.backend.setRoute('POST /auth/refresh', buildFailure(401, 'unauthorized'));

  app.launch();

  expect(await screen.findByText('Never queue alone again')).toBeOnTheScreen();
});
