import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerCache } from '@features/server';
import { useAccountScope } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { SwitchRow } from '@shared/components/SwitchRow';
import { useAction } from '@shared/hooks/useAction';

export function PauseInvitesRow({ server }: { server: Schemas['Server'] }): ReactElement {
  const { t } = useTranslation();
  const { http } = useAccountScope();
  const cache = useServerCache(server.id);
  const saving = useAction((areInvitesPaused: boolean) => {
    const body = { areInvitesPaused };
    return cache.applyOptimistically(
      body,
      http('patch', '/servers/{serverId}', { path: { serverId: server.id }, body }),
    );
  });
  return (
    <SwitchRow
      icon="pause"
      label={t('moderation.pauseInvites')}
      description={t('moderation.pauseInvitesDescription')}
      value={server.areInvitesPaused}
      onChange={saving.mutate}
    />
  );
}
