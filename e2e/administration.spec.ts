import {
  chooseIcon,
  chooseOption,
  confirmDialog,
  createRole,
  dragRow,
  dropRowBelow,
  openMemberSheet,
  openSettings,
  TEMPLATE_LINK,
} from './support/administration';
import { ApiUser } from './support/ApiUser';
import { createCommunity } from './support/createCommunity';
import { expect, test } from './support/fixtures';

async function listNames(user: ApiUser, serverId: string, collection: string) {
  return (await user.call('GET', `/servers/${serverId}`))[collection].map(({ name }) => name);
}

test('a template link becomes a server', async ({ openPhone }) => {
  const phone = await openPhone({ user: await ApiUser.create() });

  await phone.getButton(/^Import/).click();
  await phone.getField('Template link').fill(` ${TEMPLATE_LINK}/?from=share `);
  await phone.getButton('Preview').click();
  await phone.getButton('Confirm import').click();

  await expect(phone.getText(/^\d+ permissions dropped$/)).toBeVisible();
  await phone.getButton('Open server').click();
  await expect(phone.getButton('Clutch Club, server settings')).toBeVisible();
});

test('a new server shows its icon', async ({ openPhone }) => {
  const phone = await openPhone({ user: await ApiUser.create() });
  await phone.getButton(/Create server/).click();

  await chooseIcon(phone);
  await phone.getField('Server name').fill('Squad');
  await phone.getButton('Create').click();

  await expect(phone.getServerIcon('Squad').locator('img')).toHaveJSProperty('naturalWidth', 256);
});

test('a new channel reaches a connected member', async ({ openPhone }) => {
  const { owner, member } = await createCommunity();
  const [phone, memberPhone] = await Promise.all([owner, member].map(user => openPhone({ user })));

  await openSettings(phone, /^Channels and categories/);
  await phone.getButton('New channel').click();
  await phone.getField('Channel name').fill(' #Best Clips ');
  await phone.getButton('Create channel').click();

  await expect(phone.getButton('Edit channel best-clips')).toBeVisible();
  await expect(memberPhone.getButton('best-clips, text channel')).toBeVisible();
});

test('a deleted channel closes its editor', async ({ openPhone }) => {
  const phone = await openPhone({ user: (await createCommunity()).owner });
  await openSettings(phone, /^Channels and categories/);

  await phone.getButton('Edit channel general').click();
  await phone.getButton('Delete channel').click();
  await confirmDialog(phone, 'Delete');

  await expect(phone.getButton('Edit channel General')).toBeVisible();
  await expect(phone.getButton('Edit channel general')).toBeHidden();
});

test('an admin drags a channel into a category on Home', async ({ openPhone }) => {
  const { owner, server } = await createCommunity();
  const category = await owner.call('POST', `/servers/${server.id}/categories`, {
    name: 'Archive',
  });
  const phone = await openPhone({ user: owner });

  await dropRowBelow(phone, phone.getButton('general, text channel'), phone.getButton('Archive'));

  await expect
    .poll(async () => (await owner.call('GET', `/servers/${server.id}`)).channels.at(-1))
    .toMatchObject({ name: 'general', categoryId: category.id });
  await expect(phone.getButton('general, text channel')).toBeVisible();
});

test('a drag to the edge scrolls a long list', async ({ openPhone }) => {
  const { owner, server } = await createCommunity();
  for (let index = 1; index <= 30; index += 1) {
    await owner.call('POST', `/servers/${server.id}/channels`, {
      type: 'text',
      name: `room-${index}`,
    });
  }
  const phone = await openPhone({ user: owner });

  await dragRow(phone, phone.getButton('room-1, text channel'), 820);
  // The last row enters the viewport behind the tab bar, while the pointer is still above it.
  const tabBox = await phone.page.getByRole('tab', { name: 'Home' }).boundingBox();
  await expect
    .poll(async () => {
      const { y, height } = await phone.getButton('room-30, text channel').boundingBox();
      return y + height;
    })
    .toBeLessThan(tabBox.y);
  await phone.page.mouse.up();

  await expect
    .poll(async () => (await listNames(owner, server.id, 'channels')).join())
    .toContain('room-30,room-1');
});

