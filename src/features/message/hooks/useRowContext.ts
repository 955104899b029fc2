import type { Schemas } from '@shared/api/types';
import { createRequiredContext } from '@shared/utils/createRequiredContext';
import type { MessageRowModel } from '../messageRows';

/** What the rows of one list share. */
export interface RowContextValue {
  channelType: Schemas['ChannelType'];
  canSend: boolean;
  canReact: boolean;
  ownRoleIds: readonly string[];
  blockedUserIds: readonly string[];
  highlightedMessageId?: string;
  /** The rows belong to a `StaticConversation`. They take no presses, and leave out details. */
  isStatic?: boolean;
  onSelectRow: (row: MessageRowModel) => void;
  onPickEmoji: (message: Schemas['Message']) => void;
}

export const [RowContext, useRowContext] = createRequiredContext<RowContextValue>('RowContext');

export const [JumpContext, useJumpToMessage] =
  createRequiredContext<(messageId: string) => void>('JumpContext');
