import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { attachmentLimits } from '@shared/api/limits';
import type { Schemas } from '@shared/api/types';
import { useToast } from '@shared/components/Toast';
import { useDevice } from '@shared/device/DeviceContext';
import type { PickedImage } from '@shared/device/Pickers';
import { useTranslation } from '@shared/i18n/useTranslation';
import { formatSize } from '../formatSize';
import type { Upload, UploadQueue } from '../services/UploadQueue';

const { attachmentBytes, attachmentsPerMessage, imagePixels } = attachmentLimits;

export interface Uploads {
  items: readonly Upload[];
  /** The results of the finished `items`. */
  attachments: Schemas['Attachment'][];
  pickFiles: () => void;
  retryUpload: (upload: Upload) => void;
  removeUpload: (uploadId: string) => void;
  clearUploads: () => void;
}

/** The files of the next message in a channel. Each starts uploading when it is picked. */
export function useUploads(queue: UploadQueue, channelId: string): Uploads {
  const { t } = useTranslation();
  const device = useDevice();
  const showToast = useToast();
  const items = useStore(
    queue.store,
    useShallow(uploads => uploads.filter(upload => upload.channelId === channelId)),
  );

  useEffect(() => queue.removeExpired(), [queue]);

  function addFile(file: PickedImage): void {
    if (file.size > attachmentBytes) {
      showToast(
        t('attachment.tooLarge', { name: file.name, maxSize: formatSize(t, attachmentBytes) }),
        'error',
      );
    } else if (file.width * file.height > imagePixels) {
      showToast(t('errors.image_too_large'), 'error');
    } else {
      queue.add(channelId, file);
    }
  }

  function pickFiles(): void {
    const selectionLimit = attachmentsPerMessage - items.length;
    if (selectionLimit <= 0) {
      showToast(t('errors.too_many_attachments', { limit: attachmentsPerMessage }), 'error');
      return;
    }
    device.pickImages({ selectionLimit, includesVideos: true }).then(
      files => files.slice(0, selectionLimit).forEach(addFile),
      () => showToast(t('attachment.pickFailed'), 'error'),
    );
  }

  return {
    items,
    attachments: items.flatMap(({ attachment }) => attachment ?? []),
    pickFiles,
    retryUpload: upload => queue.start(upload),
    removeUpload: uploadId => queue.removeMatching(({ id }) => id === uploadId),
    clearUploads: () => queue.removeMatching(upload => upload.channelId === channelId),
  };
}
