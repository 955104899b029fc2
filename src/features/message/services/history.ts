import type { InfiniteData } from '@tanstack/react-query';
import type { Schemas } from '@shared/api/types';

type Message = Schemas['Message'];

/** The loaded pages of one channel. Pages and their items are ordered newest first. */
export type History = InfiniteData<Schemas['MessagePage'], string | undefined>;

export function listMessages(history: History): Message[] {
  return history.pages.flatMap(page => page.items);
}

/** Inserts `message` in sequence order, or updates it when it is already loaded. */
export function insertMessage(history: History, message: Message): History {
  if (history.pages.some(page => page.items.some(({ id }) => id === message.id))) {
    return replaceMessage(history, message);
  }
  // No page matches a message older than the loaded range: it arrives with its own page.
  const pageIndex = history.pages.findIndex(
    ({ nextCursor }) => nextCursor === undefined || Number(nextCursor) < message.sequence,
  );
  return mapItems(history, (items, index) =>
    index === pageIndex ? [message, ...items].sort((a, b) => b.sequence - a.sequence) : items,
  );
}

/** Replaces an earlier revision of `message`. */
export function replaceMessage(history: History, message: Message): History {
  return mapItems(history, items =>
    items.map(item =>
      item.id === message.id && item.revision < message.revision ? message : item,
    ),
  );
}

export function removeMessage(history: History, messageId: string): History {
  return mapItems(history, items => items.filter(({ id }) => id !== messageId));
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
