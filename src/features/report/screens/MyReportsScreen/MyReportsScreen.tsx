import type { ReactElement } from 'react';
import { useAccountScope } from '@shared/account/AccountContext';
import { usePagedQuery } from '@shared/api/usePagedQuery';
import { EmptyState } from '@shared/components/EmptyState';
import { OfflineBanner } from '@shared/components/OfflineBanner';
import { PagedList } from '@shared/components/PagedList';
import { Screen } from '@shared/components/Screen';
import { ScreenHeader } from '@shared/components/ScreenHeader';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useRealtimeEvent } from '@shared/realtime/useRealtimeEvent';
import { ReportCard } from './partials/ReportCard';

export function MyReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const { http } = useAccountScope();
  const reports = usePagedQuery(['reports'], cursor =>
    http('get', '/reports', { query: { cursor } }),
  );
  useRealtimeEvent('report:update', () => void reports.refetch());

  return (
    <Screen>
      <ScreenHeader title={t('report.myReports')} />
      <OfflineBanner />
      <PagedList
        query={reports}
        getKey={({ id }) => id}
        renderRow={report => <ReportCard report={report} />}
        emptyState={
          <EmptyState
            icon="flag"
            title={t('report.emptyTitle')}
            description={t('report.emptyDescription')}
          />
        }
      />
    </Screen>
  );
}
