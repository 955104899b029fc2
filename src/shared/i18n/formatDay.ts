import type { TFunction } from 'i18next';

export function isSameDay(first: Date, second: Date): boolean {
  return (
    first.getDate() === second.getDate() &&
    first.getMonth() === second.getMonth() &&
    first.getFullYear() === second.getFullYear()
  );
}

/**
 * i18next caches an `Intl` formatter per set of values, except the values that `formatParams`
 * names. Without these options, each date would create and retain its own formatter.
 */
function buildDateOptions(date: Date): { date: Date; formatParams: object } {
  return { date, formatParams: { date: {} } };
}

/** Returns, for example, "9:05 PM". */
export function formatTime(t: TFunction, timestamp: string): string {
  return t('time.time', buildDateOptions(new Date(timestamp)));
}

/** Returns "Today", "Yesterday" or the full date, in the device's time zone. */
export function formatDay(t: TFunction, date: Date, now = new Date()): string {
  if (isSameDay(date, now)) {
    return t('time.today');
  }
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  return isSameDay(date, yesterday) ? t('time.yesterday') : t('time.date', buildDateOptions(date));
}

/** Returns, for example, "Today at 9:05 PM". */
export function formatDayAndTime(t: TFunction, timestamp: string): string {
  const date = new Date(timestamp);
  return t('time.dayAndTime', { dayLabel: formatDay(t, date), ...buildDateOptions(date) });
}
