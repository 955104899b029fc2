import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { UserAvatar } from '@shared/components/UserAvatar';
import { avatarRadiusRatio, colors, shadows } from '@shared/theme/tokens';

const RING_GAP = 2;

interface SpeakerAvatarProps {
  user: Schemas['User'];
  size: number;
  isSpeaking: boolean;
}

export function SpeakerAvatar({ user, size, isSpeaking }: SpeakerAvatarProps): ReactElement {
  const ringWidth = size < 48 ? 2 : 3;
  const offset = RING_GAP + ringWidth;
  return (
    <View>
      <UserAvatar user={user} size={size} />
      {isSpeaking && (
        <View
          style={{
            position: 'absolute',
            inset: -offset,
            borderWidth: ringWidth,
            borderColor: colors.statusActive,
            borderRadius: size * avatarRadiusRatio + offset,
            boxShadow: shadows.activeGlow,
          }}
        />
      )}
    </View>
  );
}
