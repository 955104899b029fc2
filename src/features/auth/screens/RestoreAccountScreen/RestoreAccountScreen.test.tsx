import { screen } from '@testing-library/react-native';
import { buildCredentials } from '@test/factories';
import { enterText, prepareApp, pressButton } from '@test/launchApp';
import { buildFailure } from '@test/StubBackend';

async function signInToDeletedAccount(restoration: unknown = buildCredentials()) {
  const app = await prepareApp();
  const refusal = buildFailure(403, 'account_deleted', { endsAt: '2027-02-09T12:00:00Z' });
  app.backend.setRoute('POST /auth/code', {});
  app.backend.setRoute('POST /auth/verify', ({ body }) =>
    body.shouldRestore ? restoration : refusal,
  );
  app.launch();
  await enterText('Email address', 'kestrel@example.com');
  await pressButton('Continue with email');
  await enterText('Six-digit code', '481726');
}

test('names the date of erasure', async () => {
  await signInToDeletedAccount();

  expect(await screen.findByText(/erased on February 9, 2027/)).toBeOnTheScreen();
});

test('restores the account and signs in', async () => {
  await signInToDeletedAccount();

  await pressButton('Restore my account');

  expect(await screen.findByText('Your squad goes here')).toBeOnTheScreen();
});

test('returns to Welcome when the user declines', async () => {
  await signInToDeletedAccount();

  await pressButton('Keep it deleted');

  expect(await screen.findByRole('button', { name: 'Continue with email' })).toBeOnTheScreen();
});

test('explains a code that expired during the offer', async () => {
  await signInToDeletedAccount(buildFailure(400, 'code_expired'));

  await pressButton('Restore my account');

  expect(await screen.findByRole('alert', { name: /expired/ })).toBeOnTheScreen();
});

test('says that a restored account is still suspended', async () => {
  const endsAt = '2027-06-01T12:00:00Z';
  await signInToDeletedAccount(buildFailure(403, 'account_suspended', { endsAt }));

  await pressButton('Restore my account');

  expect(await screen.findByText('Your account is restored')).toBeOnTheScreen();
  expect(screen.getByText(/suspended until June 1, 2027/)).toBeOnTheScreen();
});
