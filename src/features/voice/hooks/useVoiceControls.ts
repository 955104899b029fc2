import type { IconName } from '@shared/components/Icon';
import { useToast } from '@shared/components/Toast';
import { useDevice } from '@shared/device/DeviceContext';
import { useTranslation } from '@shared/i18n/useTranslation';
import { canSpeak, isTransmitting } from '../services/voiceState';
import { useVoiceSession, useVoiceState } from './useVoice';

export interface ToggleControl {
  icon: IconName;
  label: string;
  isActive: boolean;
  onPress: () => void;
}

/** Returns a function that opens the microphone, or else the settings in which to allow it. */
export function useEnableMicrophone(): () => void {
  const session = useVoiceSession();
  const { permissions, crashReporter } = useDevice();
  return () => {
    session
      .openMicrophone()
      .then(isOpen => (isOpen ? undefined : permissions.openSettings()))
      .catch((error: unknown) => crashReporter.reportError(error));
  };
}

export function useMuteControl(): ToggleControl {
  const { t } = useTranslation();
  const session = useVoiceSession();
  const device = useDevice();
  const showToast = useToast();
  const enableMicrophone = useEnableMicrophone();
  const isSilent = !useVoiceState(isTransmitting);

  function toggleMute(): void {
    const state = session.store.getState();
    device.triggerHaptic('selection');
    if (!canSpeak(state)) {
      showToast(t('voice.cannotSpeakDescription'), 'error');
    } else if (state.microphone === 'closed') {
      void session.openMicrophone();
    } else if (state.microphone === 'unavailable') {
      enableMicrophone();
    } else {
      session.toggleMute();
    }
  }

  return {
    icon: isSilent ? 'microphone-off' : 'microphone',
    label: t(isSilent ? 'voice.unmute' : 'voice.mute'),
    isActive: isSilent,
    onPress: toggleMute,
  };
}

export function useDeafenControl(): ToggleControl {
  const { t } = useTranslation();
  const session = useVoiceSession();
  const device = useDevice();
  const isDeafened = useVoiceState(state => state.isDeafened);
  return {
    icon: isDeafened ? 'headphones-off' : 'headphones',
    label: t(isDeafened ? 'voice.undeafen' : 'voice.deafen'),
    isActive: isDeafened,
    onPress: () => {
      device.triggerHaptic('selection');
      session.toggleDeafen();
    },
  };
}
