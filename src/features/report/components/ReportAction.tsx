import { type ReactElement, useState } from 'react';
import { useCurrentUser } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { ListRow } from '@shared/components/ListRow';
import { MenuRow } from '@shared/components/MenuRow';
import { getDisplayName } from '@shared/i18n/getDisplayName';
import { useTranslation } from '@shared/i18n/useTranslation';
import { getTargetUser, type ReportTarget } from '../reportTarget';
import { ReportSheet } from './ReportSheet';

interface ReportActionProps {
  target: Exclude<ReportTarget, { type: 'server' }>;
  /** Called when the sheet has closed after a report was sent. */
  onDone?: () => void;
}

/** A row of a `ListGroup` that opens the report sheet. It is absent for the user's own content. */
export function ReportAction({ target, onDone }: ReportActionProps): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const user = getTargetUser(target);
  if (useCurrentUser().id === user?.id) {
    return null;
  }
  return (
    <>
      <ListRow
        isDestructive
        icon="flag-outline"
        label={t(`report.actions.${target.type}`, { name: user && getDisplayName(t, user) })}
        trailing={null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ReportSheet
          target={target}
          onClose={isSent => {
            setIsOpen(false);
            if (isSent) {
              onDone?.();
            }
          }}
        />
      )}
    </>
  );
}

/** A `MenuRow` that opens the report sheet for `server`. */
export function ReportServerRow({ server }: { server: Schemas['Server'] }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <MenuRow
        icon="flag-outline"
        tone="danger"
        label={t('report.actions.server')}
        hasChevron={false}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ReportSheet target={{ type: 'server', server }} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
