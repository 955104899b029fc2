import type { InfiniteData } from '@tanstack/react-query';
import type { Schemas } from '@shared/api/types';

type Message = Schemas['Message'];
type ReactionState = Pick<Message, 'reactions' | 'ownReactions'>;

/** The loaded pages of one channel. Pages and their items are ordered newest first. */
export type History = InfiniteData<Schemas['MessagePage']>;

export function listMessages(history: History): Message[] {
  return history.pages.flatMap(page => page.items);
}

/** Reports whether newer messages exist than those loaded. Such a history takes no new message. */
export function isPaused(history: History): boolean {
  return history.pages[0]?.newerCursor !== undefined;
}

/** Pauses a history that has at least `messageCount` messages. */
export function pauseWhenFull(history: History, messageCount: number): History {
  const [newestPage, ...olderPages] = history.pages;
  const messages = listMessages(history);
  if (!newestPage || messages.length < messageCount || isPaused(history)) {
    return history;
  }
  const newerCursor = String(messages[0]?.sequence);
  return { ...history, pages: [{ ...newestPage, newerCursor }, ...olderPages] };
}

/** Inserts `message` in sequence order, or updates it when it is already loaded. */
export function insertMessage(history: History, message: Message): History {
  const loaded = listMessages(history).find(({ id }) => id === message.id);
  if (!loaded) {
    return insertNewMessage(history, message);
  }
  // A held message gets a new sequence when it is released.
  return message.sequence > loaded.sequence
    ? insertNewMessage(removeMessage(history, message.id), message)
    : replaceMessage(history, message);
}

function insertNewMessage(history: History, message: Message): History {
  if (isPaused(history)) {
    return history;
  }
  // No page matches a message older than the loaded range: it arrives with its own page.
  const pageIndex = history.pages.findIndex(
    ({ nextCursor }) => nextCursor === undefined || Number(nextCursor) < message.sequence,
  );
  return mapItems(history, (items, index) =>
    index === pageIndex ? [message, ...items].sort((a, b) => b.sequence - a.sequence) : items,
  );
}

/** Replaces an earlier revision of `message`, and its text in the replies to it. */
export function replaceMessage(history: History, message: Message): History {
  const isOutdated = listMessages(history).some(
    ({ id, revision }) => id === message.id && revision >= message.revision,
  );
  if (isOutdated) {
    return history;
  }
  const { content, mentions } = message;
  return mapItems(history, items =>
    items.map(item =>
      item.id === message.id
        ? mergeReactions(
            {
              ...message,
              replyTo: item.replyTo,
              reactions: item.reactions,
              ownReactions: item.ownReactions,
            },
            message,
          )
        : updateReplyPreview(item, message.id, { content, mentions }),
    ),
  );
}

/** Removes a message, and its text from the replies to it. */
export function removeMessage(history: History, messageId: string): History {
  return mapItems(history, items =>
    items.filter(({ id }) => id !== messageId).map(item => eraseReplyPreview(item, messageId)),
  );
}

export function eraseReplyPreview(message: Message, deletedId: string): Message {
  return updateReplyPreview(message, deletedId, {
    content: '',
    mentions: undefined,
    attachmentCount: 0,
    isDeleted: true,
  });
}

function updateReplyPreview(
  message: Message,
  originalId: string,
  change: Partial<Schemas['ReplyPreview']>,
): Message {
  const { replyTo } = message;
  return replyTo?.id === originalId && !replyTo.isDeleted
    ? { ...message, replyTo: { ...replyTo, ...change } }
    : message;
}

export function updateReactions(
  history: History,
  messageId: string,
  state: ReactionState,
): History {
  return mapItems(history, items =>
    items.map(item => (item.id === messageId ? mergeReactions(item, state) : item)),
  );
}

function mergeReactions(message: Message, { reactions, ownReactions }: ReactionState): Message {
  return {
    ...message,
    reactions: selectNewer(message.reactions, reactions),
    ownReactions: selectNewer(message.ownReactions, ownReactions),
  };
}

function selectNewer<Value extends { version: number }>(
  current?: Value,
  candidate?: Value,
): Value | undefined {
  return (candidate?.version ?? 0) > (current?.version ?? 0) ? candidate : current;
}

/** Keeps the newest `messageCount` messages, as one page. */
export function trimHistory(history: History, messageCount: number): History {
  const messages = listMessages(history);
  const items = messages.slice(0, messageCount);
  const nextCursor =
    messages.length > messageCount
      ? String(items.at(-1)?.sequence)
      : history.pages.at(-1)?.nextCursor;
  return { pages: [{ items, nextCursor }], pageParams: [undefined] };
}

function mapItems(
  history: History,
  transform: (items: Message[], pageIndex: number) => Message[],
): History {
  const pages = history.pages.map((page, index) => ({
    ...page,
    items: transform(page.items, index),
  }));
  return { ...history, pages };
}
