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
  staticAvatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: AVATAR_SIZE * avatarRadiusRatio,
  },
  name: { maxWidth: '100%' },
});

interface MessageBodyProps {
  row: MessageRowModel;
  numberOfLines?: number;
  /** Reduces the avatar to its colour, and leaves out the time. */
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
  return (
    <>
      {row.isGroupStart && (isStatic ? <StaticAuthor row={row} /> : <Author row={row} />)}
      <MessageText row={row} numberOfLines={numberOfLines} />
      {children}
    </>
  );
}

function Author({ row }: { row: MessageRowModel }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <MemberLink user={row.author} className={AVATAR_CLASSES}>
        <UserAvatar user={row.author} size={AVATAR_SIZE} />
      </MemberLink>
      <View className="flex-row flex-wrap items-baseline gap-x-1.5">
        <AuthorName row={row} />
        {row.author.appearance?.isBot && <BotTag />}
        <Text variant="caption" color="textTertiary">
          {formatTime(t, row.createdAt)}
        </Text>
      </View>
    </>
  );
}

function StaticAuthor({ row }: { row: MessageRowModel }): ReactElement {
  const [, backgroundColor] = identityColors[getIdentityColor(row.author.id)].gradient;
  return (
    <>
      <View className={AVATAR_CLASSES} style={[styles.staticAvatar, { backgroundColor }]} />
      <AuthorName row={row} />
    </>
  );
}

function AuthorName({ row: { author, message } }: { row: MessageRowModel }): ReactElement {
  const { t } = useTranslation();
  return (
    <Text
      variant="titleSmall"
      numberOfLines={1}
      style={[styles.name, { color: getNameColor(author, message?.authorColor) }]}
    >
      {message?.authorNickname ?? getDisplayName(t, author)}
    </Text>
  );
}
