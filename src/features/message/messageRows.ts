import type { Schemas } from '@shared/api/types';
import { isSameDay } from '@shared/i18n/formatDay';
import type { OutboxEntry } from './services/Outbox';

const GROUP_INTERVAL_MS = 5 * 60_000;

/** One row of the list. An unchanged row keeps its identity, so the list does not render it again. */
export interface MessageRowModel {
  /** Stays the same when a queued message becomes a stored one. */
  key: string;
  author: Schemas['User'];
  content: string;
  mentions?: Schemas['Mentions'];
  replyTo?: Schemas['ReplyPreview'];
  attachments?: Schemas['Attachment'][];
  createdAt: string;
  /** Absent until the backend has stored the message. */
  message?: Schemas['Message'];
  /** The queued or failed operation that the row reflects. */
  entry?: OutboxEntry;
  /** The message has a stored or a queued reaction. */
  hasReactions?: boolean;
  isGroupStart: boolean;
  isGroupEnd: boolean;
  isDayStart: boolean;
}

/** The fields that can differ between two rows of the same message or entry. */
const ROW_INPUTS = [
  'author',
  'entry',
  'hasReactions',
  'isGroupStart',
  'isGroupEnd',
  'isDayStart',
] as const;
const rowsBySource = new WeakMap<object, MessageRowModel>();

type UngroupedRow = Omit<MessageRowModel, 'isGroupStart' | 'isGroupEnd' | 'isDayStart'>;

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

  return [...storedRows, ...queuedRows]
    .map((row, index, rows) => groupRow(row, rows[index - 1]))
    .map((row, index, rows) =>
      reuseUnchangedRow({ ...row, isGroupEnd: rows[index + 1]?.isGroupStart ?? true }),
    );
}

function reuseUnchangedRow(row: MessageRowModel): MessageRowModel {
  const source = row.message ?? row.entry;
  const previous = source && rowsBySource.get(source);
  if (previous && ROW_INPUTS.every(name => previous[name] === row[name])) {
    return previous;
  }
  if (source) {
    rowsBySource.set(source, row);
  }
  return row;
}

/**
 * Returns the first message by another user after `readSequence`. The result is undefined until
 * the loaded rows reach that position.
 */
export function findFirstUnreadRow(
  rows: readonly MessageRowModel[],
  readSequence: number | undefined,
  currentUserId: string,
  isStartLoaded: boolean,
): MessageRowModel | undefined {
  const oldestSequence = rows[0]?.message?.sequence ?? Infinity;
  if (readSequence === undefined || (!isStartLoaded && oldestSequence > readSequence + 1)) {
    return undefined;
  }
  return rows.find(
    ({ message, author }) =>
      message && message.sequence > readSequence && author.id !== currentUserId,
  );
}

function buildStoredRow(
  message: Schemas['Message'],
  entries: readonly OutboxEntry[],
): UngroupedRow[] {
  const messageEntries = entries.filter(
    ({ operation }) => operation.type !== 'send' && operation.messageId === message.id,
  );
  // A queued reaction is shown by its count, so only a failed one becomes the row's entry.
  const entry = messageEntries.filter(candidate => !isQueuedReaction(candidate)).at(-1);
  if (entry?.operation.type === 'delete' && !entry.failure) {
    return [];
  }
  const { author, clientId, createdAt, replyTo, attachments } = message;
  const { content, mentions } = entry?.operation.type === 'edit' ? entry.operation : message;
  return [
    {
      key: getRowKey(author, clientId),
      author,
      content,
      mentions,
      replyTo,
      attachments,
      createdAt,
      message,
      entry,
      hasReactions: message.reactions !== undefined || messageEntries.some(isQueuedReaction),
    },
  ];
}

function isQueuedReaction({ operation, failure }: OutboxEntry): boolean {
  return operation.type === 'react' && !failure;
}

function buildQueuedRow(entry: OutboxEntry, author: Schemas['User']): UngroupedRow[] {
  if (entry.operation.type !== 'send') {
    return [];
  }
  const { type: _type, ...body } = entry.operation;
  return [{ key: getRowKey(author, entry.id), author, ...body, createdAt: entry.createdAt, entry }];
}

function groupRow(
  row: UngroupedRow,
  previous: UngroupedRow | undefined,
): Omit<MessageRowModel, 'isGroupEnd'> {
  if (!previous) {
    return { ...row, isGroupStart: true, isDayStart: true };
  }
  const date = new Date(row.createdAt);
  const previousDate = new Date(previous.createdAt);
  const isDayStart = !isSameDay(date, previousDate);
  const isGroupStart =
    isDayStart ||
    row.replyTo !== undefined ||
    row.message?.call !== undefined ||
    previous.message?.call !== undefined ||
    row.author.id !== previous.author.id ||
    date.getTime() - previousDate.getTime() > GROUP_INTERVAL_MS ||
    row.entry?.failure !== undefined ||
    previous.entry?.failure !== undefined;
  return { ...row, isGroupStart, isDayStart };
}

function getRowKey(author: Schemas['User'], clientId: string): string {
  return `${author.id}/${clientId}`;
}
