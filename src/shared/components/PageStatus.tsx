import type { ReactElement } from 'react';
import { View } from 'react-native';
import { fetchNextPage, type PagedQuery } from '@shared/api/fetchNextPage';
import { useTranslation } from '@shared/i18n/useTranslation';
import { LevelMeter } from './LevelMeter';
import { TextButton } from './TextButton';

/**
 * The row at the end of a list that has another page. Scrolling loads that page; the button
 * remains for a failed load and for screen readers.
 */
export function PageStatus({ query }: { query: PagedQuery }): ReactElement | null {
  const { t } = useTranslation();
  if (!query.hasNextPage) {
    return null;
  }
  return (
    <View className="min-h-header items-center justify-center">
      {query.isFetching ? (
        <View accessible role="progressbar" aria-label={t('common.loading')}>
          <LevelMeter />
        </View>
      ) : (
        <TextButton label={t('common.loadMore')} onPress={() => fetchNextPage(query)} />
      )}
    </View>
  );
}
