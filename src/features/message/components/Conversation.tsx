import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Schemas } from '@shared/api/types';
import { ConfirmDialog } from '@shared/components/ConfirmDialog';
import { useMessaging } from '../hooks/useMessaging';
import type { MessageRowModel } from '../messageRows';
import { Composer } from './Composer';
import { MessageActionsSheet } from './MessageActionsSheet';
import { MessageEditor } from './MessageEditor';
import { MessageList } from './MessageList';
import { SlowModeLabel } from './SlowMode';
import { TypingIndicator } from './TypingIndicator';

interface EditedMessage {
  messageId: string;
  content: string;
}

interface ConversationProps {
  channel: Schemas['Channel'];
  mutedUntil?: string;
}

/** The messages of a channel with their composer and actions. */
export function Conversation({ channel, mutedUntil }: ConversationProps): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { outbox } = useMessaging();
  const listRef = useRef<FlashListRef<MessageRowModel>>(null);
  const [selectedRow, setSelectedRow] = useState<MessageRowModel | null>(null);
  const [editedMessage, setEditedMessage] = useState<EditedMessage | null>(null);
  const [deletedMessageId, setDeletedMessageId] = useState<string | null>(null);

  function sendMessage(content: string): void {
    outbox.enqueue(channel.id, { type: 'send', content });
    listRef.current?.scrollToEnd({ animated: false });
  }

  function saveEdit({ messageId, content: previousContent }: EditedMessage, content: string): void {
    if (content !== previousContent) {
      outbox.enqueue(channel.id, { type: 'edit', messageId, content });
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
      <MessageList ref={listRef} channel={channel} onSelectRow={setSelectedRow} />
      <View className="px-3" style={{ paddingBottom: bottom + 10 }}>
        <TypingIndicator channelId={channel.id} trailing={<SlowModeLabel channel={channel} />} />
        {editedMessage ? (
          <MessageEditor
            key={editedMessage.messageId}
            initialContent={editedMessage.content}
            onSave={content => saveEdit(editedMessage, content)}
            onCancel={() => setEditedMessage(null)}
          />
        ) : (
          <Composer channel={channel} mutedUntil={mutedUntil} onSend={sendMessage} />
        )}
      </View>
      {selectedRow && (
        <MessageActionsSheet
          row={selectedRow}
          permissions={channel.permissions}
          onEdit={messageId => setEditedMessage({ messageId, content: selectedRow.content })}
          onDelete={setDeletedMessageId}
          onClose={() => setSelectedRow(null)}
        />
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
