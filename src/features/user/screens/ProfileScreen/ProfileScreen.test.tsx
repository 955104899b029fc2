import { screen, waitFor } from '@testing-library/react-native';
import { buildActivity, confirmDialog, launchProfileTab } from '@test/accounts';
import { buildCredentials, currentUser } from '@test/factories';
import { pressButton } from '@test/launchApp';

async function confirmSignOut() {
  await pressButton('Sign out');
  await confirmDialog('Sign out?', 'Sign out');
  await screen.findByText('Never queue alone again');
}

test('applies a saved language', async () => {
  await launchProfileTab();

  await pressButton(/Language/);
  await pressButton('Español', 'radio');

  expect(await screen.findByText('Cerrar sesión')).toBeOnTheScreen();
});

test('deletes the stored data of the account on sign-out', async () => {
  const { device } = await launchProfileTab();
  await waitFor(() => expect(device.storage.values.size).toBeGreaterThan(0));

  await confirmSignOut();

  await waitFor(() => expect(device.storage.values.size).toBe(0));
});

test('revokes the session on sign-out', async () => {
  const { backend } = await launchProfileTab();

  await confirmSignOut();

  await waitFor(() =>
    expect(backend.listRequests('POST /auth/sign-out')).toMatchObject([
      { body: { refreshToken: 'refresh-1' } },
    ]),
  );
});

test('saves the chosen presence', async () => {
  await launchProfileTab();

  await pressButton('Show me as: Online');
  await pressButton('Invisible', 'radio');

  expect(await screen.findByRole('button', { name: 'Show me as: Invisible' })).toBeOnTheScreen();
});

test('restricts DMs to friends', async () => {
  await launchProfileTab();

  await pressButton(/DMs from/);
  await pressButton('Friends only', 'radio');

  expect(await screen.findByRole('button', { name: /Friends only/ })).toBeOnTheScreen();
});

test('does not count the avatar as a cosmetic', async () => {
  const appearance = { frame: 'orbit', avatarUrl: '/avatars/1' };

  await launchProfileTab({ 'GET /me': buildCredentials({ appearance }).account });

  expect(await screen.findByText('1 equipped')).toBeOnTheScreen();
});

test('shows how long the current game has run', async () => {
  const app = await launchProfileTab();
  const startedAt = new Date(Date.now() - 125.5 * 60_000).toISOString();

  app.emit('activity:update', {
    userId: currentUser.id,
    activities: [buildActivity({ startedAt })],
  });

  expect(await screen.findByText('2 h 5 min')).toBeOnTheScreen();
});

test('shows a bio that was changed on another device', async () => {
  const app = await launchProfileTab();
  app.backend.setRoute('GET /me', buildCredentials({ bio: 'Support main' }).account);

  app.emit('profile:update', { userId: currentUser.id });

  expect(await screen.findByText('Support main')).toBeOnTheScreen();
});
