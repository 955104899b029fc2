import { screen, waitFor } from '@testing-library/react-native';
import { buildMember, buildServer, otherUser } from '@test/factories';
import { enterText, pressButton } from '@test/launchApp';
import { buildOwnedServer, launchSettings } from '@test/launchSettings';

const image = {
  uri: 'file:///a.png',
  name: 'a.png',
  type: 'image/png',
  size: 5,
  width: 1,
  height: 1,
  body: Buffer.from('bytes'),
};

test('offers a plain member no administration', async () => {
  await launchSettings(buildServer({ permissions: [] }));
  await screen.findByText('Leave server');

  expect(
    screen.queryByText(/Channels and|Roles|Invites|Tickets|Moderation|Bans|Delete server/),
  ).toBeNull();
});

test('returns to Home after leaving', async () => {
  await launchSettings(buildServer(), { 'POST ~/leave': {} });

  await pressButton('Leave server');
  await pressButton('Leave');

  expect(await screen.findByText('Your squad goes here')).toBeOnTheScreen();
});

test('removes the stored data of a lost server', async () => {
  const server = buildServer();
  const app = await launchSettings(server);
  const readStorage = () => [...app.device.storage.values.values()].join();
  await waitFor(() => expect(readStorage()).toContain('general'));

  app.emit('server:leave', { serverId: server.id });

  await waitFor(() => expect(readStorage()).not.toContain('general'));
});

test('asks before discarding a new name', async () => {
  await launchSettings(buildOwnedServer());
  await pressButton('Name and icon');
  await enterText('Server name', 'Day Shift');

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('uploads the bytes of the chosen icon', async () => {
  const server = buildOwnedServer();
  const app = await launchSettings(server, { 'PUT ~/icon': server });
  app.device.pickImages.mockResolvedValue([image]);
  await pressButton('Name and icon');

  await pressButton('Choose an icon');

  await waitFor(() => expect(app.getLastBody('PUT ~/icon')).toBe('bytes'));
});

test('names the limit for an icon that is too large', async () => {
  const app = await launchSettings(buildOwnedServer());
  app.device.pickImages.mockResolvedValue([{ ...image, size: 11 * 2 ** 20 }]);
  await pressButton('Name and icon');

  await pressButton('Choose an icon');

  expect(await screen.findByText('Choose a picture of up to 10 MB.')).toBeOnTheScreen();
});

test('transfers the server after a confirmation', async () => {
  const server = buildOwnedServer();
  await launchSettings(server, {
    'GET ~/members': { items: [buildMember({ actions: ['transferOwnership'] })] },
    'PUT ~/owner': { ...server, ownerId: otherUser.id },
  });
  await pressButton('Transfer ownership');

  await pressButton(/^toastie/);
  await pressButton('Transfer');

  expect(await screen.findByText('Leave server')).toBeOnTheScreen();
});
