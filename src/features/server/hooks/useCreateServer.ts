import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { useAccountScope } from '@shared/account/AccountContext';
import { useToast } from '@shared/components/Toast';
import type { LocalFile } from '@shared/device/Pickers';
import { describeError } from '@shared/i18n/describeFailure';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useOpenServer } from './useOpenServer';

export function useCreateServer(): (name: string, icon?: LocalFile) => Promise<void> {
  const { t } = useTranslation();
  const { http } = useAccountScope();
  const openServer = useOpenServer();
  const showToast = useToast();
  // One id per form, so that Retry after a lost response does not create a second server.
  const [clientId] = useState(() => createUuid());

  return async (name, icon) => {
    let server = await http('post', '/servers', { body: { clientId, name } });
    if (icon) {
      try {
        server = await http('put', '/servers/{serverId}/icon', {
          path: { serverId: server.id },
          file: icon,
        });
      } catch (error) {
        showToast(t('serverIcon.notSaved', { reason: describeError(t, error) }), 'error');
      }
    }
    openServer(server);
  };
}
