import { createCommunity } from './support/createCommunity';
import { expect, test } from './support/fixtures';
import { addReaction, createThread, openThread, sendReply } from './support/messaging';
import type { Phone } from './support/Phone';

/** Presses `name`, and returns the boxes of visible messages and headings in the first frame and in the list. */
async function measureReopening(phone: Phone, name: RegExp) {
  await phone.getButton('Back').click();
  return phone.getButton(name).evaluate(async (button: HTMLElement) => {
    const HEADER_HEIGHT = 56;
    const listBoxes = () =>
      [...document.querySelectorAll('[data-testid=message-content], h1')]
        .map(element => ({ text: element.textContent, box: element.getBoundingClientRect() }))
        .filter(({ box }) => box.bottom > HEADER_HEIGHT)
        .map(({ text, box }) => ({ text, left: box.left, top: Math.round(box.top) }))
        .sort((first, second) => first.top - second.top);
    const isStatic = () => document.querySelector('[data-testid=static-conversation]') !== null;

    button.click();
    await new Promise(requestAnimationFrame);
    const staticBoxes = isStatic() ? listBoxes() : [];
    while (isStatic()) {
      await new Promise(requestAnimationFrame);
    }
    return { staticBoxes, listBoxes: listBoxes() };
  });
}

test('no message moves when the list replaces the first frame of a cached channel', async ({
  openPhone,
}) => {
  const { owner, member, channelId } = await createCommunity();
  await member.sendMessage(channelId, 'first\nof\nmany\n'.repeat(12));
  const question = await member.sendMessage(channelId, 'anyone up for **ranked** tonight?');
  await addReaction(owner, question, '🔥');
  await sendReply(owner, question, 'we need a fifth, bring smokes and do not peek mid again');
  const phone = await openPhone({ user: member });
  await phone.openChannel();
  await owner.sendMessage(channelId, `ready, <@${member.id}>?`);
  await expect(phone.page.getByTestId('message-content')).toHaveCount(4);

  const { staticBoxes, listBoxes } = await measureReopening(phone, /^general, text channel/);

  expect(staticBoxes.at(-1).text).toMatch(/^ready/);
  expect(listBoxes).toEqual(staticBoxes);
});

test('no message moves when the list replaces the first frame of a short DM', async ({
  openPhone,
}) => {
  const { owner, member } = await createCommunity();
  const thread = await createThread(owner, member);
  await owner.sendMessage(thread.id, 'hey');
  await member.sendMessage(thread.id, 'on my way');
  const phone = await openPhone({ user: member });
  await openThread(phone, owner.username);
  await expect(phone.page.getByTestId('message-content')).toHaveCount(2);

  const { staticBoxes, listBoxes } = await measureReopening(phone, new RegExp(owner.username));

  expect(staticBoxes.at(-1).text).toBe('on my way');
  expect(listBoxes).toEqual(staticBoxes);
});
