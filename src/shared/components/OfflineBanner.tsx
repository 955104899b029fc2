import type { ReactElement } from 'react';
import { useAccountScope } from '@shared/account/AccountContext';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useIsOffline } from '@shared/realtime/useIsOffline';
import { Banner } from './Banner';

/** Appears while the device or the backend is unreachable. */
export function OfflineBanner({ description }: { description?: string }): ReactElement | null {
  const { t } = useTranslation();
  const { realtime } = useAccountScope();
  if (!useIsOffline()) {
    return null;
  }
  return (
    <Banner
      icon="wifi-off"
      title={t('offline.title')}
      description={description ?? t('offline.description')}
      action={{ label: t('common.retry'), onPress: () => realtime.connect() }}
    />
  );
}
