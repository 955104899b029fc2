import Slider from '@react-native-community/slider';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAccountScope } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { ErrorText } from '@shared/components/ErrorText';
import { Gradient } from '@shared/components/Gradient';
import { Text } from '@shared/components/Text';
import { UserAvatar } from '@shared/components/UserAvatar';
import { useDevice } from '@shared/device/DeviceContext';
import { useTranslation } from '@shared/i18n/useTranslation';
import { colors, gradients } from '@shared/theme/tokens';
import { useVoiceSession, useVoiceState } from '../hooks/useVoice';
import { DEFAULT_VOLUME, getVolume, MAX_VOLUME } from '../services/voiceState';

const VOLUME_STEP = 5;
const THUMB_SIZE = 28;

export function VolumeCard({ user }: { user: Schemas['User'] }): ReactElement {
  const { t } = useTranslation();
  const { http } = useAccountScope();
  const device = useDevice();
  const session = useVoiceSession();
  const volume = useVoiceState(state => getVolume(state, user.id));
  const title = t('voice.volumeTitle', { username: user.username });
  const formatVolume = (percent: number): string => t('voice.percent', { value: percent / 100 });
  const saving = useMutation({
    scope: { id: 'voice-volume' },
    mutationFn: (value: number) =>
      http('put', '/me/voice-volumes/{userId}', {
        path: { userId: user.id },
        body: { volume: value },
      }),
  });

  function changeVolume(value: number): void {
    if (value === DEFAULT_VOLUME && volume !== DEFAULT_VOLUME) {
      device.triggerHaptic('selection');
    }
    session.setVolume(user.id, value);
  }

  return (
    <View className="gap-1 rounded-card bg-surface2 p-4">
      <View className="flex-row flex-wrap items-center justify-end gap-x-3">
        <UserAvatar user={user} size={40} />
        <View className="shrink grow basis-[160px]">
          <Text variant="titleSmall" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="bodySmall" color="textTertiary">
            {t('voice.volumeDescription')}
          </Text>
        </View>
        <Text testID="volume-value" variant="titleLarge" color="primary">
          {formatVolume(volume)}
        </Text>
      </View>
      <View className="mt-1 h-touch justify-center">
        <View className="absolute inset-x-3.5 h-2 overflow-hidden rounded-pill bg-surface4">
          <View className="h-2" style={{ width: `${(volume / MAX_VOLUME) * 100}%` }}>
            <Gradient colors={gradients.primary} angle={90} />
          </View>
          <View className="absolute start-1/2 h-2 w-0.5 bg-surface2" />
        </View>
        <Slider
          accessibilityLabel={title}
          aria-valuemin={0}
          aria-valuemax={MAX_VOLUME}
          aria-valuenow={volume}
          minimumValue={0}
          maximumValue={MAX_VOLUME}
          step={VOLUME_STEP}
          value={volume}
          onValueChange={changeVolume}
          onSlidingComplete={value => saving.mutate(value)}
          tapToSeek
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          thumbTintColor={colors.onDangerFill}
          thumbSize={THUMB_SIZE}
          style={{ height: 44 }}
        />
      </View>
      <View aria-hidden className="flex-row justify-between px-2">
        {[0, DEFAULT_VOLUME, MAX_VOLUME].map(percent => (
          <Text key={percent} variant="caption" color="textTertiary">
            {formatVolume(percent)}
          </Text>
        ))}
      </View>
      {saving.isError && <ErrorText>{t('voice.volumeNotSaved')}</ErrorText>}
    </View>
  );
}
