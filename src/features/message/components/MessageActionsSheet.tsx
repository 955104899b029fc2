import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOpenMemberSheet } from '@features/member';
import { useCurrentUser } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import type { IconName } from '@shared/components/Icon';
import { ListGroup } from '@shared/components/ListGroup';
import { ListRow } from '@shared/components/ListRow';
import { Sheet } from '@shared/components/Sheet';
import { useCopyText } from '@shared/hooks/useCopyText';
import { useMessaging } from '../hooks/useMessaging';
import type { MessageRowModel } from '../messageRows';
import { MessageBody } from './MessageBody';

interface Action {
  icon: IconName;
  label: string;
  run: () => void;
}

interface MessageActionsSheetProps {
  row: MessageRowModel;
  permissions: readonly Schemas['Permission'][];
  onEdit: (messageId: string) => void;
  onDelete: (messageId: string) => void;
  onClose: () => void;
}

export function MessageActionsSheet({
  row,
  permissions,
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
  if (message && isOwn && permissions.includes('sendMessages')) {
    actions.push({
      icon: 'pencil-outline',
      label: t('message.edit'),
      run: () => onEdit(message.id),
    });
  }
  actions.push({
    icon: 'content-copy',
    label: t('message.copy'),
    run: () => copyText(row.content),
  });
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

  return (
    <Sheet onClose={onClose}>
      {close => (
        <>
          <View className="rounded-card bg-background px-4 py-3">
            <MessageBody row={{ ...row, isGroupStart: true }} numberOfLines={3} />
          </View>
          <ActionGroup actions={actions} onDone={close} />
          <ActionGroup isDestructive actions={destructiveActions} onDone={close} />
        </>
      )}
    </Sheet>
  );
}

interface ActionGroupProps {
  actions: readonly Action[];
  isDestructive?: boolean;
  onDone: () => void;
}

function ActionGroup({ actions, isDestructive, onDone }: ActionGroupProps): ReactElement | null {
  if (actions.length === 0) {
    return null;
  }
  return (
    <ListGroup isNested>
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
    </ListGroup>
  );
}
