import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { Button } from '@shared/components/Button';
import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';
import { GameIcon } from '../../../components/GameIcon';

const EXPIRY_NOTE_LIFETIME_MS = 12 * 3_600_000;

/** The open match, and the note that the last ticket found no team. */
export function LastOutcome({
  state: { match, ticket },
}: {
  state: Schemas['MatchmakingState'];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <View className="gap-2">
      {match && (
        <View className="flex-row items-center gap-3 rounded-card border-2 border-primary bg-primaryContainer p-3">
          <GameIcon gameId={match.game.id} />
          <View className="flex-1">
            <Text variant="titleSmall">{t('match.waiting')}</Text>
            <Text variant="bodySmall" color="textSecondary" numberOfLines={1}>
              {match.members.map(({ user }) => user.username).join(', ')}
            </Text>
          </View>
          <Button
            isCompact
            label={t('match.open')}
            onPress={() =>
              navigation.navigate('MatchRoom', { matchId: match.id, isUserAction: true })
            }
          />
        </View>
      )}
      {ticket?.status === 'expired' && ticket.elapsedMs < EXPIRY_NOTE_LIFETIME_MS && (
        <View role="alert" className="flex-row items-center gap-3 rounded-card bg-warning/15 p-4">
          <Icon name="timer-sand-complete" color="warning" />
          <View className="flex-1">
            <Text variant="titleSmall">{t('queue.expiredTitle')}</Text>
            <Text variant="bodySmall" color="textSecondary">
              {t('queue.expiredDescription')}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}
