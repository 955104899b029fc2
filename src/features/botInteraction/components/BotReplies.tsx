import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import type { Schemas } from '@shared/api/types';
import { Icon } from '@shared/components/Icon';
import { IconButton } from '@shared/components/IconButton';
import { LevelMeter } from '@shared/components/LevelMeter';
import { Text } from '@shared/components/Text';
import { UserAvatar } from '@shared/components/UserAvatar';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useInteraction, useInteractionTracker } from '../hooks/useInteraction';
import { BotTag } from './BotTag';
import { CardView } from './CardView';
import { InteractionFailure } from './InteractionFailure';

/** What only the user sees of a channel's bots: the state of a command, and private replies. */
export function BotReplies({ channelId }: { channelId: string }): ReactElement | null {
  const { t } = useTranslation();
  const tracker = useInteractionTracker();
  const command = useInteraction(channelId);
  const replies = useStore(tracker.store, state => state.replies).filter(
    reply => reply.channelId === channelId,
  );
  if (!command && replies.length === 0) {
    return null;
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      className="mb-1.5 max-h-[220px] grow-0 rounded-card bg-surface1"
    >
      {command && (
        <DismissibleRow onDismiss={() => tracker.dismissInteraction(command.request.id)}>
          <Text variant="labelStrong" numberOfLines={1}>
            /{command.request.command}
          </Text>
          {command.status === 'pending' ? (
            <View className="flex-row items-center gap-2">
              <LevelMeter height={14} />
              <Text variant="bodySmall" color="textTertiary">
                {t('botInteraction.pending')}
              </Text>
            </View>
          ) : (
            <InteractionFailure interaction={command} />
          )}
        </DismissibleRow>
      )}
      {[...replies].reverse().map(reply => (
        <DismissibleRow key={reply.id} onDismiss={() => tracker.dismissReply(reply.id)}>
          <PrivateReply reply={reply} />
        </DismissibleRow>
      ))}
    </ScrollView>
  );
}

interface DismissibleRowProps {
  onDismiss: () => void;
  children: ReactNode;
}

function DismissibleRow({ onDismiss, children }: DismissibleRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row">
      <View aria-live="polite" className="flex-1 gap-1 py-3 ps-3.5">
        {children}
      </View>
      <IconButton
        icon="close"
        color="textTertiary"
        label={t('botInteraction.dismiss')}
        onPress={onDismiss}
      />
    </View>
  );
}

function PrivateReply({ reply }: { reply: Schemas['PrivateReply'] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-2.5">
      <UserAvatar user={reply.author} size={32} />
      <View className="flex-1 gap-1">
        <View className="flex-row items-center gap-1.5">
          <Text variant="titleSmall" numberOfLines={1} className="shrink">
            {reply.author.username}
          </Text>
          <BotTag />
        </View>
        {reply.content !== '' && <Text>{reply.content}</Text>}
        {reply.card && <CardView card={reply.card} />}
        <View className="flex-row items-center gap-1.5">
          <Icon name="eye-outline" size={15} color="textTertiary" />
          <Text variant="caption" color="textTertiary">
            {t('botInteraction.private')}
          </Text>
        </View>
      </View>
    </View>
  );
}
