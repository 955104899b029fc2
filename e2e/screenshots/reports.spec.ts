import { openSettings } from '../support/administration';
import { ApiUser, createUsername } from '../support/ApiUser';
import { expect, test } from '../support/fixtures';
import { createVideo, pickFiles } from '../support/messaging';
import { captureScreen } from './capture';

test('reports and held messages', async ({ openPhone }) => {
  const [user, troll] = await Promise.all(
    ['kestrel', 'salty'].map(name => ApiUser.create(createUsername(name))),
  );
  const { textChannelId } = await user.createServer([troll], 'Night Shift');
  const phone = await openPhone({ user });
  await phone.openChannel();
  await pickFiles(phone, [await createVideo(phone)]);
  await phone.sendMessage('the clutch from last night');
  await troll.sendMessage(textChannelId, 'nobody wants you on this team');
  await phone.sendMessage('free nitro, claim your gift at http://dlscord-gift.example/claim');
  await expect(phone.getText(/^Held for review/)).toBeVisible();
  await captureScreen(phone, 'held-message');

  await phone.openMessageActions('nobody wants you on this team');
  await captureScreen(phone, 'message-actions-moderator');
  await phone.getButton('Report message').click();
  await captureScreen(phone, 'report-reason');
  await phone.getButton(/^Harassment/).click();
  await phone.getField('Note (optional)').fill('Third time this week.');
  await captureScreen(phone, 'report-note');
  await phone.getButton('Submit report').click();
  await captureScreen(phone, 'report-sent');
  await phone.getButton('Done').click();

  await phone.getButton(`View ${troll.username}`).click();
  await captureScreen(phone, 'member-sheet-report');
  await phone.page.reload();
  await openSettings(phone, /^Moderation/);
  await captureScreen(phone, 'filter-level');
  await phone.page.reload();
  await phone.openTab('Profile');
  await phone.getButton(/^My reports/).click();
  await expect(phone.getText('In review')).toBeVisible();
  await captureScreen(phone, 'my-reports');
});
