import { createCommunity } from './support/createCommunity';
import { expect, test } from './support/fixtures';

async function openConversation(openPhone, firstMessage = 'gg') {
  const community = await createCommunity();
  await community.owner.sendMessage(community.channelId, firstMessage);
  const author = await openPhone({ user: community.owner });
  const reader = await openPhone({ user: community.member });
  await Promise.all([author.openChannel(), reader.openChannel()]);
  return { ...community, author, reader };
}

test('an edit reaches the other member', async ({ openPhone }) => {
  const { author, reader } = await openConversation(openPhone, 'teh plan');

  await author.openMessageActions('teh plan');
  await author.getButton('Edit message').click();
  await author.getField('Edit message').fill('the plan');
  await author.getButton('Save').click();

  await expect(reader.getText('the plan (edited)')).toBeVisible();
});

test('a deletion reaches the other member', async ({ openPhone }) => {
  const { author, reader } = await openConversation(openPhone, 'oops');
  await expect(reader.getText('oops')).toBeVisible();

  await author.openMessageActions('oops');
  await author.getButton('Delete message').click();
  await author.getButton('Delete').click();

  await expect(reader.getText('oops')).toBeHidden();
});

test('typing is shown to the other member', async ({ openPhone }) => {
  const { author, reader, owner } = await openConversation(openPhone);

  await author.getField('Message #general').pressSequentially('one sec');

  await expect(reader.getText(`${owner.username} is typing`)).toBeVisible();
});

test('4,000 emoji arrive whole', async ({ openPhone }) => {
  const { author, reader } = await openConversation(openPhone);
  const content = '😀'.repeat(4000);

  await author.sendMessage(content);

  await expect.poll(() => reader.listVisibleMessages()).toContain(content);
});

test('a NUL character is refused with its reason', async ({ openPhone }) => {
  const { author } = await openConversation(openPhone);

  await author.sendMessage('a\u0000b');

  await expect(author.getText('This text contains a character that can’t be saved.')).toBeVisible();
});

test('sending from far up the history scrolls to the new message', async ({ openPhone }) => {
  const { author } = await openConversation(openPhone, 'line\n'.repeat(150));
  await author.page.mouse.move(195, 400);
  await author.page.mouse.wheel(0, -5000);
  await expect(author.getText('This is where the channel begins.')).toBeInViewport();

  await author.sendMessage('back');

  await expect(author.getText('back')).toBeInViewport();
});
