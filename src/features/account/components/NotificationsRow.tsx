import type { ReactElement } from 'react';
import { ListRow } from '@shared/components/ListRow';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';
import {
  NOTIFICATION_TYPES,
  useNotificationPermission,
  useNotificationTypes,
} from '../hooks/useNotificationSettings';

export function NotificationsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { isAllowed } = useNotificationPermission();
  const disabledCount = useNotificationTypes().disabledTypes.length;

  function describeState(): string {
    if (isAllowed === false || disabledCount === NOTIFICATION_TYPES.length) {
      return t('common.off');
    }
    return disabledCount === 0 ? t('common.on') : t('notificationSettings.custom');
  }

  return (
    <ListRow
      icon="bell-outline"
      label={t('notificationSettings.title')}
      value={describeState()}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
}
