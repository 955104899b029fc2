import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BlockAction } from '@features/friend';
import { useOpenMemberSheet } from '@features/member';
import { useCurrentUser } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import type { IconName } from '@shared/components/Icon';
import { ListGroup } from '@shared/components/ListGroup';
import { ListRow } from '@shared/components/ListRow';
import { Sheet } from '@shared/components/Sheet';
import { useCopyText } from '@shared/hooks/useCopyText';
import { useMessaging } from '../hooks/useMessaging';
import { decodeMentions, NO_MENTIONS } from '../mentions';
import { formatMessagePreview } from '../messagePreview';
import type { MessageRowModel } from '../messageRows';
import { QuickReactions } from './EmojiPicker';
import { MessageBody } from './MessageBody';

interface Action {
  icon: IconName;
  label: string;
  run: () => void;
}

interface MessageActionsSheetProps {
  row: MessageRowModel;
  permissions: readonly Schemas['Permission'][];
  onReply: (message: Schemas['Message']) => void;
  onPickEmoji: (message: Schemas['Message']) => void;
  onEdit: (messageId: string) => void;
  onDelete: (messageId: string) => void;
  onClose: () => void;
}

export function MessageActionsSheet({
  row,
  permissions,
  onReply,
  onPickEmoji,
  onEdit,
  onDelete,
  onClose,
}: MessageActionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useMessaging();
  const copyText = useCopyText();
  const openMemberSheet = useOpenMemberSheet();
  const isOwn = row.author.id === useCurrentUser().id;
  const { message, entry } = row;

  const actions: Action[] = [];
  const destructiveActions: Action[] = [];
  if (entry?.failure) {
    actions.push({ icon: 'refresh', label: t('common.retry'), run: () => outbox.retry(entry.id) });
    destructiveActions.push({
      icon: 'close-circle-outline',
      label: t(`message.discard.${entry.operation.type}`),
      run: () => outbox.remove([entry.id]),
    });
  }
  const canRespond = message && !message.call && permissions.includes('sendMessages');
  if (canRespond) {
    actions.push({ icon: 'reply', label: t('reply.action'), run: () => onReply(message) });
  }
  if (canRespond && isOwn) {
    actions.push({
      icon: 'pencil-outline',
      label: t('message.edit'),
      run: () => onEdit(message.id),
    });
  }
  if (row.content !== '') {
    actions.push({
      icon: 'content-copy',
      label: t('message.copy'),
      run: () =>
        copyText(decodeMentions(row.content, row.mentions ?? NO_MENTIONS, t('mention.unknown'))),
    });
  }
  if (openMemberSheet && !isOwn) {
    actions.push({
      icon: 'account-outline',
      label: t('member.viewMember'),
      run: () => openMemberSheet(row.author),
    });
  }
  if (message && (isOwn || permissions.includes('manageMessages'))) {
    destructiveActions.push({
      icon: 'trash-can-outline',
      label: t('message.delete'),
      run: () => onDelete(message.id),
    });
  }
  const content = row.content || formatMessagePreview(t, { ...row, call: message?.call });

  return (
    <Sheet onClose={onClose}>
      {close => (
        <>
          <View className="rounded-card bg-background px-4 py-3">
            <MessageBody row={{ ...row, content, isGroupStart: true }} numberOfLines={3} />
          </View>
          {message && !message.call && permissions.includes('addReactions') && (
            <QuickReactions
              message={message}
              onDone={close}
              onShowMore={() => onPickEmoji(message)}
            />
          )}
          {actions.length > 0 && (
            <ListGroup isNested>
              <ActionRows actions={actions} onDone={close} />
            </ListGroup>
          )}
          {(destructiveActions.length > 0 || !isOwn) && (
            <ListGroup isNested>
              <ActionRows isDestructive actions={destructiveActions} onDone={close} />
              <BlockAction user={row.author} onDone={close} />
            </ListGroup>
          )}
        </>
      )}
    </Sheet>
  );
}

interface ActionRowsProps {
  actions: readonly Action[];
  isDestructive?: boolean;
  onDone: () => void;
}

function ActionRows({ actions, isDestructive, onDone }: ActionRowsProps): ReactElement {
  return (
    <>
      {actions.map(({ icon, label, run }) => (
        <ListRow
          key={label}
          icon={icon}
          label={label}
          isDestructive={isDestructive}
          trailing={null}
          onPress={() => {
            onDone();
            run();
          }}
        />
      ))}
    </>
  );
}
