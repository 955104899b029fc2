import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCurrentUser } from '@shared/account/AccountContext';
import { EmptySlot } from '@shared/components/EmptySlot';
import { Icon } from '@shared/components/Icon';
import { UserAvatar } from '@shared/components/UserAvatar';
import { shadows } from '@shared/theme/tokens';

/** The user between four empty team slots. */
export function SquadIllustration(): ReactElement {
  const user = useCurrentUser();
  return (
    <View aria-hidden className="flex-row items-start justify-center gap-2.5 pt-6">
      <View className="absolute start-[24%] top-2">
        <Icon name="star-four-points" size={16} color="primary" />
      </View>
      <View className="absolute end-[20%] top-1">
        <Icon name="star-four-points" size={13} color="currency" />
      </View>
      <View className="absolute start-[7%] top-12">
        <Icon name="star-four-points" size={10} color="danger" />
      </View>
      <View className="absolute end-[7%] top-11">
        <Icon name="star-four-points" size={10} color="textTertiary" />
      </View>
      <View className="mt-[68px]">
        <EmptySlot size={50} rotation={-10} />
      </View>
      <View className="mt-9">
        <EmptySlot size={58} rotation={-5} />
      </View>
      <View className="rounded-[26px]" style={{ boxShadow: shadows.primaryGlow }}>
        <UserAvatar user={user} size={80} />
      </View>
      <View className="mt-9">
        <EmptySlot size={58} rotation={5} />
      </View>
      <View className="mt-[68px]">
        <EmptySlot size={50} rotation={10} />
      </View>
    </View>
  );
}
