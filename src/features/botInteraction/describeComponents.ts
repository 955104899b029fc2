import type { TFunction } from 'i18next';
import type { Schemas } from '@shared/api/types';

/** Returns the one-line preview of a message that has only components. */
export function describeComponents(t: TFunction, { card }: Schemas['MessageComponents']): string {
  return card?.title ?? t('botInteraction.message');
}
