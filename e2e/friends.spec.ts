import { advanceClock } from './support/advanceClock';
import { ApiUser } from './support/ApiUser';
import { expect, test } from './support/fixtures';
import { createFriends, createThread, openFriends, openThread } from './support/friends';

test('a request by a pasted username becomes a friendship on both phones', async ({
  openPhone,
}) => {
  const [sender, recipient] = await Promise.all([ApiUser.create(), ApiUser.create()]);
  const [phone, other] = await Promise.all([
    openPhone({ user: sender }),
    openPhone({ user: recipient }),
  ]);
  await openFriends(phone, 'Online');
  await openFriends(other, 'Pending');

  await phone.getField('Add by username').fill(` @${recipient.username.toUpperCase()} `);
  await phone.getButton('Add').click();
  await other.getButton(`Accept ${sender.username}`).click();

  await phone.openTab('All');
  await expect(phone.getButton(`Message ${recipient.username}`)).toBeVisible();
});

test('the Online tab follows a friend who opens and closes the app', async ({ openPhone }) => {
  const [user, friend] = await createFriends();
  const phone = await openPhone({ user });
  await openFriends(phone, 'Online');
  await expect(phone.getText('Nobody’s online')).toBeVisible();

  const friendPhone = await openPhone({ user: friend });
  await expect(phone.getButton(`Message ${friend.username}`)).toBeVisible();

  await friendPhone.page.close();
  await advanceClock('50s'); // The lifetime of the closed phone's last presence report.
  await expect(phone.getText('Nobody’s online')).toBeVisible({ timeout: 30_000 });
});

test('a first DM appears on the recipient’s phone and on a second device', async ({
  openPhone,
}) => {
  const [user, friend] = await createFriends();
  const secondSession = await ApiUser.signIn(`${user.username}@example.com`);
  const [phone, secondDevice, friendPhone] = await Promise.all(
    [user, secondSession, friend].map(account => openPhone({ user: account })),
  );
  await Promise.all([phone, secondDevice, friendPhone].map(each => each.openTab('Messages')));

  await phone.getButton('New message').click();
  await phone.page.getByRole('checkbox', { name: friend.username }).click();
  await phone.getButton('Message').click();
  await phone.getField(/^Message /).fill('one more game');
  await phone.getButton('Send').click();

  await expect(friendPhone.getText('one more game')).toBeVisible();
  await expect(secondDevice.getText('You: one more game')).toBeVisible();
});

test('a renamed group shows its name to the other members', async ({ openPhone }) => {
  const [user, ...friends] = await createFriends(2);
  await createThread(user, friends);
  const [phone, other] = await Promise.all([openPhone({ user }), openPhone({ user: friends[0] })]);
  await other.openTab('Messages');
  await openThread(phone, friends[0].username);

  await phone.getButton(/, details$/).click();
  await phone.getField('Group name').fill('Ranked crew');
  await phone.getButton('Save').click();

  await expect(other.getText('Ranked crew')).toBeVisible();
});

test('leaving a group removes it from the conversation list', async ({ openPhone }) => {
  const [user, ...friends] = await createFriends(2);
  await createThread(user, friends);
  const phone = await openPhone({ user: friends[0] });
  await openThread(phone, user.username);

  await phone.getButton(/, details$/).click();
  await phone.getButton(/Leave group/).click();
  await phone.getButton('Leave').click();

  await expect(phone.getText('No messages yet')).toBeVisible();
});

test('unblocking removes the person from the Blocked tab', async ({ openPhone }) => {
  const [user, other] = await createFriends();
  await user.call('PUT', `/blocks/${other.id}`);
  const phone = await openPhone({ user });
  await openFriends(phone, 'Blocked');

  await phone.getButton('Unblock').click();

  await expect(phone.getText('Nobody’s blocked')).toBeVisible();
});
