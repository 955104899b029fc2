import { useChannelRemoval } from '@features/server';
import { useAccountScope } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { useDevice } from '@shared/device/DeviceContext';
import { useRealtimeEvent } from '@shared/realtime/useRealtimeEvent';
import type { StoredFormat } from '@shared/storage/StoredFormat';
import { useStoredValue } from '@shared/storage/useStoredValue';

type ReplyTarget = Schemas['ReplyPreview'];

const replyTargetFormat: StoredFormat<ReplyTarget> = { name: 'reply-target', migrations: [] };

/** The message to which the draft of `channelId` replies. */
export function useReplyTarget(
  channelId: string,
): [ReplyTarget | undefined, (target: ReplyTarget | undefined) => void] {
  return useStoredValue(replyTargetFormat, channelId);
}

/** Removes the stored text of a reply target that was deleted or whose channel was lost. */
export function useReplyTargetCleanup(): void {
  const { storage } = useAccountScope();
  const { crashReporter } = useDevice();

  function removeTarget(channelId: string): void {
    storage
      .remove(replyTargetFormat, channelId)
      .catch((error: unknown) => crashReporter.reportError(error));
  }

  function removeDeletedTarget(channelId: string, deletedIds: readonly string[]): void {
    const target = storage.read(replyTargetFormat, channelId);
    if (target && deletedIds.includes(target.id)) {
      removeTarget(channelId);
    }
  }

  useRealtimeEvent('message:delete', ({ channelId, id }) => removeDeletedTarget(channelId, [id]));
  useRealtimeEvent('message:delete-bulk', ({ channelId, ids }) =>
    removeDeletedTarget(channelId, ids),
  );
  useChannelRemoval(removeTarget);
}
