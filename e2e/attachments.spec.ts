import { createCommunity } from './support/createCommunity';
import { expect, test } from './support/fixtures';
import { createPhoto, createVideo, pickFiles } from './support/messaging';
import type { Phone } from './support/Phone';

async function openChannel(openPhone) {
  const community = await createCommunity();
  const phone: Phone = await openPhone({ user: community.owner });
  await phone.openChannel();
  return { ...community, phone };
}

function getImage({ page }: Phone, variant: string) {
  return page.getByTestId(`attachment-${variant}`).locator('img');
}

test('a sent video opens in the system’s player', async ({ openPhone }) => {
  const { phone } = await openChannel(openPhone);
  await pickFiles(phone, [await createVideo(phone)]);
  await phone.getButton('Send').click();
  const player = phone.page.context().waitForEvent('page');

  await phone.getButton('Play clutch.mp4').click();

  await expect((await player).locator('video')).toHaveJSProperty('videoWidth', 320);
});

test('an image whose URL is refused loads from a renewed URL', async ({ openPhone }) => {
  const { phone } = await openChannel(openPhone);
  await pickFiles(phone, [await createPhoto(phone)]);
  await phone.getButton('Send').click();
  await phone.page.route(
    '**/original?*',
    route =>
      route.continue({
        url: route
          .request()
          .url()
          .replace(/expires=\d+/, 'expires=1'),
      }),
    { times: 1 },
  );
  const renewal = phone.page.waitForResponse(/\/channels\/.*\/attachments\//);

  await phone.getButton('Open ace.png').click();

  expect((await renewal).status()).toBe(200);
  await expect(getImage(phone, 'original')).toHaveJSProperty('naturalWidth', 960);
});

test('the photo and the reply target of a draft survive a restart', async ({ openPhone }) => {
  const { phone, owner, member, channelId } = await openChannel(openPhone);
  const original = await member.sendMessage(channelId, 'proof?');
  await phone.openMessageActions('proof?');
  await phone.getButton('Reply').click();
  await pickFiles(phone, [await createPhoto(phone)]);
  await expect(phone.getButton('Send')).toBeEnabled();

  await phone.page.reload();
  await phone.openChannel();
  await expect(getImage(phone, 'thumbnail')).toHaveJSProperty('naturalWidth', 640);
  await phone.getButton('Send').click();

  await expect
    .poll(async () => (await owner.call('GET', `/channels/${channelId}/messages`)).items[0])
    .toMatchObject({ replyTo: { id: original.id }, attachments: [{ name: 'ace.png' }] });
});
