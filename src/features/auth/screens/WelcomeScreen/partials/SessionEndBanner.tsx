import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { profileLimits } from '@shared/api/profileLimits';
import { Banner } from '@shared/components/Banner';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useSession } from '@shared/session/SessionContext';

/** Explains why the previous session has ended. */
export function SessionEndBanner(): ReactElement | null {
  const { t } = useTranslation();
  const endReason = useStore(useSession().store, state => state.endReason);
  if (endReason === undefined) {
    return null;
  }
  return (
    <Banner
      icon={endReason === 'revoked' ? 'logout' : 'trash-can-outline'}
      title={t(`sessionEnd.${endReason}.title`)}
      description={t(`sessionEnd.${endReason}.description`, {
        dayCount: profileLimits.gracePeriodDays,
      })}
    />
  );
}
