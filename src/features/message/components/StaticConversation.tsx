import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { UnreadBoundary } from '@features/unread';
import { useCurrentUser } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { isThreadType } from '../buildDirectChannel';
import type { CachedHistory } from '../hooks/useCachedHistory';
import { JumpContext, RowContext, type RowContextValue } from '../hooks/useRowContext';
import { findFirstUnreadRow } from '../messageRows';
import { selectViewportRows } from '../viewportRows';
import { ChannelStart } from './ChannelStart';
import { MessageRow } from './MessageRow';
import { StaticComposer } from './StaticComposer';

/** The header and the composer take at least this much of the window's height. */
const BARS_HEIGHT = 138;
/** The avatar column and the paddings of a row. */
const ROW_INSET_WIDTH = 84;

interface StaticConversationProps {
  channel: Schemas['Channel'];
  history: CachedHistory;
  ownRoleIds: readonly string[];
  blockedUserIds: readonly string[];
  unreadBoundary?: UnreadBoundary;
}

function ignoreEvent(): void {}

/**
 * Covers its parent with the layout of an `InteractiveConversation` at its newest message. It has no
 * list and no input, and is hidden from touches and screen readers.
 */
export function StaticConversation({
  channel,
  history: { rows, isStartLoaded },
  ownRoleIds,
  blockedUserIds,
  unreadBoundary,
}: StaticConversationProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const currentUser = useCurrentUser();
  const viewportRows = selectViewportRows(rows, {
    textWidth: width - ROW_INSET_WIDTH,
    height: height - BARS_HEIGHT,
    hasBubbles: isThreadType(channel.type),
  });
  const readSequence = unreadBoundary?.readSequence;
  const firstUnreadRow = findFirstUnreadRow(rows, readSequence, currentUser.id, isStartLoaded);
  const rowContext: RowContextValue = {
    channelType: channel.type,
    canSend: channel.permissions.includes('sendMessages'),
    canReact: channel.permissions.includes('addReactions'),
    ownRoleIds,
    blockedUserIds,
    isStatic: true,
    onSelectRow: ignoreEvent,
    onPickEmoji: ignoreEvent,
  };

  return (
    <View
      aria-hidden
      testID="static-conversation"
      className="pointer-events-none absolute inset-0 bg-background"
      style={{ paddingBottom: bottom }}
    >
      <View className="flex-1 justify-end overflow-hidden">
        {isStartLoaded && viewportRows.length === rows.length && (
          <View className="grow">
            <View>
              <ChannelStart channel={channel} isEmpty={false} />
            </View>
          </View>
        )}
        <RowContext value={rowContext}>
          <JumpContext value={ignoreEvent}>
            {viewportRows.map(row => (
              <MessageRow
                key={row.key}
                row={row}
                channelId={channel.id}
                isFirstUnread={row === firstUnreadRow}
              />
            ))}
          </JumpContext>
        </RowContext>
      </View>
      <StaticComposer channel={channel} />
    </View>
  );
}
