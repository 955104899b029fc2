import { screen } from '@testing-library/react-native';
import { buildServer, currentUser, otherUser } from '@test/factories';
import { prepareSignedInApp, pressButton } from '@test/launchApp';

const deletionEntry = {
  id: 'entry-1',
  action: 'message_delete',
  actor: currentUser,
  targetId: otherUser.id,
  targetUser: otherUser,
  detail: { channelName: 'general' },
  createdAt: new Date(2026, 11, 24, 21, 5).toISOString(),
};

async function openSettings(permissions: string[], items: object[] = []) {
  const server = buildServer({ permissions });
  const app = await prepareSignedInApp([server]);
  app.backend.setRoute(`GET /servers/${server.id}/audit-entries`, { items });
  app.launch();
  await pressButton('Night Shift, server settings');
}

test('describes an entry in a sentence', async () => {
  await openSettings(['viewAuditLog'], [deletionEntry]);

  await pressButton(/Audit log/);

  expect(
    await screen.findByText('kestrel deleted a message by toastie in #general'),
  ).toBeOnTheScreen();
});

test('names an erased account from the catalogue', async () => {
  const targetUser = { ...otherUser, username: '', appearance: { isDeleted: true } };
  await openSettings(['viewAuditLog'], [{ ...deletionEntry, targetUser }]);

  await pressButton(/Audit log/);

  expect(
    await screen.findByText('kestrel deleted a message by Deleted user in #general'),
  ).toBeOnTheScreen();
});

test('shows the date and time of an entry', async () => {
  await openSettings(['viewAuditLog'], [deletionEntry]);

  await pressButton(/Audit log/);

  expect(await screen.findByText('December 24, 2026 at 9:05 PM')).toBeOnTheScreen();
});

test('is not offered without the permission', async () => {
  await openSettings([]);
  await screen.findByText('Leave server');

  expect(screen.queryByRole('button', { name: /Audit log/ })).toBeNull();
});
