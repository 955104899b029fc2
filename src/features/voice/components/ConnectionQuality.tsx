import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { useTranslation } from '@shared/i18n/useTranslation';
import { maxBarFontScale } from '@shared/theme/tokens';
import { useVoiceState } from '../hooks/useVoice';
import { getDisplayStatus } from '../services/voiceState';

/** From this round trip time on, people start to talk over each other. */
const SLOW_ROUND_TRIP_MS = 300;

export function ConnectionQuality(): ReactElement | null {
  const { t } = useTranslation();
  const status = useVoiceState(getDisplayStatus);
  const roundTripMs = useVoiceState(state => state.roundTripMs);
  if (status === 'failed') {
    return null;
  }
  const isConnected = status === 'connected';
  const isGood = isConnected && (roundTripMs ?? 0) < SLOW_ROUND_TRIP_MS;
  const color = isGood ? 'statusActive' : 'warning';
  const text =
    isConnected && roundTripMs !== undefined
      ? t('voice.roundTrip', { value: Math.max(1, Math.round(roundTripMs)) })
      : t(`voice.quality.${status}`);

  return (
    <View
      accessible
      aria-label={t(isGood ? 'voice.goodConnection' : 'voice.poorConnection', { detail: text })}
      className={clsx(
        'me-1.5 flex-row items-center gap-1.5 rounded-control px-2.5 py-1.5',
        isGood ? 'bg-statusActiveContainer' : 'bg-warning/15',
      )}
    >
      <Icon name={isGood ? 'signal-cellular-3' : 'signal-cellular-1'} size={15} color={color} />
      <Text
        variant="caption"
        maxFontSizeMultiplier={maxBarFontScale}
        color={color}
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {text}
      </Text>
    </View>
  );
}
