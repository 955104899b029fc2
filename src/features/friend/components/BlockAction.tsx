import type { ReactElement } from 'react';
import { useCurrentUser } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { ConfirmedAction } from '@shared/components/ConfirmedAction';
import { ListRow } from '@shared/components/ListRow';
import { useAction } from '@shared/hooks/useAction';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useRelationship, useRelationshipActions } from '../hooks/useRelationships';

/** A row of a `ListGroup` that blocks `user` after a confirmation, or unblocks them. */
export function BlockAction({
  user,
  onDone,
}: {
  user: Schemas['User'];
  onDone?: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const isBlocked = useRelationship(user.id)?.type === 'blocked';
  const { blockUser, unblockUser } = useRelationshipActions();
  const unblocking = useAction(() => unblockUser(user.id).then(onDone));
  const { username } = user;

  if (useCurrentUser().id === user.id) {
    return null;
  }
  if (isBlocked) {
    return (
      <ListRow
        icon="cancel"
        label={t('block.unblockUser', { username })}
        trailing={null}
        onPress={() => unblocking.mutate()}
      />
    );
  }
  return (
    <ConfirmedAction
      icon="cancel"
      title={t('block.title', { username })}
      description={t('block.description')}
      confirmLabel={t('block.confirm')}
      perform={() => blockUser(user.id).then(onDone)}
    >
      {askConfirmation => (
        <ListRow
          isDestructive
          icon="cancel"
          label={t('block.blockUser', { username })}
          trailing={null}
          onPress={askConfirmation}
        />
      )}
    </ConfirmedAction>
  );
}
