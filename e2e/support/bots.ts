import { randomUUID } from 'node:crypto';
import { expect, type Locator } from '@playwright/test';
import type { ApiUser } from './ApiUser';
import type { Phone } from './Phone';

/** Holds `block` and moves the pointer to the centre of `target`, without releasing it. */
export async function holdBlockOver(phone: Phone, block: Locator, target: Locator) {
  await target.hover();
  const box = await target.boundingBox();
  await liftBlock(phone, block);
  await phone.page.mouse.move(box.x + box.width / 2, box.y + box.height / 2, { steps: 4 });
  await expect(phone.getText('Drop here')).toBeVisible();
}

export async function liftBlock(phone: Phone, block: Locator) {
  await block.hover();
  await phone.page.mouse.down();
  await expect(phone.getText('Let go down here to cancel.')).toBeVisible();
}

export async function dragBlock(phone: Phone, block: Locator, target: Locator) {
  await holdBlockOver(phone, block, target);
  await phone.page.mouse.up();
}

export async function editBlock(phone: Phone, block: RegExp, fields: Record<string, string>) {
  await phone.getButton(block).click();
  for (const [label, text] of Object.entries(fields)) {
    await phone.getField(label).fill(text);
  }
  await phone.getButton('Done').click();
}

/** Opens the builder of the user's bot `name` from the server's Bots screen. */
export async function openBuilder(phone: Phone, name: string) {
  await phone.getButton(/^My bots/).click();
  await phone.getButton(new RegExp(`^${name}`)).click();
  await phone.getButton('Open the builder').click();
}

export async function createBot(owner: ApiUser, profile: object, flow?: object) {
  const kind = flow ? 'flow' : 'code';
  const { ownBot, token } = await owner.call('POST', '/bots', {
    clientId: randomUUID(),
    kind,
    ...profile,
  });
  if (flow) {
    await owner.call('POST', `/bots/${ownBot.bot.id}/flow/versions`, flow);
  }
  return { id: ownBot.bot.id as string, token: token as string };
}
