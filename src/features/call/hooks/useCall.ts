import { useQueryClient } from '@tanstack/react-query';
import { findCachedThread, getThreadName, useRefetchThreads } from '@features/thread';
import { useVoiceSession } from '@features/voice';
import { useAccountScope, useCurrentUser } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { useToast } from '@shared/components/Toast';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';

export function isActiveCall(call: Schemas['Call'] | undefined): boolean {
  return call?.status === 'ringing' || call?.status === 'connected';
}

/** Returns a function that turns the camera on and explains a refusal. */
export function useEnableCamera(): () => void {
  const { t } = useTranslation();
  const voice = useVoiceSession();
  const showToast = useToast();
  return () => {
    void voice.setCamera('front').then(isOn => {
      if (!isOn) {
        showToast(t('call.cameraDenied'), 'error');
      }
    });
  };
}

/** Returns a function that enters the room of a thread's call, which also answers it. */
export function useJoinCall(): (thread: Schemas['DMThread'], usesCamera: boolean) => void {
  const { t } = useTranslation();
  const voice = useVoiceSession();
  const currentUser = useCurrentUser();
  const enableCamera = useEnableCamera();
  return (thread, usesCamera) => {
    voice.join({
      kind: 'call',
      channelId: thread.id,
      title: getThreadName(t, thread, currentUser.id),
      subtitle: t('call.title'),
    });
    if (usesCamera) {
      enableCamera();
    }
  };
}

/** Returns a function that rings a thread, or joins its active call, and shows the call. */
export function useStartCall(): (channelId: string, isVideo: boolean) => Promise<void> {
  const { http } = useAccountScope();
  const queryClient = useQueryClient();
  const navigation = useStackNavigation();
  const refetchThreads = useRefetchThreads();
  const joinCall = useJoinCall();
  return async (channelId, isVideo) => {
    await http('post', '/dms/{channelId}/call', { path: { channelId }, body: { isVideo } });
    await refetchThreads();
    const thread = findCachedThread(queryClient, channelId);
    if (thread) {
      joinCall(thread, isVideo);
      navigation.navigate('Call', { channelId }, { pop: true });
    }
  };
}
