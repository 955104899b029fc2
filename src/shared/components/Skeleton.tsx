import type { ReactElement, ReactNode } from 'react';
import { type DimensionValue, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useLoopProgress } from '@shared/hooks/useLoopProgress';
import { useTranslation } from '@shared/i18n/useTranslation';
import { avatarRadiusRatio, durationsMs } from '@shared/theme/tokens';

const LINE_WIDTHS: readonly DimensionValue[] = ['82%', '58%', '70%', '44%', '90%', '64%'];

/** Pulses the placeholder shapes inside it and announces that content is loading. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const progress = useLoopProgress(durationsMs.skeletonLoop);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 0.75 + 0.25 * Math.cos(progress.get() * 2 * Math.PI),
  }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={animatedStyle}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonTile({ size }: { size: number }): ReactElement {
  return (
    <View
      className="bg-surface3"
      style={{ width: size, height: size, borderRadius: size * avatarRadiusRatio }}
    />
  );
}

export function SkeletonLine({ width }: { width: DimensionValue }): ReactElement {
  return <View className="h-3 rounded-pill bg-surface3" style={{ width }} />;
}

/** A tile beside a short title and a line of `lineWidth`. */
export function SkeletonRow({ lineWidth }: { lineWidth: DimensionValue }): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <SkeletonTile size={40} />
      <View className="flex-1 gap-2">
        <SkeletonLine width="34%" />
        <SkeletonLine width={lineWidth} />
      </View>
    </View>
  );
}

/** The placeholder of a list whose rows have an avatar and two lines. */
export function RowsSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="gap-5 p-4">
        {LINE_WIDTHS.map((width, index) => (
          <SkeletonRow key={index} lineWidth={width} />
        ))}
      </View>
    </Skeleton>
  );
}
