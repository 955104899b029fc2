import { screen, waitFor } from '@testing-library/react-native';
import { confirmDialog, launchProfileTab } from '@test/accounts';
import { otherUser } from '@test/factories';
import { pressButton } from '@test/launchApp';
import { buildFailure, CONNECTION_RESET } from '@test/StubBackend';

describe('devices', () => {
  const timestamps = { signedInAt: '2027-01-01T12:00:00Z', lastActiveAt: '2027-01-02T12:00:00Z' };
  const currentDevice = { id: 'device-1', name: 'Pixel 9', isCurrent: true, ...timestamps };
  const otherDevice = { id: 'device-2', name: 'iPad', isCurrent: false, ...timestamps };

  /** A request to `revocationRoute` removes `otherDevice` from the backend's list. */
  async function openDevices(revocationRoute: string) {
    let items = [currentDevice, otherDevice];
    await launchProfileTab({
      'GET /me/devices': () => ({ items }),
      [revocationRoute]: () => {
        items = [currentDevice];
        return {};
      },
    });
    await pressButton(/Devices/);
  }

  test('signs out one device', async () => {
    await openDevices('DELETE /me/devices/device-2');

    await pressButton('Sign out iPad');
    await confirmDialog('Sign out iPad?', 'Sign out');

    expect(await screen.findByText(/not signed in anywhere else/)).toBeOnTheScreen();
  });

  test('signs out all other devices', async () => {
    await openDevices('DELETE /me/devices');

    await pressButton('Sign out all other devices');
    await confirmDialog('Sign out everywhere else?', 'Sign out');

    expect(await screen.findByText(/not signed in anywhere else/)).toBeOnTheScreen();
  });

  test('tells a revoked device that it was signed out', async () => {
    const { backend } = await launchProfileTab();
    backend.setRoute('GET /me/devices', buildFailure(401, 'unauthorized'));
    backend.setRoute('POST /auth/refresh', buildFailure(401, 'unauthorized'));

    await pressButton(/Devices/);

    expect(await screen.findByText('You were signed out.')).toBeOnTheScreen();
  });
});

describe('notifications', () => {
  async function openWithoutPermission() {
    const app = await launchProfileTab();
    app.device.permissions.areNotificationsAllowed.mockResolvedValue(false);
    await pressButton(/Notifications/);
    return app;
  }

  test('saves each disabled type', async () => {
    const { backend } = await launchProfileTab();
    await pressButton(/Notifications/);

    await pressButton('Calls', 'switch');
    await screen.findByRole('switch', { name: 'Calls', checked: false });
    await pressButton('Teams', 'switch');

    await waitFor(() =>
      expect(backend.listRequests('PATCH /me').at(-1)?.body).toEqual({
        disabledNotifications: ['call', 'match'],
      }),
    );
  });

  test('reverts a switch that was not saved', async () => {
    await launchProfileTab({ 'PATCH /me': buildFailure(400, 'forbidden') });
    await pressButton(/Notifications/);

    await pressButton('Calls', 'switch');
    await screen.findByText(/permission/);

    expect(await screen.findByRole('switch', { name: 'Calls', checked: true })).toBeOnTheScreen();
  });

  test('removes the warning when the permission is granted', async () => {
    await openWithoutPermission();

    await pressButton('Allow');

    await waitFor(() => expect(screen.queryByText('Notifications are off.')).not.toBeOnTheScreen());
  });

  test('opens the system settings when the permission is blocked', async () => {
    const { device } = await openWithoutPermission();
    device.permissions.request.mockResolvedValue(false);

    await pressButton('Allow');

    await waitFor(() => expect(device.permissions.openSettings).toHaveBeenCalled());
  });
});

test('opens the data export in the browser', async () => {
  const { backend, device } = await launchProfileTab({
    'POST /me/export': { url: '/exports/abc' },
  });

  await pressButton('Download my data');

  await waitFor(() =>
    expect(device.browser.open).toHaveBeenCalledWith(`${backend.sockets.url}/exports/abc`),
  );
});

describe('deletion', () => {
  async function openDeletion(ownedServers: object[], deletionResult: unknown = {}) {
    const app = await launchProfileTab({
      'GET /me/deletion': { erasesAt: '2027-02-09T12:00:00Z', ownedServers },
      'DELETE /me': deletionResult,
    });
    await pressButton('Delete account');
    return app;
  }

  async function confirmDeletion() {
    await pressButton('Delete my account');
    await confirmDialog('Delete your account?', 'Delete');
  }

  test('names the successor of an owned server', async () => {
    await openDeletion([{ server: { id: 'server-1', name: 'Night Shift' }, successor: otherUser }]);

    expect(await screen.findByText('Passes to toastie')).toBeOnTheScreen();
  });

  test('warns that a server without a successor is deleted', async () => {
    await openDeletion([{ server: { id: 'server-1', name: 'Night Shift' } }]);

    expect(await screen.findByText(/Will be deleted/)).toBeOnTheScreen();
  });

  test('signs out and names the grace period', async () => {
    await openDeletion([]);

    await confirmDeletion();

    expect(await screen.findByText(/Sign in within 30 days/)).toBeOnTheScreen();
  });

  test('keeps the session when the request fails', async () => {
    const { device } = await openDeletion([], CONNECTION_RESET);

    await confirmDeletion();
    await screen.findByText(/connection/);

    expect(await device.secureStorage.readSecret()).not.toBeNull();
  });
});
