import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useBlockedUserIds } from '@features/friend';
import { useAccountScope } from '@shared/account/AccountContext';
import { useDevice } from '@shared/device/DeviceContext';
import { ActivityBarContext } from '@shared/navigation/ActivityBarContext';
import { AudioRoutesContext, DEFAULT_AUDIO_ROUTES } from '../hooks/useAudioRoutes';
import { noiseSuppressionFormat } from '../hooks/useNoiseSuppression';
import { VoiceSessionContext } from '../hooks/useVoice';
import { useVoiceRoomEvents } from '../hooks/useVoiceRooms';
import { VoiceSession } from '../services/VoiceSession';
import { isInRoom } from '../services/voiceState';
import { ActiveCall } from './ActiveCall';
import { MiniVoiceBar } from './MiniVoiceBar';

const MINI_VOICE_BAR = <MiniVoiceBar />;

/** Owns the account's voice session, which outlasts every screen. */
export function VoiceProvider({ children }: { children: ReactNode }): ReactElement {
  const { realtime, storage } = useAccountScope();
  const device = useDevice();
  const [routes, setRoutes] = useState(DEFAULT_AUDIO_ROUTES);
  const [session] = useState(
    () =>
      new VoiceSession({
        device,
        transport: realtime,
        getTimeMs: Date.now,
        noiseSuppression: storage.read(noiseSuppressionFormat) ?? true,
      }),
  );
  const hasTarget = useStore(session.store, state => state.target !== null);
  // Call mode and the service depend on the permissions, so they wait for the prompt.
  const isActive = useStore(
    session.store,
    state => isInRoom(state) && state.microphone !== 'pending',
  );

  const blockedUserIds = useBlockedUserIds();

  useVoiceRoomEvents();
  useEffect(() => session.setBlockedUserIds(blockedUserIds), [session, blockedUserIds]);
  useEffect(() => () => session.leave(), [session]);

  return (
    <VoiceSessionContext value={session}>
      {isActive && <ActiveCall onRoutesChange={setRoutes} />}
      <AudioRoutesContext value={routes}>
        <ActivityBarContext value={hasTarget ? MINI_VOICE_BAR : null}>
          {children}
        </ActivityBarContext>
      </AudioRoutesContext>
    </VoiceSessionContext>
  );
}
