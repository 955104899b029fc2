import * as Sentry from '@sentry/react-native';
import type { CrashReporter } from '@shared/device/Device';
import { scrubBreadcrumb, scrubEvent } from './scrubbing';

/** Starts Sentry when `dsn` is set. Until it is started, the SDK ignores every call. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn !== undefined) {
    Sentry.init({
      dsn,
      beforeBreadcrumb: scrubBreadcrumb,
      beforeSend: scrubEvent,
      sendDefaultPii: false,
      attachScreenshot: false,
      attachViewHierarchy: false,
      // A native crash report bypasses both callbacks, so the native SDKs must not record these.
      enableAutoBreadcrumbTracking: false,
      enableNetworkBreadcrumbs: false,
      enableUserInteractionBreadcrumbs: false,
    });
  }

  return {
    reportError(error) {
      // A thrown value that is not an Error would be sent as the text of the event.
      Sentry.captureException(
        error instanceof Error ? error : new Error(`A value of type ${typeof error} was thrown`),
      );
    },
    addBreadcrumb: (category, message) => Sentry.addBreadcrumb({ category, message }),
  };
}
