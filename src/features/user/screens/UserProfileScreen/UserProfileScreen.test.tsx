import { screen } from '@testing-library/react-native';
import { buildActivity, buildProfile, confirmDialog } from '@test/accounts';
import { otherUser } from '@test/factories';
import { prepareSignedInApp, pressButton } from '@test/launchApp';
import { CONNECTION_RESET } from '@test/StubBackend';

const PROFILE_ROUTE = `GET /users/${otherUser.id}`;

async function openFriends(friend = {}) {
  const app = await prepareSignedInApp();
  app.backend.setRoute('GET /relationships', {
    items: [{ user: otherUser, type: 'friend', presence: 'online', ...friend }],
  });
  app.launch();
  await app.waitUntilSynchronized();
  await pressButton('Messages', 'tab');
  await pressButton(/Friends/);
  return app;
}

async function openProfile(profile: unknown = buildProfile()) {
  const app = await openFriends();
  app.backend.setRoute(PROFILE_ROUTE, profile);
  await pressButton('toastie');
  return app;
}

describe('the friends list', () => {
  test('shows a status text', async () => {
    await openFriends({ statusText: 'Ranked at nine' });

    expect(await screen.findByText('Ranked at nine')).toBeOnTheScreen();
  });

  test('shows a game when it starts', async () => {
    const app = await openFriends({ statusText: 'Ranked at nine' });

    app.emit('activity:update', { userId: otherUser.id, activities: [buildActivity()] });

    expect(await screen.findByText('Playing Breachline')).toBeOnTheScreen();
  });
});

test('shows the bio', async () => {
  await openProfile(buildProfile({ bio: 'Support main' }));

  expect(await screen.findByText('Support main')).toBeOnTheScreen();
});

test('lists the mutual servers', async () => {
  await openProfile(buildProfile({ mutualServers: [{ id: 'server-1', name: 'Night Shift' }] }));

  expect(await screen.findByText('Night Shift')).toBeOnTheScreen();
});

test('shows a track when it starts', async () => {
  const app = await openProfile();
  await screen.findByRole('heading', { name: 'toastie' });
  const track = buildActivity({ provider: 'music', title: 'Night Drive', detail: 'Neon Harbor' });

  app.emit('activity:update', { userId: otherUser.id, activities: [track] });

  expect(await screen.findByText('by Neon Harbor')).toBeOnTheScreen();
});

test('offers no Message button when DMs are closed', async () => {
  await openProfile(buildProfile({ canMessage: false }));
  await screen.findByRole('heading', { name: 'toastie' });

  expect(screen.queryByRole('button', { name: 'Message' })).not.toBeOnTheScreen();
});

test('removes a friend', async () => {
  const { backend } = await openProfile();
  backend.setRoute(`DELETE /friends/${otherUser.id}`, { items: [] });

  await pressButton('Remove friend');
  await confirmDialog('Remove toastie?', 'Remove');

  expect(await screen.findByRole('button', { name: 'Add friend' })).toBeOnTheScreen();
});

test('says that an erased account no longer exists', async () => {
  await openProfile(buildProfile({ user: { ...otherUser, appearance: { isDeleted: true } } }));

  expect(await screen.findByText('This account no longer exists.')).toBeOnTheScreen();
});

test('loads the profile on Retry', async () => {
  const { backend } = await openProfile(CONNECTION_RESET);
  await screen.findByText('Couldn’t load');
  backend.setRoute(PROFILE_ROUTE, buildProfile());

  await pressButton('Retry');

  expect(await screen.findByRole('heading', { name: 'toastie' })).toBeOnTheScreen();
});
