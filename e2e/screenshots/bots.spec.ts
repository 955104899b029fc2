import { randomUUID } from 'node:crypto';
import { chooseOption, confirmDialog, openSettings } from '../support/administration';
import { API_URL, ApiUser, createUsername } from '../support/ApiUser';
import { createBot, holdBlockOver, openBuilder } from '../support/bots';
import { acceptConsent } from '../support/codeBots';
import { expect, test } from '../support/fixtures';
import { captureScreen } from './capture';

const signUpCard = {
  id: 'card',
  type: 'sendCard',
  card: {
    title: 'Friday scrim sign-up',
    fields: [
      { name: 'Starts', value: '8:00 PM' },
      { name: 'Format', value: 'Best of 3' },
      { name: 'Host', value: '{user}' },
    ],
  },
  buttons: [
    {
      id: 'join',
      label: 'Sign me up',
      style: 'primary',
      blocks: [{ id: 'role', type: 'addRole', roleName: 'Scrim team' }],
    },
    {
      id: 'skip',
      label: 'Can’t play',
      blocks: [{ id: 'reply', type: 'replyPrivately', text: 'Next time, {user}!' }],
    },
  ],
};

async function createSampleServer() {
  const owner = await ApiUser.create(createUsername('nova'));
  const server = await owner.createServer([], 'Night Shift');
  const trigger = { id: 'scrim', type: 'command', command: 'scrim', description: 'Plan a scrim' };
  const bot = await createBot(
    owner,
    { name: 'Scrim Bot', description: 'Collects sign-ups for Friday scrims.' },
    { scripts: [{ trigger, blocks: [signUpCard] }] },
  );
  await acceptConsent(owner, server.id, bot.id);
  return { owner, server, bot };
}

test('bot directory', async ({ openPhone }) => {
  const developer = await ApiUser.create(createUsername('rook'));
  const bot = await createBot(developer, { name: 'Dice', description: 'Rolls dice for loot.' });
  await developer.call('PATCH', `/bots/${bot.id}`, { isPublic: true });
  const owner = await ApiUser.create(createUsername('nova'));
  await owner.createServer([], 'Night Shift');
  const phone = await openPhone({ user: owner });
  await openSettings(phone, /^Bots/);
  await captureScreen(phone, 'bots-empty');
  await phone.getButton('Add a bot').click();
  await captureScreen(phone, 'bots-directory');
  await phone.getField('Search bots').fill('zzz');
  await expect(phone.getText('No bots found')).toBeVisible();
  await captureScreen(phone, 'bots-directory-empty');
  await phone.getButton('Clear').click();
  await phone.getButton(/^Role Picker/).click();
  await captureScreen(phone, 'bots-consent');
  await phone.getButton('Add to Night Shift').click();
  await expect(phone.getText('Added')).toBeVisible();
  await phone.getButton('Back').click();
  await captureScreen(phone, 'bots-installed');
  await phone.getButton(/^Role Picker/).click();
  await phone.getButton('Remove bot').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'bots-settings');
  await phone.getButton('Copy into the builder').click();
  await phone.getField('Bot name').fill('My roles');
  await phone.getButton('Create bot').click();
  await phone.getButton('Fit to screen').click();
  await captureScreen(phone, 'builder-template');
});

test('my bots', async ({ openPhone }) => {
  const owner = await ApiUser.create(createUsername('nova'));
  await owner.createServer([], 'Night Shift');
  const phone = await openPhone({ user: owner });
  await openSettings(phone, /^Bots/);
  await phone.getButton(/^My bots/).click();
  await captureScreen(phone, 'bots-mine-empty');
  await phone.getButton('New bot').click();
  await phone.getField('Bot name').fill('Stats Bot');
  await captureScreen(phone, 'bots-create');
  await chooseOption(phone, 'Code');
  await phone.getButton('Create bot').click();
  await captureScreen(phone, 'bots-token');
  await phone.getButton('Done').click();
  await captureScreen(phone, 'bots-manage');
  await phone.getButton('Reset token').click();
  await confirmDialog(phone, 'Reset');
  await captureScreen(phone, 'bots-token-reset');
  await phone.getButton('Back').click();
  await captureScreen(phone, 'bots-mine');
  await phone.getButton('New bot').click();
  await phone.getField('Bot name').fill('Scrim Bot');
  await phone.getButton('Create bot').click();
  await captureScreen(phone, 'builder-empty');
});

