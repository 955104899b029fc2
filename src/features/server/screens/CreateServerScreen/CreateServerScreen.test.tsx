import { screen } from '@testing-library/react-native';
import { buildServer } from '@test/factories';
import { enterText, prepareSignedInApp, pressButton } from '@test/launchApp';
import { CONNECTION_RESET } from '@test/StubBackend';

async function submitName(name: string) {
  const app = await prepareSignedInApp();
  app.backend.setRoute('POST /servers', CONNECTION_RESET);
  app.launch();
  await app.waitUntilSynchronized();
  await pressButton(/Create server/);
  await enterText('Server name', name);
  await pressButton('Create');
  return app;
}

test('refuses a blank name', async () => {
  await submitName('   ');

  expect(await screen.findByText('Give your server a name.')).toBeOnTheScreen();
});

test('retries with the same client id', async () => {
  const { backend } = await submitName('Squad');
  await screen.findByRole('button', { name: 'Retry' });

  backend.setRoute('POST /servers', buildServer());
  await pressButton('Retry');
  await screen.findByText('general');

  const [first, second] = backend.listRequests('POST /servers');
  expect(second?.body).toEqual(first?.body);
});
