import type { UploadQueue } from '@features/attachment';
import { createRequiredContext } from '@shared/utils/createRequiredContext';
import type { HistoryCache } from '../services/HistoryCache';
import type { Outbox } from '../services/Outbox';
import type { TypingTracker } from '../services/TypingTracker';

export interface Messaging {
  historyCache: HistoryCache;
  outbox: Outbox;
  typingTracker: TypingTracker;
  uploadQueue: UploadQueue;
}

export const [MessagingContext, useMessaging] =
  createRequiredContext<Messaging>('MessagingContext');
