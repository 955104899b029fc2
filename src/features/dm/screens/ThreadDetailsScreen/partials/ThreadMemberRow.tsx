import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FriendButton, PresenceAvatar } from '@features/friend';
import type { Schemas } from '@shared/api/types';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { getDisplayName } from '@shared/i18n/getDisplayName';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';

export function ThreadMemberRow({ user }: { user: Schemas['User'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const name = getDisplayName(t, user);
  const isDeleted = user.appearance?.isDeleted;
  return (
    <View className="flex-row items-center gap-3.5 px-4">
      <Touchable
        aria-label={t('member.view', { name })}
        disabled={isDeleted}
        onPress={() => navigation.navigate('UserProfile', { userId: user.id })}
        className="min-h-header flex-1 flex-row items-center gap-3.5"
      >
        <PresenceAvatar user={user} size={36} />
        <Text variant="label" numberOfLines={1} className="flex-1">
          {name}
        </Text>
      </Touchable>
      {!isDeleted && <FriendButton isIconOnly user={user} />}
    </View>
  );
}
