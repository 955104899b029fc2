import type { ReactElement } from 'react';
import { IconButton } from '@shared/components/IconButton';
import { OfflineBanner } from '@shared/components/OfflineBanner';
import { QueryView } from '@shared/components/QueryView';
import { Screen } from '@shared/components/Screen';
import { TabHeader } from '@shared/components/TabHeader';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';
import { useGames, useMatchmakingState } from '../../hooks/useMatchmaking';
import { QueuedView } from './partials/QueuedView';
import { QueueForm } from './partials/QueueForm';

export function TeamUpScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const gamesQuery = useGames();
  const stateQuery = useMatchmakingState();
  const isQueued = stateQuery.data?.ticket?.status === 'queued';

  return (
    <Screen surface="backdrop">
      <TabHeader title={t(isQueued ? 'queue.title' : 'tabs.TeamUp')}>
        {!isQueued && (
          <IconButton
            icon="magnify"
            label={t('teamUp.searchGames')}
            onPress={() => navigation.navigate('GamePicker')}
            className="bg-text/10"
          />
        )}
      </TabHeader>
      <OfflineBanner description={t('teamUp.offline')} />
      <QueryView query={gamesQuery}>
        {games => (
          <QueryView query={stateQuery}>
            {state => {
              const game = games.find(({ id }) => id === state.ticket?.choice.gameId);
              return isQueued && state.ticket && game ? (
                <QueuedView
                  ticket={state.ticket}
                  game={game}
                  fetchedAtMs={stateQuery.dataUpdatedAt}
                />
              ) : (
                <QueueForm games={games} state={state} />
              );
            }}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
