import { ApiUser } from '../support/ApiUser';
import { expect, test } from '../support/fixtures';
import { createThread, makeFriends, openFriends, openThread } from '../support/friends';
import { captureScreen } from './capture';

test('friends, DMs and calls', async ({ openPhone }) => {
  test.slow();
  const [user, friend, second, third, stranger] = await Promise.all(
    ['vesper', 'juniper', 'oxide', 'marlowe', 'quillon'].map(name => ApiUser.create(name)),
  );
  const phone = await openPhone({ user });
  await phone.openTab('Messages');
  await captureScreen(phone, 'messages-empty');

  await Promise.all([friend, second, third].map(other => makeFriends(user, other)));
  await stranger.call('POST', '/friends', { username: user.username });
  await createThread(user, [second, third], 'scrim at nine');
  const thread = await createThread(friend, [user], 'that last round was unreal');
  await user.sendMessage(thread.id, 'one more?');
  const friendPhone = await openPhone({ user: friend });
  await expect(phone.getText('1 online')).toBeVisible();
  await captureScreen(phone, 'messages');
  await phone.getButton('New message').click();
  await phone.page.getByRole('checkbox', { name: 'oxide' }).click();
  await captureScreen(phone, 'pick-friends');
  await phone.getButton('Back').click();
  await openFriends(phone, 'All');
  await captureScreen(phone, 'friends');
  await phone.openTab('Pending');
  await captureScreen(phone, 'friends-pending');
  await phone.getButton('Back').click();

  await openThread(phone, 'marlowe');
  await phone.getButton(/, details$/).click();
  await captureScreen(phone, 'group-details');
  await phone.getButton('Back').click();
  await phone.getButton('Back').click();
  await openThread(phone, 'juniper');
  await captureScreen(phone, 'direct-message');

  await phone.getButton('Video call').click();
  await expect(friendPhone.getText('Incoming video call')).toBeVisible();
  await captureScreen(phone, 'call-ringing');
  await captureScreen(friendPhone, 'call-incoming');
  await friendPhone.getButton(/Accept$/).click();
  await expect(phone.page.getByTestId('remote-tile').locator('video')).toBeVisible();
  await captureScreen(phone, 'call-video');
});
