import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';

const ROW_CLASSES = 'mx-2 min-h-touch flex-row items-center gap-2.5 rounded-control px-2.5';

interface ChannelRowProps {
  serverId: string;
  channel: Schemas['Channel'];
}

export function ChannelRow({ serverId, channel }: ChannelRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const label = t(`channel.label.${channel.type}`, { name: channel.name });
  const content = (
    <>
      <Icon name={channel.type === 'text' ? 'pound' : 'volume-high'} color="textTertiary" />
      <Text variant="labelLarge" color="textSecondary" numberOfLines={1} className="flex-1">
        {channel.name}
      </Text>
      {channel.isPrivate && <Icon name="lock" size={16} color="textTertiary" />}
    </>
  );

  if (channel.type === 'voice') {
    return (
      <View accessible aria-label={label} className={ROW_CLASSES}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('Channel', { serverId, channelId: channel.id })}
      className={`${ROW_CLASSES} active:bg-surface3`}
    >
      {content}
    </Touchable>
  );
}
