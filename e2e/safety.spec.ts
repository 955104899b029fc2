import { createCommunity } from './support/createCommunity';
import { expect, test } from './support/fixtures';
import { HELD_TEXT, openReportAbout, releaseHeldMessage, signInToConsole } from './support/safety';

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

  await releaseHeldMessage(page, member.username);

  await expect.poll(() => reader.listVisibleMessages()).toEqual(['later', HELD_TEXT]);
  await expect.poll(() => author.listVisibleMessages()).toEqual(['later', HELD_TEXT]);
  await expect(heldMarker).toBeHidden();
});

test('a held mention notifies only once it is dismissed', async ({ openPhone, page }) => {
  const { owner, member, channelId } = await createCommunity();
  const reader = await openPhone({ user: owner });
  const listNotifications = () =>
    reader.faults.receivedFrames.filter(frame => frame.includes('["notification",'));
  await expect
    .poll(() => reader.faults.receivedFrames.some(frame => frame.startsWith('40')))
    .toBe(true);

  await member.sendMessage(channelId, `<@${owner.id}> ${HELD_TEXT}`);
  await member.sendMessage(channelId, `<@${owner.id}> later`);
  await expect.poll(listNotifications).toEqual([expect.stringContaining('later')]);

  await releaseHeldMessage(page, member.username);

  await expect.poll(listNotifications).toHaveLength(2);
});

test('a held message is a search result only once it is dismissed', async ({ openPhone, page }) => {
  const { owner, member, channelId } = await createCommunity();
  await member.sendMessage(channelId, HELD_TEXT);
  const reader = await openPhone({ user: owner });
  await reader.getButton('Search messages').click();
  await reader.getField('Search messages').fill('yourself');
  await expect(reader.getText('No messages found')).toBeVisible();

  await releaseHeldMessage(page, member.username);

  await reader.getField('Search messages').fill('should');
  await expect(reader.getButton(/you should/).first()).toBeVisible();
});

test('the console refuses a form of another origin', async ({ page, baseURL }) => {
  const { member, channelId } = await createCommunity();
  await member.sendMessage(channelId, HELD_TEXT);
  await signInToConsole(page);
  await openReportAbout(page, member.username);
  const reportUrl = page.url();
  // The preview differs from the console only in its port, so the browser sends the cookie.
  await page.goto(`${baseURL}/`);
  await page.setContent(
    `<form method="post" action="${reportUrl}/actions"><button name="kind" value="dismiss">Send</button></form>`,
  );

  const response = page.waitForResponse(`${reportUrl}/actions`);
  await page.getByRole('button', { name: 'Send' }).click();

  expect((await response).status()).toBe(403);
  await page.goto(reportUrl);
  await expect(page.getByRole('button', { name: 'Dismiss and release' })).toBeVisible();
});

test('the console refuses an account that is not a reviewer', async ({ page }) => {
  await signInToConsole(page, 'toastie@example.com');

  await expect(page.getByRole('alert')).toHaveText('This account is not a safety reviewer.');
});
