import { openSettings } from './support/administration';
import { ApiUser } from './support/ApiUser';
import { createBot, dragBlock, editBlock, liftBlock, openBuilder } from './support/bots';
import { createCommunity } from './support/createCommunity';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

test('a bot built by dragging gives a role to the member who presses its button', async ({
  openPhone,
}) => {
  const { owner, member, server } = await createCommunity();
  const [admin, player] = await Promise.all([owner, member].map(user => openPhone({ user })));
  await openSettings(admin, /^Bots/);
  await admin.getButton(/^Build a bot/).click();
  await admin.getField('Bot name').fill('Scrim Bot');
  await admin.getButton('Create bot').click();

  await dragBlock(admin, admin.getButton('Add: Command'), admin.getButton('Add a trigger'));
  await editBlock(admin, /^Command/, { Command: 'scrim' });
  await dragBlock(admin, admin.getButton('Add: Show buttons'), admin.getButton(/^Add a block/));
  await editBlock(admin, /^Show buttons/, { 'Button 1': 'Sign me up' });
  await dragBlock(
    admin,
    admin.getButton('Add: Give a role'),
    admin.getButton(/Under “Sign me up”/),
  );
  await editBlock(admin, /^Give a role/, { Role: 'Scrim team' });
  await admin.getButton('Publish').click();
  await admin.getButton('Add to Squad').click();
  await expect(admin.getText('This bot will be able to')).toBeVisible();
  await expect(admin.page.getByRole('dialog')).toBeHidden();
  await admin.getButton('Add to Squad').click();
  await expect(admin.getText('Scrim Bot was added')).toBeVisible();

  await player.openChannel();
  await player.getField('Message #general').fill('/sc');
  await player.getButton('/scrim, command of Scrim Bot').click();
  await player.getButton('Send').click();
  await player.getButton('Sign me up').click();

  const { roles } = await owner.call('GET', `/servers/${server.id}`);
  const memberPath = `/servers/${server.id}/members/${member.id}`;
  await expect
    .poll(async () => (await owner.call('GET', memberPath)).member.roleIds)
    .toEqual([roles.find(({ name }) => name === 'Scrim team').id]);
});

test('the ready-made welcome bot greets a new member', async ({ openPhone }) => {
  const [owner, newcomer] = await Promise.all([ApiUser.create(), ApiUser.create()]);
  const server = await owner.createServer();
  const phone = await openPhone({ user: owner });
  await openSettings(phone, /^Bots/);
  await phone.getButton('Add a bot').click();
  await phone.getButton(/^Welcome/).click();
  await phone.getButton('Add to Squad').click();
  await expect(phone.getText('Added')).toBeVisible();

  const { code } = await owner.createInvite(server.id);
  await newcomer.call('POST', `/invites/${code}/redeem`);

  await phone.page.reload();
  await phone.getButton(/^general, text channel/).click();
  await expect(phone.getText(new RegExp(newcomer.username))).toBeVisible();
  await expect(phone.getText('BOT')).toBeVisible();
});

async function openLineBot(openPhone) {
  const { owner } = await createCommunity(0);
  const texts = Array.from({ length: 10 }, (_, index) => `Line ${index}`);
  const blocks = texts.map((text, index) => ({ id: `block${index}`, type: 'sendMessage', text }));
  const trigger = { id: 'trigger', type: 'command', command: 'lines' };
  const bot = await createBot(owner, { name: 'Line Bot' }, { scripts: [{ trigger, blocks }] });
  const phone: Phone = await openPhone({ user: owner });
  await openSettings(phone, /^Bots/);
  await openBuilder(phone, 'Line Bot');
  return { phone, owner, bot, texts };
}

test('holding a block at the edge scrolls the canvas to a distant slot', async ({ openPhone }) => {
  const { phone, owner, bot, texts } = await openLineBot(openPhone);

  await liftBlock(phone, phone.getButton('Send text (Line 0)'));
  const canvas = await phone.page.getByTestId('flow-canvas').boundingBox();
  await phone.page.mouse.move(canvas.width / 2, canvas.y + canvas.height - 5, { steps: 4 });
  await expect(phone.getButton('Send text (Line 9)')).toBeInViewport({ ratio: 1 });
  await phone.page.mouse.up();

  await expect
    .poll(async () => {
      const { flow } = await owner.call('GET', `/bots/${bot.id}/flow`);
      return flow.scripts[0].blocks.map(({ text }) => text);
    })
    .toEqual([...texts.slice(1), texts[0]]);
});

test('a tap on the reduced canvas zooms in on that block', async ({ openPhone }) => {
  const { phone } = await openLineBot(openPhone);
  const block = phone.getButton('Send text (Line 8)');
  await phone.getButton('Fit to screen').click();
  await expect(block).toBeInViewport();
  const box = await block.boundingBox();

  await phone.page.mouse.click(box.x + box.width / 2, box.y + box.height / 2);

  await expect(phone.getButton('Fit to screen')).toBeVisible();
  await expect(block).toBeInViewport({ ratio: 1 });
});
