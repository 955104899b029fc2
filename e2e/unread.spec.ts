import { ApiUser } from './support/ApiUser';
import { createCommunity } from './support/createCommunity';
import { expect, test } from './support/fixtures';
import { createThread } from './support/friends';
import { queueThroughApi } from './support/matchmaking';
import type { Phone } from './support/Phone';

async function openWithUnreadMessage(openPhone) {
  const community = await createCommunity();
  await community.owner.sendMessage(community.channelId, 'gg');
  const phone: Phone = await openPhone({ user: community.member });
  await expect(phone.getChannelRow()).toHaveAccessibleName('general, text channel, Unread');
  return { ...community, phone };
}

async function readChannel(phone: Phone) {
  await phone.openChannel();
  await expect(phone.getText('gg')).toBeVisible();
  await phone.getButton('Back').click();
}

test('a mention is counted on the channel, the server and the tab', async ({ openPhone }) => {
  const { phone, owner, member, channelId } = await openWithUnreadMessage(openPhone);

  await owner.sendMessage(channelId, `<@${member.id}> ready?`);

  await expect(phone.getChannelRow()).toHaveAccessibleName('general, text channel, 1 mention');
  await expect(phone.getServerIcon('Squad')).toHaveAccessibleName('Squad, 1 mention');
  await expect(phone.page.getByRole('tab', { name: 'Home' })).toHaveAccessibleName(
    'Home, 1 mention',
  );
});

test('reading a channel clears its badge on both devices', async ({ openPhone }) => {
  const { phone, member } = await openWithUnreadMessage(openPhone);
  const secondPhone = await openPhone({
    user: await ApiUser.signIn(`${member.username}@example.com`),
  });
  await expect(secondPhone.getChannelRow()).toHaveAccessibleName('general, text channel, Unread');

  await readChannel(phone);

  await expect(phone.getChannelRow()).toHaveAccessibleName('general, text channel');
  await expect(secondPhone.getChannelRow()).toHaveAccessibleName('general, text channel');
});

test('the New marker stays until the channel is opened again', async ({ openPhone }) => {
  const { phone, owner, member, channelId } = await openWithUnreadMessage(openPhone);
  await readChannel(phone);
  const { sequence } = await owner.sendMessage(channelId, 'one more?');
  await expect(phone.getChannelRow()).toHaveAccessibleName('general, text channel, Unread');

  await phone.openChannel();
  await expect
    .poll(() => member.call('GET', `/channels/${channelId}/read-state`))
    .toMatchObject({ readSequence: sequence });
  await expect(phone.getText('New')).toBeVisible();

  await phone.getButton('Back').click();
  await phone.openChannel();
  await expect(phone.getText('New')).toBeHidden();
});

test('a badge survives a launch without a connection', async ({ openPhone }) => {
  const { phone } = await openWithUnreadMessage(openPhone);
  // Queries are stored 500 ms after their last change.
  await phone.page.waitForTimeout(1000);

  await phone.faults.cutConnection();
  await phone.page.reload();

  await expect(phone.getChannelRow()).toHaveAccessibleName('general, text channel, Unread');
});

test('a read without a connection is sent after reconnecting', async ({ openPhone }) => {
  const { phone, owner, member, channelId } = await openWithUnreadMessage(openPhone);
  await readChannel(phone);
  const { sequence } = await owner.sendMessage(channelId, 'one more?');
  await expect(phone.getChannelRow()).toHaveAccessibleName('general, text channel, Unread');

  await phone.faults.cutConnection();
  await readChannel(phone);
  await expect(phone.getChannelRow()).toHaveAccessibleName('general, text channel');
  phone.faults.restoreConnection();

  await expect
    .poll(() => member.call('GET', `/channels/${channelId}/read-state`), { timeout: 20_000 })
    .toMatchObject({ readSequence: sequence });
});

test('deleting the only unread message clears the badge', async ({ openPhone }) => {
  const { phone, owner, channelId } = await openWithUnreadMessage(openPhone);
  const { items } = await owner.call('GET', `/channels/${channelId}/messages`);

  await owner.call('DELETE', `/channels/${channelId}/messages/${items[0].id}`);

  await expect(phone.getChannelRow()).toHaveAccessibleName('general, text channel');
});

test('a DM counts its messages until it is read', async ({ openPhone }) => {
  const { phone, owner, member } = await openWithUnreadMessage(openPhone);
  const tab = phone.page.getByRole('tab', { name: 'Messages' });

  const thread = await createThread(owner, [member], 'hey');
  await owner.sendMessage(thread.id, 'duo?');
  await expect(tab).toHaveAccessibleName('Messages, 2 unread messages');

  await tab.click();
  await phone.getButton(/duo\?/).click();
  await expect(phone.getText('hey')).toBeVisible();
  await phone.getButton('Back').click();
  await expect(tab).toHaveAccessibleName('Messages');
});

