import { useEffect } from 'react';
import { useThreads } from '@features/thread';
import { useVoiceSession, useVoiceState } from '@features/voice';
import { useCurrentUser } from '@shared/account/AccountContext';
import { useDevice } from '@shared/device/DeviceContext';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';
import { useIsOffline } from '@shared/realtime/useIsOffline';
import { isActiveCall } from './useCall';

/** Rings for an incoming call, and clears the voice session once its call has ended. */
export function useCallEvents(): void {
  const navigation = useStackNavigation();
  const voice = useVoiceSession();
  const { ringer } = useDevice();
  const isOffline = useIsOffline();
  const isUndisturbed = useCurrentUser().chosenPresence === 'dnd';
  const joinedId = useVoiceState(({ target }) =>
    target?.kind === 'call' ? target.channelId : undefined,
  );
  const hasFailed = useVoiceState(({ status }) => status === 'failed');
  const ringingId = useThreads(
    threads => threads.find(({ id, call }) => call?.isRinging && id !== joinedId)?.id,
  ).data;
  const isJoinedCallActive = useThreads(threads =>
    isActiveCall(threads.find(({ id }) => id === joinedId)?.call),
  ).data;

  useEffect(() => {
    if (ringingId === undefined || isOffline || isUndisturbed) {
      return;
    }
    navigation.navigate('Call', { channelId: ringingId }, { pop: true });
    ringer.start();
    return () => ringer.stop();
  }, [ringingId, isOffline, isUndisturbed, navigation, ringer]);

  // The backend empties the room of an ended call, which the session reports as a failure.
  useEffect(() => {
    if (joinedId !== undefined && hasFailed && !isJoinedCallActive) {
      voice.leave();
    }
  }, [joinedId, hasFailed, isJoinedCallActive, voice]);
}
