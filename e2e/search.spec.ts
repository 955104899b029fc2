import { createCommunity } from './support/createCommunity';
import { expect, test } from './support/fixtures';
import { createThread } from './support/friends';
import type { Phone } from './support/Phone';

async function searchMessages(phone: Phone, text: string) {
  await phone.getButton('Search messages').click();
  await phone.getField('Search messages').fill(text);
}

async function openWithMessages(openPhone, contents: string[]) {
  const community = await createCommunity();
  const messages = [];
  for (const content of contents) {
    messages.push(await community.owner.sendMessage(community.channelId, content));
  }
  const phone: Phone = await openPhone({ user: community.member });
  return { ...community, messages, phone };
}

/** Creates a channel whose first message is followed by more than one page of others. */
async function createLongHistory(firstContent: string) {
  // Each user can send 10 messages without waiting for the rate limit.
  const community = await createCommunity(7);
  await community.owner.sendMessage(community.channelId, firstContent);
  await Promise.all(
    community.members.map(async member => {
      for (let index = 0; index < 10; index++) {
        await member.sendMessage(community.channelId, `round ${index}`);
      }
    }),
  );
  return community;
}

test('finds a word inside Japanese text', async ({ openPhone }) => {
  const { phone } = await openWithMessages(openPhone, ['今夜ランクに行こう', 'おやすみ']);

  await searchMessages(phone, 'ランク');

  await expect(phone.getText('今夜ランクに行こう')).toBeVisible();
  await expect(phone.getText('おやすみ')).toBeHidden();
});

test('says when nothing matches', async ({ openPhone }) => {
  const { phone } = await openWithMessages(openPhone, ['gg']);

  await searchMessages(phone, 'scrim');

  await expect(phone.getText('No messages found')).toBeVisible();
});

test('an old result opens among its neighbours', async ({ openPhone }) => {
  const { member } = await createLongHistory('the lobby password is otter');
  const phone = await openPhone({ user: member });
  await searchMessages(phone, 'otter');

  await phone.getButton(/lobby password/).click();

  await expect(phone.page.getByRole('heading', { name: 'general', exact: true })).toBeVisible();
  await expect(phone.getText('the lobby password is otter')).toBeInViewport();
  await expect(phone.getText('round 0').first()).toBeVisible();
});

test('a result opens in context above the same open channel', async ({ openPhone }) => {
  const { member } = await createLongHistory('the lobby password is otter');
  const phone = await openPhone({ user: member });
  await phone.openChannel();
  await searchMessages(phone, 'otter');

  await phone.getButton(/lobby password/).click();

  await expect(phone.page.getByRole('heading', { name: 'general', exact: true })).toBeVisible();
  await expect(phone.getText('the lobby password is otter')).toBeInViewport();
});

test('scrolling loads the next page of results', async ({ openPhone }) => {
  const { member } = await createLongHistory('the very first round');
  const phone = await openPhone({ user: member });
  await searchMessages(phone, 'round');
  await expect(phone.getText('round 9').first()).toBeVisible();

  await phone.page.mouse.move(195, 400);

  await expect(async () => {
    await phone.page.mouse.wheel(0, 2000);
    await expect(phone.getText('the very first round')).toBeVisible({ timeout: 300 });
  }).toPass();
});

test('a deleted message leaves the results', async ({ openPhone }) => {
  const { phone, owner, channelId, messages } = await openWithMessages(openPhone, ['oops']);
  await searchMessages(phone, 'oop');
  await expect(phone.getText('oops')).toBeVisible();

  await owner.call('DELETE', `/channels/${channelId}/messages/${messages[0].id}`);

  await expect(phone.getText('No messages found')).toBeVisible();
});

test('a search without a connection runs after reconnecting', async ({ openPhone }) => {
  const { phone } = await openWithMessages(openPhone, ['scrim at nine']);
  await expect(phone.getButton('Search messages')).toBeVisible();
  await phone.faults.cutConnection();

  await searchMessages(phone, 'scrim');
  await expect(phone.getText('Can’t search right now')).toBeVisible();
  phone.faults.restoreConnection();

  await expect(phone.getText('scrim at nine')).toBeVisible({ timeout: 20_000 });
});

test('a search in a DM covers only that DM', async ({ openPhone }) => {
  const { phone, owner, member } = await openWithMessages(openPhone, ['scrim in the server']);
  await createThread(member, [owner], 'scrim in private');
  await phone.openTab('Messages');
  await phone.getButton(/scrim in private/).click();

  await searchMessages(phone, 'scrim');

  await expect(phone.getButton(/scrim in private/)).toBeVisible();
  await expect(phone.getText('scrim in the server')).toBeHidden();
});

test('a failed search shows its error and succeeds on Retry', async ({ openPhone }) => {
  const { phone } = await openWithMessages(openPhone, ['ranked at nine']);
  await phone.page.route('**/search?*', route => route.abort(), { times: 1 });
  await searchMessages(phone, 'ranked');
  await expect(phone.getText('Couldn’t load')).toBeVisible();

  await phone.getButton('Retry').click();

  await expect(phone.getButton(/ranked at nine/)).toBeVisible();
});
