import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCurrentUser } from '@shared/account/AccountContext';
import { limits } from '@shared/api/limits';
import type { Schemas } from '@shared/api/types';
import { ChannelRow } from '@shared/components/ChannelRow';
import { Icon } from '@shared/components/Icon';
import { LevelMeter } from '@shared/components/LevelMeter';
import { Text } from '@shared/components/Text';
import { useToast } from '@shared/components/Toast';
import { Touchable } from '@shared/components/Touchable';
import { UserAvatar } from '@shared/components/UserAvatar';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';
import { useVoiceSession, useVoiceState } from '../hooks/useVoice';
import { useRoomParticipants } from '../hooks/useVoiceRooms';
import type { Participant } from '../services/voiceState';
import { SpeakerAvatar } from './SpeakerAvatar';

const LISTED_PARTICIPANT_COUNT = 3;

interface VoiceChannelRowProps {
  server: Schemas['Server'];
  channel: Schemas['Channel'];
}

/** A voice channel in the channel list. A tap joins it. */
export function VoiceChannelRow({ server, channel }: VoiceChannelRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const session = useVoiceSession();
  const showToast = useToast();
  const currentUser = useCurrentUser();
  const participants = useRoomParticipants(server.id, channel.id);
  const isFull = participants.length >= limits.voiceRoomSize;
  const unlistedParticipants = participants.slice(LISTED_PARTICIPANT_COUNT);

  function joinChannel(): void {
    // These refusals come first, so that the user stays in the current room.
    if (!channel.permissions.includes('connect')) {
      showToast(t('voice.cannotConnect'), 'error');
    } else if (isFull && !participants.some(({ user }) => user.id === currentUser.id)) {
      showToast(t('errors.voice_room_full', { limit: limits.voiceRoomSize }), 'error');
    } else {
      session.join({
        kind: 'channel',
        channelId: channel.id,
        title: channel.name,
        subtitle: server.name,
        serverId: server.id,
        canInvite: server.permissions.includes('createInvite'),
      });
      navigation.navigate('VoicePanel');
    }
  }

  if (participants.length === 0) {
    return <ChannelRow channel={channel} onPress={joinChannel} />;
  }
  return (
    <Touchable
      aria-label={t('voice.occupiedChannel', {
        name: channel.name,
        usernames: participants.map(({ user }) => user.username).join(', '),
      })}
      onPress={joinChannel}
      className="mx-2 my-0.5 rounded-card bg-surface2 px-2.5 pb-2.5"
    >
      <View className="min-h-touch flex-row items-center gap-2.5">
        <Icon name="volume-high" color="statusActive" />
        <Text variant="labelLarge" numberOfLines={1} className="flex-1">
          {channel.name}
        </Text>
        <View
          className={`rounded-tag px-2 py-1 ${isFull ? 'bg-warning/15' : 'bg-statusActiveContainer'}`}
        >
          <Text variant="caption" color={isFull ? 'warning' : 'statusActive'}>
            {isFull ? t('voice.full') : t('voice.liveCount', { count: participants.length })}
          </Text>
        </View>
      </View>
      <View className="gap-2.5 ps-8 pe-1">
        {participants.slice(0, LISTED_PARTICIPANT_COUNT).map(participant => (
          <ParticipantLine key={participant.id} participant={participant} />
        ))}
        {unlistedParticipants.length > 0 && (
          <View className="flex-row items-center gap-1">
            {unlistedParticipants.slice(0, LISTED_PARTICIPANT_COUNT).map(({ id, user }) => (
              <UserAvatar key={id} user={user} size={20} />
            ))}
            <Text variant="bodySmall" color="textTertiary" className="ms-1">
              {t('voice.moreCount', { count: unlistedParticipants.length })}
            </Text>
          </View>
        )}
      </View>
    </Touchable>
  );
}

function ParticipantLine({ participant }: { participant: Participant }): ReactElement {
  const { id, user, flags, canSpeak } = participant;
  const isSpeaking = useVoiceState(state => state.speakingIds.includes(id));
  return (
    <View className="flex-row items-center gap-2.5">
      <SpeakerAvatar user={user} size={24} isSpeaking={isSpeaking} />
      <Text color={isSpeaking ? 'text' : 'textSecondary'} numberOfLines={1} className="flex-1">
        {user.username}
      </Text>
      {flags.isSharingScreen && <Icon name="monitor-share" size={16} color="primary" />}
      {isSpeaking && <LevelMeter color="statusActive" height={14} />}
      {(flags.isMuted || !canSpeak) && (
        <Icon
          name={flags.isDeafened ? 'headphones-off' : 'microphone-off'}
          size={16}
          color="textTertiary"
        />
      )}
    </View>
  );
}
