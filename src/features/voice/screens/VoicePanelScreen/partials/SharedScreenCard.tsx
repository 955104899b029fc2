import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { useDevice } from '@shared/device/DeviceContext';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';
import { useVoiceState } from '../../../hooks/useVoice';
import { getSharedScreen, type Participant } from '../../../services/voiceState';

export function SharedScreenCard({
  participant,
}: {
  participant: Participant;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { VideoView } = useDevice().webRtc;
  const track = useVoiceState(state => getSharedScreen(state, participant.id));
  if (!track) {
    return null;
  }
  return (
    <Touchable
      accessibilityHint={t('voice.openFullScreen')}
      onPress={() => navigation.navigate('ScreenShare', { participantId: participant.id })}
      className="overflow-hidden rounded-card bg-surface0"
    >
      <VideoView track={track} style={{ aspectRatio: 16 / 9 }} />
      <View className="min-h-touch flex-row items-center gap-2 bg-surface2 px-4">
        <Icon name="monitor-share" size={18} color="primary" />
        <Text variant="labelSmall" numberOfLines={1} className="flex-1">
          {t('voice.sharedScreen', { username: participant.user.username })}
        </Text>
        <Icon name="fullscreen" />
      </View>
    </Touchable>
  );
}
