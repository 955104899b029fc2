import { act, screen, waitFor } from '@testing-library/react-native';
import { buildMember, otherUser } from '@test/factories';
import { enterText, prepareSignedInApp, pressButton } from '@test/launchApp';
import { buildOwnedServer, launchSettings } from '@test/launchSettings';

const MEMBER_PATH = `~/members/${otherUser.id}`;

async function openMemberSheet(actions: string[]) {
  const member = buildMember({ actions });
  const app = await launchSettings(buildOwnedServer(), {
    'GET ~/members': { items: [member] },
    [`GET ${MEMBER_PATH}`]: { member },
  });
  await pressButton(/^Members/);
  await pressButton(/^toastie/);
  await screen.findByText(/^Joined Night Shift/);
  return app;
}

test('the member sheet omits the actions that the user lacks', async () => {
  await openMemberSheet(['warn']);

  expect(screen.getAllByText(/^(Warn|Mute|Unmute|Kick|Ban)$/)).toHaveLength(1);
});

test('a warning needs a reason', async () => {
  await openMemberSheet(['warn']);
  await pressButton(/^Warn/);
  await enterText('Reason', '  ');

  await pressButton('Send warning');

  expect(await screen.findByText('Say what the warning is for.')).toBeOnTheScreen();
});

test('a mute ends at the picked date', async () => {
  const until = '2027-03-01T18:30:00.000Z';
  const app = await openMemberSheet(['mute']);
  await pressButton(/^Mute/);
  await pressButton('Pick a date', 'radio');

  await act(async () => app.device.DateTimePicker.mock.lastCall?.[0].onChange(new Date(until)));
  await pressButton('Mute toastie');

  await waitFor(() =>
    expect(app.getLastBody(`PUT ${MEMBER_PATH}/mute`)).toEqual({ until, reason: '' }),
  );
});

test('a notice that arrived while the app was closed shows its reason', async () => {
  const app = await prepareSignedInApp();
  const notice = {
    id: 'notice-1',
    kind: 'ban',
    serverId: 'lost',
    serverName: 'Squad',
    reason: 'Spam links',
    createdAt: '2027-01-01T12:00:00Z',
  };
  app.backend.setRoute('GET /me/notices', { items: [notice] });

  app.launch();

  expect(await screen.findByText('Spam links')).toBeOnTheScreen();
});

test('a notice of the safety team needs no server', async () => {
  const app = await prepareSignedInApp();
  const notice = { id: 'notice-1', kind: 'contentRemoval', createdAt: '2027-01-01T12:00:00Z' };
  app.backend.setRoute('GET /me/notices', { items: [notice] });

  app.launch();

  expect(await screen.findByText('Your message was removed')).toBeOnTheScreen();
});

test('saves the chosen filter level', async () => {
  const app = await launchSettings(buildOwnedServer(), {});
  await pressButton(/^Moderation/);

  await pressButton('Strict', 'radio');

  await waitFor(() => expect(app.getLastBody('PATCH ~')).toEqual({ filterLevel: 'strict' }));
});
