import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { GradientName } from '@shared/components/GradientName';
import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';

interface ProfileSummaryProps extends Pick<Schemas['Profile'], 'user' | 'statusText' | 'bio'> {
  /** Shown beside the name. */
  tag?: ReactNode;
}

export function ProfileSummary({ user, statusText, bio, tag }: ProfileSummaryProps): ReactElement {
  return (
    <View className="gap-1 pb-1">
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <View accessible role="heading" className="max-w-full">
          <GradientName user={user} variant="headline" />
        </View>
        {tag}
      </View>
      {statusText !== undefined && (
        <View className="flex-row gap-1.5">
          <Icon name="chat-processing" size={20} color="primary" />
          <Text variant="label" className="flex-1">
            {statusText}
          </Text>
        </View>
      )}
      {bio !== undefined && <Text color="textSecondary">{bio}</Text>}
    </View>
  );
}
