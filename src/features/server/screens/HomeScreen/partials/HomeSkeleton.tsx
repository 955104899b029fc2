import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton, SkeletonLine, SkeletonTile } from '@shared/components/Skeleton';

const CHANNEL_NAME_WIDTHS = ['52%', '38%', '60%', '44%', '32%'] as const;

export function HomeSkeleton(): ReactElement {
  return (
    <View className="flex-1 flex-row pt-1.5">
      <View aria-hidden className="w-rail items-center gap-3 pt-1.5 opacity-60">
        <SkeletonTile size={48} />
        <SkeletonTile size={48} />
        <SkeletonTile size={48} />
      </View>
      <View className="flex-1 rounded-ss-cardLarge bg-surface1">
        <ServerPanelSkeleton />
      </View>
    </View>
  );
}

export function ServerPanelSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="gap-3 px-4 pb-4 pt-[86px]">
        <SkeletonLine width="56%" />
        <SkeletonLine width="30%" />
      </View>
      {CHANNEL_NAME_WIDTHS.map(width => (
        <View key={width} className="h-touch flex-row items-center gap-2.5 px-5">
          <SkeletonTile size={20} />
          <SkeletonLine width={width} />
        </View>
      ))}
    </Skeleton>
  );
}
