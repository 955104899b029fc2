import type { ReactElement } from 'react';
import { View } from 'react-native';
import { buildDirectChannel, Conversation } from '@features/message';
import { OfflineBanner } from '@shared/components/OfflineBanner';
import { QueryView } from '@shared/components/QueryView';
import { Screen } from '@shared/components/Screen';
import { ScreenHeader } from '@shared/components/ScreenHeader';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';
import { useMatch } from '../../hooks/useMatchmaking';

export function MatchChatScreen({ route }: ScreenProps<'MatchChat'>): ReactElement {
  const { t } = useTranslation();
  const query = useMatch(route.params.matchId);
  return (
    <Screen surface="surface1">
      <ScreenHeader title={t('match.chat')} subtitle={query.data?.game.name} />
      <OfflineBanner description={t('offline.savedMessages')} />
      <View className="flex-1 bg-background">
        <QueryView query={query}>
          {({ id }) => (
            <Conversation
              key={id}
              channel={buildDirectChannel(id, 'match', t('match.channelName'))}
            />
          )}
        </QueryView>
      </View>
    </Screen>
  );
}
