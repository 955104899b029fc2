import type { ReactElement } from 'react';
import { View } from 'react-native';
import { hasFailureCode } from '@shared/api/RequestError';
import { Button } from '@shared/components/Button';
import { IconButton } from '@shared/components/IconButton';
import { QueryView } from '@shared/components/QueryView';
import { Screen } from '@shared/components/Screen';
import { StateView } from '@shared/components/StateView';
import { Text } from '@shared/components/Text';
import { IconTile } from '@shared/components/Tile';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';
import { useMatch } from '../../hooks/useMatchmaking';
import { MatchRoom } from './partials/MatchRoom';
import { Rays } from './partials/Rays';

export function MatchRoomScreen({ navigation, route }: ScreenProps<'MatchRoom'>): ReactElement {
  const { t } = useTranslation();
  const { matchId, isUserAction } = route.params;
  const query = useMatch(matchId);

  return (
    <Screen surface="backdrop">
      {query.data && <Rays />}
      <View className="min-h-header flex-row items-center justify-between px-1.5">
        <IconButton
          icon="chevron-down"
          label={t('voice.minimize')}
          onPress={() => navigation.goBack()}
        />
        <View className="rounded-pill bg-surface0/50 px-3.5 py-1.5">
          <Text variant="labelSmall">{t('match.room')}</Text>
        </View>
        <View className="w-touch" />
      </View>
      {hasFailureCode(query.error, 'not_found') ? (
        <StateView
          illustration={<IconTile icon="door-closed" color="slate" size={56} />}
          title={t('match.closedTitle')}
          description={t('match.closesWhenEmpty')}
          action={
            <Button
              isCompact
              label={t('match.findTeam')}
              onPress={() => navigation.popTo('Tabs', { screen: 'TeamUp' })}
            />
          }
        />
      ) : (
        <QueryView query={query}>
          {match => <MatchRoom key={match.id} match={match} isUserAction={isUserAction} />}
        </QueryView>
      )}
    </Screen>
  );
}
