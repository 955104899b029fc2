import { createStore, type StoreApi } from 'zustand/vanilla';
import { type Failure, getFailure, isTransientFailure } from '@shared/api/RequestError';
import type { Schemas } from '@shared/api/types';

const MAX_ATTEMPT_COUNT = 3;
const RETRY_DELAY_MS = 1000;
/** A longer slow mode delay fails the entry, so that it does not hold up edits and deletions. */
const MAX_SLOW_MODE_WAIT_MS = 30_000;

export interface MessageText {
  content: string;
  /** The names of the mentions in `content`, shown until the backend has resolved them. */
  mentions?: Schemas['Mentions'];
}

interface SendOperation extends MessageText {
  type: 'send';
  replyTo?: Schemas['ReplyPreview'];
  attachments?: Schemas['Attachment'][];
}

export interface ReactOperation {
  type: 'react';
  messageId: string;
  emoji: string;
  isAdded: boolean;
}

export type Operation =
  | SendOperation
  | ({ type: 'edit'; messageId: string } & MessageText)
  | { type: 'delete'; messageId: string }
  | ReactOperation;

export interface OutboxEntry {
  /** For a send, this is the message's client id. */
  id: string;
  channelId: string;
  operation: Operation;
  createdAt: string;
  attemptCount: number;
  /** Set when the outbox has given up. The entry then waits for the user. */
  failure?: Failure;
}

interface OutboxDependencies {
  isConnected: () => boolean;
  /** Performs the entry's operation. It must be idempotent. */
  deliver: (entry: OutboxEntry) => Promise<void>;
  save: (entries: readonly OutboxEntry[]) => Promise<void>;
  onSaveError: (error: unknown) => void;
  createId: () => string;
  getTime: () => Date;
  sleep: (durationMs: number) => Promise<void>;
}

/** The persistent queue of sends, edits, deletions and reactions. Each channel's entries go out in order. */
export class Outbox {
  readonly store: StoreApi<readonly OutboxEntry[]>;
  private readonly drainingChannelIds = new Set<string>();
  private lastSave: Promise<void> = Promise.resolve();

  constructor(
    storedEntries: readonly OutboxEntry[],
    private readonly dependencies: OutboxDependencies,
  ) {
    this.store = createStore(() => storedEntries);
  }

  enqueue(channelId: string, operation: Operation): void {
    const entry: OutboxEntry = {
      id: this.dependencies.createId(),
      channelId,
      operation,
      createdAt: this.dependencies.getTime().toISOString(),
      attemptCount: 0,
    };
    // A newer change of a message supersedes a failed one, which a retry would otherwise restore.
    const entries = this.store
      .getState()
      .filter(other => !(other.failure && isSuperseded(other.operation, operation)));
    this.setEntries([...entries, entry]);
    this.drain();
  }

  retry(entryId: string): void {
    this.updateEntry(entryId, { attemptCount: 0, failure: undefined });
    this.drain();
  }

  /** Removes entries that the user discarded or that the backend is known to have stored. */
  remove(entryIds: readonly string[]): void {
    const entries = this.store.getState();
    const remainingEntries = entries.filter(({ id }) => !entryIds.includes(id));
    if (remainingEntries.length < entries.length) {
      this.setEntries(remainingEntries);
    }
  }

  /** Starts delivering the waiting entries. Call it after each connection. */
  drain(): void {
    for (const { channelId } of this.store.getState()) {
      if (!this.drainingChannelIds.has(channelId)) {
        void this.drainChannel(channelId);
      }
    }
  }

  private async drainChannel(channelId: string): Promise<void> {
    this.drainingChannelIds.add(channelId);
    for (;;) {
      await this.waitUntilSaved();
      const entry = this.store
        .getState()
        .find(item => item.channelId === channelId && !item.failure);
      if (!entry || !this.dependencies.isConnected()) {
        break;
      }
      await this.attemptDelivery(entry);
    }
    this.drainingChannelIds.delete(channelId);
  }

  private async attemptDelivery(entry: OutboxEntry): Promise<void> {
    try {
      await this.dependencies.deliver(entry);
      this.remove([entry.id]);
    } catch (error) {
      const failure = getFailure(error);
      const attemptCount = entry.attemptCount + 1;
      const isShortSlowMode =
        failure.code === 'slow_mode' && (failure.retryAfterMs ?? 0) <= MAX_SLOW_MODE_WAIT_MS;
      if (failure.code === 'rate_limited' || isShortSlowMode) {
        await this.dependencies.sleep(failure.retryAfterMs ?? RETRY_DELAY_MS);
      } else if (isTransientFailure(failure) && attemptCount < MAX_ATTEMPT_COUNT) {
        this.updateEntry(entry.id, { attemptCount });
        await this.dependencies.sleep(RETRY_DELAY_MS * attemptCount);
      } else {
        this.updateEntry(entry.id, { attemptCount, failure });
      }
    }
  }

  private async waitUntilSaved(): Promise<void> {
    let awaitedSave;
    while (awaitedSave !== this.lastSave) {
      awaitedSave = this.lastSave;
      await awaitedSave;
    }
  }

  private updateEntry(entryId: string, change: Partial<OutboxEntry>): void {
    this.setEntries(
      this.store.getState().map(entry => (entry.id === entryId ? { ...entry, ...change } : entry)),
    );
  }

  private setEntries(entries: readonly OutboxEntry[]): void {
    this.store.setState(entries, true);
    // A full disk must not stop delivery.
    this.lastSave = this.dependencies.save(entries).catch(this.dependencies.onSaveError);
  }
}

function isSuperseded(older: Operation, newer: Operation): boolean {
  if (older.type === 'send' || newer.type === 'send' || older.messageId !== newer.messageId) {
    return false;
  }
  if (older.type === 'react') {
    return newer.type === 'delete' || (newer.type === 'react' && newer.emoji === older.emoji);
  }
  return newer.type !== 'react';
}
