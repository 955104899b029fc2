import type { CrashReporter } from '@shared/device/Device';

export const crashReporter: CrashReporter = {
  reportError: error => console.error(error),
  addBreadcrumb: (category, message) => console.debug(`[${category}] ${message}`),
};
