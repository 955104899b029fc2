import type { ReactElement } from 'react';
import type { Schemas } from '@shared/api/types';
import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { UserAvatar } from '@shared/components/UserAvatar';
import { getDisplayName } from '@shared/i18n/getDisplayName';
import { useTranslation } from '@shared/i18n/useTranslation';
import { getNameColor } from '@shared/theme/nameColor';
import { isThreadType } from '../buildDirectChannel';
import { useJumpToMessage, useRowContext } from '../hooks/useRowContext';
import { formatReplyPreview } from '../messagePreview';

/** The line above a reply. Pressing it jumps to the original message. */
export function ReplyPreview({ reply }: { reply: Schemas['ReplyPreview'] }): ReactElement {
  const { t } = useTranslation();
  const jumpToMessage = useJumpToMessage();
  const { blockedUserIds, channelType } = useRowContext();
  const isBlocked = blockedUserIds.includes(reply.author.id);
  const isHidden = isBlocked || reply.isDeleted;
  const name = reply.authorNickname ?? getDisplayName(t, reply.author);
  const text = isBlocked ? t('block.blockedMessage') : formatReplyPreview(t, reply);
  return (
    <Touchable
      aria-label={isHidden ? text : t('reply.jump', { name, text })}
      disabled={isHidden}
      hitSlop={{ top: 10, bottom: 10 }}
      onPress={() => jumpToMessage(reply.id)}
      className="min-h-6 max-w-full shrink flex-row items-center gap-1.5"
    >
      {isHidden || isThreadType(channelType) ? (
        <Icon name="reply" size={15} color="textTertiary" />
      ) : (
        <UserAvatar hasFrame={false} user={reply.author} size={16} />
      )}
      {!isHidden && (
        <Text
          variant="labelSmall"
          numberOfLines={1}
          className="max-w-40 shrink-0"
          style={{ color: getNameColor(reply.author, reply.authorColor) }}
        >
          {name}
        </Text>
      )}
      <Text variant="bodySmall" color="textTertiary" numberOfLines={1} className="shrink">
        {text}
      </Text>
    </Touchable>
  );
}
