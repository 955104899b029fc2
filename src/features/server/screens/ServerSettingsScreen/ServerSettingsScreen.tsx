import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@shared/components/ListGroup';
import { ListRow } from '@shared/components/ListRow';
import { OfflineBanner } from '@shared/components/OfflineBanner';
import { QueryView } from '@shared/components/QueryView';
import { Screen } from '@shared/components/Screen';
import { ScreenHeader } from '@shared/components/ScreenHeader';
import { ScrollContent } from '@shared/components/ScrollContent';
import type { ScreenProps } from '@shared/navigation/routes';
import { ServerCard } from '../../components/ServerCard';
import { useServer } from '../../hooks/useServers';
import { RoleTags } from './partials/RoleTags';

export function ServerSettingsScreen({
  navigation,
  route,
}: ScreenProps<'ServerSettings'>): ReactElement {
  const { t } = useTranslation();
  const { serverId } = route.params;

  return (
    <Screen>
      <ScreenHeader title={t('serverSettings.title')} />
      <OfflineBanner />
      <QueryView query={useServer(serverId)}>
        {server => (
          <ScrollContent>
            <ServerCard server={server} />
            <ListGroup title={t('serverSettings.roles')}>
              <RoleTags roles={server.roles} />
            </ListGroup>
            {server.permissions.includes('createInvite') && (
              <ListGroup title={t('serverSettings.community')}>
                <ListRow
                  icon="account-plus-outline"
                  label={t('invitePeople.title')}
                  onPress={() => navigation.navigate('InvitePeople', { serverId })}
                />
              </ListGroup>
            )}
            {server.permissions.includes('viewAuditLog') && (
              <ListGroup title={t('serverSettings.safety')}>
                <ListRow
                  icon="clipboard-text-clock-outline"
                  label={t('auditLog.title')}
                  value={t('auditLog.retention')}
                  onPress={() => navigation.navigate('AuditLog', { serverId })}
                />
              </ListGroup>
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
