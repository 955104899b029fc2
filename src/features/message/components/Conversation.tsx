import type { ReactElement } from 'react';
import { useBlockedUserIds } from '@features/friend';
import { useUnreadBoundary } from '@features/unread';
import type { Schemas } from '@shared/api/types';
import { useCachedHistory } from '../hooks/useCachedHistory';
import { DeferredMount } from './DeferredMount';
import { InteractiveConversation } from './InteractiveConversation';
import { StaticConversation } from './StaticConversation';

const NO_ROLE_IDS: readonly string[] = [];

interface ConversationProps {
  channel: Schemas['Channel'];
  mutedUntil?: string;
  /** The user's roles in the channel's server. A message that mentions one is highlighted. */
  ownRoleIds?: readonly string[];
  /** Opens the history around this message and highlights it. */
  focusedMessageId?: string;
}

/**
 * The messages of a channel with their composer and actions. Give it the channel's id as its key.
 *
 * A screen's transition waits for its first render. A cached history therefore starts as static
 * rows, which cost less than half as much, and the list mounts during the transition.
 */
export function Conversation({
  channel,
  mutedUntil,
  ownRoleIds = NO_ROLE_IDS,
  focusedMessageId,
}: ConversationProps): ReactElement {
  const blockedUserIds = useBlockedUserIds();
  const unreadBoundary = useUnreadBoundary(channel.id);
  const cachedHistory = useCachedHistory(channel.id);
  const commonProps = { channel, ownRoleIds, blockedUserIds, unreadBoundary };
  const placeholder =
    cachedHistory && focusedMessageId === undefined ? (
      <StaticConversation {...commonProps} history={cachedHistory} />
    ) : undefined;

  return (
    <DeferredMount placeholder={placeholder}>
      <InteractiveConversation
        {...commonProps}
        mutedUntil={mutedUntil}
        focusedMessageId={focusedMessageId}
      />
    </DeferredMount>
  );
}
