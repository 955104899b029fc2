import { hashKey, type Query, type QueryClient, type QueryKey } from '@tanstack/react-query';
import type { Schemas } from '@shared/api/types';
import { updateCachedQuery } from '@shared/api/updateCachedQuery';
import type { PersistedQuery } from '@shared/storage/persistQueries';
import { groupBy } from '@shared/utils/groupBy';
import {
  eraseReplyPreview,
  type History,
  insertMessage,
  isPaused,
  pauseWhenFull,
  removeMessage,
  replaceMessage,
  trimHistory,
  updateReactions,
} from './history';

/** The number of messages kept for a channel that is not open. */
const RETAINED_MESSAGE_COUNT = 100;
/** An open history of this length takes no more events, and pages forward as the user scrolls. */
const MAX_OPEN_MESSAGE_COUNT = 500;
/** A tombstone only has to outlast the acknowledgements and events that are in flight. */
const MAX_TOMBSTONE_COUNT = 1000;
export const MAX_CACHED_CHANNEL_COUNT = 50;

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

  addMessage(message: Schemas['Message']): void {
    this.addMessages([message]);
  }

  addMessages(received: readonly Schemas['Message'][]): void {
    const visibleMessages = received.flatMap(message => this.applyTombstones(message) ?? []);
    for (const [channelId, messages] of groupBy(visibleMessages, message => message.channelId)) {
      const insertAll = (history: History): History =>
        messages.reduce(insertMessage, pauseWhenFull(history, MAX_OPEN_MESSAGE_COUNT));
      this.updateWindows(channelId, insertAll);
      const query = this.queryClient.getQueryCache().get(hashKey(getHistoryKey(channelId)));
      if (query && (query.isActive() || query.state.fetchStatus !== 'idle')) {
        this.updateHistory(channelId, insertAll);
      } else if (query && !query.state.isInvalidated) {
        // A stale history is left as it is: it can lack the messages before these.
        this.updateHistory(channelId, history =>
          trimHistory(insertAll(history), RETAINED_MESSAGE_COUNT),
        );
      }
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
    const oldestId = this.tombstones.keys().next().value ?? id;
    if (this.tombstones.size > MAX_TOMBSTONE_COUNT) {
      this.tombstones.delete(oldestId);
    }
    this.updateAllHistories(channelId, history => removeMessage(history, id));
  }

  /** Keeps only the newest loaded messages. A history that had been paused becomes stale. */
  releaseOlderPages(channelId: string): void {
    const queryKey = getHistoryKey(channelId);
    const history = this.queryClient.getQueryData<History>(queryKey);
    this.updateHistory(channelId, current => trimHistory(current, RETAINED_MESSAGE_COUNT));
    if (history && isPaused(history)) {
      void this.queryClient.invalidateQueries({ queryKey });
    }
  }

  /** Removes the least recently opened histories beyond the limit. `recentChannelIds` is newest first. */
  evictHistories(recentChannelIds: readonly string[]): void {
    const queryCache = this.queryClient.getQueryCache();
    const getRank = ({ queryKey }: Query): number => {
      const index = recentChannelIds.indexOf(String(queryKey.at(-1)));
      return index < 0 ? recentChannelIds.length : index;
    };
    queryCache
      .findAll({ queryKey: HISTORY_KEY_PREFIX })
      .sort((first, second) => getRank(first) - getRank(second))
      .slice(MAX_CACHED_CHANNEL_COUNT)
      .filter(query => !query.isActive())
      .forEach(query => queryCache.remove(query));
  }

  /** Returns `message` without the text of a deleted original, or undefined when it is hidden. */
  private applyTombstones(message: Schemas['Message']): Schemas['Message'] | undefined {
    const { id, channelId, revision, replyTo } = message;
    if (message.deletedAt !== undefined) {
      this.deleteMessage({ id, channelId });
      return undefined;
    }
    const hiddenRevision = this.tombstones.get(id) ?? -1;
    // The author's copy of a held edit has the revision at which the message was hidden.
    const isHeldCopy = message.filtered && revision === hiddenRevision;
    if (revision > hiddenRevision) {
      this.tombstones.delete(id);
    } else if (!isHeldCopy) {
      return undefined;
    }
    return replyTo && this.tombstones.has(replyTo.id)
      ? eraseReplyPreview(message, replyTo.id)
      : message;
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
