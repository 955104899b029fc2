import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@shared/api/types';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const channelIcons: Record<Schemas['ChannelType'], IconName> = {
  text: 'pound',
  voice: 'volume-high',
  match: 'account-group',
  dm: 'at',
  group: 'account-multiple',
  ticket: 'ticket-confirmation-outline',
};

interface ChannelRowProps {
  channel: Schemas['Channel'];
  onPress: () => void;
}

export function ChannelRow({ channel, onPress }: ChannelRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t(channel.type === 'voice' ? 'channel.label.voice' : 'channel.label.text', {
        name: channel.name,
      })}
      onPress={onPress}
      className="mx-2 min-h-touch flex-row items-center gap-2.5 rounded-control px-2.5 active:bg-surface3"
    >
      <Icon name={channelIcons[channel.type]} color="textTertiary" />
      <Text variant="labelLarge" color="textSecondary" numberOfLines={1} className="flex-1">
        {channel.name}
      </Text>
      {channel.isPrivate && <Icon name="lock" size={16} color="textTertiary" />}
    </Touchable>
  );
}
