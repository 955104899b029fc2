import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { ActivityTile } from '@shared/components/ActivityTile';
import { LevelMeter } from '@shared/components/LevelMeter';
import { ListGroup } from '@shared/components/ListGroup';
import { Text } from '@shared/components/Text';
import { useNow } from '@shared/hooks/useNow';
import { useTranslation } from '@shared/i18n/useTranslation';

const MINUTE_MS = 60_000;
const HOUR_MINUTES = 60;

/** The current game and track. It is absent when there is neither. */
export function ActivityCard({
  activities,
}: {
  activities: readonly Schemas['Activity'][];
}): ReactElement | null {
  if (activities.length === 0) {
    return null;
  }
  return (
    <ListGroup>
      {activities.map(activity => (
        <ActivityRow key={activity.provider} activity={activity} />
      ))}
    </ListGroup>
  );
}

function ActivityRow({ activity }: { activity: Schemas['Activity'] }): ReactElement {
  const { t } = useTranslation();
  const { provider, title, detail, startedAt } = activity;
  return (
    <View accessible className="flex-row items-center gap-3 py-2 ps-3 pe-4">
      <ActivityTile provider={provider} />
      <View className="flex-1">
        <Text variant="caption" color="textTertiary">
          {t(`activity.captions.${provider}`)}
        </Text>
        <View className="flex-row flex-wrap items-baseline gap-x-1.5">
          <Text variant="titleSmall" numberOfLines={2} className="shrink">
            {title}
          </Text>
          {detail !== undefined && (
            <Text variant="bodySmall" color="textTertiary" numberOfLines={1} className="shrink">
              {provider === 'music' ? t('activity.artist', { name: detail }) : detail}
            </Text>
          )}
        </View>
      </View>
      {provider === 'music' ? <LevelMeter height={18} /> : <PlayTime startedAt={startedAt} />}
    </View>
  );
}

function PlayTime({ startedAt }: { startedAt: string }): ReactElement {
  const { t } = useTranslation();
  const elapsedMs = useNow(MINUTE_MS) - Date.parse(startedAt);
  const totalMinutes = Math.max(1, Math.floor(elapsedMs / MINUTE_MS));
  const hours = Math.floor(totalMinutes / HOUR_MINUTES);
  const minutes = totalMinutes % HOUR_MINUTES;
  return (
    <Text variant="caption" color="textSecondary">
      {hours === 0
        ? t('activity.minutes', { minutes })
        : t('activity.hoursAndMinutes', { hours, minutes })}
    </Text>
  );
}
