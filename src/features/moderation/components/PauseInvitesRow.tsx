import type { ReactElement } from 'react';
import type { Schemas } from '@shared/api/types';
import { SwitchRow } from '@shared/components/SwitchRow';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useServerUpdate } from '../hooks/useServerUpdate';

export function PauseInvitesRow({ server }: { server: Schemas['Server'] }): ReactElement {
  const { t } = useTranslation();
  const updateServer = useServerUpdate(server.id);
  return (
    <SwitchRow
      icon="pause"
      label={t('moderation.pauseInvites')}
      description={t('moderation.pauseInvitesDescription')}
      value={server.areInvitesPaused}
      onChange={areInvitesPaused => updateServer({ areInvitesPaused })}
    />
  );
}
