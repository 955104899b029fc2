import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { LevelMeter } from '@shared/components/LevelMeter';
import { Text } from '@shared/components/Text';
import { useTranslation } from '@shared/i18n/useTranslation';
import { colors, maxBarFontScale } from '@shared/theme/tokens';

const SIZE = 256;
const RADIUS = 108;
const STROKE_WIDTH = 12;
const GAP = 24;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

interface QueueRingProps {
  time: string;
  segmentCount: number;
  filledCount: number;
}

/** The time in the queue, inside a ring that has one segment per team member. */
export function QueueRing({ time, segmentCount, filledCount }: QueueRingProps): ReactElement {
  const { t } = useTranslation();
  const step = CIRCUMFERENCE / segmentCount;
  return (
    <View
      className="items-center justify-center self-center rounded-pill bg-primary/5"
      style={{ width: SIZE, height: SIZE }}
    >
      <View aria-hidden className="absolute -rotate-90">
        <Svg width={SIZE} height={SIZE}>
          {Array.from({ length: segmentCount }, (_, index) => (
            <Circle
              key={index}
              cx={SIZE / 2}
              cy={SIZE / 2}
              r={RADIUS}
              fill="none"
              stroke={index < filledCount ? colors.primary : colors.surface4}
              strokeWidth={STROKE_WIDTH}
              strokeLinecap="round"
              strokeDasharray={[step - GAP, CIRCUMFERENCE - step + GAP]}
              strokeDashoffset={CIRCUMFERENCE - index * step - GAP / 2}
            />
          ))}
        </Svg>
      </View>
      <View accessible role="timer" className="items-center">
        <LevelMeter />
        <Text
          variant="display"
          allowFontScaling={false}
          style={{ fontSize: 54, lineHeight: 66, fontVariant: ['tabular-nums'] }}
        >
          {time}
        </Text>
        <Text variant="bodySmall" maxFontSizeMultiplier={maxBarFontScale} color="textSecondary">
          {t('queue.elapsed')}
        </Text>
      </View>
    </View>
  );
}
