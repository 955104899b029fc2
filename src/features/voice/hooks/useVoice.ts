import { useStore } from 'zustand';
import { createRequiredContext } from '@shared/utils/createRequiredContext';
import type { VoiceSession } from '../services/VoiceSession';
import type { VoiceState } from '../services/voiceState';

export const [VoiceSessionContext, useVoiceSession] =
  createRequiredContext<VoiceSession>('VoiceSessionContext');

export function useVoiceState<Selection>(select: (state: VoiceState) => Selection): Selection {
  return useStore(useVoiceSession().store, select);
}
