import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MemberSheetProvider } from '@features/member';
import { useServer } from '@features/server';
import { OfflineBanner } from '@shared/components/OfflineBanner';
import { QueryView } from '@shared/components/QueryView';
import { Screen } from '@shared/components/Screen';
import { ScreenHeader } from '@shared/components/ScreenHeader';
import { DangerTile, StateView } from '@shared/components/StateView';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';
import { ChannelHeaderActions } from '../../components/ChannelHeaderActions';
import { ChannelIntro } from '../../components/ChannelIntro';
import { Conversation } from '../../components/Conversation';
import { useFrameCount } from '../../hooks/useFrameCount';

export function ChannelScreen({ route }: ScreenProps<'Channel'>): ReactElement {
  const { t } = useTranslation();
  const { serverId, channelId, focusedMessageId } = route.params;
  const server = useServer(serverId);
  const channel = server.data?.channels.find(({ id }) => id === channelId);
  // The header's buttons would delay the screen's transition, so they mount during it.
  const isFirstFrame = useFrameCount(1) === 0;

  return (
    <Screen surface="surface1">
      <ScreenHeader
        title={channel?.name}
        titleIcon="pound"
        subtitle={server.data?.name}
        actions={
          !isFirstFrame && channel && <ChannelHeaderActions serverId={serverId} channel={channel} />
        }
      />
      <OfflineBanner description={t('offline.savedMessages')} />
      <View className="flex-1 bg-background">
        <QueryView query={server}>
          {loadedServer =>
            channel ? (
              <MemberSheetProvider serverId={serverId}>
                <ChannelIntro server={loadedServer} channel={channel} />
                <Conversation
                  key={channel.id}
                  channel={channel}
                  mutedUntil={loadedServer.mutedUntil}
                  focusedMessageId={focusedMessageId}
                  ownRoleIds={loadedServer.ownRoleIds}
                />
              </MemberSheetProvider>
            ) : (
              <StateView
                illustration={<DangerTile icon="lock" />}
                title={t('channel.unavailableTitle')}
                description={t('channel.unavailableDescription')}
              />
            )
          }
        </QueryView>
      </View>
    </Screen>
  );
}
