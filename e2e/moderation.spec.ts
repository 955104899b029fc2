import {
  chooseOption,
  confirmDialog,
  createRole,
  openMemberSheet,
  openSettings,
} from './support/administration';
import { advanceClock } from './support/advanceClock';
import { expectAudible, expectSilent, TONES_HZ } from './support/audio';
import { createCommunity } from './support/createCommunity';
import { expect, test } from './support/fixtures';
import { startVoiceRoom } from './support/voice';

const [OWNER_TONE, MEMBER_TONE] = TONES_HZ;

test('acceptance 03: slow mode blocks a second send with a countdown', async ({ openPhone }) => {
  const { owner, member, channelId } = await createCommunity();
  const [ownerPhone, phone] = await Promise.all([owner, member].map(user => openPhone({ user })));
  await phone.openChannel();
  await openSettings(ownerPhone, /^Moderation/);
  await ownerPhone.getButton(/^general/).click();
  await chooseOption(ownerPhone, '10 seconds');
  await expect(phone.getText('Slow mode · 10 seconds')).toBeVisible();

  await phone.sendMessage('first');
  await phone.getField('Message #general').fill('second');

  await expect(phone.page.getByRole('timer')).toHaveText(/^[5-9]s$/);
  await expect(phone.getButton('Send')).toBeHidden();
  expect(await owner.listContents(channelId)).toEqual(['first']);
  await phone.getButton('Send').click();
  await expect.poll(() => owner.listContents(channelId)).toEqual(['first', 'second']);
});

