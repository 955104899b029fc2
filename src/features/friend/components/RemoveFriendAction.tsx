import type { ReactElement } from 'react';
import type { Schemas } from '@shared/api/types';
import { ConfirmedAction } from '@shared/components/ConfirmedAction';
import { ListRow } from '@shared/components/ListRow';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useRelationship, useRelationshipActions } from '../hooks/useRelationships';

/** A row of a `ListGroup` that ends the friendship after a confirmation. It is absent for others. */
export function RemoveFriendAction({ user }: { user: Schemas['User'] }): ReactElement | null {
  const { t } = useTranslation();
  const { removeFriend } = useRelationshipActions();
  if (useRelationship(user.id)?.type !== 'friend') {
    return null;
  }
  return (
    <ConfirmedAction
      icon="account-remove"
      title={t('friends.removeTitle', { username: user.username })}
      description={t('friends.removeDescription')}
      confirmLabel={t('friends.removeConfirm')}
      perform={() => removeFriend(user.id)}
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
  );
}
