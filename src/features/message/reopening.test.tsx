import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildChannel,
  buildMember,
  buildMessage,
  buildRole,
  buildServer,
  currentUser,
} from '@test/factories';
import { prepareSignedInApp, pressButton } from '@test/launchApp';

const role = buildRole();
const server = buildServer({ channels: [buildChannel({ id: 'channel-1' })] });
const OWN_MEMBER_ROUTE = `GET /servers/${server.id}/members/${currentUser.id}`;
const roleMention = buildMessage(1, { mentions: { users: [], roles: [role], isEveryone: false } });

function buildOwnMember(roleIds: string[]) {
  return { member: buildMember({ user: currentUser, roleIds }) };
}

async function openChannel(items: object[], roleIds: string[] = []) {
  const app = await prepareSignedInApp([server]);
  app.backend.setRoute('GET /channels/channel-1/messages', { items });
  app.backend.setRoute(OWN_MEMBER_ROUTE, buildOwnMember(roleIds));
  app.launch();
  await app.waitUntilSynchronized();
  await pressButton('general, text channel');
  return app;
}

/** Returns before any timer, frame or response. */
function reopenChannelSynchronously() {
  fireEvent.press(screen.getByRole('button', { name: 'general, text channel' }));
}

test('fills the list of a cached channel before the first frame', async () => {
  await openChannel(Array.from({ length: 30 }, (_, index) => buildMessage(30 - index)));
  await screen.findByText('message 30');
  await pressButton('Back');

  reopenChannelSynchronously();

  // FlashList's Jest setup measures 900 points for the list and 100 for a row.
  expect(screen.getAllByTestId('message-row')).toHaveLength(9);
});

test('highlights a mention of an own role before the first frame', async () => {
  await openChannel([roleMention], [role.id]);
  await screen.findByTestId('mention-highlight');
  await pressButton('Back');

  reopenChannelSynchronously();

  expect(screen.getByTestId('mention-highlight')).toBeOnTheScreen();
});

test('highlights a mention of a role that was granted while the channel was closed', async () => {
  const app = await openChannel([roleMention]);
  await screen.findByText('message 1');
  await pressButton('Back');
  app.backend.setRoute(OWN_MEMBER_ROUTE, buildOwnMember([role.id]));

  app.emit('member:update', { serverId: server.id, userId: currentUser.id });
  await pressButton('general, text channel');

  expect(await screen.findByTestId('mention-highlight')).toBeOnTheScreen();
});
