import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { buildCredentials } from '@test/factories';
import { enterText, prepareSignedInApp, pressButton } from '@test/launchApp';
import { buildFailure } from '@test/StubBackend';

async function openProfile(updateResult?: unknown) {
  const app = await prepareSignedInApp();
  app.backend.setRoute('PATCH /me', updateResult);
  app.launch();
  await app.waitUntilSynchronized();
  await pressButton('Profile', 'tab');
  return app;
}

async function saveUsername(username: string) {
  await pressButton(/Username/);
  await enterText('Username', username);
  await pressButton('Save');
}

async function confirmSignOut() {
  await pressButton('Sign out');
  const dialog = within(await screen.findByLabelText('Sign out?'));
  await act(async () => fireEvent.press(dialog.getByRole('button', { name: 'Sign out' })));
  await screen.findByText('Never queue alone again');
}

test('shows a saved username', async () => {
  await openProfile(({ body }) => buildCredentials(body).account);

  await saveUsername(' @falcon ');

  expect(await screen.findByRole('heading', { name: 'falcon' })).toBeOnTheScreen();
});

test('explains that a username is taken', async () => {
  await openProfile(buildFailure(409, 'username_taken'));

  await saveUsername('toastie');

  expect(await screen.findByText(/That username is taken/)).toBeOnTheScreen();
});

test('applies a saved language', async () => {
  await openProfile(({ body }) => buildCredentials(body).account);

  await pressButton(/Language/);
  await pressButton('Español', 'radio');

  expect(await screen.findByText('Cerrar sesión')).toBeOnTheScreen();
});

test('deletes the stored data of the account on sign-out', async () => {
  const { device } = await openProfile();
  await waitFor(() => expect(device.storage.values.size).toBeGreaterThan(0));

  await confirmSignOut();

  await waitFor(() => expect(device.storage.values.size).toBe(0));
});

test('revokes the session on sign-out', async () => {
  const { backend } = await openProfile();

  await confirmSignOut();

  await waitFor(() =>
    expect(backend.listRequests('POST /auth/sign-out')).toMatchObject([
      { body: { refreshToken: 'refresh-1' } },
    ]),
  );
});
