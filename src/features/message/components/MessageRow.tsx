import { clsx } from 'clsx';
import { memo, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { AttachmentList } from '@features/attachment';
import { MessageComponents } from '@features/botInteraction';
import { useCurrentUser } from '@shared/account/AccountContext';
import { Gradient } from '@shared/components/Gradient';
import { useDevice } from '@shared/device/DeviceContext';
import { colors } from '@shared/theme/tokens';
import { isThreadType } from '../buildDirectChannel';
import { useRowContext } from '../hooks/useRowContext';
import { isUserMentioned } from '../mentions';
import type { MessageRowModel } from '../messageRows';
import { CallEntry } from './CallEntry';
import { DeliveryStatus } from './DeliveryStatus';
import { MessageBody } from './MessageBody';
import { MessageBubble } from './MessageBubble';
import { ReactionBar } from './ReactionBar';
import { ReplyPreview } from './ReplyPreview';
import { BlockedMessage, DayMarker, HeldMarker, UnreadMarker } from './RowMarkers';
import { RowPressable } from './RowPressable';

const FAILED_TINT = [`${colors.dangerFill}33`, `${colors.dangerFill}0D`];
const MENTION_TINT = [`${colors.primaryStrong}33`, `${colors.primaryStrong}0D`];
const FOCUS_TINT = [`${colors.currency}2E`, `${colors.currency}0D`];

interface MessageRowProps {
  row: MessageRowModel;
  channelId: string;
  isFirstUnread: boolean;
}

function MessageRowView({ row, channelId, isFirstUnread }: MessageRowProps): ReactElement {
  const { blockedUserIds } = useRowContext();
  // The list recycles this component, so the state names the row that it applies to.
  const [revealedKey, setRevealedKey] = useState<string>();
  const isCollapsed = blockedUserIds.includes(row.author.id) && revealedKey !== row.key;
  return (
    <>
      {row.isDayStart && <DayMarker date={new Date(row.createdAt)} />}
      {isFirstUnread && <UnreadMarker timestamp={row.createdAt} />}
      {isCollapsed ? (
        <BlockedMessage onShow={() => setRevealedKey(row.key)} />
      ) : (
        <ExpandedRow
          row={isFirstUnread || revealedKey === row.key ? { ...row, isGroupStart: true } : row}
          channelId={channelId}
        />
      )}
    </>
  );
}

function ExpandedRow({ row, channelId }: Omit<MessageRowProps, 'isFirstUnread'>): ReactElement {
  const device = useDevice();
  const currentUser = useCurrentUser();
  const { channelType, ownRoleIds, highlightedMessageId, isStatic, onSelectRow } = useRowContext();
  const { entry, message, attachments, replyTo } = row;
  const isMentioned =
    message !== undefined &&
    channelType !== 'dm' &&
    isUserMentioned(message, currentUser.id, ownRoleIds);

  function selectRow(): void {
    device.triggerHaptic('impact');
    onSelectRow(row);
  }

  function renderContent(): ReactElement {
    if (message?.call) {
      return <CallEntry message={message} call={message.call} />;
    }
    const details = (
      <>
        {attachments && (
          <AttachmentList channelId={channelId} attachments={attachments} onLongPress={selectRow} />
        )}
        {message?.components && <MessageComponents message={message} />}
        {message?.filtered && <HeldMarker />}
        {message && row.hasReactions && !message.filtered && <ReactionBar message={message} />}
        {entry && <DeliveryStatus entry={entry} />}
      </>
    );
    if (isThreadType(channelType)) {
      return <MessageBubble row={row}>{details}</MessageBubble>;
    }
    return (
      <>
        {replyTo && (
          <View className="-ms-8 flex-row gap-1">
            <View className="mt-3 w-7 rounded-ss-tag border-s-2 border-t-2 border-textTertiary/40" />
            <ReplyPreview reply={replyTo} />
          </View>
        )}
        <MessageBody row={row} isStatic={isStatic}>
          {details}
        </MessageBody>
      </>
    );
  }

  const hasAvatarColumn = !message?.call && !isThreadType(channelType);
  const className = clsx(
    hasAvatarColumn ? 'pe-4 ps-[68px]' : 'px-4',
    isMentioned ? 'pb-2' : 'pb-0.5',
    row.isGroupStart ? 'mt-1 pt-1.5' : 'pt-0.5',
  );
  const layers = (
    <>
      {entry?.failure && <Gradient colors={FAILED_TINT} angle={90} />}
      {isMentioned && (
        <View
          testID="mention-highlight"
          className="pointer-events-none absolute inset-0 border-s-[3px] border-primary"
        >
          <Gradient colors={MENTION_TINT} angle={90} />
        </View>
      )}
      {message && message.id === highlightedMessageId && (
        <View testID="focus-highlight" className="pointer-events-none absolute inset-0">
          <Gradient colors={FOCUS_TINT} angle={90} />
        </View>
      )}
      {renderContent()}
    </>
  );
  return isStatic ? (
    <View testID="message-row" className={className}>
      {layers}
    </View>
  ) : (
    <RowPressable row={row} isMentioned={isMentioned} onSelect={selectRow} className={className}>
      {layers}
    </RowPressable>
  );
}

export const MessageRow = memo(MessageRowView);
