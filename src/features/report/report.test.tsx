import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildChannel, buildMessage, buildServer, currentUser } from '@test/factories';
import { enterText, prepareSignedInApp, pressButton } from '@test/launchApp';
import { CONNECTION_RESET } from '@test/StubBackend';

const NOTE_LABEL = 'Note (optional)';

async function openMessageActions(overrides = {}) {
  const channels = [buildChannel({ id: 'channel-1' })];
  const app = await prepareSignedInApp([buildServer({ channels })]);
  app.backend.setRoute('GET /channels/channel-1/messages', { items: [buildMessage(1, overrides)] });
  app.backend.setRoute('POST /reports', {});
  app.launch();
  await app.waitUntilSynchronized();
  await pressButton('general, text channel');
  const message = await screen.findByText('message 1');
  await act(async () => fireEvent(message, 'longPress'));
  await screen.findByRole('button', { name: 'Copy text' });
  return app;
}

async function fillReport(note: string) {
  const app = await openMessageActions();
  await pressButton('Report message');
  await pressButton(/^Spam/);
  await enterText(NOTE_LABEL, note);
  return app;
}

test('sends the reason and the trimmed note of a report', async () => {
  const { backend } = await fillReport('  fake skins \n');

  await pressButton('Submit report');

  await waitFor(() =>
    expect(backend.listRequests('POST /reports')).toMatchObject([
      {
        body: { targetType: 'message', targetId: 'message-1', reason: 'spam', note: 'fake skins' },
      },
    ]),
  );
});

test('refuses a note of 1,001 characters and names the limit', async () => {
  await fillReport('a'.repeat(1001));

  await pressButton('Submit report');

  expect(await screen.findByText('Use at most 1,000 characters.')).toBeOnTheScreen();
});

test('keeps the note and offers Retry after a failure', async () => {
  const { backend } = await fillReport('fake skins');
  backend.setRoute('POST /reports', CONNECTION_RESET);

  await pressButton('Submit report');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('fake skins');
});

test('offers no report of the user’s own message', async () => {
  await openMessageActions({ author: currentUser });

  expect(screen.queryByRole('button', { name: 'Report message' })).toBeNull();
});

test('offers only Copy and Delete for a held message', async () => {
  await openMessageActions({ author: currentUser, filtered: true });

  expect(screen.queryByRole('button', { name: /Reply|Edit message/ })).toBeNull();
  expect(screen.getByRole('button', { name: 'Delete message' })).toBeOnTheScreen();
});

test('announces that the report was sent', async () => {
  await fillReport('fake skins');

  await pressButton('Submit report');

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringMatching(/^Thanks for your report/),
    ),
  );
});

test('hides the screen behind a sheet from screen readers', async () => {
  await openMessageActions();

  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});
