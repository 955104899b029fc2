import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { ChannelListItem } from '@features/server';
import type { Schemas } from '@shared/api/types';
import { channelIcons } from '@shared/components/ChannelRow';
import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';

interface StructureRowProps {
  server: Schemas['Server'];
  item: ChannelListItem;
  /** Controls that replace the chevron. */
  children?: ReactNode;
}

export function StructureRow({ server, item, children }: StructureRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const serverId = server.id;
  const canEdit = (item.type === 'channel' ? item.channel : server).permissions.includes(
    'manageChannels',
  );

  if (item.type === 'category') {
    return (
      <View className="mx-4 mt-1.5 flex-row items-center">
        <Touchable
          aria-label={t('channels.editCategory', { name: item.name })}
          disabled={!canEdit}
          onPress={() => navigation.navigate('EditCategory', { serverId, categoryId: item.id })}
          className="min-h-touch flex-1 flex-row items-center gap-2 ps-1 pe-4"
        >
          <Text variant="overline" color="textTertiary" numberOfLines={1} className="flex-1">
            {item.name}
          </Text>
          {canEdit && !children && <Icon name="pencil-outline" size={18} color="textTertiary" />}
        </Touchable>
        {children}
      </View>
    );
  }
  const { channel } = item;
  return (
    <View className="mx-4 my-[3px] flex-row items-center rounded-input bg-surface1">
      <Touchable
        aria-label={t('channels.editChannel', { name: channel.name })}
        disabled={!canEdit}
        onPress={() => navigation.navigate('EditChannel', { serverId, channelId: channel.id })}
        className="min-h-[48px] flex-1 flex-row items-center gap-3 px-3.5"
      >
        <Icon name={channelIcons[channel.type]} color="textTertiary" />
        <Text variant="label" numberOfLines={1} className="flex-1">
          {channel.name}
        </Text>
        {channel.isPrivate && <Icon name="lock" size={16} color="textTertiary" />}
        {canEdit && !children && <Icon name="chevron-right" color="textTertiary" />}
      </Touchable>
      {children}
    </View>
  );
}
