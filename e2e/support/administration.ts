import type { Locator } from '@playwright/test';
import type { ApiUser } from './ApiUser';
import type { Phone } from './Phone';

export const TEMPLATE_LINK = 'https://discord.new/ClutchClub12';

export async function openSettings(phone: Phone, section: RegExp) {
  await phone.getButton(/, server settings$/).click();
  await phone.getButton(section).click();
}

export async function openMemberSheet(phone: Phone, username: string) {
  await openSettings(phone, /^Members/);
  await phone.getButton(new RegExp(`^${username},`)).click();
}

export function chooseOption({ page }: Phone, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function confirmDialog({ page }: Phone, name: string) {
  return page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();
}

/** Holds `row` and moves the pointer to `y`, without releasing it. */
export async function dragRow({ page }: Phone, row: Locator, y: number) {
  await row.hover();
  const box = await row.boundingBox();
  await page.mouse.down();
  await page.waitForTimeout(600);
  await page.mouse.move(box.x + box.width / 2, y, { steps: 8 });
}

/** Drops `row` directly below `target`. */
export async function dropRowBelow(phone: Phone, row: Locator, target: Locator) {
  await target.hover();
  const box = await target.boundingBox();
  await dragRow(phone, row, box.y + box.height - 2);
  await phone.page.mouse.up();
}

/** Answers the file chooser that `Choose an icon` opens with a picture of the screen. */
export async function chooseIcon(phone: Phone) {
  const buffer = await phone.page.screenshot();
  const opening = phone.page.waitForEvent('filechooser');
  await phone.getButton('Choose an icon').click();
  await (await opening).setFiles({ name: 'icon.png', mimeType: 'image/png', buffer });
}

export async function createRole(
  owner: ApiUser,
  serverId: string,
  role: object,
  holders: ApiUser[] = [],
) {
  const { id } = await owner.call('POST', `/servers/${serverId}/roles`, role);
  for (const holder of holders) {
    await owner.call('PUT', `/servers/${serverId}/members/${holder.id}/roles/${id}`);
  }
  return id as string;
}
