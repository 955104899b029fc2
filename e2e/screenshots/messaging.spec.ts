import { ApiUser } from '../support/ApiUser';
import { expect, test } from '../support/fixtures';
import {
  addReaction,
  createPhoto,
  createThread,
  openThread,
  pickFiles,
  sendReply,
} from '../support/messaging';
import { captureScreen } from './capture';

function createUsers(...usernames: string[]) {
  return Promise.all(usernames.map(name => ApiUser.create(`${name}${Date.now() % 1000}`)));
}

test('rich messages', async ({ openPhone }) => {
  const [user, friend, troll] = await createUsers('wren', 'pixel', 'salty');
  const { textChannelId: channelId } = await user.createServer([friend, troll], 'Night Shift');
  await user.call('PUT', `/channels/${channelId}/notification-level`, { level: 'none' });
  const phone = await openPhone({ user });
  await phone.openChannel();
  await pickFiles(phone, [await createPhoto(phone)]);
  await phone.sendMessage('finally got the **ace** on *Ridge*');
  await expect.poll(() => user.listContents(channelId)).toHaveLength(1);
  const [original] = (await user.call('GET', `/channels/${channelId}/messages`)).items;
  await Promise.all([user, friend].map(member => addReaction(member, original, '🔥')));
  await addReaction(friend, original, '🎯');
  await sendReply(friend, original, 'that last flick was illegal');
  await troll.sendMessage(channelId, 'luck');
  await user.call('PUT', `/blocks/${troll.id}`);
  await friend.sendMessage(
    channelId,
    `<@${user.id}> code is \`RIDGE5\`, the map is ||Uptown|| https://example.com`,
  );
  await expect(phone.getButton('Show spoiler')).toBeVisible();
  await captureScreen(phone, 'rich-messages');

  await phone.openMessageActions('that last flick was illegal');
  await captureScreen(phone, 'message-reactions');
  await phone.getButton('Reply').click();
  await pickFiles(phone, [await createPhoto(phone, 'clutch.png')]);
  await phone.getField('Message #general').fill('thanks @');
  await captureScreen(phone, 'composer-reply');
  await phone.getField('Message #general').fill('');
  await phone.getButton('Insert emoji').click();
  await captureScreen(phone, 'composer-emoji');
  await phone.getButton('🏆').click();
  await phone.getButton('Open ace.png').click();
  await captureScreen(phone, 'image-viewer');
});

test('bubbles', async ({ openPhone }) => {
  const [user, friend] = await createUsers('robin', 'juno');
  await user.call('POST', '/friends', { username: friend.username });
  await friend.call('POST', '/friends', { username: user.username });
  const { id } = await createThread(user, friend);
  await friend.sendMessage(id, 'gg! that retake was so clean');
  const question = await friend.sendMessage(id, 'how did you spot the flank?');
  await addReaction(friend, await sendReply(user, question, 'heard the reload 👀'), '😂');
  await user.sendMessage(id, 'hop on a call, I’ll walk you through it');
  const phone = await openPhone({ user });
  await openThread(phone, friend.username);
  await expect(phone.getText('heard the reload 👀')).toBeVisible();
  await captureScreen(phone, 'message-bubbles');
  await phone.getButton('Add reaction').click();
  await captureScreen(phone, 'emoji-sheet');
});
