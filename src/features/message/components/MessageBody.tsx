import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { BotTag } from '@features/botInteraction';
import { MemberLink } from '@features/member';
import { Text } from '@shared/components/Text';
import { UserAvatar } from '@shared/components/UserAvatar';
import { formatTime } from '@shared/i18n/formatDay';
import { getDisplayName } from '@shared/i18n/getDisplayName';
import { useTranslation } from '@shared/i18n/useTranslation';
import { getNameColor } from '@shared/theme/nameColor';
import type { MessageRowModel } from '../messageRows';
import { MessageText } from './MessageText';

/** The body's start padding and minimum height leave room for it. */
const AVATAR_SIZE = 40;

interface MessageBodyProps {
  row: MessageRowModel;
  numberOfLines?: number;
  /** Shown below the text. */
  children?: ReactNode;
}

/** The text of a message. The first message of a group also has its author and time. */
export function MessageBody({ row, numberOfLines, children }: MessageBodyProps): ReactElement {
  const { author, isGroupStart } = row;
  return (
    <View className={clsx('ps-[52px]', isGroupStart && 'min-h-[42px]')}>
      {isGroupStart && (
        <MemberLink user={author} className="absolute start-0 top-0.5">
          <UserAvatar user={author} size={AVATAR_SIZE} />
        </MemberLink>
      )}
      {isGroupStart && <AuthorLine row={row} />}
      <MessageText row={row} numberOfLines={numberOfLines} />
      {children}
    </View>
  );
}

function AuthorLine({
  row: { author, message, createdAt },
}: {
  row: MessageRowModel;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-baseline gap-x-1.5">
      <Text
        variant="titleSmall"
        numberOfLines={1}
        className="max-w-full"
        style={{ color: getNameColor(author, message?.authorColor) }}
      >
        {message?.authorNickname ?? getDisplayName(t, author)}
      </Text>
      {author.appearance?.isBot && <BotTag />}
      <Text variant="caption" color="textTertiary">
        {formatTime(t, createdAt)}
      </Text>
    </View>
  );
}
