import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { Icon } from '@shared/components/Icon';
import { UserAvatar } from '@shared/components/UserAvatar';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useIsOffline } from '@shared/realtime/useIsOffline';
import { useRelationship } from '../hooks/useRelationships';

export const presenceIcons = {
  online: { name: 'circle', color: 'statusActive' },
  idle: { name: 'moon-waning-crescent', color: 'warning' },
  dnd: { name: 'minus-circle', color: 'danger' },
  offline: { name: 'circle-outline', color: 'textTertiary' },
} as const;

/** An avatar with the presence of a friend. Presence is unknown for others and while offline. */
export function PresenceAvatar({
  user,
  size,
}: {
  user: Schemas['User'];
  size: number;
}): ReactElement {
  const { t } = useTranslation();
  const presence = useRelationship(user.id)?.presence;
  const isOffline = useIsOffline();
  return (
    <View>
      <UserAvatar user={user} size={size} />
      {presence && !isOffline && (
        <View
          aria-label={t(`presence.${presence}`)}
          className="absolute -bottom-1 -end-1 rounded-pill bg-background p-0.5"
        >
          <Icon {...presenceIcons[presence]} size={Math.max(12, size * 0.3)} />
        </View>
      )}
    </View>
  );
}
