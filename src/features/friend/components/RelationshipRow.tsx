import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { Button } from '@shared/components/Button';
import { ConfirmedAction } from '@shared/components/ConfirmedAction';
import { IconButton } from '@shared/components/IconButton';
import { ListGroup } from '@shared/components/ListGroup';
import { ListRow } from '@shared/components/ListRow';
import { Sheet } from '@shared/components/Sheet';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { useAction } from '@shared/hooks/useAction';
import { useRelationshipActions } from '../hooks/useRelationships';
import { BlockAction } from './BlockAction';
import { PresenceAvatar } from './PresenceAvatar';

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
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const action = useAction((perform: () => Promise<void>) => perform());
  const { user, type, presence = 'offline' } = relationship;
  const { id: userId, username } = user;

  return (
    <View className="min-h-[68px] flex-row items-center gap-2 px-4">
      <Touchable
        onPress={() => setIsSheetOpen(true)}
        className="flex-1 flex-row items-center gap-3.5 self-stretch"
      >
        <PresenceAvatar user={user} size={44} />
        <View className="flex-1">
          <Text variant="titleSmall" numberOfLines={1}>
            {username}
          </Text>
          <Text variant="bodySmall" color="textTertiary">
            {type === 'friend' ? t(`presence.${presence}`) : t(`friends.types.${type}`)}
          </Text>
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
      {isSheetOpen && (
        <Sheet onClose={() => setIsSheetOpen(false)}>
          {close => (
            <ListGroup isNested title={username}>
              {type === 'friend' && (
                <ConfirmedAction
                  icon="account-remove"
                  title={t('friends.removeTitle', { username })}
                  description={t('friends.removeDescription')}
                  confirmLabel={t('friends.removeConfirm')}
                  perform={() => removeFriend(userId)}
                >
                  {askConfirmation => (
                    <ListRow
                      isDestructive
                      icon="account-remove-outline"
                      label={t('friends.remove')}
                      trailing={null}
                      onPress={askConfirmation}
                    />
                  )}
                </ConfirmedAction>
              )}
              <BlockAction user={user} onDone={close} />
            </ListGroup>
          )}
        </Sheet>
      )}
    </View>
  );
}
