import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCurrentUser } from '@shared/account/AccountContext';
import { useBackendConfig } from '@shared/api/useBackendConfig';
import { Banner } from '@shared/components/Banner';
import { Hint } from '@shared/components/Hint';
import { ListGroup } from '@shared/components/ListGroup';
import { OfflineBanner } from '@shared/components/OfflineBanner';
import { Screen } from '@shared/components/Screen';
import { ScreenHeader } from '@shared/components/ScreenHeader';
import { ScrollContent } from '@shared/components/ScrollContent';
import { SwitchRow } from '@shared/components/SwitchRow';
import { useDevice } from '@shared/device/DeviceContext';
import { useTranslation } from '@shared/i18n/useTranslation';
import {
  NOTIFICATION_TYPES,
  useNotificationPermission,
  useNotificationTypes,
} from '../../hooks/useNotificationSettings';

const typeIcons = { message: 'chat', call: 'phone', match: 'account-group' } as const;

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { pushGateway } = useDevice();
  const { chosenPresence } = useCurrentUser();
  const permission = useNotificationPermission();
  const { disabledTypes, setEnabled } = useNotificationTypes();
  const isPushUnavailable = useBackendConfig()?.isPushConfigured === false || !pushGateway;

  return (
    <Screen>
      <ScreenHeader title={t('notificationSettings.title')} />
      <OfflineBanner />
      {permission.isAllowed === false && (
        <View className="mb-3">
          <Banner
            icon="bell-off"
            title={t('notificationSettings.blockedTitle')}
            description={t('notificationSettings.blockedDescription')}
            action={{ label: t('notificationSettings.allow'), onPress: permission.request }}
          />
        </View>
      )}
      <ScrollContent>
        <ListGroup title={t('notificationSettings.typesTitle')}>
          {NOTIFICATION_TYPES.map(type => (
            <SwitchRow
              key={type}
              icon={typeIcons[type]}
              label={t(`notificationSettings.types.${type}.label`)}
              description={t(`notificationSettings.types.${type}.description`)}
              value={!disabledTypes.includes(type)}
              onChange={isEnabled => setEnabled(type, isEnabled)}
            />
          ))}
        </ListGroup>
        <View className="gap-3">
          {chosenPresence === 'dnd' && (
            <Hint icon="minus-circle-outline">{t('notificationSettings.dndHint')}</Hint>
          )}
          {isPushUnavailable && (
            <Hint icon="cellphone-off">{t('notificationSettings.noPushHint')}</Hint>
          )}
          <Hint>{t('notificationSettings.levelsHint')}</Hint>
        </View>
      </ScrollContent>
    </Screen>
  );
}
