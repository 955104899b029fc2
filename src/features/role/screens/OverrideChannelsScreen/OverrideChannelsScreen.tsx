import type { ReactElement } from 'react';
import { ChannelDirectory, ServerScreen } from '@features/server';
import { Hint } from '@shared/components/Hint';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';

export function OverrideChannelsScreen({
  navigation,
  route,
}: ScreenProps<'OverrideChannels'>): ReactElement {
  const { t } = useTranslation();
  const { serverId } = route.params;
  return (
    <ServerScreen serverId={serverId} title={t('overrides.title')}>
      {({ categories, channels }) => (
        <ChannelDirectory
          categories={categories}
          channels={channels.filter(
            ({ type, permissions }) => type !== 'ticket' && permissions.includes('manageRoles'),
          )}
          header={<Hint>{t('overrides.chooseChannel')}</Hint>}
          getValue={channel => (channel.isPrivate ? t('overrides.private') : undefined)}
          onSelect={({ id }) => navigation.navigate('Overrides', { serverId, channelId: id })}
        />
      )}
    </ServerScreen>
  );
}