test('acceptance 09: a kicked member loses access and the log names both', async ({
  openPhone,
}) => {
  const {
    owner,
    members: [moderator, member],
    server,
    channelId,
  } = await createCommunity(2);
  await createRole(
    owner,
    server.id,
    { name: 'Mods', permissions: ['kickMembers', 'viewAuditLog'] },
    [moderator],
  );
  await member.sendMessage(channelId, 'free skins here');
  const [phone, memberPhone] = await Promise.all(
    [moderator, member].map(user => openPhone({ user })),
  );
  await Promise.all([phone.openChannel(), memberPhone.openChannel()]);

  await phone.getButton(`View ${member.username}`).click();
  await phone.getButton(/^Kick/).click();
  await phone.getField('Reason (optional)').fill('Scam links');
  await phone.getButton(`Kick ${member.username}`).click();

  await expect(memberPhone.getText('Scam links')).toBeVisible();
  await memberPhone.getButton('Got it').click();
  await expect(memberPhone.getText('Your squad goes here')).toBeVisible();
  await expect
    .poll(() => memberPhone.page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('free skins');
  await expect(member.listContents(channelId)).rejects.toThrow('not_found');
  await expect(phone.getText('free skins here')).toBeVisible();
  await phone.getButton('Back').click();
  await openSettings(phone, /^Audit log/);
  await phone.getButton('All actions').click();
  await chooseOption(phone, 'Member kicked');
  await expect(phone.getText(/created the server/)).toBeHidden();
  await expect(phone.getText(`${moderator.username} kicked ${member.username}`)).toBeVisible();
});

test('a kicked member’s voice stops in both directions', async ({ openPhone }) => {
  const { phones, owner, member, server } = await startVoiceRoom(openPhone);
  await Promise.all([expectAudible(phones[0], MEMBER_TONE), expectAudible(phones[1], OWNER_TONE)]);

  await owner.call('POST', `/servers/${server.id}/members/${member.id}/kick`, {});

  await Promise.all([
    expectSilent(phones[0], MEMBER_TONE, 3000),
    expectSilent(phones[1], OWNER_TONE, 3000),
  ]);
});

test('a muted member is silent until the mute ends', async ({ openPhone }) => {
  const { phones, owner, member, server } = await startVoiceRoom(openPhone);
  await expectAudible(phones[0], MEMBER_TONE);
  // The member's client now ignores the mute and keeps sending.
  await phones[1].page.evaluate(() => {
    Object.defineProperty(MediaStreamTrack.prototype, 'enabled', { get: () => true, set() {} });
    MediaStreamTrack.prototype.stop = () => {};
    RTCRtpSender.prototype.replaceTrack = async () => {};
  });

  await owner.call('PUT', `/servers/${server.id}/members/${member.id}/mute`, { durationSec: 6 });

  await expectSilent(phones[0], MEMBER_TONE, 3000);
  await expectAudible(phones[0], MEMBER_TONE, 20_000);
});

test('the composer names the end of a mute and returns after it', async ({ openPhone }) => {
  const { owner, member, server } = await createCommunity();
  // Earlier tests advance the backend's clock, and the phone times the mute with its own.
  const phone = await openPhone({
    user: member,
    prepare: async ({ page }) => page.clock.setSystemTime(await advanceClock('0s')),
  });
  await phone.openChannel();
  await phone.getField('Message #general').fill('half a thought');

  await owner.call('PUT', `/servers/${server.id}/members/${member.id}/mute`, { durationSec: 4 });

  await expect(phone.getText(/^You’re muted until/)).toBeVisible();
  await phone.getButton('Got it').click();
  await expect(phone.getField('Message #general')).toHaveValue('half a thought');
});

test('a warning waits for a member whose app is closed', async ({ openPhone }) => {
  const { owner, member } = await createCommunity();
  const phone = await openPhone({ user: owner });
  await openMemberSheet(phone, member.username);
  await phone.getButton(/^Warn/).click();
  await phone.getField('Reason').fill('No spoilers');
  await phone.getButton('Send warning').click();
  await expect(phone.getText(`${member.username} was warned`)).toBeVisible();

  const memberPhone = await openPhone({ user: member });

  await expect(memberPhone.getText('No spoilers')).toBeVisible();
});

test('raiders are banned together with their messages', async ({ openPhone }) => {
  const { owner, members, channelId } = await createCommunity(3);
  await Promise.all(members.map(member => member.sendMessage(channelId, 'raid')));
  const phone = await openPhone({ user: owner });
  await phone.openChannel();
  await expect(phone.getText('raid')).toHaveCount(3);

  await phone.getButton('Members').click();
  await phone.getButton('Select').click();
  await phone.page.getByRole('checkbox').nth(2).click({ delay: 800 });
  await phone.getButton('Ban').click();
  await chooseOption(phone, '1 hour');
  await phone.getButton('Ban 3 members').click();

  await expect(phone.getText('3 members banned · 3 messages deleted')).toBeVisible();
  await phone.getButton('Back').click();
  await expect(phone.getText('No messages yet. Be the first.')).toBeVisible();
});

test('an unbanned user can rejoin', async ({ openPhone }) => {
  const { owner, member, server } = await createCommunity();
  await owner.call('POST', `/servers/${server.id}/bans`, { userIds: [member.id] });
  const phone = await openPhone({ user: owner });

  await openSettings(phone, /^Bans/);
  await phone.getButton('Unban').click();
  await confirmDialog(phone, 'Unban');

  await expect(phone.getText('Nobody is banned')).toBeVisible();
  const { code } = await owner.createInvite(server.id);
  expect(await member.call('POST', `/invites/${code}/redeem`)).toMatchObject({ id: server.id });
});

test('paused invites admit nobody', async ({ openPhone }) => {
  const { owner, member, server } = await createCommunity();
  await member.call('POST', `/servers/${server.id}/leave`);
  const { code } = await owner.createInvite(server.id);
  const phone = await openPhone({ user: owner });

  await openSettings(phone, /^Moderation/);
  await phone.page.getByRole('switch', { name: 'Pause invites' }).click();

  const guest = await openPhone({ user: member, path: `/invite/${code}` });
  await expect(guest.getText('Invites are paused')).toBeVisible();
});

test('the message sheet leads to the member sheet', async ({ openPhone }) => {
  const { owner, member, server, channelId } = await createCommunity();
  await member.sendMessage(channelId, 'hello');
  await owner.call('PUT', `/servers/${server.id}/members/${member.id}/mute`, { durationSec: 600 });
  const phone = await openPhone({ user: owner });
  await phone.openChannel();

  await phone.openMessageActions('hello');
  await phone.getButton('View profile').click();
  await phone.getButton(/^Unmute/).click();

  await expect(phone.getText(`${member.username} was unmuted`)).toBeVisible();
});
