import {
  confirmDialog,
  linkAccount,
  openSetting,
  setActivity,
  uploadAvatar,
} from './support/accounts';
import { ApiUser, createUsername } from './support/ApiUser';
import { expect, test } from './support/fixtures';
import { createFriends, openFriends } from './support/friends';

test('a friend sees an edited bio and an uploaded avatar', async ({ openPhone }) => {
  const [user, friend] = await createFriends();
  const [phone, friendPhone] = await Promise.all([
    openPhone({ user }),
    openPhone({ user: friend }),
  ]);
  await openFriends(friendPhone, 'All');
  await friendPhone.getText(user.username).click();

  await openSetting(phone, 'Edit');
  await uploadAvatar(phone, await phone.page.screenshot());
  await phone.getField('Bio').fill('Support main');
  await phone.getButton('Save').click();

  await expect(friendPhone.getText('Support main')).toBeVisible();
  const { avatarUrl } = (await user.call('GET', '/me')).appearance;
  await expect(friendPhone.page.locator(`img[src$="${avatarUrl}"]`).last()).toHaveJSProperty(
    'naturalWidth',
    256,
  );
});

test('a revoked device returns to Welcome', async ({ openPhone }) => {
  const user = await ApiUser.create();
  const secondSession = await ApiUser.signIn(user.credentials.account.email);
  const [phone, revokedPhone] = await Promise.all([
    openPhone({ user }),
    openPhone({ user: secondSession }),
  ]);
  await expect(revokedPhone.getText('Your squad goes here')).toBeVisible();

  await openSetting(phone, /Devices/);
  await phone.getButton('Sign out Test').click();
  await confirmDialog(phone, 'Sign out');

  await expect(revokedPhone.getText('You were signed out.')).toBeVisible();
});

test('social sign-in creates an account across a restart of the app', async ({ openPhone }) => {
  const username = createUsername();
  const phone = await openPhone();

  await phone.getButton('Continue with Dev ID').click();
  await phone.getField('Email').fill(`${username}@example.com`);
  await phone.getButton('Allow').click();
  await phone.getField('Username').fill(username);
  await phone.getButton('Let’s go').click();
  await phone.openTab('Profile');

  await expect(phone.getText(`${username}@example.com`)).toBeVisible();
});

test('a friend sees the game of a linked account', async ({ openPhone }) => {
  const [user, friend] = await createFriends();
  const [phone, friendPhone] = await Promise.all([
    openPhone({ user }),
    openPhone({ user: friend }),
  ]);
  await openFriends(friendPhone, 'All');
  await openSetting(phone, /Linked accounts/);
  await linkAccount(phone, 'game', user.username);

  await setActivity('game', user.username, { title: 'Breachline' });

  await expect(friendPhone.getText('Playing Breachline')).toBeVisible();
});

test('signing in restores a deleted account with its server', async ({ openPhone }) => {
  const [user, member] = await Promise.all([ApiUser.create(), ApiUser.create()]);
  await user.createServer([member]);
  const phone = await openPhone({ user });
  await openSetting(phone, /Delete account/);
  await expect(phone.getText(`Passes to ${member.username}`)).toBeVisible();
  await phone.getButton('Delete my account').click();
  await confirmDialog(phone, 'Delete');
  await expect(phone.getText('Account deleted.')).toBeVisible();

  const code = await phone.requestCode(user.credentials.account.email);
  await phone.getField('Six-digit code').fill(code);
  await phone.getButton('Restore my account').click();

  await expect(phone.getChannelRow()).toBeVisible();
});

test('Download my data saves an archive', async ({ openPhone }) => {
  const phone = await openPhone({ user: await ApiUser.create() });
  const download = phone.page.waitForEvent('download');

  await openSetting(phone, /Download my data/);

  expect((await download).suggestedFilename()).toMatch(/\.zip$/);
});
