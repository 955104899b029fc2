import { expect, type Page } from '@playwright/test';
import { API_URL, receiveCode } from './ApiUser';

/** The sample account that the dev backend makes a reviewer. */
const REVIEWER_EMAIL = 'kestrel@example.com';

export const HELD_TEXT = 'you should kill yourself';

export async function signInToConsole(page: Page, email = REVIEWER_EMAIL) {
  await page.setViewportSize({ width: 1200, height: 860 });
  await page.goto(`${API_URL}/safety/`);
  await page.getByLabel('Email').fill(email);
  const code = await receiveCode(email, () =>
    page.getByRole('button', { name: 'Send code' }).click(),
  );
  await page.getByLabel('Code').fill(code);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export async function openReportAbout(page: Page, username: string) {
  await page.getByRole('link', { name: username }).first().click();
  await expect(page.getByRole('heading', { name: 'Decision' })).toBeVisible();
}

export async function releaseHeldMessage(page: Page, authorUsername: string) {
  await signInToConsole(page);
  await openReportAbout(page, authorUsername);
  await page.getByRole('button', { name: 'Dismiss and release' }).click();
}
