import { createCommunity } from './support/createCommunity';
import { expect, test } from './support/fixtures';

const ACK_OR_NEW_MESSAGE_FRAME = /^43|^42\["message:new"/;

async function openOwnChannel(openPhone, memberCount = 1) {
  const community = await createCommunity(memberCount);
  const phone = await openPhone({ user: community.owner });
  await phone.openChannel();
  return { ...community, phone };
}

function countSends(phone) {
  return phone.faults.sentFrames.filter(frame => frame.includes('message:send')).length;
}

test('acceptance 12: an offline message is delivered on reconnect', async ({ openPhone }) => {
  const { phone, member } = await openOwnChannel(openPhone);
  const reader = await openPhone({ user: member });
  await reader.openChannel();
  await phone.page.context().setOffline(true);
  await expect(phone.getText('You’re offline.')).toBeVisible();

  await phone.sendMessage('on the train');
  await expect(phone.getText('Sending…')).toBeVisible();
  await expect(reader.getText('on the train')).toBeHidden();
  await phone.page.context().setOffline(false);

  await expect(reader.getText('on the train')).toBeVisible();
  await expect(phone.getText('Sending…')).toBeHidden();
});

test('queued messages survive a restart and arrive in order', async ({ openPhone }) => {
  const { phone, owner, channelId } = await openOwnChannel(openPhone);
  await phone.faults.cutConnection();
  // More than the send rate limit allows at once.
  const contents = Array.from({ length: 12 }, (_, index) => `queued ${index}`);
  for (const content of contents) {
    await phone.sendMessage(content);
  }

  await phone.page.reload();
  await phone.openChannel();
  await expect(phone.getText('queued 11')).toBeVisible();
  phone.faults.restoreConnection();

  await expect.poll(() => owner.listContents(channelId), { timeout: 30_000 }).toEqual(contents);
});

test('a lost acknowledgement and a retry store one message', async ({ openPhone }) => {
  const { phone, owner, channelId } = await openOwnChannel(openPhone);
  await phone.faults.stallRequests(/\/messages$/);
  phone.faults.droppedFramePattern = ACK_OR_NEW_MESSAGE_FRAME;
  await phone.sendMessage('once');
  // The message is stored before its acknowledgement and its event are sent.
  await expect
    .poll(() => phone.faults.receivedFrames.filter(frame => frame.includes('"content":"once"')))
    .toHaveLength(2);

  phone.faults.droppedFramePattern = null;
  await expect(phone.getText('Sending…')).toBeHidden({ timeout: 20_000 });

  expect(countSends(phone)).toBe(2);
  expect(await owner.listContents(channelId)).toEqual(['once']);
  expect(await phone.listVisibleMessages()).toEqual(['once']);
});

test('a client that missed messages, an edit and a deletion catches up', async ({ openPhone }) => {
  test.slow();
  const { phone, owner, members, channelId } = await openOwnChannel(openPhone, 12);
  const edited = await owner.sendMessage(channelId, 'before the edit');
  const deleted = await owner.sendMessage(channelId, 'to be deleted');
  await expect(phone.getText('to be deleted')).toBeVisible();
  await phone.faults.cutConnection();

  for (let index = 0; index < 120; index += 1) {
    await members[index % members.length].sendMessage(channelId, `missed ${index}`);
  }
  const messagesPath = `/channels/${channelId}/messages`;
  await owner.call('PATCH', `${messagesPath}/${edited.id}`, { content: 'after the edit' });
  await owner.call('DELETE', `${messagesPath}/${deleted.id}`);
  phone.faults.restoreConnection();
  await expect(phone.getText('missed 119')).toBeInViewport({ timeout: 20_000 });

  const expectedContents = await owner.listContents(channelId);
  expect(expectedContents).toHaveLength(121);
  expect(await phone.readWholeHistory()).toEqual(expectedContents);
});

test('a slow API shows a spinner and then Retry', async ({ openPhone }) => {
  const { owner } = await createCommunity(0);

  const phone = await openPhone({
    user: owner,
    prepare: ({ faults }) => faults.stallRequests(/\/servers$/),
  });

  await expect(phone.page.getByRole('progressbar')).toBeVisible();
  await expect(phone.getButton('Retry')).toBeVisible({ timeout: 25_000 });
});
