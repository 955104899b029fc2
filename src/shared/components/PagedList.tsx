import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fetchNextPage } from '@shared/api/fetchNextPage';
import { ListCell } from './ListCell';
import { PageStatus } from './PageStatus';
import { QueryView } from './QueryView';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  emptyState: ReactElement;
}

/** The items of a paged query, with its loading, empty and error states. */
export function PagedList<Item>({
  query,
  getKey,
  renderRow,
  emptyState,
}: PagedListProps<Item>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <QueryView query={query}>
      {items =>
        items.length === 0 ? (
          emptyState
        ) : (
          <FlashList
            tabIndex={0}
            data={items}
            CellRendererComponent={ListCell}
            keyExtractor={getKey}
            renderItem={({ item }) => renderRow(item)}
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={() => fetchNextPage(query)}
            onRefresh={() => void query.refetch()}
            refreshing={query.isRefetching}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom: bottom }}
            ListFooterComponent={<PageStatus query={query} />}
          />
        )
      }
    </QueryView>
  );
}
