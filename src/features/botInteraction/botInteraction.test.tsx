import { screen, waitFor } from '@testing-library/react-native';
import { botUser } from '@test/botFactories';
import { buildChannel, buildMessage, buildServer } from '@test/factories';
import { enterText, prepareSignedInApp, pressButton } from '@test/launchApp';
import { buildFailure } from '@test/StubBackend';

const channelId = 'channel-1';
const INTERACTION_ROUTE = `POST /channels/${channelId}/interactions`;
const COMMANDS_ROUTE = `GET /channels/${channelId}/commands`;

const components = {
  card: { title: 'Friday scrim' },
  menu: { id: 'position', placeholder: 'Position', options: [{ id: 'tank', label: 'Tank' }] },
  buttons: [
    { id: 'join', label: 'Sign me up' },
    { id: 'start', label: 'Start', isDisabled: true },
  ],
};

async function openChannel() {
  const app = await prepareSignedInApp([
    buildServer({ channels: [buildChannel({ id: channelId })] }),
  ]);
  app.backend.setRoute(`GET /channels/${channelId}/messages`, {
    items: [buildMessage(1, { author: botUser, content: '', components })],
  });
  app.backend.setRoute(COMMANDS_ROUTE, {
    items: [{ bot: botUser, name: 'scrim', description: 'Plan a scrim' }],
  });
  app.backend.setRoute(INTERACTION_ROUTE, {});
  app.launch();
  await app.waitUntilSynchronized();
  await pressButton('general, text channel');
  await screen.findByText('Friday scrim');
  async function waitForInteraction() {
    await waitFor(() => expect(app.backend.listRequests(INTERACTION_ROUTE)).toHaveLength(1));
    return app.backend.listRequests(INTERACTION_ROUTE)[0]?.body as { id: string };
  }
  return { ...app, waitForInteraction };
}

const getButton = (name: string) => screen.getByRole('button', { name });

test('the author of a bot message has a BOT tag', async () => {
  await openChannel();

  expect(screen.getByText('BOT')).toBeOnTheScreen();
});

test('a button that the bot disabled cannot be pressed', async () => {
  await openChannel();

  expect(getButton('Start')).toBeDisabled();
});

test('a pressed button is pending until the bot responds', async () => {
  const app = await openChannel();
  await pressButton('Sign me up');
  const { id } = await app.waitForInteraction();
  expect(getButton('Sign me up')).toBeBusy();

  app.emit('interaction:end', { id, channelId });

  await waitFor(() => expect(getButton('Sign me up')).not.toBeBusy());
});

test('a menu sends the chosen option', async () => {
  const app = await openChannel();

  await pressButton('Position');
  await pressButton('Tank', 'radio');

  expect(await app.waitForInteraction()).toMatchObject({
    type: 'menu',
    messageId: 'message-1',
    componentId: 'position',
    optionId: 'tank',
  });
});

test('a refused press shows the reason', async () => {
  const app = await openChannel();
  app.backend.setRoute(INTERACTION_ROUTE, buildFailure(400, 'interaction_unavailable'));

  await pressButton('Sign me up');

  expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen();
});

test('a private reply is marked as private', async () => {
  const app = await openChannel();

  app.emit('private-reply:new', { id: 'reply-1', channelId, author: botUser, content: 'Done!' });

  expect(await screen.findByText('Done!')).toBeOnTheScreen();
  expect(screen.getByText('Only you can see this')).toBeOnTheScreen();
});

test('a suggested command runs as an interaction', async () => {
  const app = await openChannel();
  await enterText('Message #general', '/sc');

  await pressButton('/scrim, command of Scrim Bot');
  await pressButton('Send');

  expect(await app.waitForInteraction()).toMatchObject({ botId: botUser.id, command: 'scrim' });
});

test('a possible command is not sent as a message while the commands are unknown', async () => {
  const app = await openChannel();
  app.backend.setRoute(COMMANDS_ROUTE, buildFailure(500, 'internal'));

  await enterText('Message #general', '/scrim tonight');

  await screen.findByText('Couldn’t load this channel’s commands.');
  expect(getButton('Send')).toBeDisabled();
});
