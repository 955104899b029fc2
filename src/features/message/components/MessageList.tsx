import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, type Ref, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fetchNextPage } from '@shared/api/fetchNextPage';
import type { Schemas } from '@shared/api/types';
import { Banner } from '@shared/components/Banner';
import { ListCell } from '@shared/components/ListCell';
import { PageStatus } from '@shared/components/PageStatus';
import { QueryView } from '@shared/components/QueryView';
import { StateView } from '@shared/components/StateView';
import { IconTile } from '@shared/components/Tile';
import { useIsOffline } from '@shared/realtime/useIsOffline';
import { useMessageRows } from '../hooks/useMessageRows';
import type { MessageRowModel } from '../messageRows';
import { MessageRow } from './MessageRow';

const STICK_TO_BOTTOM = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

interface MessageListProps {
  ref: Ref<FlashListRef<MessageRowModel>>;
  channel: Schemas['Channel'];
  onSelectRow: (row: MessageRowModel) => void;
}

export function MessageList({ ref, channel, onSelectRow }: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { query, rows } = useMessageRows(channel.id);
  const renderRow = useCallback<ListRenderItem<MessageRowModel>>(
    ({ item }) => <MessageRow row={item} onSelect={onSelectRow} />,
    [onSelectRow],
  );

  const channelStart = (
    <StateView
      illustration={<IconTile icon="pound" color="blue" size={56} />}
      title={t('channel.startTitle', { name: channel.name })}
      description={t(rows.length === 0 ? 'channel.emptyDescription' : 'channel.startDescription')}
    />
  );

  if (rows.length === 0 && !query.hasNextPage) {
    return (
      <View className="flex-1 justify-end overflow-hidden">
        <QueryView query={query}>{() => channelStart}</QueryView>
      </View>
    );
  }
  return (
    <View className="flex-1">
      {query.isError && !query.isFetchNextPageError && !isOffline && (
        <Banner
          icon="cloud-alert"
          title={t('channel.refreshFailedTitle')}
          description={t('channel.refreshFailedDescription')}
          action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
        />
      )}
      <FlashList
        ref={ref}
        data={rows}
        CellRendererComponent={ListCell}
        keyExtractor={row => row.key}
        getItemType={row => (row.isGroupStart ? 'groupStart' : 'continuation')}
        renderItem={renderRow}
        maintainVisibleContentPosition={STICK_TO_BOTTOM}
        onStartReached={() => fetchNextPage(query)}
        onStartReachedThreshold={1}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          query.data && !query.hasNextPage ? channelStart : <PageStatus query={query} />
        }
      />
    </View>
  );
}
