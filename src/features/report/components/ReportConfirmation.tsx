import type { ReactElement } from 'react';
import { BlockAction, useBlockedUserIds } from '@features/friend';
import type { Schemas } from '@shared/api/types';
import { Button } from '@shared/components/Button';
import { ListGroup } from '@shared/components/ListGroup';
import { StateView } from '@shared/components/StateView';
import { IconTile } from '@shared/components/Tile';
import { useAnnouncement } from '@shared/hooks/useAnnouncement';
import { useTranslation } from '@shared/i18n/useTranslation';

interface ReportConfirmationProps {
  /** The reported person, whom the confirmation offers to block. */
  user?: Schemas['User'];
  onDone: () => void;
}

export function ReportConfirmation({ user, onDone }: ReportConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const blockedUserIds = useBlockedUserIds();
  useAnnouncement(`${t('report.sentTitle')}. ${t('report.sentDescription')}`);
  return (
    <>
      <StateView
        illustration={<IconTile icon="shield-check" color="blue" size={64} />}
        title={t('report.sentTitle')}
        description={t('report.sentDescription')}
      />
      {user && !user.appearance?.isDeleted && !blockedUserIds.includes(user.id) && (
        <ListGroup isNested>
          <BlockAction user={user} onDone={onDone} />
        </ListGroup>
      )}
      <Button label={t('common.done')} onPress={onDone} />
    </>
  );
}
