import { type ReactElement, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BotReplies } from '@features/botInteraction';
import type { UnreadBoundary } from '@features/unread';
import type { Schemas } from '@shared/api/types';
import { ConfirmDialog } from '@shared/components/ConfirmDialog';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useMessageAnnouncements } from '../hooks/useMessageAnnouncements';
import { useMessageFocus } from '../hooks/useMessageFocus';
import { useMessaging } from '../hooks/useMessaging';
import { useReplyTarget } from '../hooks/useReplyTarget';
import { RowContext, type RowContextValue } from '../hooks/useRowContext';
import { buildReplyPreview } from '../messagePreview';
import type { MessageRowModel } from '../messageRows';
import type { MessageText } from '../services/Outbox';
import { Composer } from './Composer';
import { ReactionSheet } from './EmojiPicker';
import { MessageActionsSheet } from './MessageActionsSheet';
import { MessageEditor } from './MessageEditor';
import { MessageList, type MessageListHandle } from './MessageList';
import { SlowModeLabel } from './SlowMode';
import { TypingIndicator } from './TypingIndicator';

interface EditedMessage {
  messageId: string;
  row: MessageRowModel;
}

interface InteractiveConversationProps {
  channel: Schemas['Channel'];
  mutedUntil?: string;
  ownRoleIds: readonly string[];
  blockedUserIds: readonly string[];
  unreadBoundary?: UnreadBoundary;
  focusedMessageId?: string;
}

/** The list, the composer and the message actions of a `Conversation`. */
export function InteractiveConversation({
  channel,
  mutedUntil,
  ownRoleIds,
  blockedUserIds,
  unreadBoundary,
  focusedMessageId,
}: InteractiveConversationProps): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { outbox } = useMessaging();
  const { anchorId, setAnchorId, highlightedId, setHighlightedId } =
    useMessageFocus(focusedMessageId);
  const listRef = useRef<MessageListHandle>(null);
  const [selectedRow, setSelectedRow] = useState<MessageRowModel | null>(null);
  const [reactionTarget, setReactionTarget] = useState<Schemas['Message'] | null>(null);
  const [, setReplyTo] = useReplyTarget(channel.id);
  const [editedMessage, setEditedMessage] = useState<EditedMessage | null>(null);
  const [deletedMessageId, setDeletedMessageId] = useState<string | null>(null);
  useMessageAnnouncements(channel.id);

  const canSend = channel.permissions.includes('sendMessages');
  const canReact = channel.permissions.includes('addReactions');
  const rowContext = useMemo(
    (): RowContextValue => ({
      channelType: channel.type,
      canSend,
      canReact,
      ownRoleIds,
      blockedUserIds,
      highlightedMessageId: highlightedId,
      onSelectRow: setSelectedRow,
      onPickEmoji: setReactionTarget,
    }),
    [channel.type, canSend, canReact, ownRoleIds, blockedUserIds, highlightedId],
  );

  function startReply(message: Schemas['Message']): void {
    setEditedMessage(null);
    setReplyTo(buildReplyPreview(message));
  }

  function saveEdit({ messageId, row }: EditedMessage, text: MessageText): void {
    if (text.content !== row.content) {
      outbox.enqueue(channel.id, { type: 'edit', messageId, ...text });
    }
    setEditedMessage(null);
  }

  function deleteMessage(messageId: string): void {
    outbox.enqueue(channel.id, { type: 'delete', messageId });
    setDeletedMessageId(null);
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      // The keyboard covers the home indicator, so the composer's inset is not needed above it.
      keyboardVerticalOffset={-bottom}
      style={{ flex: 1 }}
    >
      <RowContext value={rowContext}>
        <MessageList
          key={anchorId}
          ref={listRef}
          channel={channel}
          anchorId={anchorId}
          unreadBoundary={unreadBoundary}
          onAnchorChange={setAnchorId}
          onHighlight={setHighlightedId}
        />
      </RowContext>
      <View className="px-3" style={{ paddingBottom: bottom + 10 }}>
        <BotReplies channelId={channel.id} />
        <TypingIndicator channelId={channel.id} trailing={<SlowModeLabel channel={channel} />} />
        {editedMessage ? (
          <MessageEditor
            key={editedMessage.messageId}
            channelId={channel.id}
            row={editedMessage.row}
            onSave={text => saveEdit(editedMessage, text)}
            onCancel={() => setEditedMessage(null)}
          />
        ) : (
          <Composer
            channel={channel}
            mutedUntil={mutedUntil}
            onSent={() => listRef.current?.showLatest()}
          />
        )}
      </View>
      {selectedRow && (
        <MessageActionsSheet
          row={selectedRow}
          permissions={channel.permissions}
          onReply={startReply}
          onPickEmoji={setReactionTarget}
          onEdit={messageId => setEditedMessage({ messageId, row: selectedRow })}
          onDelete={setDeletedMessageId}
          onClose={() => setSelectedRow(null)}
        />
      )}
      {reactionTarget && !selectedRow && (
        <ReactionSheet message={reactionTarget} onClose={() => setReactionTarget(null)} />
      )}
      {deletedMessageId !== null && (
        <ConfirmDialog
          icon="trash-can"
          title={t('message.deleteTitle')}
          description={t('message.deleteDescription')}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteMessage(deletedMessageId)}
          onCancel={() => setDeletedMessageId(null)}
        />
      )}
    </KeyboardAvoidingView>
  );
}
