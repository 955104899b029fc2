import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useLoopProgress } from '@shared/hooks/useLoopProgress';
import { type ColorToken, colors, durationsMs } from '@shared/theme/tokens';

const RELATIVE_BAR_HEIGHTS = [0.45, 0.75, 1, 0.75, 0.45];

interface LevelMeterProps {
  color?: ColorToken;
  height?: number;
}

/** Five moving bars: the app's spinner and its speech indicator. */
export function LevelMeter({ color = 'primary', height = 20 }: LevelMeterProps): ReactElement {
  const progress = useLoopProgress(durationsMs.levelMeterLoop);
  return (
    <View aria-hidden className="flex-row items-center" style={{ height, gap: height / 8 }}>
      {RELATIVE_BAR_HEIGHTS.map((relativeHeight, index) => (
        <Bar
          key={index}
          progress={progress}
          phase={index / RELATIVE_BAR_HEIGHTS.length}
          color={colors[color]}
          width={height / 5.5}
          height={height * relativeHeight}
        />
      ))}
    </View>
  );
}

interface BarProps {
  progress: SharedValue<number>;
  phase: number;
  color: string;
  width: number;
  height: number;
}

function Bar({ progress, phase, color, width, height }: BarProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: 0.8 + 0.2 * Math.sin((progress.get() - phase) * 2 * Math.PI) }],
  }));
  return (
    <Animated.View
      style={[{ width, height, borderRadius: width, backgroundColor: color }, animatedStyle]}
    />
  );
}
