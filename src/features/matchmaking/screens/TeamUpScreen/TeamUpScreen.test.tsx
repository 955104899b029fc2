import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { prepareSignedInApp, pressButton } from '@test/launchApp';
import { CONNECTION_RESET } from '@test/StubBackend';

const game = {
  id: 'valorant',
  name: 'Valorant',
  maxTeamSize: 5,
  tiers: ['Iron', 'Gold'],
  queuedCount: 3,
};
const choice = { gameId: 'valorant', tierIndex: 1, teamSize: 3, playerName: 'Kes#1' };
const ticket = { id: 'ticket-1', choice, elapsedMs: 0, remainingMs: 1_800_000, compatibleCount: 1 };
const QUEUE_ROUTE = 'PUT /matchmaking/ticket';

async function openTeamUp({ isPushConfigured = true, allowsNotifications = true } = {}) {
  const app = await prepareSignedInApp();
  app.device.permissions.request.mockResolvedValue(allowsNotifications);
  app.backend.setRoute('GET /config', { isPushConfigured });
  app.backend.setRoute('GET /games', { items: [game] });
  app.backend.setRoute('GET /matchmaking', {
    ticket: { ...ticket, status: 'cancelled' },
    playerNames: {},
  });
  app.backend.setRoute(QUEUE_ROUTE, { ticket: { ...ticket, status: 'queued' }, playerNames: {} });
  app.launch();
  await app.waitUntilSynchronized();
  await pressButton('Team up', 'tab');
  return app;
}

afterEach(() => jest.restoreAllMocks());

test('queues with the choice of the last ticket', async () => {
  const { backend } = await openTeamUp();

  await pressButton('Join queue');
  await screen.findByText('1 player fits');

  expect(backend.listRequests(QUEUE_ROUTE)).toMatchObject([{ body: { choice } }]);
});

test('retries with the same client id', async () => {
  const { backend } = await openTeamUp();
  backend.setRoute(QUEUE_ROUTE, CONNECTION_RESET);
  await pressButton('Join queue');
  await screen.findByText('Check your connection and try again.');

  await pressButton('Join queue');

  await waitFor(() => expect(backend.listRequests(QUEUE_ROUTE)).toHaveLength(2));
  const [first, second] = backend.listRequests(QUEUE_ROUTE);
  expect(second.body).toEqual(first.body);
});

test.each([{ allowsNotifications: false }, { isPushConfigured: false }])(
  'says to keep the app open with %j',
  async options => {
    const { backend } = await openTeamUp(options);

    await pressButton('Join queue');
    await waitFor(() => expect(backend.listRequests('GET /config')).not.toEqual([]));

    expect(await screen.findByText(/^Keep the app open/)).toBeOnTheScreen();
  },
);

test('shows a system notification while the app is in the background', async () => {
  const { device } = await openTeamUp();
  jest.replaceProperty(
    Object.assign(AppState, { currentState: 'active' }),
    'currentState',
    'background',
  );

  act(() => device.pushGateway.emitMatchFound('match-1'));

  expect(device.notifier.messages.get('match-1')?.title).toBe('Team found');
});

test('explains that the room of a tapped notification has closed', async () => {
  const { device } = await openTeamUp();

  act(() =>
    device.notifier.openMessage({ id: '1', data: { type: 'match:found', matchId: 'match-1' } }),
  );

  expect(await screen.findByText('This room has closed')).toBeOnTheScreen();
});
