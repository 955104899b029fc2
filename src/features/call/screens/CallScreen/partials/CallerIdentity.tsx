import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getThreadName, listOtherMembers, ThreadAvatar } from '@features/thread';
import { useCurrentUser } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { Text } from '@shared/components/Text';
import { UserAvatar } from '@shared/components/UserAvatar';
import { useLoopProgress } from '@shared/hooks/useLoopProgress';
import { useTranslation } from '@shared/i18n/useTranslation';
import { colors, durationsMs } from '@shared/theme/tokens';

const AVATAR_SIZE = 128;
const RING_SIZES = [184, 240, 296];

interface CallerIdentityProps {
  thread: Schemas['DMThread'];
  status: string;
  isRinging?: boolean;
}

export function CallerIdentity({
  thread,
  status,
  isRinging = false,
}: CallerIdentityProps): ReactElement {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const [other] = listOtherMembers(thread, currentUser.id);
  return (
    <View className="flex-1 items-center justify-center gap-1.5 overflow-hidden px-6">
      <View className="h-[300px] shrink items-center justify-center">
        {isRinging && RING_SIZES.map(size => <Ring key={size} size={size} />)}
        {other && !thread.isGroup ? (
          <UserAvatar user={other} size={AVATAR_SIZE} />
        ) : (
          <ThreadAvatar thread={thread} size={AVATAR_SIZE} />
        )}
      </View>
      <Text role="heading" variant="display" numberOfLines={2} className="text-center">
        {getThreadName(t, thread, currentUser.id)}
      </Text>
      <Text aria-live="polite" variant="bodyLarge" color="textSecondary" className="text-center">
        {status}
      </Text>
    </View>
  );
}

function Ring({ size }: { size: number }): ReactElement {
  const progress = useLoopProgress(durationsMs.callPulse);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 0.97 + 0.03 * Math.cos(progress.get() * 2 * Math.PI) }],
  }));
  return (
    <Animated.View
      style={[
        {
          position: 'absolute',
          width: size,
          height: size,
          borderRadius: size * 0.36,
          backgroundColor: `${colors.text}12`,
        },
        animatedStyle,
      ]}
    />
  );
}
