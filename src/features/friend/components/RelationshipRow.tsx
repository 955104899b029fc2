import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { Button } from '@shared/components/Button';
import { IconButton } from '@shared/components/IconButton';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { useAction } from '@shared/hooks/useAction';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';
import { useRelationshipActions } from '../hooks/useRelationships';
import { PresenceAvatar } from './PresenceAvatar';
import { RelationshipSummary } from './RelationshipSummary';

interface RelationshipRowProps {
  relationship: Schemas['Relationship'];
  renderContactActions: (user: Schemas['User']) => ReactNode;
}

export function RelationshipRow({
  relationship,
  renderContactActions,
}: RelationshipRowProps): ReactElement {
  const { t } = useTranslation();
  const { addFriend, removeFriend, unblockUser } = useRelationshipActions();
  const navigation = useStackNavigation();
  const action = useAction((perform: () => Promise<void>) => perform());
  const { user, type } = relationship;
  const { id: userId, username } = user;

  return (
    <View className="min-h-[68px] flex-row items-center gap-2 px-4">
      <Touchable
        onPress={() => navigation.navigate('UserProfile', { userId })}
        className="flex-1 flex-row items-center gap-3.5 self-stretch"
      >
        <PresenceAvatar user={user} size={44} />
        <View className="flex-1">
          <Text variant="titleSmall" numberOfLines={1}>
            {username}
          </Text>
          <RelationshipSummary relationship={relationship} />
        </View>
      </Touchable>
      {type === 'friend' && renderContactActions(user)}
      {(type === 'incoming' || type === 'outgoing') && (
        <IconButton
          icon="close"
          label={t(type === 'incoming' ? 'friends.decline' : 'friends.withdraw', { username })}
          color="textSecondary"
          onPress={() => action.mutate(() => removeFriend(userId))}
          className="bg-surface3"
        />
      )}
      {type === 'incoming' && (
        <IconButton
          icon="check-bold"
          label={t('friends.accept', { username })}
          color="onPrimary"
          onPress={() => action.mutate(() => addFriend({ userId }))}
          className="bg-primary"
        />
      )}
      {type === 'blocked' && (
        <Button
          isCompact
          variant="secondary"
          label={t('block.unblock')}
          onPress={() => action.mutate(() => unblockUser(userId))}
        />
      )}
    </View>
  );
}
