import { screen } from '@testing-library/react-native';
import { buildServer } from '@test/factories';
import { enterText, prepareSignedInApp, pressButton } from '@test/launchApp';
import { buildFailure, CONNECTION_RESET } from '@test/StubBackend';

const summary = {
  name: 'Clutch Club',
  channelCount: 1,
  categoryCount: 0,
  roleCount: 1,
  categories: [],
  droppedPermissions: [{ name: 'PRIORITY_SPEAKER', roleCount: 2 }],
  convertedChannels: [],
  droppedOverrideCount: 0,
};

async function previewLink(result: unknown) {
  const app = await prepareSignedInApp();
  app.backend.setRoute('POST /server-imports/preview', result);
  app.backend.setRoute('POST /server-imports', CONNECTION_RESET);
  app.launch();
  await pressButton(/^Import/);
  await enterText('Template link', 'discord.new/abc');
  await pressButton('Preview');
  return app;
}

test.each([
  ['template_link_is_invite', /That’s an invite link/],
  ['template_not_found', /no template with that code/],
  ['template_rate_limited', /Try again in 3s/],
  ['template_timeout', /took too long/],
  ['template_malformed', /isn’t a template/],
])('%s has its own message', async (code, expected) => {
  await previewLink(buildFailure(400, code, { retryAfterMs: 2500 }));

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('lists the dropped permissions by name', async () => {
  await previewLink(summary);

  expect(await screen.findByText('Priority speaker')).toBeOnTheScreen();
});

test('retries with the same client id', async () => {
  const { backend } = await previewLink(summary);
  await pressButton('Confirm import');
  await screen.findByRole('button', { name: 'Retry' });

  backend.setRoute('POST /server-imports', { server: buildServer(), summary });
  await pressButton('Retry');
  await screen.findByText('Import complete');

  const [first, second] = backend.listRequests('POST /server-imports');
  expect(second?.body).toEqual(first?.body);
});
