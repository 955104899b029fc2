import type { TFunction } from 'i18next';
import type { Schemas } from '@shared/api/types';
import { formatDuration } from '@shared/i18n/formatDuration';

export function isSlowModeApplied(channel: Schemas['Channel']): boolean {
  return channel.slowModeSec > 0 && !channel.permissions.includes('manageMessages');
}

export function describeSlowMode(t: TFunction, seconds: number): string {
  return seconds === 0 ? t('common.off') : formatDuration(t, seconds);
}

export function listSlowModeOptions(
  t: TFunction,
  currentSeconds: number,
): { label: string; value: number }[] {
  // An imported channel can have a delay that is not a preset.
  return [...new Set([0, 5, 10, 30, 60, 300, 900, 3600, 21600, currentSeconds])]
    .sort((first, second) => first - second)
    .map(value => ({ label: describeSlowMode(t, value), value }));
}
