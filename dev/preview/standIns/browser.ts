import type { SystemBrowser } from '@shared/device/Device';

/** Replaces the app with the page, so a return restarts the app, as after process death. */
export const browser: SystemBrowser = {
  returnUrl: `${window.location.origin}/oauth`,
  open: url => Promise.resolve(window.location.assign(url)),
};
