import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import {
  ChannelDirectory,
  describeSlowMode,
  listSlowModeOptions,
  ServerScreen,
  useServerCache,
} from '@features/server';
import { useAccountScope } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { Hint } from '@shared/components/Hint';
import { ListGroup } from '@shared/components/ListGroup';
import { MenuRow } from '@shared/components/MenuRow';
import { OptionSheet } from '@shared/components/OptionSheet';
import { Text } from '@shared/components/Text';
import { useAction } from '@shared/hooks/useAction';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';
import { canSetSlowMode, hasRaidControls } from '../../access';
import { FilterLevelGroup } from '../../components/FilterLevelGroup';
import { PauseInvitesRow } from '../../components/PauseInvitesRow';

export function ModerationScreen({ route }: ScreenProps<'Moderation'>): ReactElement {
  const { t } = useTranslation();
  const { http } = useAccountScope();
  const { serverId } = route.params;
  const cache = useServerCache(serverId);
  const [editedChannel, setEditedChannel] = useState<Schemas['Channel'] | null>(null);
  const saving = useAction(
    ({ channelId, slowModeSec }: { channelId: string; slowModeSec: number }) =>
      http('patch', '/channels/{channelId}', { path: { channelId }, body: { slowModeSec } }).then(
        cache.refresh,
      ),
  );

  return (
    <ServerScreen serverId={serverId} title={t('moderation.title')}>
      {server => (
        <>
          <ChannelDirectory
            categories={server.categories}
            channels={server.channels.filter(canSetSlowMode)}
            header={
              <>
                {server.permissions.includes('manageServer') && (
                  <FilterLevelGroup server={server} />
                )}
                {hasRaidControls(server) && <RaidControls server={server} />}
                {server.channels.some(canSetSlowMode) && (
                  <View className="gap-2">
                    <Text role="heading" variant="overline" color="textTertiary" className="px-1">
                      {t('slowMode.title')}
                    </Text>
                    <Hint icon="timer-sand">{t('slowMode.description')}</Hint>
                  </View>
                )}
              </>
            }
            getValue={({ slowModeSec }) => describeSlowMode(t, slowModeSec)}
            onSelect={setEditedChannel}
          />
          {editedChannel && (
            <OptionSheet
              key={editedChannel.id}
              title={t('slowMode.inChannel', { name: editedChannel.name })}
              options={listSlowModeOptions(t, editedChannel.slowModeSec)}
              value={editedChannel.slowModeSec}
              onSelect={slowModeSec => saving.mutate({ channelId: editedChannel.id, slowModeSec })}
              onClose={() => setEditedChannel(null)}
            />
          )}
        </>
      )}
    </ServerScreen>
  );
}

function RaidControls({ server }: { server: Schemas['Server'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <ListGroup title={t('moderation.raidControls')}>
      {server.permissions.includes('manageServer') && <PauseInvitesRow server={server} />}
      {server.permissions.includes('banMembers') && (
        <View className="px-1">
          <MenuRow
            icon="gavel"
            tone="danger"
            label={t('moderation.banSeveral')}
            description={t('moderation.banSeveralDescription')}
            onPress={() =>
              navigation.navigate('Members', { serverId: server.id, isSelecting: true })
            }
          />
        </View>
      )}
    </ListGroup>
  );
}
