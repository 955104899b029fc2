import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BotTag } from '@features/botInteraction';
import { BlockAction, FriendButton, RemoveFriendAction, useRelationship } from '@features/friend';
import { ReportAction } from '@features/report';
import { UserActions } from '@features/thread';
import { useCurrentUser } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { Avatar } from '@shared/components/Avatar';
import { ButtonRow } from '@shared/components/ButtonRow';
import { DetailRow } from '@shared/components/DetailRow';
import { ListGroup } from '@shared/components/ListGroup';
import { Text } from '@shared/components/Text';
import { useFloatingBarOffset } from '@shared/hooks/useFloatingBarInset';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useIsOffline } from '@shared/realtime/useIsOffline';
import { ActivityCard } from '../../../components/ActivityCard';
import { PresenceTag } from '../../../components/PresenceTag';
import { ProfileLayout } from '../../../components/ProfileLayout';
import { ProfileSummary } from '../../../components/ProfileSummary';

export function ProfileDetails({ profile }: { profile: Schemas['Profile'] }): ReactElement {
  const { t } = useTranslation();
  const { user, statusText, bio, activities, mutualServers, canMessage, createdAt } = profile;
  const isOwn = useCurrentUser().id === user.id;
  const isBot = user.appearance?.isBot === true;
  const presence = useRelationship(user.id)?.presence;
  const isOffline = useIsOffline();

  return (
    <ProfileLayout hasBackButton user={user} bottomInset={useFloatingBarOffset()}>
      <ProfileSummary
        user={user}
        statusText={statusText}
        bio={bio}
        tag={
          isBot ? (
            <BotTag />
          ) : (
            presence &&
            !isOffline && <PresenceTag presence={presence} label={t(`presence.${presence}`)} />
          )
        }
      />
      <Text variant="bodySmall" color="textTertiary" className="-mt-2 mb-1">
        {t('profile.memberSince', { date: new Date(createdAt) })}
      </Text>
      {canMessage && <UserActions user={user} />}
      {!canMessage && !isBot && (
        <ButtonRow>
          <FriendButton user={user} />
        </ButtonRow>
      )}
      <ActivityCard activities={activities} />
      {mutualServers.length > 0 && (
        <View className="pt-2.5">
          <ListGroup title={t('profile.mutualServers', { count: mutualServers.length })}>
            {mutualServers.map(({ id, name, iconUrl }) => (
              <DetailRow
                key={id}
                leading={<Avatar id={id} name={name} imageUrl={iconUrl} size={36} />}
                title={name}
              />
            ))}
          </ListGroup>
        </View>
      )}
      {!isOwn && (
        <ListGroup>
          <RemoveFriendAction user={user} />
          <ReportAction target={{ type: 'user', user }} />
          <BlockAction user={user} />
        </ListGroup>
      )}
    </ProfileLayout>
  );
}
