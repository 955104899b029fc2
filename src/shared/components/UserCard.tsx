import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { Text } from './Text';
import { UserAvatar } from './UserAvatar';

interface UserCardProps {
  user?: Schemas['User'];
  title: string;
  description?: string;
  caption: string;
  trailing?: ReactNode;
}

/** One record of a list, such as a ban or an audit entry, with the user whom it concerns. */
export function UserCard({
  user,
  title,
  description,
  caption,
  trailing,
}: UserCardProps): ReactElement {
  return (
    <View className="mx-4 mb-2 flex-row flex-wrap items-center justify-end gap-3 rounded-card bg-surface1 p-3.5">
      {user && <UserAvatar user={user} size={40} />}
      <View accessible className="shrink grow basis-[144px] gap-0.5">
        <Text variant="label">{title}</Text>
        {description !== undefined && (
          <Text variant="bodySmall" color="textSecondary">
            {description}
          </Text>
        )}
        <Text variant="caption" color="textTertiary">
          {caption}
        </Text>
      </View>
      {trailing}
    </View>
  );
}
