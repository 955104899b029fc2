import { screen, waitFor } from '@testing-library/react-native';
import { buildBot, buildInstallation, buildOwnBot } from '@test/botFactories';
import { enterText, pressButton } from '@test/launchApp';
import { buildOwnedServer, launchSettings } from '@test/launchSettings';

const INSTALL_ROUTE = 'PUT ~/bots/bot-1';

const bot = buildBot({ permissions: ['viewChannel', 'sendMessages', 'banMembers'] });
const codeBot = buildOwnBot({ kind: 'code' });

async function openBots(routes = {}, server = buildOwnedServer()) {
  const app = await launchSettings(server, {
    'GET ~/bots': { items: [] },
    'GET /bots': { items: [] },
    'GET /bot-directory': { items: [bot] },
    [INSTALL_ROUTE]: buildInstallation(),
    ...routes,
  });
  await pressButton(/^Bots/);
  return app;
}

async function openConsent(consent = {}, server = buildOwnedServer()) {
  const app = await openBots(
    {
      'GET ~/bots/bot-1': {
        bot,
        version: 3,
        grantablePermissions: ['viewChannel', 'sendMessages'],
        settings: [],
        ...consent,
      },
      'DELETE ~/bots/bot-1': {},
    },
    server,
  );
  await pressButton('Add a bot');
  await pressButton(/^Scrim Bot/);
  async function expectInstallation(body: object) {
    await screen.findByText(/^Scrim Bot was (added|updated)$/);
    expect(app.getLastBody(INSTALL_ROUTE)).toMatchObject(body);
  }
  return { ...app, expectInstallation };
}

async function openOwnBot(ownBot: object, routes = {}) {
  const app = await openBots({
    'GET /bots': { items: [ownBot] },
    'GET /bots/bot-1': ownBot,
    ...routes,
  });
  await pressButton(/^My bots/);
  await pressButton(/^Scrim Bot/);
  return app;
}

test('consent grants only the permissions that the installer holds', async () => {
  const app = await openConsent();

  await pressButton('Add to Night Shift');

  await app.expectInstallation({ version: 3, permissions: ['viewChannel', 'sendMessages'] });
});

test('a permission can be withheld', async () => {
  const app = await openConsent();

  await pressButton('Send messages', 'switch');
  await pressButton('Add to Night Shift');

  await app.expectInstallation({ permissions: ['viewChannel'] });
});

test('a permission of @everyone is not offered as one to withhold', async () => {
  const server = buildOwnedServer();
  server.roles[0].permissions = ['viewChannel'];

  await openConsent({}, server);

  const permissionSwitch = await screen.findByRole('switch', { name: 'Read messages' });
  expect(permissionSwitch).toBeChecked();
  expect(permissionSwitch).toBeDisabled();
});

test('saving an installed bot does not grant a newly requested permission', async () => {
  const app = await openConsent({
    grantablePermissions: bot.permissions,
    installation: buildInstallation({ needsReview: true }),
  });

  await pressButton('Save');

  await app.expectInstallation({ permissions: ['viewChannel', 'sendMessages'] });
});

test('a channel of the flow is bound to one of the server', async () => {
  const app = await openConsent({ settings: [{ kind: 'channel', name: 'welcome' }] });

  await pressButton(/^welcome/);
  await pressButton('#general', 'radio');
  await pressButton('Add to Night Shift');

  await app.expectInstallation({ settings: [{ name: 'welcome', targetId: 'general' }] });
});

test('a bot is removed after a confirmation', async () => {
  const app = await openConsent({ installation: buildInstallation() });

  await pressButton('Remove bot');
  await pressButton('Remove');

  await screen.findByText('Scrim Bot was removed');
  expect(app.getLastRequest('DELETE ~/bots/bot-1')).toBeDefined();
});

test('the list shows why the last run of a bot failed', async () => {
  await openBots({
    'GET ~/bots': { items: [buildInstallation({ lastRunErrorCode: 'forbidden' })] },
  });

  expect(await screen.findByText(/^Last run failed: You don’t have permission/)).toBeOnTheScreen();
});

test('the token of a new code bot is shown once', async () => {
  await openBots({
    'POST /bots': { ownBot: codeBot, token: 'token-1' },
    'GET /bots/bot-1': codeBot,
  });
  await pressButton(/^Build a bot/);
  await pressButton('Code', 'radio');
  await enterText('Bot name', 'Scrim Bot');
  await pressButton('Create bot');
  expect(await screen.findByText('token-1')).toBeOnTheScreen();

  await pressButton('Done');

  await screen.findByText('Reset token');
  expect(screen.queryByText('token-1', { includeHiddenElements: true })).toBeNull();
});

test('resetting the token shows the new one', async () => {
  await openOwnBot(codeBot, { 'POST /bots/bot-1/token': { token: 'token-2' } });

  await pressButton('Reset token');
  await pressButton('Reset');

  expect(await screen.findByText('token-2')).toBeOnTheScreen();
});

test('a bot is made public', async () => {
  const app = await openOwnBot(codeBot, { 'PATCH /bots/bot-1': codeBot });

  await pressButton('Public bot', 'switch');

  await waitFor(() => expect(app.getLastBody('PATCH /bots/bot-1')).toEqual({ isPublic: true }));
});

test('an unpublished flow bot cannot be made public', async () => {
  await openOwnBot(buildOwnBot());

  expect(await screen.findByRole('switch', { name: 'Public bot' })).toBeDisabled();
});
