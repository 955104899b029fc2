import { v4 as createUuid } from 'uuid';
import type { AccountScope } from '@shared/account/AccountContext';
import type { CrashReporter } from '@shared/device/Device';
import type { StoredFormat } from '@shared/storage/StoredFormat';
import type { HistoryCache } from './HistoryCache';
import { Outbox, type OutboxEntry } from './Outbox';

const outboxFormat: StoredFormat<readonly OutboxEntry[]> = { name: 'outbox', migrations: [] };

/** Connects an outbox to the account's socket, HTTP client and storage. */
export function createOutbox(
  { http, realtime, storage }: AccountScope,
  historyCache: HistoryCache,
  crashReporter: CrashReporter,
): Outbox {
  async function deliverEntry({ id, channelId, operation }: OutboxEntry): Promise<void> {
    if (operation.type === 'send') {
      const request = {
        channelId,
        clientId: id,
        content: operation.content,
        replyToId: operation.replyTo?.id,
        attachmentIds: operation.attachments?.map(attachment => attachment.id),
      };
      historyCache.addMessage(await realtime.request('message:send', request));
      return;
    }
    const route = '/channels/{channelId}/messages/{messageId}';
    const path = { channelId, messageId: operation.messageId };
    if (operation.type === 'edit') {
      const body = { content: operation.content };
      historyCache.editMessage(await http('patch', route, { path, body }));
    } else if (operation.type === 'react') {
      const change = await http(
        operation.isAdded ? 'put' : 'delete',
        `${route}/reactions/{emoji}`,
        { path: { ...path, emoji: operation.emoji } },
      );
      historyCache.changeReactions(change, true);
    } else {
      await http('delete', route, { path });
      historyCache.deleteMessage({ id: operation.messageId, channelId });
    }
  }

  return new Outbox(storage.read(outboxFormat) ?? [], {
    isConnected: () => realtime.isConnected(),
    deliver: deliverEntry,
    save: entries => storage.write(outboxFormat, entries),
    onSaveError: error => crashReporter.reportError(error),
    createId: () => createUuid(),
    getTime: () => new Date(),
    sleep: durationMs => new Promise(resolve => setTimeout(resolve, durationMs)),
  });
}
