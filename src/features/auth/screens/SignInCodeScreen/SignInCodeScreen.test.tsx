import { screen } from '@testing-library/react-native';
import { buildCredentials } from '@test/factories';
import { enterText, prepareApp, pressButton } from '@test/launchApp';
import { buildFailure } from '@test/StubBackend';

async function requestCode(verification: unknown) {
  const app = await prepareApp();
  app.backend.setRoute('POST /auth/code', {});
  app.backend.setRoute('POST /auth/verify', verification);
  app.launch();
  await enterText('Email address', 'kestrel@example.com');
  await pressButton('Continue with email');
  return app;
}

test('signs in with a pasted code', async () => {
  const { backend } = await requestCode(buildCredentials());

  await enterText('Six-digit code', '481 726');
  await screen.findByText('Your squad goes here');

  expect(backend.listRequests('POST /auth/verify')).toMatchObject([{ body: { code: '481726' } }]);
});

test('asks a new account for a username', async () => {
  await requestCode(buildCredentials({ username: undefined }));

  await enterText('Six-digit code', '481726');

  expect(await screen.findByText('Pick your name')).toBeOnTheScreen();
});

test('explains a wrong code', async () => {
  await requestCode(buildFailure(400, 'code_incorrect'));

  await enterText('Six-digit code', '000000');

  expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
});

test('starts a new code when the user types after a rejected one', async () => {
  await requestCode(buildFailure(400, 'code_incorrect'));
  await enterText('Six-digit code', '000000');
  await screen.findByText(/That code isn’t right/);

  await enterText('Six-digit code', '0000004');

  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('4');
});

test('says when a suspension ends', async () => {
  await requestCode(buildFailure(403, 'account_suspended', { endsAt: '2027-02-09T12:00:00Z' }));

  await enterText('Six-digit code', '481726');

  expect(await screen.findByText(/suspended until February 9, 2027/)).toBeOnTheScreen();
});
