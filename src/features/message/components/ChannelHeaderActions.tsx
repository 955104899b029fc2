import type { ReactElement } from 'react';
import { NotificationLevelButton } from '@features/unread';
import type { Schemas } from '@shared/api/types';
import { IconButton } from '@shared/components/IconButton';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';

interface ChannelHeaderActionsProps {
  serverId: string;
  channel: Schemas['Channel'];
}

export function ChannelHeaderActions({
  serverId,
  channel,
}: ChannelHeaderActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <>
      <IconButton
        icon="magnify"
        color="textSecondary"
        label={t('search.title')}
        onPress={() => navigation.navigate('Search', { serverId })}
      />
      <NotificationLevelButton target={{ type: 'channel', id: channel.id }} color="textSecondary" />
      {channel.type === 'text' && channel.permissions.includes('manageChannels') && (
        <IconButton
          icon="cog-outline"
          color="textSecondary"
          label={t('channels.channelSettings')}
          onPress={() => navigation.navigate('EditChannel', { serverId, channelId: channel.id })}
        />
      )}
      <IconButton
        icon="account-multiple"
        color="textSecondary"
        label={t('members.title')}
        onPress={() => navigation.navigate('Members', { serverId })}
      />
    </>
  );
}
