import type { TFunction } from 'i18next';

export const MINUTE_SECONDS = 60;
export const HOUR_SECONDS = 60 * MINUTE_SECONDS;
export const DAY_SECONDS = 24 * HOUR_SECONDS;

const UNITS = [
  ['time.days', DAY_SECONDS],
  ['time.hours', HOUR_SECONDS],
  ['time.minutes', MINUTE_SECONDS],
] as const;

/** Returns `seconds` in the largest unit that divides it, for example "5 minutes". */
export function formatDuration(t: TFunction, seconds: number): string {
  const [key, unitSeconds] = UNITS.find(([, size]) => seconds % size === 0) ?? ['time.seconds', 1];
  return t(key, { count: seconds / unitSeconds });
}

/** Returns a countdown of at most three characters, rounded up, for example "7s" or "2h". */
export function formatCountdown(t: TFunction, seconds: number): string {
  if (seconds < MINUTE_SECONDS) {
    return t('time.shortSeconds', { value: seconds });
  }
  return seconds < HOUR_SECONDS
    ? t('time.shortMinutes', { value: Math.ceil(seconds / MINUTE_SECONDS) })
    : t('time.shortHours', { value: Math.ceil(seconds / HOUR_SECONDS) });
}
