import type { ReactElement } from 'react';
import { ServerScreen } from '@features/server';
import { EmptyState } from '@shared/components/EmptyState';
import { QueryView } from '@shared/components/QueryView';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';
import { useConsent } from '../../hooks/useBots';
import { ConsentForm } from './partials/ConsentForm';

/** Adds a bot to a server, or configures and removes one that the server has. */
export function BotConsentScreen({ route }: ScreenProps<'BotConsent'>): ReactElement {
  const { t } = useTranslation();
  const { serverId, botId } = route.params;
  const query = useConsent(serverId, botId);
  return (
    <ServerScreen
      serverId={serverId}
      title={t(query.data?.installation ? 'bots.settings' : 'bots.add')}
    >
      {server =>
        server.permissions.includes('manageServer') ? (
          <QueryView query={query}>
            {consent => (
              <ConsentForm
                key={consent.version}
                server={server}
                botId={botId}
                consent={consent}
                onOutdated={() => void query.refetch()}
              />
            )}
          </QueryView>
        ) : (
          <EmptyState
            icon="lock"
            title={t('bots.notManagerTitle')}
            description={t('bots.notManagerDescription')}
          />
        )
      }
    </ServerScreen>
  );
}
