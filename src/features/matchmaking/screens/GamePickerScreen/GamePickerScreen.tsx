import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { ListGroup } from '@shared/components/ListGroup';
import { OfflineBanner } from '@shared/components/OfflineBanner';
import { QueryView } from '@shared/components/QueryView';
import { Screen } from '@shared/components/Screen';
import { ScreenHeader } from '@shared/components/ScreenHeader';
import { ScrollContent } from '@shared/components/ScrollContent';
import { SearchField } from '@shared/components/SearchField';
import { StateView } from '@shared/components/StateView';
import { Text } from '@shared/components/Text';
import { IconTile } from '@shared/components/Tile';
import { Touchable } from '@shared/components/Touchable';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';
import { GameIcon } from '../../components/GameIcon';
import { searchGames } from '../../games';
import { useGames, useMatchmakingState } from '../../hooks/useMatchmaking';
import { useQueueDraft } from '../../hooks/useQueueDraft';

export function GamePickerScreen({ navigation }: ScreenProps<'GamePicker'>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const gamesQuery = useGames();
  const games = searchGames(gamesQuery.data ?? [], query);
  const { getChoice, setChoice } = useQueueDraft(games, useMatchmakingState().data);

  return (
    <Screen>
      <ScreenHeader title={t('teamUp.allGames')} />
      <OfflineBanner description={t('teamUp.offline')} />
      <View className="px-4 pb-2">
        <SearchField label={t('teamUp.searchGames')} value={query} onChange={setQuery} />
      </View>
      <QueryView query={gamesQuery}>
        {() => (
          <ScrollContent>
            {games.length === 0 ? (
              <StateView
                illustration={<IconTile icon="controller" color="violet" size={56} />}
                title={t('teamUp.noGameTitle')}
                description={t('teamUp.noGameDescription')}
              />
            ) : (
              <ListGroup>
                {games.map(game => (
                  <Touchable
                    key={game.id}
                    onPress={() => {
                      setChoice(getChoice(game));
                      navigation.goBack();
                    }}
                    className="flex-row items-center gap-3 px-3 py-2"
                  >
                    <GameIcon gameId={game.id} />
                    <View className="flex-1">
                      <Text variant="titleSmall">{game.name}</Text>
                      <Text variant="bodySmall" color="textTertiary">
                        {t('teamUp.queuedCount', { count: game.queuedCount })}
                      </Text>
                    </View>
                  </Touchable>
                ))}
              </ListGroup>
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
