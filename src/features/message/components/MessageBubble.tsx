import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useCurrentUser } from '@shared/account/AccountContext';
import { Gradient } from '@shared/components/Gradient';
import { Text } from '@shared/components/Text';
import { formatTime } from '@shared/i18n/formatDay';
import { getDisplayName } from '@shared/i18n/getDisplayName';
import { useTranslation } from '@shared/i18n/useTranslation';
import { getNameColor } from '@shared/theme/nameColor';
import { gradients } from '@shared/theme/tokens';
import { useRowContext } from '../hooks/useRowContext';
import type { MessageRowModel } from '../messageRows';
import { MessageText } from './MessageText';
import { ReplyPreview } from './ReplyPreview';

interface MessageBubbleProps {
  row: MessageRowModel;
  /** Shown below the bubble. */
  children: ReactNode;
}

/** A message of a DM or a group. The last message of a group of rows has the time. */
export function MessageBubble({ row, children }: MessageBubbleProps): ReactElement {
  const { t } = useTranslation();
  const { channelType } = useRowContext();
  const isOwn = row.author.id === useCurrentUser().id;
  return (
    <View className={isOwn ? 'items-end ps-14' : 'items-start pe-14'}>
      {channelType === 'group' && row.isGroupStart && !isOwn && (
        <Text
          variant="labelSmall"
          numberOfLines={1}
          className="px-1 pb-1"
          style={{ color: getNameColor(row.author) }}
        >
          {getDisplayName(t, row.author)}
        </Text>
      )}
      {row.replyTo && <ReplyPreview reply={row.replyTo} />}
      {row.content !== '' && (
        <View
          className={clsx(
            'max-w-full overflow-hidden rounded-card bg-surface2 px-3.5 py-2.5',
            isOwn && (row.isGroupStart ? 'rounded-ee-md' : 'rounded-e-md'),
            !isOwn && (row.isGroupStart ? 'rounded-es-md' : 'rounded-s-md'),
          )}
        >
          {isOwn && <Gradient colors={gradients.ownBubble} angle={120} />}
          <MessageText row={row} isOnAccent={isOwn} />
        </View>
      )}
      {children}
      {row.isGroupEnd && !row.entry && (
        <Text variant="caption" color="textTertiary" className="px-1 pt-1">
          {formatTime(t, row.createdAt)}
        </Text>
      )}
    </View>
  );
}
