import { randomUUID } from 'node:crypto';
import { ApiUser, createUsername } from '../support/ApiUser';
import { test } from '../support/fixtures';
import { createThread } from '../support/friends';
import { captureScreen } from './capture';

test('unread state and search', async ({ openPhone }) => {
  const [user, toastie, juno] = await Promise.all(
    ['kestrel', 'toastie', 'juno'].map(name => ApiUser.create(createUsername(name))),
  );
  const server = await user.createServer([toastie, juno], 'Night Shift');
  const createChannel = (name: string) =>
    user.call('POST', `/servers/${server.id}/channels`, {
      clientId: randomUUID(),
      type: 'text',
      name,
    });
  const clips = await createChannel('clips');
  const memes = await createChannel('memes');
  await createChannel('support');
  await user.call('PUT', `/channels/${memes.id}/notification-level`, { level: 'none' });
  const otherServer = await juno.createServer([user], 'Clutch Club');
  await juno.sendMessage(otherServer.textChannelId, `<@${user.id}> scrim tonight?`);
  await user.sendMessage(server.textChannelId, 'anyone up for ranked later?');
  await toastie.sendMessage(server.textChannelId, `<@${user.id}> we need a fifth for ranked`);
  await juno.sendMessage(clips.id, 'Best ranked round of my life, 1 HP and a dream');
  await createThread(juno, [user], 'run it back tomorrow?');
  const silenced = await createThread(toastie, [user], 'who took my drop');
  await user.call('PUT', `/channels/${silenced.id}/notification-level`, { level: 'none' });

  const phone = await openPhone({ user });
  await phone.getServerIcon('Night Shift').click();
  await captureScreen(phone, 'unread-home');
  await phone.openChannel();
  await captureScreen(phone, 'unread-channel');
  await phone.getButton('Channel notifications').click();
  await captureScreen(phone, 'unread-level');
  await phone.page.getByRole('radio', { name: 'All messages' }).click();
  await phone.getButton('Search messages').click();
  await captureScreen(phone, 'search-prompt');
  await phone.getField('Search messages').fill('ranked');
  await phone.getButton(/1 HP/).waitFor();
  await captureScreen(phone, 'search-results');
  await phone.getButton('Back').click();
  await phone.getButton('Back').click();
  await phone.openTab('Messages');
  await captureScreen(phone, 'unread-messages');
  await phone.getButton(/who took my drop/).click();
  await captureScreen(phone, 'unread-direct-message');
  await phone.getButton(/, details$/).click();
  await captureScreen(phone, 'unread-details');
});
