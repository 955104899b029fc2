import type { CrashReporter } from '@shared/device/Device';

const MAX_BREADCRUMB_COUNT = 100;

let breadcrumbs: string[] = [];

/** Like Sentry, it keeps the newest breadcrumbs and reports them with an error. */
export const crashReporter: CrashReporter = {
  reportError: error => console.error(error, breadcrumbs),
  addBreadcrumb: (category, message) => {
    breadcrumbs = [...breadcrumbs, `[${category}] ${message}`].slice(-MAX_BREADCRUMB_COUNT);
  },
};
