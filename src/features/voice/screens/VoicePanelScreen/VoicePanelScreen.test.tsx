import { act, screen, waitFor } from '@testing-library/react-native';
import { buildChannel, buildServer } from '@test/factories';
import { prepareSignedInApp, pressButton } from '@test/launchApp';
import { buildJoinResult } from '@test/voiceRoom';

async function joinChannel(configure = _app => {}) {
  const channel = buildChannel({
    id: 'voice-1',
    type: 'voice',
    name: 'Lobby',
    permissions: ['connect'],
  });
  const app = await prepareSignedInApp([buildServer({ channels: [channel] })]);
  app.backend.sockets.acknowledge = () => ({ data: buildJoinResult() });
  configure(app);
  app.launch();
  await app.waitUntilSynchronized();
  await pressButton('Lobby, voice channel');
  return app;
}

test('runs the call service with the microphone, Mute and Leave', async () => {
  const { device } = await joinChannel();

  await waitFor(() =>
    expect(device.callService.notification).toMatchObject({
      title: 'Lobby',
      usesMicrophone: true,
      actions: [{ label: 'Mute' }, { label: 'Leave' }],
    }),
  );
});

test('runs a listen-only service when the microphone is denied', async () => {
  const { device } = await joinChannel(app =>
    app.device.permissions.request.mockResolvedValue(false),
  );

  await waitFor(() =>
    expect(device.callService.notification).toMatchObject({ usesMicrophone: false }),
  );
});

test('leads to the settings when the microphone stays denied', async () => {
  const { device } = await joinChannel(app =>
    app.device.permissions.request.mockResolvedValue(false),
  );

  await pressButton('Allow');

  expect(device.permissions.openSettings).toHaveBeenCalled();
});

test('ends the call from the notification', async () => {
  const { device } = await joinChannel();
  await screen.findByText('toastie’s volume');

  await act(async () => device.callService.pressAction('leave'));

  expect([device.callService.notification, device.audioRouter.routes]).toEqual([null, null]);
});

test('switches from the speaker to the earpiece', async () => {
  const { device } = await joinChannel();

  await pressButton('Speaker');

  expect(device.audioRouter.routes?.selected).toBe('earpiece');
});

test('explains a full room', async () => {
  await joinChannel(app => {
    app.backend.sockets.acknowledge = () => ({
      error: { code: 'voice_room_full', message: '', limit: 10 },
    });
  });

  expect(await screen.findByText('This room is full. It holds up to 10 people.')).toBeOnTheScreen();
});

test('shows no toggle where noise suppression is always on', async () => {
  await joinChannel(app => (app.device.webRtc.canToggleNoiseSuppression = false));

  expect(await screen.findByText('Always on')).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).toBeNull();
});
