import { createCommunity } from './support/createCommunity';
import { expect, test } from './support/fixtures';
import { HELD_TEXT, openReportAbout, signInToConsole } from './support/safety';

test('a reported message is removed in the console, and the reporter sees the outcome', async ({
  openPhone,
  page,
}) => {
  const { owner, member, channelId } = await createCommunity();
  const note = '<img src=x onerror=alert(1)> again';
  await member.sendMessage(channelId, 'nobody likes you');
  const phone = await openPhone({ user: owner });
  await phone.openChannel();
  await phone.openMessageActions('nobody likes you');
  await phone.getButton('Report message').click();
  await phone.getButton(/^Harassment/).click();
  await phone.getField('Note (optional)').fill(note);
  await phone.getButton('Submit report').click();
  await phone.getButton('Done').click();

  await signInToConsole(page);
  await openReportAbout(page, member.username);
  await expect(page.getByText(note)).toBeVisible();
  await page.getByRole('button', { name: 'Remove message' }).click();

  await expect(phone.getText('nobody likes you')).toBeHidden();
  await phone.getButton('Back').click();
  await phone.openTab('Profile');
  await phone.getButton(/^My reports/).click();
  await expect(phone.getText('Action taken')).toBeVisible();
});

test('a held message reaches other members only once it is dismissed', async ({
  openPhone,
  page,
}) => {
  const { owner, member } = await createCommunity();
  const [reader, author] = await Promise.all([owner, member].map(user => openPhone({ user })));
  await Promise.all([reader.openChannel(), author.openChannel()]);
  const heldMarker = author.getText('Held for review. Only you can see this.');

  await author.sendMessage(HELD_TEXT);
  await author.sendMessage('later');
  await expect(heldMarker).toBeVisible();
  await expect.poll(() => reader.listVisibleMessages()).toEqual(['later']);

  await signInToConsole(page);
  await openReportAbout(page, member.username);
  await page.getByRole('button', { name: 'Dismiss and release' }).click();

  await expect.poll(() => reader.listVisibleMessages()).toEqual(['later', HELD_TEXT]);
  await expect.poll(() => author.listVisibleMessages()).toEqual(['later', HELD_TEXT]);
  await expect(heldMarker).toBeHidden();
});

test('the console refuses an account that is not a reviewer', async ({ page }) => {
  await signInToConsole(page, 'toastie@example.com');

  await expect(page.getByRole('alert')).toHaveText('This account is not a safety reviewer.');
});
