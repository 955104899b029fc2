import { screen, waitFor } from '@testing-library/react-native';
import { buildCredentials, currentUser, otherUser } from '@test/factories';
import { prepareSignedInApp, pressButton } from '@test/launchApp';
import { CONNECTION_RESET } from '@test/StubBackend';

const DECLINE_ROUTE = 'DELETE /dms/thread-1/call';

function buildThreadList(call = {}) {
  const thread = {
    id: 'thread-1',
    isGroup: false,
    members: [currentUser, otherUser],
    lastActivityAt: '2027-01-01T12:00:00Z',
    call: { id: 'call-1', callerId: otherUser.id, status: 'ringing', isRinging: true, ...call },
  };
  return { items: [thread] };
}

async function receiveCall(account = {}, beforeCall = async () => {}) {
  const app = await prepareSignedInApp();
  app.backend.setRoute('GET /me', buildCredentials(account).account);
  app.launch();
  await app.waitUntilSynchronized();
  await beforeCall();
  const requestCount = app.backend.listRequests('GET /dms').length;
  app.backend.setRoute('GET /dms', buildThreadList());
  app.emit('dm:update', { channelId: 'thread-1' });
  await waitFor(() =>
    expect(app.backend.listRequests('GET /dms').length).toBeGreaterThan(requestCount),
  );
  return app;
}

test('rings for an incoming call', async () => {
  const { device } = await receiveCall();

  await screen.findByText('Incoming voice call');

  expect(device.ringer.start).toHaveBeenCalledTimes(1);
});

test('closes a dialog that would cover an incoming call', async () => {
  await receiveCall({}, async () => {
    await pressButton('Profile', 'tab');
    await pressButton('Sign out');
    await screen.findByRole('button', { name: 'Cancel' });
  });

  await screen.findByText('Incoming voice call');

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull());
});

test('stops ringing when the call is declined', async () => {
  const { backend, device } = await receiveCall();
  await screen.findByText('Incoming voice call');
  backend.setRoute(DECLINE_ROUTE, {});
  backend.setRoute('GET /dms', buildThreadList({ status: 'declined', isRinging: false }));

  await pressButton(/Decline/);
  await screen.findByText('Call declined');

  expect(device.ringer.stop).toHaveBeenCalledTimes(1);
});

test('reports a decline that did not reach the backend', async () => {
  const { backend } = await receiveCall();
  backend.setRoute(DECLINE_ROUTE, CONNECTION_RESET);

  await pressButton(/Decline/);

  expect(await screen.findByText('Check your connection and try again.')).toBeOnTheScreen();
});

test('does not ring with the status dnd', async () => {
  const { device } = await receiveCall({ chosenPresence: 'dnd' });

  await pressButton('Messages', 'tab');
  await screen.findByText('Friends');

  expect(device.ringer.start).not.toHaveBeenCalled();
});
