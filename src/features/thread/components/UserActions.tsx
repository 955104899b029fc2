import type { ReactElement } from 'react';
import { FriendButton, useRelationship } from '@features/friend';
import { useCurrentUser } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { Button } from '@shared/components/Button';
import { ButtonRow } from '@shared/components/ButtonRow';
import { useAction } from '@shared/hooks/useAction';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';
import { useThreadActions } from '../hooks/useThreads';

/** Message and Add friend, for another user. `onLeave` closes the sheet that shows them. */
export function UserActions({
  user,
  onLeave,
}: {
  user: Schemas['User'];
  onLeave?: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { openThread } = useThreadActions();
  const isBlocked = useRelationship(user.id)?.type === 'blocked';
  const opening = useAction(async () => {
    const channelId = await openThread([user.id]);
    onLeave?.();
    navigation.navigate('DirectMessage', { channelId });
  });
  if (useCurrentUser().id === user.id || isBlocked) {
    return null;
  }
  return (
    <ButtonRow>
      <Button
        isInRow
        isCompact
        icon="chat"
        label={t('dm.message')}
        isLoading={opening.isPending}
        onPress={() => opening.mutate()}
      />
      <FriendButton user={user} />
    </ButtonRow>
  );
}
