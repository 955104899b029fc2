import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { activityIcons } from '@shared/components/ActivityTile';
import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { useTranslation } from '@shared/i18n/useTranslation';

/** The line below a name: a friend's activity, status or presence, or the state of a request. */
export function RelationshipSummary({
  relationship: { type, presence = 'offline', statusText, activities },
}: {
  relationship: Schemas['Relationship'];
}): ReactElement {
  const { t } = useTranslation();
  const activity = activities?.[0];
  const state = type === 'friend' ? t(`presence.${presence}`) : t(`friends.types.${type}`);
  return (
    <View className="flex-row items-center gap-1">
      {activity && <Icon name={activityIcons[activity.provider]} size={15} color="textTertiary" />}
      <Text variant="bodySmall" color="textTertiary" numberOfLines={1} className="shrink">
        {activity
          ? t(`activity.summaries.${activity.provider}`, { title: activity.title })
          : (statusText ?? state)}
      </Text>
    </View>
  );
}
