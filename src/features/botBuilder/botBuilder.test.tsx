import { screen, waitFor } from '@testing-library/react-native';
import type { Schemas } from '@shared/api/types';
import { buildOwnBot } from '@test/botFactories';
import { enterText, pressButton } from '@test/launchApp';
import { buildOwnedServer, launchSettings } from '@test/launchSettings';
import { buildFailure } from '@test/StubBackend';

const SAVE_ROUTE = 'PUT /bots/bot-1/flow';
const PUBLISH_ROUTE = 'POST /bots/bot-1/flow/versions';

const trigger = { id: 'trigger', type: 'command', command: 'scrim' } as const;
const message = { id: 'message', type: 'sendMessage', text: 'Hello' } as const;
const role = { id: 'role', type: 'addRole', roleName: 'Scrim' } as const;
const flow: Schemas['Flow'] = { scripts: [{ trigger, blocks: [message, role] }] };

function buildDraft(draftFlow: unknown, problems: Schemas['FlowProblem'][] = []) {
  return { flow: draftFlow, problems, savedAt: '2027-01-01T12:00:00Z', isPublished: false };
}

async function openBuilder(routes = {}) {
  const app = await launchSettings(buildOwnedServer(), {
    'GET ~/bots': { items: [] },
    'GET /bots': { items: [buildOwnBot()] },
    'GET /bots/bot-1': buildOwnBot(),
    'GET /bots/bot-1/flow': buildDraft(flow),
    [SAVE_ROUTE]: ({ body }: { body: unknown }) => buildDraft(body),
    ...routes,
  });
  for (const name of [/^Bots/, /^My bots/, /^Scrim Bot/, 'Open the builder']) {
    await pressButton(name);
  }
  await screen.findByText('Draft · saved');
  const expectSavedBlocks = (blocks: object[]) =>
    waitFor(() => expect(app.getLastBody(SAVE_ROUTE)).toMatchObject({ scripts: [{ blocks }] }));
  return { ...app, expectSavedBlocks };
}

async function addMenuAfterTrigger() {
  await pressButton('Add: Show a menu');
  await pressButton('After Command /scrim', 'radio');
}

test('a block is added from the palette without a drag', async () => {
  const app = await openBuilder();

  await addMenuAfterTrigger();

  await app.expectSavedBlocks([{ type: 'sendMenu' }, message, role]);
});

test('a block is moved without a drag', async () => {
  const app = await openBuilder();
  await pressButton('Give a role (Scrim)');

  await pressButton('Move to…');
  await pressButton('After Command /scrim', 'radio');

  await app.expectSavedBlocks([role, message]);
});

test('undo restores a deleted block', async () => {
  const app = await openBuilder();
  await pressButton('Give a role (Scrim)');
  await pressButton('Delete block');
  await pressButton('Delete');
  await app.expectSavedBlocks([message]);

  await pressButton('Undo');

  await app.expectSavedBlocks([message, role]);
});

test('a chip inserts its variable into the text', async () => {
  const app = await openBuilder();
  await pressButton('Send text (Hello)');
  await enterText('Message', 'Welcome ');

  await pressButton('Member');
  await pressButton('Done');

  await app.expectSavedBlocks([{ text: 'Welcome {user}' }, role]);
});

test('a change made offline is saved after reconnecting', async () => {
  const app = await openBuilder();
  await app.setOnline(false);
  await addMenuAfterTrigger();
  await screen.findByText('Draft · on this phone');

  await app.setOnline(true);

  await app.expectSavedBlocks([{ type: 'sendMenu' }, message, role]);
});

test('a failed save keeps the change and says so', async () => {
  await openBuilder({ [SAVE_ROUTE]: buildFailure(500, 'internal') });

  await addMenuAfterTrigger();

  expect(await screen.findByText('Not saved online.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Show a menu' })).toBeOnTheScreen();
});

test('a problem is marked on its block and prevents publishing', async () => {
  const app = await openBuilder({
    [SAVE_ROUTE]: buildDraft(flow, [{ blockId: 'message', code: 'channel_required' }]),
  });

  await pressButton('Publish');

  const name = 'Send text (Hello). Choose a channel.';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  expect(app.getLastRequest(PUBLISH_ROUTE)).toBeUndefined();
});

test('publishing names the servers that need a review', async () => {
  await openBuilder({
    [PUBLISH_ROUTE]: { version: 2, serversToReview: [{ id: 'other', name: 'Clutch Club' }] },
  });

  await pressButton('Publish');

  expect(await screen.findByRole('button', { name: /^Clutch Club/ })).toBeOnTheScreen();
});

test('a restored version becomes the draft', async () => {
  const oldFlow = { scripts: [{ trigger, blocks: [role] }] };
  const app = await openBuilder({
    'GET /bots/bot-1/flow/versions': {
      items: [{ version: 1, flow: oldFlow, publishedAt: '2027-01-01T12:00:00Z' }],
    },
  });
  await pressButton('More');
  await pressButton('Versions');

  await pressButton(/^Version 1/);

  await app.expectSavedBlocks([role]);
});

test('a test run shows the text that a block would send', async () => {
  await openBuilder({
    'POST /bots/bot-1/flow/test': {
      steps: [{ blockId: 'message', type: 'sendMessage', text: 'Hello kestrel' }],
    },
  });

  await pressButton('Test run');

  expect(await screen.findByText('Hello kestrel')).toBeOnTheScreen();
});
