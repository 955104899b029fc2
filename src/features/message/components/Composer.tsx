import type { ReactElement } from 'react';
import { View } from 'react-native';
import { UploadTray, useUploads } from '@features/attachment';
import { CommandSuggestions, useCommands } from '@features/botInteraction';
import type { Schemas } from '@shared/api/types';
import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { StoredFormat } from '@shared/storage/StoredFormat';
import { useStoredValue } from '@shared/storage/useStoredValue';
import { isThreadType } from '../buildDirectChannel';
import { useMessaging } from '../hooks/useMessaging';
import { useReplyTarget } from '../hooks/useReplyTarget';
import { useSlowModeSeconds } from '../hooks/useSlowModeSeconds';
import { useTypingNotifier } from '../hooks/useTyping';
import { type Draft, NO_MENTIONS } from '../mentions';
import type { MessageText } from '../services/Outbox';
import { MessageInput } from './MessageInput';
import { ReplyBar } from './ReplyBar';
import { SlowModeRing } from './SlowMode';

const draftFormat: StoredFormat<Draft> = {
  name: 'draft',
  migrations: [text => ({ text, mentions: NO_MENTIONS })],
};
const EMPTY_DRAFT: Draft = { text: '', mentions: NO_MENTIONS };

interface ComposerProps {
  channel: Schemas['Channel'];
  mutedUntil?: string;
  /** Called after a message has been queued. */
  onSent: () => void;
}

export function Composer({ channel, mutedUntil, onSent }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const [draft = EMPTY_DRAFT, setDraft] = useStoredValue(draftFormat, channel.id);
  const [replyTo, setReplyTo] = useReplyTarget(channel.id);
  const { outbox, uploadQueue } = useMessaging();
  const uploads = useUploads(uploadQueue, channel.id);
  const { notifyTyping, resetTyping } = useTypingNotifier(channel.id);
  const slowModeSeconds = useSlowModeSeconds(channel);
  const commands = useCommands(channel, draft.text);

  function changeDraft(nextDraft: Draft): void {
    setDraft(nextDraft);
    if (nextDraft.text !== '') {
      notifyTyping();
    }
  }

  function sendDraft(text: MessageText): void {
    if (commands.runCommand(text.content)) {
      setDraft(undefined);
      onSent();
      return;
    }
    const attachments = uploads.attachments.length > 0 ? uploads.attachments : undefined;
    outbox.enqueue(channel.id, { type: 'send', ...text, replyTo, attachments });
    setDraft(undefined);
    setReplyTo(undefined);
    uploads.clearUploads();
    resetTyping();
    onSent();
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
    <>
      {replyTo && <ReplyBar reply={replyTo} onCancel={() => setReplyTo(undefined)} />}
      <UploadTray uploads={uploads} />
      <CommandSuggestions
        commands={commands}
        draftText={draft.text}
        onChangeText={text => changeDraft({ ...draft, text })}
      />
      <MessageInput
        channelId={channel.id}
        label={t(isThreadType(channel.type) ? 'conversation.placeholder' : 'composer.placeholder', {
          name: channel.name,
        })}
        draft={draft}
        focusKey={replyTo?.id}
        isEmptyAllowed={uploads.items.length > 0}
        isSubmitDisabled={
          commands.isUnresolved || uploads.attachments.length < uploads.items.length
        }
        leading={
          channel.permissions.includes('attachFiles') && (
            <Touchable
              aria-label={t('attachment.add')}
              onPress={uploads.pickFiles}
              className="h-composer w-composer items-center justify-center rounded-pill bg-surface2"
            >
              <Icon name="plus" size={26} color="primary" />
            </Touchable>
          )
        }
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
    </>
  );
}
