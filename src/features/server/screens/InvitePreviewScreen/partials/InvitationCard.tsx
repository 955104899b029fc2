import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { Avatar } from '@shared/components/Avatar';
import { BannerArt } from '@shared/components/BannerArt';
import { Icon } from '@shared/components/Icon';
import { Skeleton, SkeletonLine, SkeletonTile } from '@shared/components/Skeleton';
import { Text } from '@shared/components/Text';
import { getDisplayName } from '@shared/i18n/getDisplayName';
import { useTranslation } from '@shared/i18n/useTranslation';

const CARD_CLASSES =
  'items-center gap-3 overflow-hidden rounded-cardLarge bg-surface1 px-5 pb-6 pt-28';

export function InvitationCard({
  invitation,
}: {
  invitation: Schemas['InvitePreview'];
}): ReactElement {
  const { t } = useTranslation();
  const { server, inviter, memberCount, isMember } = invitation;
  return (
    <View className={CARD_CLASSES}>
      <View className="absolute inset-x-0 top-0 h-52">
        <BannerArt id={server.id} fadeColor="surface1" />
      </View>
      <Avatar id={server.id} name={server.name} imageUrl={server.iconUrl} size={88} />
      <View className="items-center gap-1">
        <Text color="textSecondary" className="text-center">
          {isMember
            ? t('invitePreview.alreadyMember')
            : t('invitePreview.invitedBy', { username: getDisplayName(t, inviter) })}
        </Text>
        <Text role="heading" variant="headline" className="text-center">
          {server.name}
        </Text>
      </View>
      <View className="flex-row items-center gap-1.5 rounded-pill bg-surface2 px-3 py-1.5">
        <Icon name="account-multiple" size={16} />
        <Text variant="labelSmall" color="textSecondary">
          {t('server.memberCount', { count: memberCount })}
        </Text>
      </View>
    </View>
  );
}

export function InvitationSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className={CARD_CLASSES}>
        <SkeletonTile size={88} />
        <SkeletonLine width="46%" />
        <SkeletonLine width="64%" />
        <SkeletonLine width="30%" />
      </View>
    </Skeleton>
  );
}
