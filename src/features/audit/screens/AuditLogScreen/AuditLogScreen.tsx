import { type ReactElement, useState } from 'react';
import { ServerScreen } from '@features/server';
import { Button } from '@shared/components/Button';
import { EmptyState } from '@shared/components/EmptyState';
import { PagedList } from '@shared/components/PagedList';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';
import { type AuditFilter, useAuditEntries } from '../../hooks/useAuditEntries';
import { AuditEntryRow } from './partials/AuditEntryRow';
import { AuditFilters } from './partials/AuditFilters';

export function AuditLogScreen({ route }: ScreenProps<'AuditLog'>): ReactElement {
  const { t } = useTranslation();
  const { serverId } = route.params;
  const [filter, setFilter] = useState<AuditFilter>({});
  const query = useAuditEntries(serverId, filter);
  const isFiltered = (filter.actorId ?? filter.action) !== undefined;

  return (
    <ServerScreen
      serverId={serverId}
      title={t('auditLog.title')}
      subtitle={t('auditLog.retention')}
    >
      {() => (
        <>
          <AuditFilters serverId={serverId} filter={filter} onChange={setFilter} />
          <PagedList
            query={query}
            getKey={entry => entry.id}
            renderRow={entry => <AuditEntryRow entry={entry} />}
            emptyState={
              <EmptyState
                icon="clipboard-text-clock"
                title={t('auditLog.emptyTitle')}
                description={t(isFiltered ? 'auditLog.noMatches' : 'auditLog.emptyDescription')}
                action={
                  isFiltered && (
                    <Button
                      isCompact
                      variant="secondary"
                      label={t('auditLog.clearFilters')}
                      onPress={() => setFilter({})}
                    />
                  )
                }
              />
            }
          />
        </>
      )}
    </ServerScreen>
  );
}
