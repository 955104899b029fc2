import { z } from 'zod';

export interface Settings {
  /** Base URL of the backend, without a trailing slash. */
  apiUrl: string;
  /** Crash reporting is off when this is absent. */
  sentryDsn?: string;
}

// z.url() depends on the URL constructor, which does not validate in React Native.
const API_URL_PATTERN = /^https?:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/;
const SENTRY_DSN_PATTERN = /^https?:\/\/[^\s/@]+@[^\s/]+\/\S+$/;

const settingsSchema = z.object({
  apiUrl: z
    .string()
    .regex(API_URL_PATTERN, 'must be an http or https URL without a query or fragment')
    .transform(url => url.replace(/\/+$/, '')),
  sentryDsn: z
    .string()
    .regex(SENTRY_DSN_PATTERN, 'must have the form https://<key>@<host>/<project>')
    .optional(),
});

/** Validates `input`. Throws an error that names each invalid setting. */
export function parseSettings(input: unknown): Settings {
  const result = settingsSchema.safeParse(input);
  if (!result.success) {
    throw new Error(`Invalid settings:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
