import type { LinkSource } from '@shared/device/Device';
import { browser } from './browser';

/** Delivers the return URL of `browser` unchanged, and `/invite/CODE` as `fivestack://invite/CODE`. */
export const links: LinkSource = {
  getInitialUrl() {
    const { href, pathname } = window.location;
    if (href.startsWith(browser.returnUrl)) {
      return Promise.resolve(href);
    }
    return Promise.resolve(pathname === '/' ? null : `fivestack:/${pathname}`);
  },
  // Opening a URL reloads the page, so no link arrives while the app runs.
  subscribe: () => () => {},
};
