import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fetchNextPage } from '@shared/api/fetchNextPage';
import { OfflineBanner } from '@shared/components/OfflineBanner';
import { PageStatus } from '@shared/components/PageStatus';
import { QueryView } from '@shared/components/QueryView';
import { Screen } from '@shared/components/Screen';
import { ScreenHeader } from '@shared/components/ScreenHeader';
import { StateView } from '@shared/components/StateView';
import { IconTile } from '@shared/components/Tile';
import type { ScreenProps } from '@shared/navigation/routes';
import { useAuditEntries } from '../../hooks/useAuditEntries';
import { AuditEntryRow } from './partials/AuditEntryRow';

export function AuditLogScreen({ route }: ScreenProps<'AuditLog'>): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const query = useAuditEntries(route.params.serverId);

  return (
    <Screen>
      <ScreenHeader title={t('auditLog.title')} subtitle={t('auditLog.retention')} />
      <OfflineBanner />
      <QueryView query={query}>
        {entries => (
          <FlashList
            data={entries}
            keyExtractor={entry => entry.id}
            renderItem={({ item }) => <AuditEntryRow entry={item} />}
            onEndReached={() => fetchNextPage(query)}
            onRefresh={() => void query.refetch()}
            refreshing={query.isRefetching}
            contentContainerStyle={{ paddingBottom: bottom }}
            ListFooterComponent={<PageStatus query={query} />}
            ListEmptyComponent={
              <StateView
                illustration={<IconTile icon="clipboard-text-clock" color="amber" size={56} />}
                title={t('auditLog.emptyTitle')}
                description={t('auditLog.emptyDescription')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
