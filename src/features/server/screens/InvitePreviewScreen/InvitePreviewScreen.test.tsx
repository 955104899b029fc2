import { act, screen } from '@testing-library/react-native';
import { buildServer, otherUser } from '@test/factories';
import { prepareSignedInApp, pressButton } from '@test/launchApp';
import { buildFailure } from '@test/StubBackend';

const server = buildServer();
const preview = { server, memberCount: 2, inviter: otherUser, isMember: false };

async function launchWithInvite(redemption: unknown = server) {
  const app = await prepareSignedInApp();
  app.backend.setRoute('GET /invites/AB3DK9XQ', preview);
  app.backend.setRoute('POST /invites/AB3DK9XQ/redeem', redemption);
  app.launch();
  await app.waitUntilSynchronized();
  return app;
}

test('previews a pasted link', async () => {
  const { device } = await launchWithInvite();
  await device.clipboard.writeText('chat.example.com/invite/AB3DK9XQ');

  await pressButton(/Join by invite/);
  await pressButton('Paste');

  expect(await screen.findByText('toastie invited you to join')).toBeOnTheScreen();
});

test('joins the server of an opened link', async () => {
  const { device } = await launchWithInvite();

  act(() => device.links.open('fivestack://invite/AB3DK9XQ'));
  await pressButton('Join server');

  expect(await screen.findByText('general')).toBeOnTheScreen();
});

test('opens the channel of the invite', async () => {
  const { device } = await launchWithInvite({ ...server, inviteChannelId: server.channels[0]?.id });

  act(() => device.links.open('fivestack://invite/AB3DK9XQ'));
  await pressButton('Join server');

  expect(await screen.findByLabelText('Message #general')).toBeOnTheScreen();
});

test('explains an invite that ran out after its preview', async () => {
  const { device } = await launchWithInvite(buildFailure(410, 'invite_expired'));

  act(() => device.links.open('fivestack://invite/AB3DK9XQ'));
  await pressButton('Join server');

  expect(await screen.findByText('Invite expired or full')).toBeOnTheScreen();
});