test('a server at level none neither notifies nor shows a badge', async ({ openPhone }) => {
  const { phone, owner, member, channelId } = await openWithUnreadMessage(openPhone);
  await phone.getButton('Server notifications').click();
  await phone.page.getByRole('radio', { name: 'Nothing' }).click();
  await expect(phone.getChannelRow()).toHaveAccessibleName(
    'general, text channel, Notifications off',
  );

  await owner.sendMessage(channelId, `<@${member.id}> silenced mention`);
  // The later notification of a DM shows that the mention has been processed.
  await createThread(owner, [member], 'later DM');
  const listNotifications = () =>
    phone.faults.receivedFrames.filter(frame => frame.includes('["notification",'));

  await expect.poll(listNotifications).toEqual([expect.stringContaining('later DM')]);
  await expect(phone.getServerIcon('Squad')).toHaveAccessibleName('Squad');
});

test('a channel at level all announces a message without a mention', async ({ openPhone }) => {
  const { phone, owner, member, channelId } = await openWithUnreadMessage(openPhone);
  await phone.openChannel();
  await phone.getButton('Channel notifications').click();
  await phone.page.getByRole('radio', { name: 'All messages' }).click();
  await expect
    .poll(() => member.call('GET', `/channels/${channelId}/read-state`))
    .toMatchObject({ notificationLevel: 'all' });
  await phone.getButton('Back').click();

  await owner.sendMessage(channelId, 'lobby is up');

  await expect(phone.getText(/lobby is up/)).toBeVisible();
});

test('the New marker needs no connection', async ({ openPhone }) => {
  const { phone, owner, channelId } = await openWithUnreadMessage(openPhone);
  await readChannel(phone);
  await expect(phone.getChannelRow()).toHaveAccessibleName('general, text channel');
  await owner.sendMessage(channelId, 'one more?');
  await expect(phone.getChannelRow()).toHaveAccessibleName('general, text channel, Unread');
  await phone.faults.cutConnection();

  await phone.openChannel();

  await expect(phone.getText('New')).toBeVisible();
});

async function createMatch() {
  const [user, teammate] = await Promise.all([ApiUser.create(), ApiUser.create()]);
  await queueThroughApi(user, { gameId: 'rocket-league' });
  const { match } = await queueThroughApi(teammate, { gameId: 'rocket-league' });
  return { user, teammate, match };
}

test('the match room counts the unread messages of its chat', async ({ openPhone }) => {
  const { user, teammate, match } = await createMatch();
  const phone = await openPhone({ user });
  await phone.getButton(/Open$/).click();
  const chatRow = phone.getButton(/^Team chat/);

  await teammate.sendMessage(match.id, 'add me');

  await expect(chatRow).toHaveAccessibleName('Team chat, 1 unread message');
  await chatRow.click();
  await expect(phone.getText('add me')).toBeVisible();
  await phone.getButton('Back').click();
  await expect(chatRow).toHaveAccessibleName('Team chat');
});

/** Closes the app of `user`, runs `sendMessage` and taps the notification “add me”. */
async function tapNotification(openPhone, user: ApiUser, sendMessage: () => Promise<unknown>) {
  let registration;
  const phone: Phone = await openPhone({
    user,
    prepare: async ({ page }: Phone) => {
      registration = page.waitForResponse(/push-token/);
    },
  });
  await registration;
  await phone.page.goto('about:blank');
  await sendMessage();
  // The backend sends the push from a background task.
  await phone.page.waitForTimeout(2000);
  await phone.page.goto('/');
  await phone.page.locator('.notification', { hasText: 'add me' }).click();
  return phone;
}

test('a tap on the notification of a DM opens that DM', async ({ openPhone }) => {
  const { owner, member } = await createCommunity();

  const phone = await tapNotification(openPhone, member, () =>
    createThread(owner, [member], 'add me'),
  );

  await expect(phone.getButton(`${owner.username}, details`)).toBeVisible();
});

test('a tap on the notification of a match chat opens that chat', async ({ openPhone }) => {
  const { user, teammate, match } = await createMatch();

  const phone = await tapNotification(openPhone, user, () =>
    teammate.sendMessage(match.id, 'add me'),
  );

  await expect(phone.getField('Message #team')).toBeVisible();
});
