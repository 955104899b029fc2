import type { TFunction } from 'i18next';
import { type Failure, getFailure } from '@shared/api/RequestError';
import { formatCountdown } from './formatDuration';

/** Returns the sentence that tells the user why a request failed. */
export function describeFailure(t: TFunction, failure: Failure): string {
  const seconds = Math.max(1, Math.ceil((failure.retryAfterMs ?? 0) / 1000));
  if (failure.code === 'rate_limited') {
    return seconds < 60
      ? t('errors.retryInSeconds', { count: seconds })
      : t('errors.retryInMinutes', { count: Math.ceil(seconds / 60) });
  }
  if (failure.code === 'account_suspended' && failure.endsAt !== undefined) {
    return t('errors.suspendedUntil', { date: new Date(failure.endsAt) });
  }
  // A newer backend can send a code that this release has no sentence for.
  return t([`errors.${failure.code}`, 'errors.internal'], {
    limit: failure.limit,
    delay: formatCountdown(t, seconds),
  });
}

export function describeError(t: TFunction, error: unknown): string {
  return describeFailure(t, getFailure(error));
}