test('dragging ranks a role', async ({ openPhone }) => {
  const { owner, server } = await createCommunity();
  await createRole(owner, server.id, { name: 'Mods' });
  await createRole(owner, server.id, { name: 'Ranked' });
  const phone = await openPhone({ user: owner });
  await openSettings(phone, /^Roles/);

  await dropRowBelow(phone, phone.getButton(/^Mods/), phone.getButton(/^@everyone/));

  await expect
    .poll(() => listNames(owner, server.id, 'roles'))
    .toEqual(['Ranked', 'Mods', '@everyone']);
});

test('a new role gives its holder a permission', async ({ openPhone }) => {
  const { owner, member } = await createCommunity();
  const [phone, memberPhone] = await Promise.all([owner, member].map(user => openPhone({ user })));
  await memberPhone.getButton('Squad, server settings').click();
  await openMemberSheet(phone, member.username);

  await phone.getButton('Edit roles').click();
  await phone.getButton('New role').click();
  await phone.getField('Role name').fill('Mods');
  await phone.page.getByRole('switch', { name: 'Ban members' }).click();
  await phone.getButton('Save').click();
  await phone.page.getByRole('switch', { name: 'Mods' }).click();

  await expect(memberPhone.getButton('Bans')).toBeVisible();
});

test('an override hides a channel from one member', async ({ openPhone }) => {
  const { owner, member } = await createCommunity();
  const [phone, memberPhone] = await Promise.all([owner, member].map(user => openPhone({ user })));
  await memberPhone.openChannel();
  await openSettings(phone, /^Channel permissions/);
  await phone.getButton('general').click();

  await phone.getButton('Add a role or member').click();
  await chooseOption(phone, 'Members');
  await phone.getButton(new RegExp(`^${member.username},`)).click();
  await chooseOption(phone, 'View channel: Deny');
  await phone.getButton('Save').click();

  await expect(memberPhone.getText('Channel unavailable')).toBeVisible();
  await expect(phone.getText('1 unsaved change')).toBeHidden();
});

test('a member is found by a new nickname', async ({ openPhone }) => {
  const { owner, member } = await createCommunity();
  const phone = await openPhone({ user: owner });
  await openMemberSheet(phone, member.username);
  await phone.getButton('Nickname').click();
  await phone.getField('Nickname').fill('Clutch Queen');
  await phone.getButton('Save').click();
  await expect(phone.getButton(/^Clutch Queen,/)).toBeVisible();

  await phone.getField('Search members').fill(' queen ');

  await expect(phone.getButton(new RegExp(`^${owner.username},`))).toBeHidden();
  await expect(phone.getButton(/^Clutch Queen,/)).toBeVisible();
});

test('a revoked invite leaves the list', async ({ openPhone }) => {
  const phone = await openPhone({ user: (await createCommunity()).owner });
  await openSettings(phone, /^Invites/);

  await phone.getButton(/^Revoke invite/).click();
  await confirmDialog(phone, 'Revoke');

  await expect(phone.getText('No active invites')).toBeVisible();
});

test('deleting a server returns everyone to Home', async ({ openPhone }) => {
  const { owner, member } = await createCommunity();
  const [phone, memberPhone] = await Promise.all([owner, member].map(user => openPhone({ user })));
  await memberPhone.openChannel();

  await openSettings(phone, /^Delete server/);
  await confirmDialog(phone, 'Delete');

  await expect(phone.getText('Your squad goes here')).toBeVisible();
  await expect(memberPhone.getText('Your squad goes here')).toBeVisible();
});

test('an unsaved role is discarded only after a confirmation', async ({ openPhone }) => {
  const phone = await openPhone({ user: (await createCommunity()).owner });
  await openSettings(phone, /^Roles/);
  await phone.getButton('New role').click();
  await phone.getField('Role name').fill('Mods');

  await phone.getButton('Back').click();
  await confirmDialog(phone, 'Discard');

  await expect(phone.getButton(/^@everyone/)).toBeVisible();
});
