import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { TextButton } from '@shared/components/TextButton';
import { MessageInput } from './MessageInput';

interface MessageEditorProps {
  initialContent: string;
  onSave: (content: string) => void;
  onCancel: () => void;
}

export function MessageEditor({
  initialContent,
  onSave,
  onCancel,
}: MessageEditorProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialContent);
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
        autoFocus
        label={t('message.edit')}
        value={text}
        onChange={setText}
        submitIcon="check"
        submitLabel={t('common.save')}
        onSubmit={onSave}
      />
    </>
  );
}
