import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { buildRole } from '@test/factories';
import { pressButton } from '@test/launchApp';
import { buildOwnedServer, launchSettings } from '@test/launchSettings';

test('offers no step above a role that outranks the user', async () => {
  const server = buildOwnedServer();
  server.roles.unshift(
    buildRole({ name: 'Admins', isManageable: false }),
    buildRole(),
    buildRole({ name: 'Ranked' }),
  );
  await launchSettings(server);
  await pressButton(/^Roles/);

  await pressButton('Reorder');

  expect(screen.getAllByLabelText(/^Move/).map(button => button.props.accessibilityLabel)).toEqual([
    'Move Mods down',
    'Move Ranked up',
  ]);
});

test('disables a permission that the user lacks', async () => {
  await launchSettings(buildOwnedServer({ permissions: ['manageRoles'] }));
  await pressButton(/^Roles/);

  await pressButton('New role');

  expect(await screen.findByRole('switch', { name: 'Ban members' })).toBeDisabled();
});

async function openOverrides() {
  const server = buildOwnedServer();
  const everyone = { targetType: 'role', targetId: server.id, allow: [], deny: [] };
  const app = await launchSettings(server, {
    'GET /channels/general/overrides': {
      items: [{ ...everyone, inherited: [], isManageable: true }],
    },
  });
  await pressButton('Channel permissions');
  await pressButton('general');
  return { app, everyone };
}

test("returns from the target picker on Android's Back", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openOverrides();
  await pressButton('Add a role or member');
  await screen.findByRole('button', { name: 'Cancel' });

  act(() => void addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }));

  expect(await screen.findByRole('radio', { name: 'Send messages: Deny' })).toBeOnTheScreen();
});

test('saves a changed override', async () => {
  const { app, everyone } = await openOverrides();

  await pressButton('Send messages: Deny', 'radio');
  await pressButton('Save');

  await waitFor(() =>
    expect(app.getLastBody('PATCH /channels/general/overrides')).toEqual({
      items: [{ ...everyone, deny: ['sendMessages'] }],
    }),
  );
});
