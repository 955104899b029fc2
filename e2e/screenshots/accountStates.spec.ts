import { createCommunity } from '../support/createCommunity';
import { expect, test } from '../support/fixtures';
import { createFriends, openFriends } from '../support/friends';
import { openReportAbout, signInToConsole } from '../support/safety';
import { captureScreen } from './capture';

test('suspended account', async ({ openPhone, page }) => {
  const { owner, member } = await createCommunity();
  await owner.call('POST', '/reports', { targetType: 'user', targetId: member.id, reason: 'spam' });
  await signInToConsole(page);
  await openReportAbout(page, member.username);
  await page.getByRole('button', { name: 'Suspend' }).click();

  const phone = await openPhone();
  const code = await phone.requestCode(member.credentials.account.email);
  await phone.getField('Six-digit code').fill(code);
  await expect(phone.getText(/suspended until/)).toBeVisible();
  await captureScreen(phone, 'code-suspended');
});

test('loading and erased profiles', async ({ openPhone }) => {
  const [user, friend] = await createFriends();
  const profile = await user.call('GET', `/users/${friend.id}`);
  const phone = await openPhone({ user });
  let answerRequest: () => void;
  const answer = new Promise<void>(resolve => (answerRequest = resolve));
  // Erasure follows a grace period, and advancing the clock that far would end every session.
  const json = { ...profile, user: { ...profile.user, appearance: { isDeleted: true } } };
  await phone.page.route(`**/users/${friend.id}`, route =>
    answer.then(() => route.fulfill({ json })),
  );
  await openFriends(phone, 'All');
  await phone.getText(friend.username).last().click();
  await captureScreen(phone, 'user-profile-loading');
  answerRequest();
  await expect(phone.getText('Deleted user')).toBeVisible();
  await captureScreen(phone, 'user-profile-erased');
});
