import type { TFunction } from 'i18next';
import { describeComponents } from '@features/botInteraction';
import type { Schemas } from '@shared/api/types';
import { describeCall } from '@shared/i18n/describeCall';
import { parseMarkup } from './markup';
import { EVERYONE, findMentionLabel } from './mentions';

type PreviewSource = Pick<
  Schemas['Message'],
  'content' | 'mentions' | 'attachments' | 'call' | 'components'
>;

export function formatMention(t: TFunction, token: string, mentions?: Schemas['Mentions']): string {
  return (
    findMentionLabel(t, token, mentions) ?? (token === EVERYONE ? token : t('mention.unknown'))
  );
}

/** Returns one line of plain text for `message`, with mentions resolved and spoilers hidden. */
export function formatMessagePreview(t: TFunction, message: PreviewSource): string {
  const { content, mentions, attachments = [], call } = message;
  if (call) {
    return describeCall(t, call);
  }
  if (content === '' && message.components) {
    return describeComponents(t, message.components);
  }
  if (content === '' && attachments[0]) {
    return attachments.length === 1
      ? t(`attachment.kind.${attachments[0].kind}`)
      : t('attachment.count', { count: attachments.length });
  }
  return parseMarkup(content)
    .map((span, index, spans) => {
      if (span.isSpoiler) {
        return spans[index - 1]?.isSpoiler ? '' : t('message.spoilerPreview');
      }
      return span.type === 'mention' ? formatMention(t, span.text, mentions) : span.text;
    })
    .join('')
    .replace(/\s+/g, ' ');
}

export function formatReplyPreview(t: TFunction, reply: Schemas['ReplyPreview']): string {
  if (reply.isDeleted) {
    return t('reply.deleted');
  }
  return (
    formatMessagePreview(t, reply) ||
    (reply.attachmentCount > 0
      ? t('attachment.count', { count: reply.attachmentCount })
      : t('botInteraction.message'))
  );
}

export function buildReplyPreview(message: Schemas['Message']): Schemas['ReplyPreview'] {
  const { id, sequence, author, authorNickname, authorColor, content, mentions } = message;
  return {
    id,
    sequence,
    author,
    authorNickname,
    authorColor,
    content,
    mentions,
    attachmentCount: message.attachments?.length ?? 0,
    isDeleted: false,
  };
}
