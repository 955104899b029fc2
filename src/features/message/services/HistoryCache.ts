import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { Schemas } from '@shared/api/types';
import { updateCachedQuery } from '@shared/api/updateCachedQuery';
import type { PersistedQuery } from '@shared/storage/persistQueries';
import {
  eraseReplyPreview,
  type History,
  insertMessage,
  removeMessage,
  replaceMessage,
  trimHistory,
  updateReactions,
} from './history';

/** The number of messages kept for a channel that is not open. */
const RETAINED_MESSAGE_COUNT = 100;

const HISTORY_KEY_PREFIX = ['messages'];

export function getHistoryKey(channelId: string): QueryKey {
  return [...HISTORY_KEY_PREFIX, channelId];
}

/** The prefix of the histories that start around one message. They are not persisted. */
export function getWindowKeyPrefix(channelId: string): QueryKey {
  return ['messageWindows', channelId];
}

export const persistedHistoryQuery: PersistedQuery<History> = {
  keyPrefix: HISTORY_KEY_PREFIX,
  format: { name: 'messages', migrations: [] },
  compact: history => trimHistory(history, RETAINED_MESSAGE_COUNT),
};

/** Applies message events and acknowledgements, in any order, to the cached histories. */
export class HistoryCache {
  /** By message id, the revision at which it was hidden, or Infinity when it was deleted. */
  private readonly tombstones = new Map<string, number>();

  constructor(private readonly queryClient: QueryClient) {}

  addMessage(received: Schemas['Message']): void {
    const originalId = received.replyTo?.id;
    const message =
      originalId !== undefined && this.tombstones.has(originalId)
        ? eraseReplyPreview(received, originalId)
        : received;
    const { channelId } = message;
    if (message.deletedAt !== undefined) {
      this.deleteMessage({ id: message.id, channelId });
      return;
    }
    const hiddenRevision = this.tombstones.get(message.id) ?? -1;
    if (message.revision > hiddenRevision) {
      this.tombstones.delete(message.id);
    } else if (!(message.filtered && message.revision === hiddenRevision)) {
      // Only the author's copy of a held edit has the revision at which it was hidden.
      return;
    }
    this.updateWindows(channelId, history => insertMessage(history, message));
    const query = this.queryClient.getQueryCache().find({ queryKey: getHistoryKey(channelId) });
    if (query && (query.isActive() || query.state.fetchStatus !== 'idle')) {
      this.updateHistory(channelId, history => insertMessage(history, message));
    } else if (query && !query.state.isInvalidated) {
      // A stale history is left as it is: it can lack the messages before this one.
      this.updateHistory(channelId, history =>
        trimHistory(insertMessage(history, message), RETAINED_MESSAGE_COUNT),
      );
    }
  }

  editMessage(message: Schemas['Message']): void {
    this.updateAllHistories(message.channelId, history => replaceMessage(history, message));
  }

  /** `isOwn` tells whether the signed-in user made `change`. */
  changeReactions(change: Schemas['ReactionChange'], isOwn: boolean): void {
    const state = {
      reactions: change.reactions,
      ownReactions: isOwn ? change.userReactions : undefined,
    };
    this.updateAllHistories(change.channelId, history =>
      updateReactions(history, change.messageId, state),
    );
  }

  deleteMessage({ id, channelId, revision = Infinity }: Schemas['MessageDeletion']): void {
    this.tombstones.set(id, revision);
    this.updateAllHistories(channelId, history => removeMessage(history, id));
  }

  /** Drops the older pages of a channel that was closed, so that revalidating it is one request. */
  releaseOlderPages(channelId: string): void {
    this.updateHistory(channelId, history => trimHistory(history, RETAINED_MESSAGE_COUNT));
  }

  private updateAllHistories(channelId: string, update: (history: History) => History): void {
    this.updateHistory(channelId, update);
    this.updateWindows(channelId, update);
  }

  private updateWindows(channelId: string, update: (history: History) => History): void {
    const queries = this.queryClient
      .getQueryCache()
      .findAll({ queryKey: getWindowKeyPrefix(channelId) });
    queries.forEach(({ queryKey }) => updateCachedQuery(this.queryClient, queryKey, update));
  }

  private updateHistory(channelId: string, update: (history: History) => History): void {
    updateCachedQuery(this.queryClient, getHistoryKey(channelId), update);
  }
}
