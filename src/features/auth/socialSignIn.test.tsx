import { act, screen, waitFor } from '@testing-library/react-native';
import { browserFlow, buildReturnUrl } from '@test/accounts';
import { buildCredentials } from '@test/factories';
import { prepareApp, pressButton } from '@test/launchApp';
import { buildFailure } from '@test/StubBackend';

const signInProviders = [
  { id: 'apple', name: 'Apple' },
  { id: 'google', name: 'Google' },
];

async function startSignIn(verification: unknown = buildCredentials()) {
  const app = await prepareApp();
  app.backend.setRoute('GET /config', { signInProviders });
  app.backend.setRoute('POST /auth/social', browserFlow);
  app.backend.setRoute('POST /auth/social/verify', verification);
  app.launch();
  await pressButton('Google');
  await waitFor(() =>
    expect(app.device.browser.open).toHaveBeenCalledWith(browserFlow.authorizationUrl),
  );
  return app;
}

test('starts the flow of the pressed provider', async () => {
  const { backend } = await startSignIn();

  expect(backend.listRequests('POST /auth/social')).toMatchObject([
    { body: { providerId: 'google', returnUrl: 'com.fivestack.app://oauth' } },
  ]);
});

test('exchanges the returned code and the verifier for a session', async () => {
  const { backend, device } = await startSignIn();

  await act(async () => device.links.open(buildReturnUrl()));
  await screen.findByText('Your squad goes here');

  expect(backend.listRequests('POST /auth/social/verify')).toMatchObject([
    { body: { code: 'code-1', verifier: 'verifier-1', deviceName: 'Test phone' } },
  ]);
});

test('signs in when the return URL restarts the app', async () => {
  const app = await startSignIn();
  screen.unmount();
  app.device.links.getInitialUrl.mockResolvedValue(buildReturnUrl());

  app.launch();

  expect(await screen.findByText('Your squad goes here')).toBeOnTheScreen();
});

test('explains that the user declined', async () => {
  const { device } = await startSignIn();

  await act(async () => device.links.open(buildReturnUrl('error=authorization_denied')));

  expect(await screen.findByText(/Access wasn.t granted/)).toBeOnTheScreen();
});

test('offers to restore a deleted account', async () => {
  const { device } = await startSignIn(
    buildFailure(403, 'account_deleted', { endsAt: '2027-02-09T12:00:00Z' }),
  );

  await act(async () => device.links.open(buildReturnUrl()));

  expect(await screen.findByText('Restore your account?')).toBeOnTheScreen();
});
