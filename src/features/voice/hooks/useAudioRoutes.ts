import { createContext, useContext } from 'react';
import type { AudioRoutes } from '@shared/device/Telephony';

export const DEFAULT_AUDIO_ROUTES: AudioRoutes = { available: ['speaker'], selected: 'speaker' };

export const AudioRoutesContext = createContext(DEFAULT_AUDIO_ROUTES);

export function useAudioRoutes(): AudioRoutes {
  return useContext(AudioRoutesContext);
}
