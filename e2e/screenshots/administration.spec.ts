import { randomUUID } from 'node:crypto';
import {
  chooseOption,
  createRole,
  dragRow,
  openMemberSheet,
  openSettings,
  TEMPLATE_LINK,
} from '../support/administration';
import { ApiUser, createUsername } from '../support/ApiUser';
import { test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { captureScreen } from './capture';

/** Imports the sample template and gives it members, a staff role and tickets. */
async function createSampleServer() {
  const [owner, ...members] = await Promise.all(
    ['nova', 'toastie', 'baitlord', 'rook', 'juno'].map(name =>
      ApiUser.create(createUsername(name)),
    ),
  );
  const { server } = await owner.call('POST', '/server-imports', {
    clientId: randomUUID(),
    link: TEMPLATE_LINK,
  });
  const { code } = await owner.createInvite(server.id, { maxUses: 25 });
  await Promise.all(members.map(member => member.call('POST', `/invites/${code}/redeem`)));
  const path = `/servers/${server.id}`;
  const staffRoleId = await createRole(
    owner,
    server.id,
    { name: 'Helpers', color: '#35B4EE' },
    members.slice(0, 2),
  );
  const channel = await owner.call('POST', `${path}/channels`, {
    type: 'text',
    name: 'support',
    topic: 'Ask anything about the server',
  });
  await owner.call('PUT', `${path}/ticket-config`, {
    panelChannelId: channel.id,
    staffRoleId,
    buttonLabel: 'Open a ticket',
  });
  await owner.call('POST', `${path}/members/${members[1].id}/warnings`, {
    reason: 'Keep spoilers out of #general',
  });
  return { owner, members, path, channel };
}

async function captureAndReturn(phone: Phone, button: string | RegExp, name: string) {
  await phone.getButton(button).click();
  await captureScreen(phone, name);
  await phone.getButton('Back').click();
}

test('settings', async ({ openPhone }) => {
  const { owner, members, path } = await createSampleServer();
  await owner.call('POST', `${path}/bans`, { userIds: [members[3].id], reason: 'Scam links' });
  const phone = await openPhone({ user: owner });
  await phone.getButton(/server settings$/).click();
  await captureScreen(phone, 'settings-owner');
  await captureAndReturn(phone, 'Name and icon', 'settings-overview');
  await captureAndReturn(phone, /^Invites/, 'settings-invites');
  await captureAndReturn(phone, /^Tickets/, 'settings-tickets');
  await captureAndReturn(phone, /^Moderation/, 'settings-moderation');
  await captureAndReturn(phone, /^Bans/, 'settings-bans');
  await captureAndReturn(phone, /^Audit log/, 'settings-audit');
  await captureAndReturn(phone, /^Transfer/, 'settings-transfer');
});

test('channels', async ({ openPhone }) => {
  const phone = await openPhone({ user: (await createSampleServer()).owner });
  await openSettings(phone, /^Channels and categories/);
  await captureAndReturn(phone, 'New channel', 'channels-create');
  await dragRow(phone, phone.getButton('Edit channel support'), 400);
  await captureScreen(phone, 'channels-drag');
  await phone.page.mouse.up();
  await phone.getButton('Edit channel support').click();
  await captureScreen(phone, 'channels-edit');
  await phone.getButton(/^Channel permissions/).click();
  await chooseOption(phone, 'Send messages: Deny');
  await chooseOption(phone, 'View channel: Allow');
  await captureScreen(phone, 'channels-overrides');
});

test('roles', async ({ openPhone }) => {
  const phone = await openPhone({ user: (await createSampleServer()).owner });
  await openSettings(phone, /^Roles/);
  await captureAndReturn(phone, /^Helpers/, 'roles-edit');
  await phone.getButton('Reorder').click();
  await captureScreen(phone, 'roles');
});

test('members', async ({ openPhone }) => {
  const { owner, members } = await createSampleServer();
  const phone = await openPhone({ user: owner });
  await openMemberSheet(phone, members[1].username);
  await captureScreen(phone, 'member-sheet');
  await phone.getButton(/^Mute/).click();
  await chooseOption(phone, 'Pick a date');
  await captureScreen(phone, 'member-mute');
  await phone.getButton('Back').click();
  await phone.getButton('Select').click();
  await phone.page.getByRole('checkbox').nth(2).click({ delay: 800 });
  await captureScreen(phone, 'member-selection');
  await captureAndReturn(phone, 'Ban', 'member-ban');
});

test('as a member', async ({ openPhone }) => {
  const { owner, members, channel } = await createSampleServer();
  await owner.call('PATCH', `/channels/${channel.id}`, { slowModeSec: 10 });
  const phone = await openPhone({ user: members[1] });
  await phone.getButton('Got it').waitFor();
  await captureScreen(phone, 'member-notice');
  await phone.getButton('Got it').click();
  await phone.openChannel('support');
  await phone.sendMessage('how do I get the Ranked role?');
  await phone.getField('Message #support').fill('mic check first');
  await phone.page.waitForTimeout(2000);
  await captureScreen(phone, 'ticket-panel-slow-mode');
  await phone.getButton('Open a ticket').click();
  await captureScreen(phone, 'ticket');
});

test('import', async ({ openPhone }) => {
  const phone = await openPhone({ user: await ApiUser.create() });
  await phone.getButton(/^Import/).click();
  await phone.getField('Template link').fill(TEMPLATE_LINK);
  await captureScreen(phone, 'import-link');
  await phone.getButton('Preview').click();
  await captureScreen(phone, 'import-preview');
  await phone.getButton('Confirm import').click();
  await captureScreen(phone, 'import-result');
});
