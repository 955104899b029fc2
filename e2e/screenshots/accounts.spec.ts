import {
  confirmDialog,
  expireGrant,
  linkAccount,
  openSetting,
  setActivity,
  uploadAvatar,
} from '../support/accounts';
import { ApiUser, createUsername } from '../support/ApiUser';
import { expect, test } from '../support/fixtures';
import { openFriends } from '../support/friends';
import { captureScreen } from './capture';

test('profiles', async ({ openPhone }) => {
  const phone = await openPhone({ user: await ApiUser.signIn('kestrel@example.com') });
  await phone.openTab('Profile');
  await captureScreen(phone, 'profile');
  await phone.getButton(/Show me as/).click();
  await captureScreen(phone, 'profile-presence');
  await phone.page.getByRole('radio', { name: 'Online' }).click();
  await phone.getButton(/Language/).click();
  await captureScreen(phone, 'language');
  await phone.page.getByRole('radio', { name: 'English' }).click();
  await phone.getText(/On Fivestack since/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'profile-end');

  await openFriends(phone, 'All');
  await captureScreen(phone, 'friends-activity');
  await phone.getText('mikaflick').last().click();
  await captureScreen(phone, 'user-profile');
  await phone.page.context().setOffline(true);
  await captureScreen(phone, 'user-profile-offline');
  await phone.getButton('Back').click();
  await phone.getText('toastie').last().click();
  await captureScreen(phone, 'user-profile-error');
});

test('profile editor', async ({ openPhone }) => {
  const phone = await openPhone({ user: await ApiUser.create(createUsername('falcon')) });
  await phone.openTab('Profile');
  await captureScreen(phone, 'profile-new');
  await phone.getButton('Edit').click();
  await captureScreen(phone, 'edit-profile');
  await uploadAvatar(
    phone,
    await phone.page.screenshot({ clip: { x: 0, y: 60, width: 200, height: 200 } }),
  );
  await phone.getField('Username').fill('toastie');
  await phone
    .getField('Status')
    .fill('Grinding ranked until the sun comes up, or until the snacks run out');
  await phone.getField('Bio').fill('Entry fragger on weekdays.\nSupport on weekends.');
  await phone.getButton('Save').click();
  await captureScreen(phone, 'edit-profile-error');
  await phone.getField('Username').fill(createUsername('the_longest_possible_name'));
  await phone.getButton('Save').click();
  await captureScreen(phone, 'profile-long-name');
});

test('linked accounts', async ({ openPhone }) => {
  const user = await ApiUser.create(createUsername('falcon'));
  const phone = await openPhone({ user });
  await openSetting(phone, /Linked accounts/);
  await captureScreen(phone, 'linked-accounts-empty');
  await linkAccount(phone, 'game', user.username);
  await linkAccount(phone, 'music', user.username);
  await setActivity('game', user.username, { title: 'Breachline' });
  await setActivity('music', user.username, { title: 'Night Drive', detail: 'Neon Harbor' });
  await phone.getButton('Back').click();
  await phone.openTab('Profile');
  await captureScreen(phone, 'profile-activity');

  await phone.getButton(/Linked accounts/).click();
  await expireGrant('music', user.username);
  await expect(phone.getButton('Link again')).toBeVisible();
  await captureScreen(phone, 'linked-accounts');
});

test('settings and deletion', async ({ openPhone }) => {
  const [user, member] = await Promise.all(
    ['falcon', 'juno'].map(name => ApiUser.create(createUsername(name))),
  );
  const { email } = user.credentials.account;
  await ApiUser.signIn(email);
  await user.createServer([member], 'Clutch Club');
  await user.createServer([], 'Scrim notes');
  const phone = await openPhone({ user });

  await openSetting(phone, /Notifications/);
  await phone.page.getByRole('switch', { name: 'Calls' }).click();
  await captureScreen(phone, 'notification-settings');
  await phone.getButton('Back').click();
  await phone.getButton(/Devices/).click();
  await captureScreen(phone, 'devices');
  await phone.getButton('Sign out all other devices').click();
  await confirmDialog(phone, 'Sign out');
  await captureScreen(phone, 'devices-single');
  await phone.getButton('Back').click();

  await phone.getButton(/Delete account/).click();
  await captureScreen(phone, 'delete-account');
  await phone.getButton('Delete my account').click();
  await captureScreen(phone, 'delete-account-confirmation');
  await confirmDialog(phone, 'Delete');
  await captureScreen(phone, 'welcome-deleted');
  const code = await phone.requestCode(email);
  await phone.getField('Six-digit code').fill(code);
  await captureScreen(phone, 'restore-account');
});

test('declined social sign-in', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.getButton('Continue with Dev ID').click();
  await phone.getButton('Deny').click();
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await captureScreen(phone, 'welcome-social-error');
});
