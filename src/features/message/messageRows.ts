import type { Schemas } from '@shared/api/types';
import { isSameDay } from '@shared/i18n/formatDay';
import type { OutboxEntry } from './services/Outbox';

const GROUP_INTERVAL_MS = 5 * 60_000;

/** One row of the list. Its fields can be compared shallowly, which keeps rows memoized. */
export interface MessageRowModel {
  /** Stays the same when a queued message becomes a stored one. */
  key: string;
  author: Schemas['User'];
  content: string;
  createdAt: string;
  /** Absent until the backend has stored the message. */
  message?: Schemas['Message'];
  /** The queued or failed operation that the row reflects. */
  entry?: OutboxEntry;
  isGroupStart: boolean;
  isDayStart: boolean;
}

type UngroupedRow = Omit<MessageRowModel, 'isGroupStart' | 'isDayStart'>;

/**
 * Combines the stored `messages` (newest first) with the channel's outbox `entries` (oldest first)
 * into rows in display order.
 */
export function buildMessageRows(
  messages: readonly Schemas['Message'][],
  entries: readonly OutboxEntry[],
  currentUser: Schemas['User'],
): MessageRowModel[] {
  const storedRows = messages.flatMap(message => buildStoredRow(message, entries)).reverse();
  const queuedRows = entries
    .flatMap(entry => buildQueuedRow(entry, currentUser))
    .filter(
      ({ key }) => !messages.some(message => getRowKey(message.author, message.clientId) === key),
    );

  return [...storedRows, ...queuedRows].map((row, index, rows) => groupRow(row, rows[index - 1]));
}

function buildStoredRow(
  message: Schemas['Message'],
  entries: readonly OutboxEntry[],
): UngroupedRow[] {
  const entry = entries
    .filter(({ operation }) => operation.type !== 'send' && operation.messageId === message.id)
    .at(-1);
  if (entry?.operation.type === 'delete' && !entry.failure) {
    return [];
  }
  const { author, clientId, createdAt } = message;
  const { content } = entry?.operation.type === 'edit' ? entry.operation : message;
  return [{ key: getRowKey(author, clientId), author, content, createdAt, message, entry }];
}

function buildQueuedRow(entry: OutboxEntry, author: Schemas['User']): UngroupedRow[] {
  if (entry.operation.type !== 'send') {
    return [];
  }
  const { content } = entry.operation;
  return [{ key: getRowKey(author, entry.id), author, content, createdAt: entry.createdAt, entry }];
}

function groupRow(row: UngroupedRow, previous: UngroupedRow | undefined): MessageRowModel {
  if (!previous) {
    return { ...row, isGroupStart: true, isDayStart: true };
  }
  const date = new Date(row.createdAt);
  const previousDate = new Date(previous.createdAt);
  const isDayStart = !isSameDay(date, previousDate);
  const isGroupStart =
    isDayStart ||
    row.author.id !== previous.author.id ||
    date.getTime() - previousDate.getTime() > GROUP_INTERVAL_MS ||
    row.entry?.failure !== undefined ||
    previous.entry?.failure !== undefined;
  return { ...row, isGroupStart, isDayStart };
}

function getRowKey(author: Schemas['User'], clientId: string): string {
  return `${author.id}/${clientId}`;
}
