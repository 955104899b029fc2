import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { useTranslation } from '@shared/i18n/useTranslation';
import { fonts } from '@shared/theme/tokens';
import { joinLabelParts } from '@shared/utils/joinLabelParts';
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
  isUnread?: boolean;
  /** Announced by screen readers after the name. */
  statusDescription?: string;
  trailing?: ReactNode;
  onPress: () => void;
}

export function ChannelRow({
  channel,
  isUnread = false,
  statusDescription,
  trailing,
  onPress,
}: ChannelRowProps): ReactElement {
  const { t } = useTranslation();
  const labelType = channel.type === 'voice' || channel.type === 'ticket' ? channel.type : 'text';
  return (
    <Touchable
      aria-label={joinLabelParts(
        t(`channel.label.${labelType}`, { name: channel.name }),
        statusDescription,
      )}
      onPress={onPress}
      className="mx-2 min-h-touch flex-row items-center gap-2.5 rounded-control px-2.5 active:bg-surface3"
    >
      {isUnread && <View className="absolute -start-2 h-2.5 w-1 rounded-e-tag bg-text" />}
      <Icon name={channelIcons[channel.type]} color={isUnread ? 'text' : 'textTertiary'} />
      <Text
        variant="labelLarge"
        color={isUnread ? 'text' : 'textTertiary'}
        numberOfLines={1}
        className="flex-1"
        style={isUnread && { fontFamily: fonts.bodySemiBold }}
      >
        {channel.name}
      </Text>
      {channel.isPrivate && <Icon name="lock" size={16} color="textTertiary" />}
      {trailing}
    </Touchable>
  );
}
