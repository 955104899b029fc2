import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { DiscardGuard } from '@shared/components/DiscardGuard';
import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { TextButton } from '@shared/components/TextButton';
import { useTranslation } from '@shared/i18n/useTranslation';
import { type Draft, decodeMentions, NO_MENTIONS } from '../mentions';
import type { MessageRowModel } from '../messageRows';
import type { MessageText } from '../services/Outbox';
import { MessageInput } from './MessageInput';

interface MessageEditorProps {
  channelId: string;
  row: MessageRowModel;
  onSave: (text: MessageText) => void;
  onCancel: () => void;
}

export function MessageEditor({
  channelId,
  row,
  onSave,
  onCancel,
}: MessageEditorProps): ReactElement {
  const { t } = useTranslation();
  const [initialDraft] = useState((): Draft => {
    const mentions = row.mentions ?? NO_MENTIONS;
    return { text: decodeMentions(row.content, mentions, t('mention.unknown')), mentions };
  });
  const [draft, setDraft] = useState(initialDraft);
  return (
    <>
      <View className="flex-row items-center gap-2 px-2">
        <Icon name="pencil" size={16} color="primary" />
        <Text variant="labelSmall" color="textSecondary" className="flex-1">
          {t('composer.editing')}
        </Text>
        <TextButton label={t('common.cancel')} onPress={onCancel} />
      </View>
      <MessageInput
        channelId={channelId}
        focusKey={row.key}
        isEmptyAllowed={Boolean(row.attachments?.length)}
        label={t('message.edit')}
        draft={draft}
        onChange={setDraft}
        submitIcon="check"
        submitLabel={t('common.save')}
        onSubmit={onSave}
      />
      <DiscardGuard isDirty={draft.text !== initialDraft.text} />
    </>
  );
}
