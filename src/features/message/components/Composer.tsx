import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import type { StoredFormat } from '@shared/storage/StoredFormat';
import { useStoredValue } from '@shared/storage/useStoredValue';
import { useSlowModeSeconds } from '../hooks/useSlowModeSeconds';
import { useTypingNotifier } from '../hooks/useTyping';
import { MessageInput } from './MessageInput';
import { SlowModeRing } from './SlowMode';

const draftFormat: StoredFormat<string> = { name: 'draft', migrations: [] };

interface ComposerProps {
  channel: Schemas['Channel'];
  mutedUntil?: string;
  onSend: (content: string) => void;
}

export function Composer({ channel, mutedUntil, onSend }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const [draft = '', setDraft] = useStoredValue(draftFormat, channel.id);
  const { notifyTyping, resetTyping } = useTypingNotifier(channel.id);
  const slowModeSeconds = useSlowModeSeconds(channel);

  function changeDraft(text: string): void {
    setDraft(text);
    if (text !== '') {
      notifyTyping();
    }
  }

  function sendDraft(content: string): void {
    onSend(content);
    setDraft(undefined);
    resetTyping();
  }

  if (!channel.permissions.includes('sendMessages')) {
    return (
      <View className="min-h-composer flex-row items-center justify-center gap-2 rounded-cardLarge bg-surface1 px-4">
        <Icon
          name={mutedUntil ? 'microphone-off' : 'lock-outline'}
          size={18}
          color="textTertiary"
        />
        <Text variant="bodySmall" color="textTertiary" className="shrink">
          {mutedUntil ? t('mute.composer', { date: new Date(mutedUntil) }) : t('composer.readOnly')}
        </Text>
      </View>
    );
  }
  return (
    <MessageInput
      label={t('composer.placeholder', { name: channel.name })}
      value={draft}
      onChange={changeDraft}
      submitIcon="send"
      submitLabel={t('composer.send')}
      onSubmit={sendDraft}
      submitReplacement={
        slowModeSeconds > 0 ? (
          <SlowModeRing seconds={slowModeSeconds} totalSeconds={channel.slowModeSec} />
        ) : undefined
      }
    />
  );
}
