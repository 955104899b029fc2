import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BlockAction } from '@features/friend';
import { useShowUser } from '@features/member';
import { ReportAction } from '@features/report';
import { useCurrentUser } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { Icon, type IconName } from '@shared/components/Icon';
import { ListGroup } from '@shared/components/ListGroup';
import { ListRow } from '@shared/components/ListRow';
import { Sheet } from '@shared/components/Sheet';
import { Text } from '@shared/components/Text';
import { useCopyText } from '@shared/hooks/useCopyText';
import { useTranslation } from '@shared/i18n/useTranslation';
import { maxBarFontScale } from '@shared/theme/tokens';
import { useMessaging } from '../hooks/useMessaging';
import { decodeMentions, NO_MENTIONS } from '../mentions';
import { formatMessagePreview } from '../messagePreview';
import type { MessageRowModel } from '../messageRows';
import { QuickReactions } from './EmojiPicker';
import { MessageBody } from './MessageBody';

interface Action {
  icon: IconName;
  label: string;
  trailing?: ReactElement;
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
  const showUser = useShowUser();
  const isOwn = row.author.id === useCurrentUser().id;
  const isAuthorDeleted = row.author.appearance?.isDeleted;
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
  const isInteractive = message && !message.call && !message.filtered;
  const canRespond = isInteractive && permissions.includes('sendMessages');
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
  if (!isOwn && !isAuthorDeleted) {
    actions.push({
      icon: 'account-outline',
      label: t('member.viewProfile'),
      run: () => showUser(row.author),
    });
  }
  if (message && (isOwn || permissions.includes('manageMessages'))) {
    destructiveActions.push({
      icon: 'trash-can-outline',
      label: t('message.delete'),
      trailing: isOwn ? undefined : <ModeratorTag />,
      run: () => onDelete(message.id),
    });
  }
  const content = row.content || formatMessagePreview(t, { ...row, call: message?.call });

  return (
    <Sheet label={t('message.actions')} onClose={onClose}>
      {close => (
        <>
          <View className="rounded-card bg-background py-3 pe-4 ps-[68px]">
            <MessageBody row={{ ...row, content, isGroupStart: true }} numberOfLines={3} />
          </View>
          {isInteractive && permissions.includes('addReactions') && (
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
              {message && !message.call && (
                <ReportAction target={{ type: 'message', message }} onDone={close} />
              )}
              {!isAuthorDeleted && <BlockAction user={row.author} onDone={close} />}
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
      {actions.map(({ icon, label, trailing = null, run }) => (
        <ListRow
          key={label}
          icon={icon}
          label={label}
          isDestructive={isDestructive}
          trailing={trailing}
          onPress={() => {
            onDone();
            run();
          }}
        />
      ))}
    </>
  );
}

function ModeratorTag(): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="flex-row items-center gap-1 rounded-tag bg-surface3 px-2 py-1">
      <Icon name="shield-half-full" size={14} />
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={maxBarFontScale}>
        {t('message.moderator')}
      </Text>
    </View>
  );
}
