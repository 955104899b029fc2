import type { ReactElement } from 'react';
import { ServerScreen } from '@features/server';
import { Button } from '@shared/components/Button';
import { EmptyState } from '@shared/components/EmptyState';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';
import { TicketConfigForm } from './partials/TicketConfigForm';

export function TicketSettingsScreen({
  navigation,
  route,
}: ScreenProps<'TicketSettings'>): ReactElement {
  const { t } = useTranslation();
  const { serverId } = route.params;
  return (
    <ServerScreen serverId={serverId} title={t('tickets.title')}>
      {server =>
        server.roles.length > 1 ? (
          <TicketConfigForm key={String(server.ticketConfig === undefined)} server={server} />
        ) : (
          <EmptyState
            icon="ticket-confirmation"
            title={t('tickets.needsRoleTitle')}
            description={t('tickets.needsRoleDescription')}
            action={
              server.permissions.includes('manageRoles') && (
                <Button
                  isCompact
                  label={t('roles.new')}
                  onPress={() => navigation.navigate('EditRole', { serverId })}
                />
              )
            }
          />
        )
      }
    </ServerScreen>
  );
}
