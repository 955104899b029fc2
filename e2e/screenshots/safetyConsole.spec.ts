import { API_URL } from '../support/ApiUser';
import { createCommunity } from '../support/createCommunity';
import { test } from '../support/fixtures';
import { HELD_TEXT, openReportAbout, signInToConsole } from '../support/safety';

test('safety console', async ({ page }) => {
  async function capturePage(name: string) {
    await page.waitForLoadState('networkidle');
    await page.screenshot({ path: `screenshots/safety-${name}.png` });
  }
  const { owner, member, server, channelId } = await createCommunity();
  await member.sendMessage(channelId, HELD_TEXT);
  const message = await member.sendMessage(channelId, 'uninstall, nobody wants you on this team');
  await owner.call('POST', '/reports', {
    targetType: 'message',
    targetId: message.id,
    reason: 'harassment',
    note: 'Third time this week.',
  });
  await member.call('POST', '/reports', {
    targetType: 'server',
    targetId: server.id,
    reason: 'spam',
  });

  await page.goto(`${API_URL}/safety/`);
  await capturePage('sign-in');
  await signInToConsole(page);
  await capturePage('queue');
  await openReportAbout(page, member.username);
  await capturePage('report');
  await page.getByLabel('Note').fill('Never tell anyone to hurt themselves.');
  await page.getByRole('button', { name: 'Warn' }).click();
  await capturePage('report-actioned');
  await page.getByRole('link', { name: 'Action log' }).click();
  await capturePage('log');
});
