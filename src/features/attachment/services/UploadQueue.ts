import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AccountScope } from '@shared/account/AccountContext';
import { type Failure, getFailure } from '@shared/api/RequestError';
import type { Schemas } from '@shared/api/types';
import type { PickedImage } from '@shared/device/Pickers';
import type { StoredFormat } from '@shared/storage/StoredFormat';

/** The backend discards an attachment that has not been sent after 24 hours. */
const RETENTION_MS = 23 * 60 * 60_000;

export interface Upload {
  id: string;
  channelId: string;
  name: string;
  pickedAtMs: number;
  /** Absent after a restart, because the system can delete the picker's copy. */
  file?: PickedImage;
  /** From 0 to 1. */
  progress: number;
  attachment?: Schemas['Attachment'];
  failure?: Failure;
}

const uploadsFormat: StoredFormat<readonly Upload[]> = { name: 'uploads', migrations: [] };

/** The files of the account's drafts. Uploads outlive their screen, and finished ones a restart. */
export class UploadQueue {
  readonly store: StoreApi<readonly Upload[]>;

  constructor(
    private readonly scope: Pick<AccountScope, 'http' | 'storage'>,
    private readonly onSaveError: (error: unknown) => void,
  ) {
    this.store = createStore(() => scope.storage.read(uploadsFormat) ?? []);
  }

  add(channelId: string, file: PickedImage): void {
    const { name } = file;
    const upload = { id: createUuid(), channelId, name, pickedAtMs: Date.now(), file, progress: 0 };
    this.store.setState(uploads => [...uploads, upload], true);
    this.start(upload);
  }

  start({ id, channelId, name, file }: Upload): void {
    if (!file) {
      return;
    }
    this.update(id, { progress: 0, failure: undefined });
    this.scope
      .http('post', '/channels/{channelId}/attachments', {
        path: { channelId },
        query: { name },
        file,
        onProgress: progress => this.update(id, { progress }),
      })
      .then(
        attachment => {
          this.update(id, { attachment });
          this.save();
        },
        (error: unknown) => this.update(id, { failure: getFailure(error) }),
      );
  }

  removeMatching(isMatch: (upload: Upload) => boolean): void {
    const uploads = this.store.getState();
    if (uploads.some(isMatch)) {
      this.store.setState(
        uploads.filter(upload => !isMatch(upload)),
        true,
      );
      this.save();
    }
  }

  removeExpired(): void {
    this.removeMatching(({ pickedAtMs }) => Date.now() - pickedAtMs > RETENTION_MS);
  }

  private update(uploadId: string, change: Partial<Upload>): void {
    this.store.setState(
      uploads =>
        uploads.map(upload => (upload.id === uploadId ? { ...upload, ...change } : upload)),
      true,
    );
  }

  private save(): void {
    const finishedUploads = this.store
      .getState()
      .filter(({ attachment }) => attachment)
      .map(upload => ({ ...upload, file: undefined }));
    this.scope.storage.write(uploadsFormat, finishedUploads).catch(this.onSaveError);
  }
}
