import { screen, waitFor } from '@testing-library/react-native';
import { confirmDialog, launchProfileTab } from '@test/accounts';
import { buildCredentials } from '@test/factories';
import { enterText, pressButton } from '@test/launchApp';
import { buildFailure } from '@test/StubBackend';

const picture = {
  uri: 'file:///a.png',
  name: 'a.png',
  type: 'image/png',
  size: 5,
  width: 1,
  height: 1,
  body: Buffer.from('bytes'),
};
const accountWithAvatar = buildCredentials({ appearance: { avatarUrl: '/avatars/1' } }).account;

async function openEditor(routes = {}) {
  const app = await launchProfileTab(routes);
  await pressButton('Edit');
  return app;
}

async function saveField(label: string, text: string) {
  await enterText(label, text);
  await pressButton('Save');
}

test('shows a saved username', async () => {
  await openEditor();

  await saveField('Username', ' @falcon ');

  expect(await screen.findByRole('heading', { name: 'falcon' })).toBeOnTheScreen();
});

test('explains that a username is taken', async () => {
  await openEditor({ 'PATCH /me': buildFailure(409, 'username_taken') });

  await saveField('Username', 'toastie');

  expect(await screen.findByText(/That username is taken/)).toBeOnTheScreen();
});

test('shows a saved status', async () => {
  await openEditor();

  await saveField('Status', 'Ranked at nine');

  expect(await screen.findByText('Ranked at nine')).toBeOnTheScreen();
});

test('accepts a bio of 190 code points', async () => {
  const bio = '🎮'.repeat(190);
  await openEditor();

  await saveField('Bio', bio);

  expect(await screen.findByText(bio)).toBeOnTheScreen();
});

test('refuses a bio of 191 code points', async () => {
  await openEditor();

  await saveField('Bio', 'a'.repeat(191));

  expect(await screen.findByRole('alert', { name: /190/ })).toBeOnTheScreen();
});

test('asks before discarding typed text', async () => {
  await openEditor();
  await enterText('Bio', 'Support main');

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});

test('uploads a picked picture', async () => {
  const { backend, device } = await openEditor();
  backend.setRoute('PUT /me/avatar', accountWithAvatar);
  backend.setRoute('GET /me', accountWithAvatar);
  device.pickImages.mockResolvedValue([picture]);

  await pressButton('Choose a picture');
  await screen.findByText('Remove picture');

  expect(backend.listRequests('PUT /me/avatar')).toMatchObject([{ body: 'bytes' }]);
});

test('refuses a picture above the size limit', async () => {
  const { device } = await openEditor();
  device.pickImages.mockResolvedValue([{ ...picture, size: 11 * 2 ** 20 }]);

  await pressButton('Choose a picture');

  expect(await screen.findByText('Choose a picture of up to 10 MB.')).toBeOnTheScreen();
});

test('removes the picture', async () => {
  const { backend } = await openEditor({ 'GET /me': accountWithAvatar });
  await pressButton('Remove picture');
  backend.setRoute('DELETE /me/avatar', buildCredentials().account);
  backend.setRoute('GET /me', buildCredentials().account);

  await confirmDialog('Remove your picture?', 'Remove');

  await waitFor(() => expect(screen.queryByText('Remove picture')).not.toBeOnTheScreen());
});
