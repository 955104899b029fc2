import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BotTag } from '@features/botInteraction';
import { BlockAction } from '@features/friend';
import { ReportAction } from '@features/report';
import { RoleTags, useServer } from '@features/server';
import { UserActions } from '@features/thread';
import { useCurrentUser } from '@shared/account/AccountContext';
import { hasFailureCode } from '@shared/api/RequestError';
import type { Schemas } from '@shared/api/types';
import { Hint } from '@shared/components/Hint';
import { ListGroup } from '@shared/components/ListGroup';
import { QueryView } from '@shared/components/QueryView';
import { Sheet } from '@shared/components/Sheet';
import { Skeleton, SkeletonLine } from '@shared/components/Skeleton';
import { Text } from '@shared/components/Text';
import { TextButton } from '@shared/components/TextButton';
import { UserAvatar } from '@shared/components/UserAvatar';
import { UserBanner } from '@shared/components/UserBanner';
import { getDisplayName } from '@shared/i18n/getDisplayName';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';
import { useMember } from '../hooks/useMembers';
import { MemberEditButtons } from './MemberEditButtons';
import { ModerationActions } from './ModerationActions';

interface MemberSheetProps {
  serverId: string;
  user: Schemas['User'];
  onClose: () => void;
}

export function MemberSheet({ serverId, user, onClose }: MemberSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const currentUser = useCurrentUser();
  const server = useServer(serverId).data;
  const query = useMember(serverId, user.id);
  const hasLeft = hasFailureCode(query.error, 'member_not_found');
  const nickname = query.data?.member.nickname;

  return (
    <Sheet label={nickname ?? getDisplayName(t, user)} hasCover onClose={onClose}>
      {close => (
        <>
          <View className="-mx-4 -mt-1 h-36 overflow-hidden rounded-t-sheet">
            <UserBanner user={user} />
          </View>
          <View className="-mt-16 flex-row items-end justify-between">
            <View className="rounded-[31px] bg-surface1 p-[5px]">
              <UserAvatar user={user} size={80} />
            </View>
            <TextButton
              label={t('member.viewProfile')}
              onPress={() => {
                close();
                navigation.navigate('UserProfile', { userId: user.id });
              }}
            />
          </View>
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <Text role="heading" variant="titleLarge" className="shrink">
              {nickname ?? getDisplayName(t, user)}
            </Text>
            {user.appearance?.isBot && <BotTag />}
            {nickname !== undefined && <Text color="textTertiary">{user.username}</Text>}
          </View>
          {!user.appearance?.isBot && <UserActions user={user} onLeave={close} />}
          {hasLeft ? (
            <>
              <Hint icon="account-off-outline">{t('errors.member_not_found')}</Hint>
              <ModerationActions
                serverId={serverId}
                user={user}
                actions={server?.permissions.includes('banMembers') ? ['ban'] : []}
                onLeave={close}
              />
            </>
          ) : (
            <QueryView query={query} skeleton={<MemberSkeleton />}>
              {({ member, warningCount }) => (
                <>
                  <Text variant="bodySmall" color="textTertiary" className="px-1">
                    {t(user.id === server?.ownerId ? 'member.ownerSince' : 'member.joinedOn', {
                      name: server?.name,
                      date: new Date(member.joinedAt),
                    })}
                  </Text>
                  {server && member.roleIds.length > 0 && (
                    <RoleTags
                      roles={server.roles.filter(({ id }) => member.roleIds.includes(id))}
                    />
                  )}
                  {member.mutedUntil !== undefined && (
                    <Hint icon="microphone-off">
                      {t('mute.mutedUntil', { date: new Date(member.mutedUntil) })}
                    </Hint>
                  )}
                  <MemberEditButtons serverId={serverId} member={member} onLeave={close} />
                  <ModerationActions
                    serverId={serverId}
                    user={user}
                    actions={member.actions}
                    warningCount={warningCount}
                    onLeave={close}
                  />
                </>
              )}
            </QueryView>
          )}
          {user.id !== currentUser.id && (
            <ListGroup isNested>
              <ReportAction target={{ type: 'user', user }} onDone={close} />
              <BlockAction user={user} />
            </ListGroup>
          )}
        </>
      )}
    </Sheet>
  );
}

function MemberSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="gap-3 pb-6">
        <SkeletonLine width="70%" />
        <SkeletonLine width="45%" />
      </View>
    </Skeleton>
  );
}
