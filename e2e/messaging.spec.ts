import { createRole } from './support/administration';
import { createCommunity } from './support/createCommunity';
import { expect, test } from './support/fixtures';
import { createFriends, createThread as createGroup } from './support/friends';
import {
  addReaction,
  createPhoto,
  createThread,
  openThread,
  pickFiles,
  sendReply,
} from './support/messaging';

test('acceptance 10: a blocked user’s messages collapse and their DM fails', async ({
  openPhone,
}) => {
  const { owner, member, channelId } = await createCommunity();
  await member.sendMessage(channelId, 'you are terrible');
  const thread = await createThread(member, owner);
  await member.sendMessage(thread.id, 'hey');
  const [phone, memberPhone] = await Promise.all([owner, member].map(user => openPhone({ user })));
  await phone.openChannel();
  await openThread(memberPhone, owner.username);

  await phone.openMessageActions('you are terrible');
  await phone.getButton(`Block ${member.username}`).click();
  await phone.getButton('Block').click();

  await expect(phone.getText('Blocked message')).toBeVisible();
  await expect(phone.getText('you are terrible')).toHaveCount(0);
  await memberPhone.getField(`Message ${owner.username}`).fill('answer me');
  await memberPhone.getButton('Send').click();
  await expect(memberPhone.getText('This person isn’t accepting that right now.')).toBeVisible();
  expect(await member.listContents(thread.id)).toEqual(['hey']);
});

test('a reply quotes its original until that is deleted', async ({ openPhone }) => {
  const { owner, member, channelId } = await createCommunity();
  const original = await member.sendMessage(channelId, 'who is in?');
  const phone = await openPhone({ user: owner });
  await phone.openChannel();

  await phone.openMessageActions('who is in?');
  await phone.getButton('Reply').click();
  await phone.sendMessage('me');
  await expect.poll(() => owner.listContents(channelId)).toContain('me');
  await expect(phone.getButton(`Reply to ${member.username}: who is in?`)).toBeVisible();
  await member.call('DELETE', `/channels/${channelId}/messages/${original.id}`);

  await expect(phone.getText('Original message was deleted')).toBeVisible();
});

test('a reply jumps to an original that is not loaded, and back', async ({ openPhone }) => {
  const { owner, members, channelId } = await createCommunity(9);
  const original = await owner.sendMessage(channelId, 'the plan');
  await Promise.all(
    members.flatMap(member =>
      Array.from({ length: 9 }, (_, index) => member.sendMessage(channelId, `filler ${index}`)),
    ),
  );
  await sendReply(owner, original, 'as I said');
  const phone = await openPhone({ user: owner });
  await phone.openChannel();

  await phone.getButton(/^Reply to/).click();

  await expect(
    phone.page
      .getByTestId('message-row')
      .filter({ has: phone.page.getByTestId('focus-highlight') }),
  ).toContainText('the plan');
  await expect(phone.page.getByTestId('focus-highlight')).toBeInViewport();
  await phone.getButton('Jump to latest').click();
  await expect(phone.getText('as I said')).toBeInViewport();
  await expect(phone.getButton('Jump to latest')).toBeHidden();
});

test('reactions of two members add up live, and one is taken back', async ({ openPhone }) => {
  const { owner, member, channelId } = await createCommunity();
  const message = await member.sendMessage(channelId, 'ace');
  const phone = await openPhone({ user: owner });
  await phone.openChannel();

  await phone.openMessageActions('ace');
  await phone.getButton('More emoji').click();
  await phone.getButton('React with 😎').click();
  await addReaction(member, message, '😎');
  await phone.getButton('😎, 2 reactions, including yours').click();

  await expect(phone.getButton('😎, 1 reaction')).toBeVisible();
});

test('an emoji from the sheet is sent where the cursor was', async ({ openPhone }) => {
  const { owner, channelId } = await createCommunity();
  const phone = await openPhone({ user: owner });
  await phone.openChannel();
  await phone.getField('Message #general').pressSequentially('gg!');
  await phone.page.keyboard.press('ArrowLeft');

  await phone.getButton('Insert emoji').click();
  await phone.getButton('🏆').click();
  await phone.getButton('Send').click();

  await expect.poll(() => owner.listContents(channelId)).toEqual(['gg🏆!']);
});

test('a rejected reaction is undone and reported', async ({ openPhone }) => {
  const { owner, member, channelId } = await createCommunity();
  await member.sendMessage(channelId, 'ace');
  const phone = await openPhone({ user: owner });
  await phone.openChannel();
  await phone.page.route('**/reactions/*', route => route.abort());

  await phone.openMessageActions('ace');
  await phone.getButton('React with 🔥').click();
  await expect(phone.getButton('🔥, 1 reaction, yours')).toBeVisible();

  await expect(phone.getText('Reaction failed — tap to retry')).toBeVisible();
  await expect(phone.getButton('🔥, 1 reaction, yours')).toBeHidden();
});

