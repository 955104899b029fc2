import { openSettings } from '../support/administration';
import { API_URL, ApiUser, createUsername } from '../support/ApiUser';
import { createBot, openBuilder } from '../support/bots';
import { acceptConsent } from '../support/codeBots';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { captureScreen } from './capture';

const rulesButton = { id: 'agree', label: 'I agree', blocks: [] };
const roleMenu = {
  id: 'menu',
  type: 'sendMenu',
  options: [{ id: 'a', label: 'Tank', blocks: [] }],
};
const greeting = { type: 'sendMessage', text: 'Hello!', channelName: 'general' };

const scripts = [
  {
    trigger: { id: 'command', type: 'command', command: 'rules', description: 'Show the rules' },
    blocks: [
      { id: 'buttons', type: 'sendButtons', text: 'Be kind.', buttons: [rulesButton] },
      roleMenu,
    ],
  },
  {
    trigger: { id: 'keyword', type: 'keyword', keywords: ['hello', 'good morning'] },
    blocks: [
      { id: 'reply', ...greeting },
      { id: 'role', type: 'addRole', roleName: 'Early bird' },
    ],
  },
  ...[
    { type: 'memberJoined' },
    { type: 'button', componentId: 'agree' },
    { type: 'menuChoice', componentId: 'a' },
    { type: 'botAdded' },
  ].map(trigger => ({
    trigger: { id: trigger.type, ...trigger },
    blocks: [{ id: `${trigger.type}Reply`, ...greeting }],
  })),
];

async function createServerWithBot() {
  const owner = await ApiUser.create(createUsername('nova'));
  const server = await owner.createServer([], 'Night Shift');
  const profile = { name: 'Greeter', description: 'Says hello and explains the rules.' };
  const bot = await createBot(owner, profile, { scripts });
  return { owner, server, bot };
}

/** Opens a screen while its request to `path` is pending, fails the request, then retries it. */
async function captureLoadingAndError(phone: Phone, button: RegExp, path: string, name: string) {
  const isRequested = (url: URL) => url.href.split('?')[0] === API_URL + path;
  let failRequest: () => void;
  const failure = new Promise<void>(resolve => (failRequest = resolve));
  await phone.page.route(isRequested, route => failure.then(() => route.abort()));
  await phone.getButton(button).click();
  await captureScreen(phone, `${name}-loading`);
  failRequest();
  await expect(phone.getText('Couldn’t load')).toBeVisible();
  await captureScreen(phone, `${name}-error`);
  await phone.page.unroute(isRequested);
  await phone.getButton('Retry').click();
}

test('bot screens that load and fail', async ({ openPhone }) => {
  const { owner, server, bot } = await createServerWithBot();
  const phone = await openPhone({ user: owner });
  await phone.openTab('Profile');
  await captureLoadingAndError(phone, /^My bots/, '/bots', 'bots-mine');
  await captureLoadingAndError(phone, /^Greeter/, `/bots/${bot.id}`, 'bots-manage');
  await phone.getButton('Edit bot').click();
  await captureScreen(phone, 'bots-edit');
  await phone.getButton('Back').click();
  await phone.getButton('Add to a server').click();
  const consentPath = `/servers/${server.id}/bots/${bot.id}`;
  await captureScreen(phone, 'bots-choose-server');
  await phone.faults.stallRequests(new RegExp(consentPath));
  await phone.page.getByRole('radio', { name: 'Night Shift' }).last().click();
  await captureScreen(phone, 'bots-consent-loading');
  await phone.getButton('Back').click();
  await captureLoadingAndError(phone, /^Open the builder/, `/bots/${bot.id}/flow`, 'builder');

  await phone.page.reload();
  await openSettings(phone, /^Bots/);
  await captureLoadingAndError(phone, /^Add a bot/, '/bot-directory', 'bots-directory');
});

test('trigger editors', async ({ openPhone }) => {
  const { owner } = await createServerWithBot();
  const phone = await openPhone({ user: owner });
  await openSettings(phone, /^Bots/);
  await openBuilder(phone, 'Greeter');
  const triggers = {
    command: /^Command \//,
    keyword: /^Keyword said/,
    joined: /^Member joins/,
    button: /^Button pressed/,
    choice: /^Option chosen/,
    added: /^Bot added/,
  };
  for (const [name, button] of Object.entries(triggers)) {
    await phone.getButton(button).click();
    await captureScreen(phone, `builder-trigger-${name}`);
    await phone.getButton('Done').click();
  }
});

test('a failed run and a bot’s profile', async ({ openPhone }) => {
  const { owner, server, bot } = await createServerWithBot();
  await acceptConsent(owner, server.id, bot.id);
  await expect.poll(() => owner.listContents(server.textChannelId)).toContain('Hello!');
  const path = `/servers/${server.id}/bots/${bot.id}`;
  const { version, settings } = await owner.call('GET', path);
  await owner.call('PUT', path, { version, settings, permissions: ['viewChannel'] });
  await owner.sendMessage(server.textChannelId, 'good morning');

  const phone = await openPhone({ user: owner });
  await phone.openChannel();
  await phone.getButton('View Greeter').click();
  await captureScreen(phone, 'bots-member-sheet');
  await phone.getButton('View profile').click();
  await captureScreen(phone, 'bots-profile');
  await phone.page.reload();
  await openSettings(phone, /^Bots/);
  await captureScreen(phone, 'bots-installed-failed');
  await phone.getButton(/^My bots/).click();
  await phone.getButton(/^Greeter/).click();
  await phone.getButton('Run log').click();
  await expect(phone.getText('Failed')).toBeVisible();
  await captureScreen(phone, 'builder-runs-failed');
});
