import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@shared/components/Icon';
import { useVoiceState } from '../hooks/useVoice';
import { isInRoom } from '../services/voiceState';

/** Marks, on the rail, the server in which the user is in voice. */
export function ServerVoiceBadge({ serverId }: { serverId: string }): ReactElement | null {
  if (!useVoiceState(state => isInRoom(state) && state.target?.serverId === serverId)) {
    return null;
  }
  return (
    <View className="absolute end-1 top-0 h-6 w-6 items-center justify-center rounded-pill border-2 border-surface0 bg-statusActive">
      <Icon name="volume-high" size={13} color="onAvatar" />
    </View>
  );
}
