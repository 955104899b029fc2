import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton, SkeletonLine, SkeletonTile } from '@shared/components/Skeleton';

export function ProfileSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="gap-4 px-4 pt-11">
        <View className="mb-2 ps-3">
          <SkeletonTile size={88} />
        </View>
        <SkeletonLine width="40%" />
        <SkeletonLine width="80%" />
        <View className="mt-2 h-32 rounded-card bg-surface1" />
      </View>
    </Skeleton>
  );
}
