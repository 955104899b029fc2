import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { useAccountScope } from '@shared/account/AccountContext';
import { attachmentLimits } from '@shared/api/limits';
import { type Failure, getFailure } from '@shared/api/RequestError';
import type { Schemas } from '@shared/api/types';
import { useToast } from '@shared/components/Toast';
import { useDevice } from '@shared/device/DeviceContext';
import type { PickedImage } from '@shared/device/Pickers';
import { formatSize } from '../formatSize';

const { attachmentBytes, attachmentsPerMessage, imagePixels } = attachmentLimits;

export interface Upload {
  id: string;
  file: PickedImage;
  /** From 0 to 1. */
  progress: number;
  attachment?: Schemas['Attachment'];
  failure?: Failure;
}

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
export function useUploads(channelId: string): Uploads {
  const { t } = useTranslation();
  const { http } = useAccountScope();
  const device = useDevice();
  const showToast = useToast();
  const [items, setItems] = useState<readonly Upload[]>([]);

  function updateUpload(uploadId: string, change: Partial<Upload>): void {
    setItems(current =>
      current.map(item => (item.id === uploadId ? { ...item, ...change } : item)),
    );
  }

  function startUpload({ id, file }: Upload): void {
    updateUpload(id, { progress: 0, failure: undefined });
    http('post', '/channels/{channelId}/attachments', {
      path: { channelId },
      query: { name: file.name },
      file,
      onProgress: progress => updateUpload(id, { progress }),
    }).then(
      attachment => updateUpload(id, { attachment }),
      (error: unknown) => updateUpload(id, { failure: getFailure(error) }),
    );
  }

  function addFile(file: PickedImage): void {
    if (file.size > attachmentBytes) {
      showToast(
        t('attachment.tooLarge', { name: file.name, limit: formatSize(t, attachmentBytes) }),
        'error',
      );
    } else if (file.width * file.height > imagePixels) {
      showToast(t('errors.image_too_large'), 'error');
    } else {
      const upload = { id: createUuid(), file, progress: 0 };
      setItems(current => [...current, upload]);
      startUpload(upload);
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
    retryUpload: startUpload,
    removeUpload: uploadId => setItems(current => current.filter(({ id }) => id !== uploadId)),
    clearUploads: () => setItems([]),
  };
}
