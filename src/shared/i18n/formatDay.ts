import type { TFunction } from 'i18next';

export function isSameDay(first: Date, second: Date): boolean {
  return (
    first.getDate() === second.getDate() &&
    first.getMonth() === second.getMonth() &&
    first.getFullYear() === second.getFullYear()
  );
}

/** Returns "Today", "Yesterday" or the full date, in the device's time zone. */
export function formatDay(t: TFunction, date: Date, now = new Date()): string {
  if (isSameDay(date, now)) {
    return t('time.today');
  }
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  return isSameDay(date, yesterday) ? t('time.yesterday') : t('time.date', { date });
}

/** Returns, for example, "Today at 9:05 PM". */
export function formatDayAndTime(t: TFunction, timestamp: string): string {
  const date = new Date(timestamp);
  return t('time.dayAndTime', { dayLabel: formatDay(t, date), date });
}
