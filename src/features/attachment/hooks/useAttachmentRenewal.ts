import { useAccountScope } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';

type Attachment = Schemas['Attachment'];

/** Returns a function that fetches an attachment with newly signed URLs. */
export function useAttachmentRenewal(
  channelId: string,
): (attachmentId: string) => Promise<Attachment> {
  const { http } = useAccountScope();
  return attachmentId =>
    http('get', '/channels/{channelId}/attachments/{attachmentId}', {
      path: { channelId, attachmentId },
    });
}
