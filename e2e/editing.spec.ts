import { chooseOption, openSettings } from './support/administration';
import { ApiUser } from './support/ApiUser';
import { createCommunity } from './support/createCommunity';
import { expect, test } from './support/fixtures';

test('a new server name reaches a connected member', async ({ openPhone }) => {
  const { owner, member } = await createCommunity();
  const [phone, memberPhone] = await Promise.all([owner, member].map(user => openPhone({ user })));

  await openSettings(phone, /^Name and icon/);
  await phone.getField('Server name').fill('Day Shift');
  await phone.getButton('Save').click();

  await expect(memberPhone.getButton('Day Shift, server settings')).toBeVisible();
  await expect(memberPhone.getServerIcon('Day Shift')).toBeVisible();
});

test('a voice channel is renamed', async ({ openPhone }) => {
  const phone = await openPhone({ user: (await createCommunity()).owner });
  await openSettings(phone, /^Channels and categories/);

  await phone.getButton('Edit channel General').click();
  await phone.getField('Channel name').fill('Ranked A');
  await phone.getButton('Save').click();

  await expect(phone.getButton('Edit channel Ranked A')).toBeVisible();
});

test('a channel is created in a new category', async ({ openPhone }) => {
  const { owner, server } = await createCommunity();
  const phone = await openPhone({ user: owner });
  await openSettings(phone, /^Channels and categories/);
  await phone.getButton('New category').click();
  await phone.getField('Category name').fill('Staff');
  await phone.getButton('Create category').click();

  await phone.getButton('New channel').click();
  await phone.getField('Channel name').fill('mod-chat');
  await phone.getButton(/^Category/).click();
  await chooseOption(phone, 'Staff');
  await phone.getButton('Create channel').click();

  await expect(phone.getButton('Edit channel mod-chat')).toBeVisible();
  const { categories, channels } = await owner.call('GET', `/servers/${server.id}`);
  expect(channels.at(-1).categoryId).toBe(categories[0].id);
});

test('taking Send messages from @everyone locks the composer', async ({ openPhone }) => {
  const { owner, member } = await createCommunity();
  const [phone, memberPhone] = await Promise.all([owner, member].map(user => openPhone({ user })));
  await memberPhone.openChannel();
  await openSettings(phone, /^Roles/);

  await phone.getButton(/^@everyone/).click();
  await phone.page.getByRole('switch', { name: 'Send messages' }).click();
  await phone.getButton('Save').click();

  await expect(memberPhone.getText('You can’t send messages in this channel.')).toBeVisible();
});

test('a new nickname appears on earlier messages', async ({ openPhone }) => {
  const { owner, member, server, channelId } = await createCommunity();
  await member.sendMessage(channelId, 'hello');
  const phone = await openPhone({ user: owner });
  await phone.openChannel();

  await member.call('PATCH', `/servers/${server.id}/members/${member.id}`, { nickname: 'Ace' });

  await expect(phone.getText('Ace')).toBeVisible();
});

test('a template source that never answers gives its own message', async ({ openPhone }) => {
  const phone = await openPhone({ user: await ApiUser.create() });

  await phone.getButton(/^Import/).click();
  await phone.getField('Template link').fill('discord.new/NeverReplies');
  await phone.getButton('Preview').click();

  await expect(phone.getText(/^Discord took too long/)).toBeVisible({ timeout: 20_000 });
});
