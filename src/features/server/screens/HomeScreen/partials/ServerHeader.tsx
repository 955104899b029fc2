import type { ReactElement } from 'react';
import { View } from 'react-native';
import { NotificationLevelButton } from '@features/unread';
import type { Schemas } from '@shared/api/types';
import { BannerArt } from '@shared/components/BannerArt';
import { Icon } from '@shared/components/Icon';
import { IconButton } from '@shared/components/IconButton';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';

export function ServerHeader({ server }: { server: Schemas['Server'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <View>
      <BannerArt id={server.id} fadeColor="surface1" />
      <View className="h-[76px] flex-row justify-end gap-1.5 p-2">
        <NotificationLevelButton
          target={{ type: 'server', id: server.id }}
          className="bg-surface0/60"
        />
        <IconButton
          icon="magnify"
          label={t('search.title')}
          onPress={() => navigation.navigate('Search', { serverId: server.id })}
          className="bg-surface0/60"
        />
        {server.permissions.includes('createInvite') && (
          <IconButton
            icon="account-plus"
            label={t('invitePeople.title')}
            onPress={() => navigation.navigate('InvitePeople', { serverId: server.id })}
            className="bg-surface0/60"
          />
        )}
      </View>
      <Touchable
        aria-label={t('server.openSettings', { name: server.name })}
        onPress={() => navigation.navigate('ServerSettings', { serverId: server.id })}
        className="px-4 pb-2"
      >
        <View className="flex-row items-center gap-1">
          <Text variant="titleLarge" numberOfLines={1} className="shrink">
            {server.name}
          </Text>
          <Icon name="chevron-right" />
        </View>
        <Text variant="caption" color="textSecondary">
          {t('server.memberCount', { count: server.memberCount })}
        </Text>
      </Touchable>
    </View>
  );
}
