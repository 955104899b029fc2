import { expect } from '@playwright/test';
import { API_URL } from './ApiUser';
import type { Phone } from './Phone';

type Provider = 'game' | 'music';

const PROVIDERS: readonly Provider[] = ['game', 'music'];

export async function openSetting(phone: Phone, name: string | RegExp) {
  await phone.openTab('Profile');
  await phone.getButton(name).click();
}

export async function confirmDialog(phone: Phone, buttonName: string) {
  await phone.page.getByRole('alertdialog').getByRole('button', { name: buttonName }).click();
}

/** Picks a picture on the Edit profile screen and waits for its upload. */
export async function uploadAvatar(phone: Phone, buffer: Buffer) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.getButton('Choose a picture').click();
  await (await chooser).setFiles({ name: 'avatar.png', mimeType: 'image/png', buffer });
  await expect(phone.getButton('Remove picture')).toBeVisible();
}

/** Connects `accountName` on the Linked accounts screen, through the fake provider's consent page. */
export async function linkAccount(phone: Phone, provider: Provider, accountName: string) {
  const card = phone.page.getByRole('group').nth(PROVIDERS.indexOf(provider));
  await card.getByRole('button', { name: 'Connect', exact: true }).click();
  await phone.getField('Account name').fill(accountName);
  await phone.getButton('Allow').click();
  await expect(card.getByText(`Linked to ${accountName}`)).toBeVisible();
}

/** Sets what the fake provider reports for `accountName`. */
export async function setActivity(
  provider: Provider,
  accountName: string,
  activity: { title: string; detail?: string },
) {
  const response = await fetch(`${API_URL}/dev/activity/${provider}/${accountName}`, {
    method: 'PUT',
    body: JSON.stringify(activity),
  });
  expect(response.ok).toBe(true);
}

export async function expireGrant(provider: Provider, accountName: string) {
  const response = await fetch(`${API_URL}/dev/grants/${provider}/${accountName}`, {
    method: 'DELETE',
  });
  expect(response.ok).toBe(true);
}
