import { screen } from '@testing-library/react-native';
import { buildServer } from '@test/factories';
import { prepareSignedInApp, pressButton } from '@test/launchApp';

const server = buildServer();
const route = `POST /servers/${server.id}/invites`;
const url = 'https://chat.example.com/invite/AB3DK9XQ';

async function openInviteScreen() {
  const app = await prepareSignedInApp([server]);
  app.backend.setRoute(route, { code: 'AB3DK9XQ', url, serverId: server.id, uses: 0 });
  app.launch();
  await pressButton('Invite people');
  return app;
}

test('creates an invite with the chosen limits', async () => {
  const { backend } = await openInviteScreen();

  await pressButton('1 hour', 'radio');
  await pressButton('5', 'radio');
  await pressButton('Create link');
  await screen.findByText(url);

  expect(backend.listRequests(route)[0]?.body).toEqual({ expiresInSeconds: 3600, maxUses: 5 });
});

test('creates an invite that opens the chosen channel', async () => {
  const { backend } = await openInviteScreen();

  await pressButton(/^Opens in/);
  await pressButton('#general', 'radio');
  await pressButton('Create link');
  await screen.findByText(url);

  expect(backend.listRequests(route)[0]?.body).toMatchObject({ channelId: server.channels[0]?.id });
});

test('shares the link', async () => {
  const { device } = await openInviteScreen();

  await pressButton('Create link');
  await pressButton('Share');

  expect(device.shareText).toHaveBeenCalledWith(`Join Night Shift on Fivestack: ${url}`);
});

test('withdraws the link when a limit changes', async () => {
  await openInviteScreen();
  await pressButton('Create link');
  await screen.findByText(url);

  await pressButton('Never', 'radio');

  expect(await screen.findByRole('button', { name: 'Create link' })).toBeOnTheScreen();
});
