import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import {
  type ReactElement,
  type Ref,
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';
import { type UnreadBoundary, useMarkRead } from '@features/unread';
import { useCurrentUser } from '@shared/account/AccountContext';
import { fetchNextPage } from '@shared/api/fetchNextPage';
import type { Schemas } from '@shared/api/types';
import { Banner } from '@shared/components/Banner';
import { ListCell } from '@shared/components/ListCell';
import { PageStatus } from '@shared/components/PageStatus';
import { QueryView } from '@shared/components/QueryView';
import { useStableCallback } from '@shared/hooks/useStableCallback';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useIsOffline } from '@shared/realtime/useIsOffline';
import { useDrawDistance } from '../hooks/useDrawDistance';
import { useIsScreenVisible } from '../hooks/useIsScreenVisible';
import { useMessageRows } from '../hooks/useMessageRows';
import { useMessaging } from '../hooks/useMessaging';
import { JumpContext } from '../hooks/useRowContext';
import { useScrollPosition } from '../hooks/useScrollPosition';
import { findFirstUnreadRow, type MessageRowModel } from '../messageRows';
import { ChannelStart } from './ChannelStart';
import { JumpToLatestButton } from './JumpToLatestButton';
import { MessageRow } from './MessageRow';

const KEEP_POSITION = { startRenderingFromBottom: true };
const ANCHOR_SCROLL_PARAMS = { viewOffset: -160 };
/** FlashList repeats its first scroll with an estimated offset. One beyond the end is clamped to it. */
const END_SCROLL_PARAMS = { viewOffset: 100_000 };
/** A list that is at its end releases its older messages beyond this count. */
const MAX_FOLLOWED_ROW_COUNT = 300;

export interface MessageListHandle {
  showLatest: () => void;
}

interface MessageListProps {
  ref: Ref<MessageListHandle>;
  channel: Schemas['Channel'];
  /** The message around which the history starts. Without it, it starts at the newest message. */
  anchorId?: string;
  /** No message is marked as read until it is defined. */
  unreadBoundary?: UnreadBoundary;
  onAnchorChange: (messageId: string | undefined) => void;
  onHighlight: (messageId: string) => void;
}

/** Give it `anchorId` as its key: each anchor has its own scroll position. */
export function MessageList({
  ref,
  channel,
  anchorId,
  unreadBoundary,
  onAnchorChange,
  onHighlight,
}: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const currentUser = useCurrentUser();
  const listRef = useRef<FlashListRef<MessageRowModel>>(null);
  const { query, rows } = useMessageRows(channel.id, anchorId);
  const { historyCache } = useMessaging();
  const drawDistance = useDrawDistance();
  const { position, setIsFollowing, listProps } = useScrollPosition(
    listRef,
    !anchorId,
    !query.hasPreviousPage,
  );
  const isAtEnd = position === 'end' && !query.hasPreviousPage;
  const [initialIndex, setInitialIndex] = useState<number>();
  if (anchorId && initialIndex === undefined && rows.length > 0) {
    const anchorIndex = rows.findIndex(({ message }) => message?.id === anchorId);
    // The page of a deleted anchor holds its neighbours.
    setInitialIndex(anchorIndex < 0 ? Math.floor(rows.length / 2) : anchorIndex);
  }

  const isEndVisible = useIsScreenVisible() && isAtEnd;
  const newestMessage = rows.findLast(row => row.message)?.message;
  useMarkRead(channel.id, isEndVisible && unreadBoundary ? newestMessage?.sequence : undefined);

  const isOverfull = isAtEnd && rows.length > MAX_FOLLOWED_ROW_COUNT;
  useEffect(() => {
    if (isOverfull && anchorId) {
      onAnchorChange(undefined);
    } else if (isOverfull) {
      historyCache.releaseOlderPages(channel.id);
    }
  }, [isOverfull, anchorId, onAnchorChange, historyCache, channel.id]);

  function showLatest(): void {
    if (anchorId) {
      onAnchorChange(undefined);
      return;
    }
    setIsFollowing(true);
    if (query.hasPreviousPage) {
      historyCache.releaseOlderPages(channel.id);
    } else {
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    }
  }
  useImperativeHandle(ref, () => ({ showLatest }));

  // A new context value would render every reply again.
  const jumpToMessage = useStableCallback((messageId: string): void => {
    const index = rows.findIndex(({ message }) => message?.id === messageId);
    onHighlight(messageId);
    if (index < 0) {
      onAnchorChange(messageId);
    } else {
      setIsFollowing(false);
      void listRef.current?.scrollToIndex({ index, viewPosition: 0.4, animated: false });
    }
  });

  const firstUnreadKey = findFirstUnreadRow(
    rows,
    unreadBoundary?.readSequence,
    currentUser.id,
    !query.hasNextPage,
  )?.key;
  const renderRow = useCallback<ListRenderItem<MessageRowModel>>(
    ({ item }) => (
      <MessageRow row={item} channelId={channel.id} isFirstUnread={item.key === firstUnreadKey} />
    ),
    [channel.id, firstUnreadKey],
  );

  const channelStart = <ChannelStart channel={channel} isEmpty={rows.length === 0} />;
  const newerPages = {
    hasNextPage: query.hasPreviousPage,
    isFetching: query.isFetching,
    // `isFetching` can be one render behind a revalidation, which must not be cancelled.
    fetchNextPage: () => query.fetchPreviousPage({ cancelRefetch: false }),
  };

  if (rows.length === 0 && !query.hasNextPage) {
    return (
      <View className="flex-1 justify-end overflow-hidden">
        <QueryView query={query}>{() => channelStart}</QueryView>
        {anchorId !== undefined && query.isError && <JumpToLatestButton onPress={showLatest} />}
      </View>
    );
  }
  const isPageError = query.isFetchNextPageError || query.isFetchPreviousPageError;
  return (
    <View className="flex-1">
      {query.isError && !isPageError && !isOffline && (
        <Banner
          icon="cloud-alert"
          title={t('channel.refreshFailedTitle')}
          description={t('channel.refreshFailedDescription')}
          action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
        />
      )}
      <JumpContext value={jumpToMessage}>
        <FlashList
          {...listProps}
          ref={listRef}
          data={rows}
          drawDistance={drawDistance}
          CellRendererComponent={ListCell}
          // No `getItemType`: FlashList assumes 200 points for a type that it has not measured, and
          // then needs several layout passes to fill the first viewport.
          keyExtractor={row => row.key}
          renderItem={renderRow}
          initialScrollIndex={initialIndex}
          initialScrollIndexParams={anchorId ? ANCHOR_SCROLL_PARAMS : END_SCROLL_PARAMS}
          maintainVisibleContentPosition={KEEP_POSITION}
          onStartReached={() => fetchNextPage(query)}
          onStartReachedThreshold={anchorId ? 0.2 : 1}
          onEndReached={() => fetchNextPage(newerPages)}
          onEndReachedThreshold={0.2}
          keyboardShouldPersistTaps="handled"
          ListHeaderComponent={
            query.data && !query.hasNextPage ? channelStart : <PageStatus query={query} />
          }
          ListFooterComponent={<PageStatus query={newerPages} />}
        />
      </JumpContext>
      {(position === 'far' || query.hasPreviousPage) && <JumpToLatestButton onPress={showLatest} />}
    </View>
  );
}
