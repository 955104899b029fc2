import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildChannel, buildMessage, buildServer } from '@test/factories';
import { enterText, prepareSignedInApp, pressButton } from '@test/launchApp';

const photo = {
  name: 'ace.png',
  type: 'image/png',
  size: 3,
  uri: 'file:///ace.png',
  width: 1,
  height: 1,
  body: Buffer.from('png'),
};

async function openChannel() {
  const permissions = ['viewChannel', 'sendMessages', 'attachFiles'];
  const channels = [buildChannel({ id: 'channel-1', permissions })];
  const app = await prepareSignedInApp([buildServer({ channels })]);
  app.backend.setRoute('GET /channels/channel-1/messages', { items: [buildMessage(1)] });
  app.launch();
  await app.waitUntilSynchronized();
  await pressButton('general, text channel');
  return app;
}

async function startReply() {
  const message = await screen.findByText('message 1');
  await act(async () => fireEvent(message, 'longPress'));
  await pressButton('Reply');
  await screen.findByText('Replying to toastie');
}

test('continues an upload while its channel is closed', async () => {
  const { backend, device } = await openChannel();
  let finishUpload = (_attachment: object) => {};
  const response = new Promise(resolve => (finishUpload = resolve));
  backend.setRoute('POST /channels/channel-1/attachments', () => response);
  device.pickImages.mockResolvedValue([photo]);
  await pressButton('Add photos or videos');

  await pressButton('Back');
  finishUpload({ id: 'attachment-1', name: 'ace.png', kind: 'image' });
  await pressButton('general, text channel');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled());
});

test('keeps the reply target when the channel is opened again', async () => {
  await openChannel();
  await startReply();

  await pressButton('Back');
  await pressButton('general, text channel');

  expect(await screen.findByText('Replying to toastie')).toBeOnTheScreen();
});

test('drops a reply target that is deleted', async () => {
  const app = await openChannel();
  await startReply();

  app.emit('message:delete', { channelId: 'channel-1', id: 'message-1' });

  await waitFor(() => expect(screen.queryByText('Replying to toastie')).toBeNull());
});

test('appends an emoji to a draft without a cursor', async () => {
  await openChannel();
  await enterText('Message #general', 'gg');

  await pressButton('Insert emoji');
  await pressButton('🏆');

  expect(screen.getByDisplayValue('gg🏆')).toBeOnTheScreen();
});

test('replaces the selected text with an emoji', async () => {
  await openChannel();
  await enterText('Message #general', 'nice shot there');
  fireEvent(screen.getByLabelText('Message #general'), 'selectionChange', {
    nativeEvent: { selection: { start: 5, end: 9 } },
  });

  await pressButton('Insert emoji');
  await pressButton('🎯');

  expect(screen.getByDisplayValue('nice 🎯 there')).toBeOnTheScreen();
});
