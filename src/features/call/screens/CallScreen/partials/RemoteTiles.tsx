import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getVideoTrack, SpeakerAvatar, useVoiceState } from '@features/voice';
import type { Schemas } from '@shared/api/types';
import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { useDevice } from '@shared/device/DeviceContext';

/** The other participants, sharing the available space in one or two columns. */
export function RemoteTiles(): ReactElement {
  const ownId = useVoiceState(state => state.participantId);
  const others = useVoiceState(state => state.participants).filter(({ id }) => id !== ownId);
  const columnCount = others.length > 2 ? 2 : 1;
  const width = `${100 / columnCount}%` as const;
  const height = `${100 / Math.ceil(others.length / columnCount)}%` as const;
  return (
    <View className="flex-1 flex-row flex-wrap px-2">
      {others.map(participant => (
        <View key={participant.id} className="p-1" style={{ width, height }}>
          <RemoteTile participant={participant} avatarSize={columnCount === 1 ? 112 : 48} />
        </View>
      ))}
    </View>
  );
}

function RemoteTile({
  participant,
  avatarSize,
}: {
  participant: Schemas['VoiceParticipant'];
  avatarSize: number;
}): ReactElement {
  const { VideoView } = useDevice().webRtc;
  const { id, user, flags } = participant;
  const track = useVoiceState(state => getVideoTrack(state, id));
  const isSpeaking = useVoiceState(state => state.speakingIds.includes(id));
  return (
    <View
      testID="remote-tile"
      className="flex-1 items-center justify-center overflow-hidden rounded-sheet bg-surface0/40"
    >
      {track ? (
        <VideoView
          isCamera={!flags.isSharingScreen}
          track={track}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <SpeakerAvatar user={user} size={avatarSize} isSpeaking={isSpeaking} />
      )}
      <View className="absolute bottom-3 start-3 max-w-[80%] flex-row items-center gap-1.5 rounded-control bg-surface0/70 px-2.5 py-1.5">
        {flags.isMuted && <Icon name="microphone-off" size={15} color="danger" />}
        <Text variant="labelSmall" numberOfLines={1} className="shrink">
          {user.username}
        </Text>
      </View>
    </View>
  );
}
