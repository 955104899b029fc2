import { screen } from '@testing-library/react-native';
import { buildRole } from '@test/factories';
import { pressButton } from '@test/launchApp';
import { buildOwnedServer, launchSettings } from '@test/launchSettings';

test('asks for a role before tickets can be set up', async () => {
  await launchSettings(buildOwnedServer());

  await pressButton(/^Tickets/);

  expect(await screen.findByText('Start with a staff role')).toBeOnTheScreen();
});

test('needs a panel channel', async () => {
  const server = buildOwnedServer();
  server.roles.unshift(buildRole());
  await launchSettings(server);
  await pressButton(/^Tickets/);

  await pressButton('Turn on tickets');

  expect(await screen.findByText('Choose the channel that shows the button.')).toBeOnTheScreen();
});
