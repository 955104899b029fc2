import type { ReactElement } from 'react';
import { ReportServerRow } from '@features/report';
import { useServerCache } from '@features/server';
import { useAccountScope, useCurrentUser } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { DangerRow, DeleteRow } from '@shared/components/DangerRow';
import { ListGroup } from '@shared/components/ListGroup';
import { MenuRow } from '@shared/components/MenuRow';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';

/** Transfer and Delete for the owner; Report and Leave for everyone else. */
export function MembershipActions({ server }: { server: Schemas['Server'] }): ReactElement {
  const { t } = useTranslation();
  const { http } = useAccountScope();
  const navigation = useStackNavigation();
  const cache = useServerCache(server.id);
  const path = { serverId: server.id };

  if (useCurrentUser().id !== server.ownerId) {
    return (
      <ListGroup>
        <ReportServerRow server={server} />
        <DangerRow
          icon="exit-to-app"
          label={t('serverSettings.leave')}
          title={t('serverSettings.leaveTitle', { name: server.name })}
          description={t('serverSettings.leaveDescription')}
          confirmLabel={t('serverSettings.leaveConfirm')}
          perform={() => http('post', '/servers/{serverId}/leave', { path }).then(cache.remove)}
        />
      </ListGroup>
    );
  }
  return (
    <ListGroup>
      {server.memberCount > 1 && (
        <MenuRow
          icon="crown"
          tone="warning"
          label={t('transfer.title')}
          onPress={() => navigation.navigate('TransferServer', path)}
        />
      )}
      <DeleteRow
        label={t('serverSettings.delete')}
        name={server.name}
        description={t('serverSettings.deleteDescription')}
        perform={() => http('delete', '/servers/{serverId}', { path }).then(cache.remove)}
      />
    </ListGroup>
  );
}
