import { confirmDialog, openMemberSheet, openSettings } from './support/administration';
import { createCommunity } from './support/createCommunity';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

async function submitReport(phone: Phone) {
  await phone.getButton(/^Harassment/).click();
  await phone.getButton('Submit report').click();
  await expect(phone.getText('Thanks for your report')).toBeVisible();
}

async function openMessageReport(openPhone) {
  const { owner, member, channelId } = await createCommunity();
  await member.sendMessage(channelId, 'uninstall');
  const phone: Phone = await openPhone({ user: owner });
  await phone.openChannel();
  await phone.openMessageActions('uninstall');
  await phone.getButton('Report message').click();
  return { phone, member };
}

test('the confirmation of a report offers to block the author', async ({ openPhone }) => {
  const { phone, member } = await openMessageReport(openPhone);
  await submitReport(phone);

  await phone.getButton(`Block ${member.username}`).click();
  await confirmDialog(phone, 'Block');

  await expect(phone.getText('Blocked message')).toBeVisible();
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
});

test('closing the sheet asks before it discards a note', async ({ openPhone }) => {
  const { phone } = await openMessageReport(openPhone);
  await phone.getButton(/^Harassment/).click();
  await phone.getField('Note (optional)').fill('every single round');

  await phone.page.mouse.click(195, 100);
  await confirmDialog(phone, 'Cancel');

  await expect(phone.getField('Note (optional)')).toHaveValue('every single round');
});

test('a member is reported from the member sheet', async ({ openPhone }) => {
  const { owner, member } = await createCommunity();
  const phone = await openPhone({ user: owner });
  await openMemberSheet(phone, member.username);

  await phone.getButton(`Report ${member.username}`).click();
  await submitReport(phone);

  expect((await owner.call('GET', '/reports')).items).toMatchObject([
    { targetType: 'user', targetId: member.id, reason: 'harassment' },
  ]);
});

test('a server is reported from its settings', async ({ openPhone }) => {
  const { member, server } = await createCommunity();
  const phone = await openPhone({ user: member });

  await openSettings(phone, /^Report server/);
  await submitReport(phone);

  expect((await member.call('GET', '/reports')).items).toMatchObject([
    { targetType: 'server', targetId: server.id },
  ]);
});
