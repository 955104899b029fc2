import type { KeyValueStorage } from '@shared/device/Device';
import { Listeners } from '@shared/utils/Listeners';
import { decodeStoredValue, encodeStoredValue, type StoredFormat } from './StoredFormat';

const ACCOUNT_KEY_PREFIX = 'account/';

/** The stored values of one account. Reads are synchronous; writes reach the disk in call order. */
export class AccountStorage {
  private readonly decodedValues = new Map<string, unknown>();
  private readonly changeListeners = new Listeners();
  private lastWrite: Promise<unknown> = Promise.resolve();
  private isCleared = false;

  private constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
    private readonly encodedValues: Map<string, string>,
  ) {}

  /** Loads the values of `accountId` and deletes any that an interrupted sign-out left behind. */
  static async open(storage: KeyValueStorage, accountId: string): Promise<AccountStorage> {
    const keyPrefix = `${ACCOUNT_KEY_PREFIX}${accountId}/`;
    const keys = (await storage.getAllKeys()).filter(key => key.startsWith(ACCOUNT_KEY_PREFIX));
    await storage.removeMany(keys.filter(key => !key.startsWith(keyPrefix)));

    const encodedValues = new Map<string, string>();
    const loadValue = async (key: string): Promise<void> => {
      const encoded = await storage.getItem(key);
      if (encoded !== null) {
        encodedValues.set(key, encoded);
      }
    };
    await Promise.all(keys.filter(key => key.startsWith(keyPrefix)).map(loadValue));
    return new AccountStorage(storage, keyPrefix, encodedValues);
  }

  /** `id` distinguishes values of one format, for example the drafts of different channels. */
  read<Value>(format: StoredFormat<Value>, id = ''): Value | undefined {
    const key = this.getKey(format, id);
    const encoded = this.encodedValues.get(key);
    if (encoded !== undefined && !this.decodedValues.has(key)) {
      this.decodedValues.set(key, decodeStoredValue(format, encoded));
    }
    return this.decodedValues.get(key) as Value | undefined;
  }

  readAll<Value>(format: StoredFormat<Value>): Value[] {
    const formatPrefix = this.getKey(format, '');
    return [...this.encodedValues]
      .filter(([key]) => key.startsWith(formatPrefix))
      .map(([, encoded]) => decodeStoredValue(format, encoded));
  }

  write<Value>(format: StoredFormat<Value>, value: Value, id = ''): Promise<void> {
    const key = this.getKey(format, id);
    const encoded = encodeStoredValue(format, value);
    this.encodedValues.set(key, encoded);
    this.decodedValues.set(key, value);
    this.changeListeners.notify();
    return this.enqueueWrite(() => this.storage.setItem(key, encoded));
  }

  remove(format: StoredFormat<unknown>, id = ''): Promise<void> {
    const key = this.getKey(format, id);
    this.encodedValues.delete(key);
    this.decodedValues.delete(key);
    this.changeListeners.notify();
    return this.enqueueWrite(() => this.storage.removeMany([key]));
  }

  /** Deletes all values from the disk and ignores later writes. */
  clear(): Promise<void> {
    const removal = this.enqueueWrite(() =>
      this.storage.removeMany([...this.encodedValues.keys()]),
    );
    this.isCleared = true;
    return removal;
  }

  readonly subscribe = (listener: () => void): (() => void) => this.changeListeners.add(listener);

  private getKey(format: StoredFormat<unknown>, id: string): string {
    return `${this.keyPrefix}${format.name}/${id}`;
  }

  private enqueueWrite(write: () => Promise<void>): Promise<void> {
    if (this.isCleared) {
      return Promise.resolve();
    }
    const result = this.lastWrite.then(write, write);
    this.lastWrite = result;
    return result;
  }
}
