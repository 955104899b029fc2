import { expect } from '@playwright/test';
import { TONES_HZ, useToneMicrophone } from './audio';
import { createCommunity } from './createCommunity';
import type { Phone } from './Phone';

/** The slider's web build draws its thumb at this size, whatever `thumbSize` is. */
const THUMB_RADIUS = 10;

export function joinVoice(phone: Phone, channelName = 'General') {
  return phone.getButton(new RegExp(`^${channelName}, voice channel`)).click();
}

/** Opens `count` phones in one voice channel. Phone `index` sends `TONES_HZ[index]`. */
export async function startVoiceRoom(openPhone, count = 2) {
  const community = await createCommunity(count - 1);
  const phones: Phone[] = await Promise.all(
    [community.owner, ...community.members].map((user, index) =>
      openPhone({ user, prepare: phone => useToneMicrophone(phone, TONES_HZ[index]) }),
    ),
  );
  await Promise.all(phones.map(phone => expect(phone.getButton(/voice channel/)).toBeVisible()));
  await Promise.all(phones.map(phone => joinVoice(phone)));
  return { ...community, phones };
}

/** Drags the slider of the selected participant to `percent`. */
export async function setVolume({ page }: Phone, percent: number) {
  const box = await page.getByRole('slider').boundingBox();
  const y = box.y + box.height / 2;
  await page.mouse.move(box.x + box.width / 2, y);
  await page.mouse.down();
  await page.mouse.move(
    box.x + THUMB_RADIUS + ((box.width - 2 * THUMB_RADIUS) * percent) / 200,
    y,
    { steps: 4 },
  );
  await expect(page.getByTestId('volume-value')).toHaveText(`${percent}%`);
  const saving = page.waitForResponse(/voice-volumes/);
  await page.mouse.up();
  await saving;
}
