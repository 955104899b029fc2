import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCurrentUser } from '@shared/account/AccountContext';
import { Gradient } from '@shared/components/Gradient';
import { IconButton } from '@shared/components/IconButton';
import { LevelMeter } from '@shared/components/LevelMeter';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { describeFailure } from '@shared/i18n/describeFailure';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';
import { gradients, radii, shadows } from '@shared/theme/tokens';
import { useVoiceSession, useVoiceState } from '../hooks/useVoice';
import { type ToggleControl, useDeafenControl, useMuteControl } from '../hooks/useVoiceControls';
import {
  canSpeak,
  getDisplayStatus,
  type Participant,
  type VoiceState,
} from '../services/voiceState';
import { SpeakerAvatar } from './SpeakerAvatar';

function findSpeaker({
  participants,
  speakingIds,
  participantId,
}: VoiceState): Participant | undefined {
  return participants.find(({ id }) => id !== participantId && speakingIds.includes(id));
}

function describeActivity(t: TFunction, state: VoiceState): string {
  const status = getDisplayStatus(state);
  const speaker = findSpeaker(state);
  if (state.failure) {
    return describeFailure(t, state.failure);
  }
  if (status !== 'connected') {
    return t(`voice.status.${status}`);
  }
  if (speaker) {
    return t('voice.isSpeaking', { username: speaker.user.username });
  }
  const isListenOnly = state.microphone === 'unavailable' || !canSpeak(state);
  return t(isListenOnly ? 'voice.listenOnly' : 'voice.status.connected');
}

export function MiniVoiceBar(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const session = useVoiceSession();
  const currentUser = useCurrentUser();
  const target = useVoiceState(state => state.target);
  const status = useVoiceState(getDisplayStatus);
  const speaker = useVoiceState(findSpeaker);
  const activity = useVoiceState(state => describeActivity(t, state));
  const controls = [useMuteControl(), useDeafenControl()];

  function openRoom(): void {
    if (target?.kind === 'match') {
      navigation.navigate(
        'MatchRoom',
        { matchId: target.channelId, isUserAction: true },
        { pop: true },
      );
    } else if (target?.kind === 'call') {
      navigation.navigate('Call', { channelId: target.channelId }, { pop: true });
    } else {
      navigation.navigate('VoicePanel', undefined, { pop: true });
    }
  }

  return (
    <View
      className="min-h-miniBar flex-row items-center rounded-pill bg-surface3 pe-1.5"
      style={{ boxShadow: shadows.floating }}
    >
      {status === 'connected' && (
        <Gradient colors={gradients.voiceBar} angle={90} radius={radii.pill} />
      )}
      <Touchable
        aria-label={t('voice.openPanel', { name: target?.title, activity })}
        onPress={openRoom}
        className="flex-1 flex-row items-center gap-2.5 self-stretch ps-3.5"
      >
        <SpeakerAvatar
          user={speaker?.user ?? currentUser}
          size={32}
          isSpeaking={speaker !== undefined}
        />
        <View className="flex-1">
          <View className="flex-row items-center gap-1.5">
            <Text
              variant="buttonCompact"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              className="shrink"
            >
              {target?.title}
            </Text>
            {speaker && <LevelMeter color="statusActive" height={12} />}
          </View>
          <Text
            variant="caption"
            color={status === 'failed' ? 'danger' : 'textSecondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {activity}
          </Text>
        </View>
      </Touchable>
      {status === 'failed' && target ? (
        <IconButton icon="refresh" label={t('voice.rejoin')} onPress={() => session.join(target)} />
      ) : (
        controls.map((control, index) => <BarToggle key={index} {...control} />)
      )}
      <IconButton
        icon="phone-hangup"
        label={t('voice.leave')}
        color="onDangerFill"
        onPress={() => session.leave()}
        className="ms-1 bg-dangerFill"
      />
    </View>
  );
}

function BarToggle({ icon, label, isActive, onPress }: ToggleControl): ReactElement {
  return (
    <IconButton icon={icon} label={label} color={isActive ? 'danger' : 'text'} onPress={onPress} />
  );
}
