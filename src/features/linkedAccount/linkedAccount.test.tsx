import { act, screen, waitFor } from '@testing-library/react-native';
import { browserFlow, buildReturnUrl, confirmDialog, launchProfileTab } from '@test/accounts';
import { pressButton } from '@test/launchApp';
import { buildFailure } from '@test/StubBackend';

const LIST_ROUTE = 'GET /me/linked-accounts';
const LINK_ROUTE = 'PUT /me/linked-accounts/game';
const account = {
  provider: 'game',
  displayName: 'kes77',
  isExpired: false,
  linkedAt: '2027-01-01T12:00:00Z',
};

async function openLinkedAccounts(items: object[] = []) {
  const app = await launchProfileTab({
    'GET /config': { linkProviders: [{ provider: 'game', name: 'Arcade' }] },
    [LIST_ROUTE]: { items },
    'POST /me/linked-accounts/game/authorization': browserFlow,
  });
  app.backend.setRoute(LINK_ROUTE, () => {
    app.backend.setRoute(LIST_ROUTE, { items: [account] });
    return account;
  });
  await pressButton(/Linked accounts/);
  return app;
}

async function startLinking() {
  const app = await openLinkedAccounts();
  await pressButton('Connect');
  await waitFor(() =>
    expect(app.device.browser.open).toHaveBeenCalledWith(browserFlow.authorizationUrl),
  );
  return app;
}

test('is not offered when the backend has no provider', async () => {
  const { backend } = await launchProfileTab({ 'GET /config': {}, [LIST_ROUTE]: { items: [] } });
  await waitFor(() => expect(backend.listRequests('GET /config')).not.toHaveLength(0));
  await screen.findByText('Devices');

  expect(screen.queryByText('Linked accounts')).not.toBeOnTheScreen();
});

test('links the account with the returned code and the verifier', async () => {
  const { backend, device } = await startLinking();

  await act(async () => device.links.open(buildReturnUrl()));
  await screen.findByText('Linked to kes77');

  expect(backend.listRequests(LINK_ROUTE)).toMatchObject([
    { body: { code: 'code-1', verifier: 'verifier-1' } },
  ]);
});

test('shows the linked account when the return URL restarts the app', async () => {
  const app = await startLinking();
  screen.unmount();
  app.device.links.getInitialUrl.mockResolvedValue(buildReturnUrl());

  app.launch();

  expect(await screen.findByText('Linked to kes77')).toBeOnTheScreen();
});

test('explains that another user has linked the account', async () => {
  const { backend, device } = await startLinking();
  backend.setRoute(LINK_ROUTE, buildFailure(409, 'account_already_linked'));

  await act(async () => device.links.open(buildReturnUrl()));

  expect(await screen.findByText(/already linked to another/)).toBeOnTheScreen();
});

test('asks to link again when the grant expires', async () => {
  const app = await openLinkedAccounts([account]);
  await screen.findByText('Linked to kes77');
  app.backend.setRoute(LIST_ROUTE, { items: [{ ...account, isExpired: true }] });

  app.emit('linked-account:update', { provider: 'game' });

  expect(await screen.findByRole('button', { name: 'Link again' })).toBeOnTheScreen();
});

test('disconnects an account', async () => {
  const { backend } = await openLinkedAccounts([account]);
  backend.setRoute('DELETE /me/linked-accounts/game', () => {
    backend.setRoute(LIST_ROUTE, { items: [] });
    return {};
  });

  await pressButton('Disconnect');
  await confirmDialog('Disconnect Arcade?', 'Disconnect');

  expect(await screen.findByText('Not connected')).toBeOnTheScreen();
});