test('a completed mention is stored as an id and highlighted for its target', async ({
  openPhone,
}) => {
  const { owner, member, channelId } = await createCommunity();
  const [phone, memberPhone] = await Promise.all([owner, member].map(user => openPhone({ user })));
  await Promise.all([phone.openChannel(), memberPhone.openChannel()]);

  await phone.getField('Message #general').fill('ready @pla');
  await phone.getButton(`Mention @${member.username}`).click();
  await phone.getButton('Send').click();

  await expect(memberPhone.getText(`ready @${member.username}`)).toBeVisible();
  await expect(memberPhone.page.getByTestId('mention-highlight')).toBeVisible();
  expect(await owner.listContents(channelId)).toEqual([`ready <@${member.id}>`]);
});

test('the editor shows a mention as a name', async ({ openPhone }) => {
  const { owner, member, channelId } = await createCommunity();
  await owner.sendMessage(channelId, `ready <@${member.id}>`);
  const phone = await openPhone({ user: owner });
  await phone.openChannel();

  await phone.openMessageActions(`ready @${member.username}`);
  await phone.getButton('Edit message').click();

  await expect(phone.getField('Edit message')).toHaveValue(`ready @${member.username}`);
});

test('a spoiler is hidden until it is tapped', async ({ openPhone }) => {
  const { owner, member, channelId } = await createCommunity();
  await member.sendMessage(channelId, 'the boss is ||your brother||');
  const phone = await openPhone({ user: owner });
  await phone.openChannel();
  await expect(phone.page.getByTestId('message-content')).not.toContainText('your brother');

  await phone.getButton('Show spoiler').click();

  await expect(phone.getText('your brother')).toBeVisible();
});

test('a photo is retried, sent and opened by another member', async ({ openPhone }) => {
  const { owner, member } = await createCommunity();
  const [phone, memberPhone] = await Promise.all([owner, member].map(user => openPhone({ user })));
  await Promise.all([phone.openChannel(), memberPhone.openChannel()]);
  await phone.page.route('**/attachments?*', route => route.abort(), { times: 1 });

  await pickFiles(phone, [await createPhoto(phone)]);
  await phone.getButton('Retry uploading ace.png').click();
  await phone.getButton('Send').click();
  await memberPhone.getButton('Open ace.png').click();

  const image = memberPhone.page.getByTestId('attachment-original').locator('img');
  await expect(image).toHaveJSProperty('naturalWidth', 960);
});

test('a file over 25 MB is refused before it is uploaded', async ({ openPhone }) => {
  const phone = await openPhone({ user: (await createCommunity()).owner });
  await phone.openChannel();
  const requestUrls: string[] = [];
  phone.page.on('request', request => requestUrls.push(request.url()));

  await pickFiles(phone, [
    { name: 'clip.mp4', mimeType: 'video/mp4', buffer: Buffer.alloc(25 * 1024 * 1024 + 1) },
  ]);

  await expect(phone.getText('clip.mp4 is too large. The limit is 25 MB.')).toBeVisible();
  expect(requestUrls.filter(url => url.includes('/attachments'))).toEqual([]);
});

test('a role mention is highlighted for a member of the role', async ({ openPhone }) => {
  const { owner, member, server } = await createCommunity();
  await createRole(owner, server.id, { name: 'Night owls' }, [member]);
  const [phone, memberPhone] = await Promise.all([owner, member].map(user => openPhone({ user })));
  await Promise.all([phone.openChannel(), memberPhone.openChannel()]);

  await phone.getField('Message #general').fill('queue up @Nig');
  await phone.getButton('Mention @Night owls').click();
  await phone.getButton('Send').click();

  await expect(memberPhone.getText('queue up @Night owls')).toBeVisible();
  await expect(memberPhone.page.getByTestId('mention-highlight')).toBeVisible();
});

test('a reaction made offline is delivered after the connection returns', async ({ openPhone }) => {
  const { owner, member, channelId } = await createCommunity();
  await member.sendMessage(channelId, 'ace');
  const phone = await openPhone({ user: owner });
  await phone.openChannel();
  await phone.openMessageActions('ace');
  await phone.faults.cutConnection();

  await phone.getButton('React with 🔥').click();
  await expect(phone.getButton('🔥, 1 reaction, yours')).toBeVisible();
  phone.faults.restoreConnection();

  await expect
    .poll(async () => (await member.call('GET', `/channels/${channelId}/messages`)).items[0])
    .toMatchObject({ reactions: { counts: [{ emoji: '🔥', count: 1 }] } });
});

test('a link opens outside the app', async ({ openPhone, baseURL }) => {
  const { owner, member, channelId } = await createCommunity();
  const url = `${baseURL}/favicon.svg`;
  await member.sendMessage(channelId, `our logo (${url})`);
  const phone = await openPhone({ user: owner });
  await phone.openChannel();
  const browserPage = phone.page.context().waitForEvent('page');

  await phone.page.getByRole('link', { name: url }).click();

  await expect(await browserPage).toHaveURL(url);
});

test('a group names the authors of other members’ bubbles only', async ({ openPhone }) => {
  const [user, ...friends] = await createFriends(2);
  const group = await createGroup(user, friends, 'scrim at nine');
  await friends[0].sendMessage(group.id, 'in');
  const phone = await openPhone({ user });

  await openThread(phone, friends[1].username);

  const rows = phone.page.getByTestId('message-row');
  await expect(rows.filter({ has: phone.getText('in') })).toContainText(friends[0].username);
  await expect(rows.filter({ hasText: 'scrim at nine' })).not.toContainText(user.username);
});
