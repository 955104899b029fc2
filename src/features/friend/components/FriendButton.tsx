import type { ReactElement } from 'react';
import { useCurrentUser } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { Button } from '@shared/components/Button';
import { IconButton } from '@shared/components/IconButton';
import { useAction } from '@shared/hooks/useAction';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useRelationship, useRelationshipActions } from '../hooks/useRelationships';

interface FriendButtonProps {
  user: Schemas['User'];
  isIconOnly?: boolean;
}

/** Sends, accepts or withdraws a friend request. It is absent for a friend and a blocked user. */
export function FriendButton({ user, isIconOnly = false }: FriendButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const type = useRelationship(user.id)?.type;
  const { addFriend, removeFriend } = useRelationshipActions();
  const action = useAction(() =>
    type === 'outgoing' ? removeFriend(user.id) : addFriend({ userId: user.id }),
  );
  if (useCurrentUser().id === user.id || type === 'friend' || type === 'blocked') {
    return null;
  }
  const icon = type === 'outgoing' ? 'account-clock-outline' : 'account-plus-outline';
  const label = t(`friends.actions.${type ?? 'none'}`);

  return isIconOnly ? (
    <IconButton
      icon={icon}
      label={`${label}: ${user.username}`}
      color={type === 'outgoing' ? 'primary' : 'textSecondary'}
      onPress={() => action.mutate()}
      className="bg-surface2"
    />
  ) : (
    <Button
      isCompact
      isInRow
      variant="secondary"
      icon={icon}
      label={label}
      isLoading={action.isPending}
      onPress={() => action.mutate()}
    />
  );
}
