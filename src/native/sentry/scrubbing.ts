import type { Breadcrumb, ErrorEvent } from '@sentry/react-native';

/** The categories of CrashReporter.addBreadcrumb. The SDK's own can hold text, input and URLs. */
const ALLOWED_CATEGORIES = new Set(['navigation', 'realtime', 'session']);

const SENSITIVE_PATTERNS = [
  /[{"][\s\S]*/g, // Serialized JSON or a quoted value, to the end of the text
  /\b[a-z]+:\/\/\S+/gi, // URL
  /\/invites?\/\S+/g, // Path with an invite code
  /\beyJ[\w.-]+/g, // JSON Web Token
  /\bBearer \S+/g,
  /[^\s@]+@[^\s@]+/g, // Email address
];

function redactText(text: string): string {
  return SENSITIVE_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, '[redacted]'),
    text,
  );
}

/** Returns null for a breadcrumb that the app did not add, and removes the data of the others. */
export function scrubBreadcrumb(breadcrumb: Breadcrumb): Breadcrumb | null {
  const { category, level, message, timestamp } = breadcrumb;
  if (category === undefined || !ALLOWED_CATEGORIES.has(category)) {
    return null;
  }
  return { category, level, timestamp, message: message && redactText(message) };
}

/** Removes the fields of `event` that can hold user content, and redacts its error messages. */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { extra, logentry, message, request, user, ...safeFields } = event;
  return {
    ...safeFields,
    // The native SDK merges its breadcrumbs into the event without calling beforeBreadcrumb.
    breadcrumbs: event.breadcrumbs?.flatMap(breadcrumb => scrubBreadcrumb(breadcrumb) ?? []),
    exception: event.exception && {
      values: event.exception.values?.map(exception => ({
        ...exception,
        value: exception.value && redactText(exception.value),
      })),
    },
  };
}
