import type { LinkSource } from '@shared/device/Device';

/** Delivers the page URL `/invite/CODE` as the launch URL `fivestack://invite/CODE`. */
export const links: LinkSource = {
  getInitialUrl() {
    const { pathname } = window.location;
    return Promise.resolve(pathname === '/' ? null : `fivestack:/${pathname}`);
  },
  // Opening a URL reloads the page, so no link arrives while the app runs.
  subscribe: () => () => {},
};
