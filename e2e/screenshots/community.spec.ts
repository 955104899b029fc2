import { API_URL, ApiUser } from '../support/ApiUser';
import { expect, test } from '../support/fixtures';
import { captureScreen } from './capture';

// The tests share one sample account, and a new sign-in code replaces the previous one.
test.describe.configure({ mode: 'default' });

let user: ApiUser;

test.beforeAll(async () => {
  user = await ApiUser.signIn('kestrel@example.com');
});

test('server', async ({ openPhone }) => {
  const phone = await openPhone({ user });
  await expect(phone.getChannelRow()).toBeVisible();
  await captureScreen(phone, 'home');
  await phone.getButton(/server settings/).click();
  await captureScreen(phone, 'server-settings');
  await phone.getButton(/Audit log/).click();
  await captureScreen(phone, 'audit-log');
});

test('channel', async ({ openPhone }) => {
  const phone = await openPhone({ user });
  await phone.openChannel();
  await phone.getField('Message #general').fill('mic check first');
  await captureScreen(phone, 'channel');

  await phone.sendMessage('can I swap to the late slot?\u0000');
  await expect(phone.getText('Failed — tap to retry')).toBeVisible();
  await phone.page.context().setOffline(true);
  await phone.sendMessage('on the train, signal keeps dropping');
  await captureScreen(phone, 'channel-offline');

  await phone.openMessageActions((await phone.listVisibleMessages()).at(-3) ?? '');
  await captureScreen(phone, 'message-actions');
  await phone.getButton('Delete message').click();
  await captureScreen(phone, 'message-delete');
});

test('loading', async ({ openPhone }) => {
  const home = await openPhone({
    user,
    prepare: ({ faults }) => faults.stallRequests(/\/servers$/),
  });
  await expect(home.page.getByRole('progressbar')).toBeVisible();
  await captureScreen(home, 'home-loading');

  const channel = await openPhone({
    user,
    prepare: ({ faults }) => faults.stallRequests(/\/messages$/),
  });
  await channel.getChannelRow().click();
  await captureScreen(channel, 'channel-loading');
});

test('errors', async ({ openPhone }) => {
  const home = await openPhone({ user, prepare: ({ faults }) => faults.cutConnection() });
  await expect(home.getText('Couldn’t load')).toBeVisible();
  await captureScreen(home, 'home-error');

  const channel = await openPhone({
    user,
    prepare: ({ page }) => page.route(`${API_URL}/channels/**`, route => route.abort()),
  });
  await channel.openChannel();
  await captureScreen(channel, 'channel-error');
});
