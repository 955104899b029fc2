import type { QueryClient } from '@tanstack/react-query';
import type { HttpClient } from '@shared/api/HttpClient';
import type { Schemas } from '@shared/api/types';
import { updateCachedQuery } from '@shared/api/updateCachedQuery';
import type { PersistedQuery } from '@shared/storage/persistQueries';
import { applyRead, hasUnreadMessages, mergeReadState } from '../readState';

type ReadState = Schemas['ReadState'];

/** The unread summary, indexed by channel id and by server id. */
export interface UnreadIndex {
  channels: Record<string, ReadState>;
  serverLevels: Record<string, Schemas['NotificationLevel']>;
}

export const UNREAD_KEY = ['read-states'];

export const persistedUnreadQuery: PersistedQuery<UnreadIndex> = {
  keyPrefix: UNREAD_KEY,
  format: { name: 'read-states', migrations: [] },
};

/**
 * Synchronizes the cached read states with the backend. The requests for one channel never reject:
 * the `fetchIndex` that follows each reconnection repairs what a failed one left out.
 */
export class UnreadCache {
  constructor(
    private readonly queryClient: QueryClient,
    private readonly http: HttpClient,
  ) {}

  /** Fetches the summary, and resends each cached read that the backend has not received. */
  async fetchIndex(): Promise<UnreadIndex> {
    const summary = await this.http('get', '/me/read-states', {});
    const channels: UnreadIndex['channels'] = {};
    for (const state of summary.channels) {
      const cachedSequence = this.getState(state.channelId)?.readSequence ?? 0;
      if (cachedSequence > state.readSequence && hasUnreadMessages(state)) {
        void this.sendRead(state.channelId, cachedSequence);
      }
      channels[state.channelId] = applyRead(state, cachedSequence);
    }
    const serverLevels = Object.fromEntries(
      summary.servers.map(({ serverId, notificationLevel }) => [serverId, notificationLevel]),
    );
    return { channels, serverLevels };
  }

  refetchIndex(): Promise<void> {
    return this.queryClient.invalidateQueries({ queryKey: UNREAD_KEY });
  }

  getState(channelId: string): ReadState | undefined {
    return this.queryClient.getQueryData<UnreadIndex>(UNREAD_KEY)?.channels[channelId];
  }

  /** `update` must be idempotent. It is not called for a channel that has no cached state. */
  updateState(channelId: string, update: (state: ReadState) => ReadState): void {
    this.writeState(channelId, cached => cached && update(cached));
  }

  mergeState(received: ReadState): void {
    this.writeState(received.channelId, cached => mergeReadState(cached, received));
  }

  /** Unlike `mergeState`, it can lower `lastSequence`, as a deletion requires. */
  async refetchState(channelId: string): Promise<void> {
    const initialSequence = this.getState(channelId)?.lastSequence;
    const received = await this.http('get', '/channels/{channelId}/read-state', {
      path: { channelId },
    }).catch(() => undefined);
    if (received) {
      this.writeState(channelId, cached =>
        cached && cached.lastSequence === initialSequence
          ? applyRead(received, cached.readSequence)
          : mergeReadState(cached, received),
      );
    }
  }

  markRead(channelId: string, sequence: number): void {
    if (sequence > (this.getState(channelId)?.readSequence ?? 0)) {
      this.updateState(channelId, state => applyRead(state, sequence));
      void this.sendRead(channelId, sequence);
    }
  }

  private async sendRead(channelId: string, sequence: number): Promise<void> {
    const received = await this.http('put', '/channels/{channelId}/read-state', {
      path: { channelId },
      body: { sequence },
    }).catch(() => undefined);
    if (received) {
      this.mergeState(received);
    }
  }

  private writeState(
    channelId: string,
    getNextState: (cached: ReadState | undefined) => ReadState | undefined,
  ): void {
    updateCachedQuery<UnreadIndex>(this.queryClient, UNREAD_KEY, index => {
      const state = getNextState(index.channels[channelId]);
      return state ? { ...index, channels: { ...index.channels, [channelId]: state } } : index;
    });
  }
}
