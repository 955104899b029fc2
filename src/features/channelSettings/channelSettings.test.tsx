import { screen, waitFor } from '@testing-library/react-native';
import { enterText, pressButton } from '@test/launchApp';
import { buildOwnedServer, launchSettings } from '@test/launchSettings';
import { buildFailure, CONNECTION_RESET } from '@test/StubBackend';

async function openChannels(routes: Record<string, unknown>) {
  const app = await launchSettings(
    buildOwnedServer({ categories: [{ id: 'chat', name: 'Chat' }] }),
    routes,
  );
  await pressButton(/Channels and categories/);
  return app;
}

test('moves a channel into a category without dragging', async () => {
  const app = await openChannels({ 'PUT ~/channel-order': {} });

  await pressButton('Reorder');
  await pressButton('Move general down');

  await waitFor(() =>
    expect(app.getLastBody('PUT ~/channel-order')).toEqual({
      categoryIds: ['chat'],
      channels: [{ id: 'general', categoryId: 'chat' }],
    }),
  );
});

test('undoes a move that the backend refuses', async () => {
  await openChannels({ 'PUT ~/channel-order': buildFailure(409, 'order_outdated') });

  await pressButton('Reorder');
  await pressButton('Move general down');
  await screen.findByText(/Someone else changed the list/);

  expect(await screen.findByRole('button', { name: 'Move general down' })).toBeOnTheScreen();
});

test('keeps the name of a new channel after a failure', async () => {
  await openChannels({ 'POST ~/channels': CONNECTION_RESET });
  await pressButton('New channel');
  await enterText('Channel name', 'clips');

  await pressButton('Create channel');
  await screen.findByRole('button', { name: 'Retry' });

  expect(screen.getByLabelText('Channel name')).toHaveDisplayValue('clips');
});
