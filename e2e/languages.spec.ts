import { createCommunity } from './support/createCommunity';
import { expect, test } from './support/fixtures';
import { listSeriousViolations } from './support/inspectScreen';
import { openReportAbout, signInToConsole } from './support/safety';

async function chooseLanguage(phone, rowName: RegExp, nativeName: string) {
  await phone.getButton(rowName).click();
  await phone.page.getByRole('radio', { name: nativeName }).click();
}

test('a change of language keeps the typed text', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.getField('Email address').fill('ada@exam');

  await chooseLanguage(phone, /^Language/, 'Deutsch');

  await expect(phone.getField('E-Mail-Adresse')).toHaveValue('ada@exam');
});

test('Arabic lays the app out right to left without a restart', async ({ openPhone }) => {
  const { member } = await createCommunity();
  const phone = await openPhone({ user: member });
  await phone.openTab('Profile');

  await chooseLanguage(phone, /^Language/, 'العربية');

  const profileTab = phone.page.getByRole('tab', { selected: true });
  await expect(profileTab).toContainText(/\p{Script=Arabic}/u);
  expect((await profileTab.boundingBox()).x).toBeLessThan(50);
});

test('the main screens have no serious accessibility violation', async ({ openPhone }) => {
  const { owner, member, channelId } = await createCommunity();
  await member.sendMessage(channelId, 'hello');
  const phone = await openPhone({ user: owner });

  for (const tab of ['Messages', 'Team up', 'Quests', 'Profile', 'Home']) {
    await phone.openTab(tab);
    await expect(phone.page.getByRole('progressbar', { name: 'Loading' })).toBeHidden();
    expect(await listSeriousViolations(phone.page), tab).toEqual([]);
  }
  await phone.getButton(/^general, text channel/).click();
  await expect(phone.getText('hello')).toBeVisible();
  expect(await listSeriousViolations(phone.page), 'channel').toEqual([]);
});

test('the safety console has no serious accessibility violation', async ({ page }) => {
  const { owner, member } = await createCommunity();
  await owner.call('POST', '/reports', { targetType: 'user', targetId: member.id, reason: 'spam' });

  await signInToConsole(page);
  expect(await listSeriousViolations(page), 'queue').toEqual([]);
  await openReportAbout(page, member.username);
  expect(await listSeriousViolations(page), 'report').toEqual([]);
});