test('bot builder', async ({ openPhone }) => {
  const { owner } = await createSampleServer();
  const phone = await openPhone({ user: owner });
  await openSettings(phone, /^Bots/);
  await openBuilder(phone, 'Scrim Bot');
  await phone.getButton(/^Send a card/).click();
  await captureScreen(phone, 'builder-editor-card');
  await phone.getButton('Add a button').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'builder-editor-buttons');
  await phone.getButton('Done').click();
  await captureScreen(phone, 'builder');
  await holdBlockOver(
    phone,
    phone.getButton('Add: Send text'),
    phone.getButton(/After Give a role/),
  );
  await captureScreen(phone, 'builder-drag');
  await phone.page.mouse.up();
  await phone.getButton('Publish').click();
  await captureScreen(phone, 'builder-problem');
  await phone.getButton(/^Send text/).click();
  await phone.getField('Message').fill('{user} is in!');
  await captureScreen(phone, 'builder-editor-text');
  await phone.getButton('Move to…').click();
  await captureScreen(phone, 'builder-move');
  await chooseOption(phone, 'Under “Sign me up” of Send a card (Friday scrim sign-up)');
  await phone.getButton('Done').click();
  await phone.getButton('Test run').click();
  await expect(phone.getText('8:00 PM')).toBeVisible();
  await captureScreen(phone, 'builder-test');
  await phone.getButton('Back').click();
  await phone.getButton('Publish').click();
  await expect(phone.getText('Scrim Bot is published')).toBeVisible();
  await captureScreen(phone, 'builder-published');
  await phone.getButton('Done').click();
  await phone.getButton('More').click();
  await phone.getButton('Versions').click();
  await captureScreen(phone, 'builder-versions');
  await phone.getButton(/^Version 1/).click();
  await phone.page.context().setOffline(true);
  await captureScreen(phone, 'builder-offline');
});

test('bots in a channel', async ({ openPhone }) => {
  const { owner, server } = await createSampleServer();
  const codeBot = await createBot(owner, { name: 'Queue Bot' });
  await acceptConsent(owner, server.id, codeBot.id);
  await fetch(`${API_URL}/channels/${server.textChannelId}/messages`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${codeBot.token}` },
    body: JSON.stringify({
      clientId: randomUUID(),
      content: 'Ranked queue is open.',
      components: {
        menu: {
          id: 'role',
          placeholder: 'Choose your role',
          options: [{ id: 'a', label: 'Tank' }],
        },
        buttons: [
          { id: 'queue', label: 'Queue up', style: 'primary' },
          { id: 'start', label: 'Start', isDisabled: true },
        ],
      },
    }),
  });
  const phone = await openPhone({ user: owner });
  await phone.getButton(/^general, text channel/).click();
  await phone.getField('Message #general').fill('/');
  await captureScreen(phone, 'bots-commands');
  await phone.sendMessage('/scrim');
  await phone.getButton('Can’t play').click();
  await expect(phone.getText('Only you can see this')).toBeVisible();
  await captureScreen(phone, 'bots-private-reply');
  await phone.getButton('Queue up').click();
  await captureScreen(phone, 'bots-pending');
  await expect(phone.getText('The bot did not respond.')).toBeVisible();
  await captureScreen(phone, 'bots-unanswered');

  await phone.getButton('Back').click();
  await openSettings(phone, /^Audit log/);
  await captureScreen(phone, 'bots-audit');
  await phone.getButton('Back').click();
  await phone.getButton(/^Bots/).click();
  await phone.getButton(/^My bots/).click();
  await phone.getButton(/^Scrim Bot/).click();
  await captureScreen(phone, 'bots-manage-flow');
  await phone.getButton('Run log').click();
  await captureScreen(phone, 'builder-runs');
});
