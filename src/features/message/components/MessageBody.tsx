import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MemberLink } from '@features/member';
import { Text } from '@shared/components/Text';
import { UserAvatar } from '@shared/components/UserAvatar';
import { getDisplayName } from '@shared/i18n/getDisplayName';
import { getNameColor } from '@shared/theme/nameColor';
import type { MessageRowModel } from '../messageRows';
import { MessageText } from './MessageText';

const AVATAR_SIZE = 40;

interface MessageBodyProps {
  row: MessageRowModel;
  numberOfLines?: number;
  /** Shown below the text. */
  children?: ReactNode;
}

/** The text of a message. The first message of a group also has its author and time. */
export function MessageBody({ row, numberOfLines, children }: MessageBodyProps): ReactElement {
  const { t } = useTranslation();
  const { author, isGroupStart } = row;
  const authorName = row.message?.authorNickname ?? getDisplayName(t, author);
  return (
    <View className="flex-row gap-3">
      <View className={isGroupStart ? 'pt-0.5' : undefined} style={{ width: AVATAR_SIZE }}>
        {isGroupStart && (
          <MemberLink user={author}>
            <UserAvatar user={author} size={AVATAR_SIZE} />
          </MemberLink>
        )}
      </View>
      <View className="flex-1">
        {isGroupStart && (
          <View className="flex-row items-baseline gap-1.5">
            <MemberLink user={author}>
              <Text
                variant="titleSmall"
                numberOfLines={1}
                className="shrink"
                style={{ color: getNameColor(author, row.message?.authorColor) }}
              >
                {authorName}
              </Text>
            </MemberLink>
            <Text variant="caption" color="textTertiary">
              {t('time.time', { date: new Date(row.createdAt) })}
            </Text>
          </View>
        )}
        <MessageText key={row.key} row={row} numberOfLines={numberOfLines} />
        {children}
      </View>
    </View>
  );
}
