import type { TFunction } from 'i18next';
import { useShallow } from 'zustand/react/shallow';
import type { IconName } from '@shared/components/Icon';
import { useTranslation } from '@shared/i18n/useTranslation';
import { getFlags, getVolume, type Participant, type VoiceState } from '../services/voiceState';
import { useVoiceState } from './useVoice';

interface ParticipantStatus {
  text: string;
  icon?: IconName;
  isSpeaking: boolean;
  isSilenced: boolean;
}

function describeParticipant(
  t: TFunction,
  state: VoiceState,
  participant: Participant,
): ParticipantStatus {
  const isOwn = participant.id === state.participantId;
  const flags = isOwn ? getFlags(state) : participant.flags;
  const linkStatus = isOwn ? 'connected' : (state.peers[participant.id]?.status ?? 'connecting');
  const neutral = { isSpeaking: false, isSilenced: false };
  const silenced = { isSpeaking: false, isSilenced: true };

  if (linkStatus !== 'connected') {
    return { ...neutral, text: t(`voice.participant.${linkStatus}`) };
  }
  if (flags.isDeafened) {
    return { ...silenced, icon: 'headphones-off', text: t('voice.participant.deafened') };
  }
  if (flags.isMuted || !participant.canSpeak) {
    return { ...silenced, icon: 'microphone-off', text: t('voice.participant.muted') };
  }
  if (state.speakingIds.includes(participant.id)) {
    return { ...neutral, isSpeaking: true, text: t('voice.participant.speaking') };
  }
  if (isOwn) {
    return { ...neutral, text: t('voice.participant.you') };
  }
  const value = getVolume(state, participant.user.id) / 100;
  return { ...neutral, icon: 'volume-high', text: t('voice.percent', { value }) };
}

/** The most relevant fact about a participant of the user's room. */
export function useParticipantStatus(participant: Participant): ParticipantStatus {
  const { t } = useTranslation();
  return useVoiceState(useShallow(state => describeParticipant(t, state, participant)));
}
