import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BotTag } from '@features/botInteraction';
import { MemberLink } from '@features/member';
import { Text } from '@shared/components/Text';
import { UserAvatar } from '@shared/components/UserAvatar';
import { formatTime } from '@shared/i18n/formatDay';
import { getDisplayName } from '@shared/i18n/getDisplayName';
import { useTranslation } from '@shared/i18n/useTranslation';
import { getIdentityColor } from '@shared/theme/identity';
import { getNameColor } from '@shared/theme/nameColor';
import { avatarRadiusRatio, identityColors } from '@shared/theme/tokens';
import type { MessageRowModel } from '../messageRows';
import { MessageText } from './MessageText';

const AVATAR_SIZE = 40;
/** Moves the avatar into the parent's start padding, where it takes no height from the text. */
const AVATAR_CLASSES = '-mb-[42px] -ms-[52px] mt-0.5 self-start';

const styles = StyleSheet.create({
  placeholder: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: AVATAR_SIZE * avatarRadiusRatio,
  },
});

interface MessageBodyProps {
  row: MessageRowModel;
  numberOfLines?: number;
  /** The avatar is only its colour. */
  isStatic?: boolean;
  /** Shown below the text. */
  children?: ReactNode;
}

/**
 * The text of a message. The first message of a group also has its author and time. The parent
 * leaves 52 points at its start for the avatar, because a wrapper would add a view to each row.
 */
export function MessageBody({
  row,
  numberOfLines,
  isStatic,
  children,
}: MessageBodyProps): ReactElement {
  const { author, isGroupStart } = row;
  return (
    <>
      {isGroupStart && isStatic && <AvatarPlaceholder userId={author.id} />}
      {isGroupStart && !isStatic && (
        <MemberLink user={author} className={AVATAR_CLASSES}>
          <UserAvatar user={author} size={AVATAR_SIZE} />
        </MemberLink>
      )}
      {isGroupStart && <AuthorLine row={row} />}
      <MessageText row={row} numberOfLines={numberOfLines} />
      {children}
    </>
  );
}

function AvatarPlaceholder({ userId }: { userId: string }): ReactElement {
  const [, backgroundColor] = identityColors[getIdentityColor(userId)].gradient;
  return <View className={AVATAR_CLASSES} style={[styles.placeholder, { backgroundColor }]} />;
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
