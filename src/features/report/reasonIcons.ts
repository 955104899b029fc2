import type { Schemas } from '@shared/api/types';
import type { IconName } from '@shared/components/Icon';

/** In the order of the report sheet. */
export const reasonIcons: Record<Schemas['ReportReason'], IconName> = {
  spam: 'email-alert-outline',
  harassment: 'account-alert-outline',
  sexual: 'eye-off-outline',
  violence: 'alert-octagon-outline',
  other: 'dots-horizontal',
};
