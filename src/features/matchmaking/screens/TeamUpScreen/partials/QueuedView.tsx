import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useCurrentUser } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { useBackendConfig } from '@shared/api/useBackendConfig';
import { Button } from '@shared/components/Button';
import { EmptySlot } from '@shared/components/EmptySlot';
import { Icon } from '@shared/components/Icon';
import { SectionHeader } from '@shared/components/SectionHeader';
import { Text } from '@shared/components/Text';
import { IconTile } from '@shared/components/Tile';
import { UserAvatar } from '@shared/components/UserAvatar';
import { useDevice } from '@shared/device/DeviceContext';
import { useFloatingBarInset } from '@shared/hooks/useFloatingBarInset';
import { useNow } from '@shared/hooks/useNow';
import { formatTimer } from '@shared/i18n/formatTimer';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useStoredValue } from '@shared/storage/useStoredValue';
import { GameIcon } from '../../../components/GameIcon';
import { RankEmblem } from '../../../components/RankEmblem';
import { describeTierRange } from '../../../games';
import { notificationsAllowedFormat, useLeaveQueue } from '../../../hooks/useMatchmaking';
import { QueueRing } from './QueueRing';

const SLOT_COLORS = ['orchid', 'coral', 'cyan', 'amber'] as const;
const SLOT_SIZE = 56;

interface QueuedViewProps {
  ticket: Schemas['MatchTicket'];
  game: Schemas['Game'];
  /** The device time at which the ticket's durations were current. */
  fetchedAtMs: number;
}

export function QueuedView({ ticket, game, fetchedAtMs }: QueuedViewProps): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { pushGateway } = useDevice();
  const paddingBottom = useFloatingBarInset();
  const leaving = useLeaveQueue();
  const [areNotificationsAllowed] = useStoredValue(notificationsAllowedFormat);
  const canPush = useBackendConfig()?.isPushConfigured && areNotificationsAllowed && pushGateway;
  const sinceFetchMs = Math.max(0, useNow(1000) - fetchedAtMs);
  const { teamSize, tierIndex } = ticket.choice;
  // Players who fit the user can still not fit each other, so the last slot stays open.
  const filledCount = Math.min(ticket.compatibleCount, teamSize - 2);

  return (
    <>
      <ScrollView contentContainerClassName="grow justify-center gap-2 px-4 pb-2">
        <QueueRing
          time={formatTimer(ticket.elapsedMs + sinceFetchMs)}
          segmentCount={teamSize}
          filledCount={filledCount + 1}
        />
        <SectionHeader
          title={t('queue.compatibleCount', { count: ticket.compatibleCount })}
          detail={t('queue.expiresIn', { time: formatTimer(ticket.remainingMs - sinceFetchMs) })}
        />
        <View aria-hidden className="mb-3 flex-row justify-center gap-3">
          <UserAvatar user={user} size={SLOT_SIZE} />
          {SLOT_COLORS.slice(0, teamSize - 1).map((color, index) =>
            index < filledCount ? (
              <IconTile key={color} icon="account" color={color} size={SLOT_SIZE} />
            ) : (
              <EmptySlot key={color} size={SLOT_SIZE} rotation={0} />
            ),
          )}
        </View>
        <View className="gap-3 rounded-card bg-surface1 p-4">
          <View className="flex-row items-center gap-3">
            <GameIcon gameId={game.id} />
            <View className="flex-1">
              <Text variant="titleSmall">{game.name}</Text>
              <Text variant="bodySmall" color="textTertiary">
                {describeTierRange(t, game, tierIndex)} · {t('teamUp.teamOf', { size: teamSize })}
              </Text>
            </View>
            <RankEmblem game={game} tierIndex={tierIndex} size={44} />
          </View>
          <View className="flex-row items-center gap-3">
            <View className="w-touch items-center">
              <Icon
                name={canPush ? 'bell-ring-outline' : 'bell-off-outline'}
                color={canPush ? 'primary' : 'warning'}
              />
            </View>
            <Text color={canPush ? 'textSecondary' : 'warning'} className="flex-1">
              {t(canPush ? 'queue.canClose' : 'queue.mustStayOpen')}
            </Text>
          </View>
        </View>
      </ScrollView>
      <View className="px-4 pt-2" style={{ paddingBottom }}>
        <Button
          variant="secondary"
          icon="close"
          label={t('common.cancel')}
          isLoading={leaving.isPending}
          onPress={() => leaving.mutate()}
        />
      </View>
    </>
  );
}
