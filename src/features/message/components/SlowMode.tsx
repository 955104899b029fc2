import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { isSlowModeApplied } from '@features/server';
import type { Schemas } from '@shared/api/types';
import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { formatCountdown, formatDuration } from '@shared/i18n/formatDuration';
import { useTranslation } from '@shared/i18n/useTranslation';
import { colors, sizes } from '@shared/theme/tokens';
import { useSlowModeSeconds } from '../hooks/useSlowModeSeconds';

const STROKE_WIDTH = 3;
const CENTER = sizes.composer / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

/** The line above the composer of a channel whose slow mode applies to the user. */
export function SlowModeLabel({ channel }: { channel: Schemas['Channel'] }): ReactElement | null {
  const { t } = useTranslation();
  const seconds = useSlowModeSeconds(channel);
  if (!isSlowModeApplied(channel)) {
    return null;
  }
  const color = seconds > 0 ? 'warning' : 'textTertiary';
  return (
    <View className="ms-auto flex-row items-center gap-1 pe-1">
      <Icon name="timer-sand" size={14} color={color} />
      <Text variant="caption" color={color} style={{ fontVariant: ['tabular-nums'] }}>
        {seconds > 0
          ? t('slowMode.sendIn', { delay: formatCountdown(t, seconds) })
          : t('slowMode.interval', { delay: formatDuration(t, channel.slowModeSec) })}
      </Text>
    </View>
  );
}

export function SlowModeRing({
  seconds,
  totalSeconds,
}: {
  seconds: number;
  totalSeconds: number;
}): ReactElement {
  const { t } = useTranslation();
  const delay = formatCountdown(t, seconds);
  const circle = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };
  return (
    <View
      accessible
      role="timer"
      aria-label={t('slowMode.sendIn', { delay })}
      className="h-composer w-composer items-center justify-center rounded-pill bg-surface2"
    >
      <View style={[StyleSheet.absoluteFill, { transform: [{ rotate: '-90deg' }] }]}>
        <Svg width={sizes.composer} height={sizes.composer}>
          <Circle {...circle} stroke={colors.surface4} />
          <Circle
            {...circle}
            stroke={colors.warning}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * seconds) / totalSeconds, CIRCUMFERENCE]}
          />
        </Svg>
      </View>
      <Text
        variant="labelStrong"
        color="warning"
        allowFontScaling={false}
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {delay}
      </Text>
    </View>
  );
}
