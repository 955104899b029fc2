import type { ReactElement } from 'react';
import { useAccountScope } from '@shared/account/AccountContext';
import { Banner } from '@shared/components/Banner';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useVoiceState } from '../hooks/useVoice';
import { useEnableMicrophone } from '../hooks/useVoiceControls';
import { canSpeak, getDisplayStatus } from '../services/voiceState';

/** The most urgent reason why the user may not be heard. */
export function VoiceNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { realtime } = useAccountScope();
  const enableMicrophone = useEnableMicrophone();
  const isReconnecting = useVoiceState(state => getDisplayStatus(state) === 'reconnecting');
  const isSocketLost = useVoiceState(state => state.status === 'reconnecting');
  const isSpeakingAllowed = useVoiceState(canSpeak);
  const lacksMicrophone = useVoiceState(state => state.microphone === 'unavailable');

  if (isReconnecting) {
    return (
      <Banner
        icon="wifi-off"
        title={t('voice.status.reconnecting')}
        description={t('voice.reconnectingDescription')}
        action={
          isSocketLost ? { label: t('common.retry'), onPress: () => realtime.connect() } : undefined
        }
      />
    );
  }
  if (!isSpeakingAllowed) {
    return (
      <Banner
        icon="microphone-off"
        title={t('voice.listenOnlyTitle')}
        description={t('voice.cannotSpeakDescription')}
      />
    );
  }
  if (lacksMicrophone) {
    return (
      <Banner
        icon="microphone-off"
        title={t('voice.listenOnlyTitle')}
        description={t('voice.microphoneDenied')}
        action={{ label: t('voice.allowMicrophone'), onPress: enableMicrophone }}
      />
    );
  }
  return null;
}
