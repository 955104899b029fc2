import { type ReactElement, useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '@shared/components/Screen';
import { ScreenHeader } from '@shared/components/ScreenHeader';
import { useDevice } from '@shared/device/DeviceContext';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';
import { useVoiceState } from '../../hooks/useVoice';
import { getSharedScreen } from '../../services/voiceState';

export function ScreenShareScreen({ navigation, route }: ScreenProps<'ScreenShare'>): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { VideoView } = useDevice().webRtc;
  const { participantId } = route.params;
  const track = useVoiceState(state => getSharedScreen(state, participantId));
  const username = useVoiceState(
    state => state.participants.find(({ id }) => id === participantId)?.user.username,
  );

  useEffect(() => {
    if (!track) {
      navigation.goBack();
    }
  }, [track, navigation]);

  return (
    <Screen surface="surface0">
      <ScreenHeader title={username && t('voice.sharedScreen', { username })} />
      {track && <VideoView track={track} style={{ flex: 1, marginBottom: bottom }} />}
    </Screen>
  );
}
