import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '@shared/device/DeviceContext';
import type { AudioRoutes, CallAction } from '@shared/device/Telephony';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useVoiceSession, useVoiceState } from '../hooks/useVoice';
import { canSpeak, getDisplayStatus, getFlags } from '../services/voiceState';

const SPEAKER_SAMPLE_INTERVAL_MS = 300;
const ROUND_TRIP_SAMPLE_INTERVAL_MS = 2000;

/** Mounted while the user is in a room. It holds call mode, the background service and the meters. */
export function ActiveCall({
  onRoutesChange,
}: {
  onRoutesChange: (routes: AudioRoutes) => void;
}): null {
  const session = useVoiceSession();
  const { audioRouter } = useDevice();

  useCallService();
  useEffect(() => {
    audioRouter.start(onRoutesChange);
    return () => audioRouter.stop();
  }, [audioRouter, onRoutesChange]);

  useEffect(() => {
    // A link can close during a sample. The next sample replaces the lost one.
    const startSampling = (sample: () => Promise<void>, intervalMs: number) =>
      setInterval(() => {
        if (AppState.currentState !== 'background') {
          sample().catch(() => undefined);
        }
      }, intervalMs);
    const timers = [
      startSampling(() => session.sampleSpeakers(), SPEAKER_SAMPLE_INTERVAL_MS),
      startSampling(() => session.sampleRoundTrip(), ROUND_TRIP_SAMPLE_INTERVAL_MS),
    ];
    return () => timers.forEach(clearInterval);
  }, [session]);

  // Neither platform lets a background app keep the camera.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background' && session.store.getState().camera) {
        void session.setCamera(null);
      }
    });
    return () => subscription.remove();
  }, [session]);

  return null;
}

function useCallService(): void {
  const { t } = useTranslation();
  const session = useVoiceSession();
  const { callService, crashReporter } = useDevice();
  const title = useVoiceState(state => state.target?.title ?? '');
  const status = useVoiceState(getDisplayStatus);
  const usesMicrophone = useVoiceState(state => state.microphone === 'open');
  const canToggleMute = useVoiceState(canSpeak) && usesMicrophone;
  const isMuted = useVoiceState(state => getFlags(state).isMuted);

  useEffect(() => {
    const muteAction = {
      id: 'toggleMute',
      label: t(isMuted ? 'voice.unmute' : 'voice.mute'),
    } as const;
    const leaveAction = { id: 'leave', label: t('voice.leave') } as const;
    callService
      .show({
        categoryName: t('voice.notificationCategory'),
        title,
        body: t(`voice.status.${status}`),
        usesMicrophone,
        actions: canToggleMute ? [muteAction, leaveAction] : [leaveAction],
      })
      .catch((error: unknown) => crashReporter.reportError(error));
  }, [callService, crashReporter, t, title, status, usesMicrophone, canToggleMute, isMuted]);

  useEffect(() => {
    const unsubscribe = callService.subscribe((action: CallAction) =>
      action === 'leave' ? session.leave() : session.toggleMute(),
    );
    return () => {
      unsubscribe();
      callService.stop().catch((error: unknown) => crashReporter.reportError(error));
    };
  }, [callService, crashReporter, session]);
}
