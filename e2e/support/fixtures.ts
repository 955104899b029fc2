import { test as base, type BrowserContext, expect } from '@playwright/test';
import type { ApiUser } from './ApiUser';
import { Phone } from './Phone';

interface PhoneOptions {
  /** Starts with this user's session. Without it the app is freshly installed. */
  user?: ApiUser;
  /** The link that launches the app. */
  path?: string;
  /** Runs before the app loads. */
  prepare?: (phone: Phone) => Promise<unknown>;
}

export const test = base.extend<{ openPhone: (options?: PhoneOptions) => Promise<Phone> }>({
  openPhone: async ({ browser, baseURL }, provide) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];

    await provide(async ({ user, path = '/', prepare } = {}) => {
      const session = JSON.stringify({ version: 1, value: user?.credentials });
      const localStorage = user ? [{ name: 'keychain', value: session }] : [];
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: String(baseURL), localStorage }] },
      });
      contexts.push(context);
      const phone = new Phone(await context.newPage());
      phone.page.on('pageerror', error => pageErrors.push(error));
      await phone.faults.install();
      await prepare?.(phone);
      await phone.page.goto(path);
      return phone;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
