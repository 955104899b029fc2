import type { TFunction } from 'i18next';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export function formatSize(t: TFunction, sizeBytes: number): string {
  return sizeBytes < MEGABYTE
    ? t('attachment.kilobytes', { value: Math.ceil(sizeBytes / KILOBYTE) })
    : t('attachment.megabytes', { value: Math.round((sizeBytes / MEGABYTE) * 10) / 10 });
}
