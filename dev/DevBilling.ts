import type { Billing } from '@shared/device/Billing';
import type { KeyValueStorage } from '@shared/device/Device';

const STORAGE_KEY = 'dev/owned-product-ids';

/** Grants each purchase at once, and keeps it across reloads. */
export class DevBilling implements Billing {
  constructor(private readonly storage: KeyValueStorage) {}

  async listOwnedProductIds(): Promise<readonly string[]> {
    return JSON.parse((await this.storage.getItem(STORAGE_KEY)) ?? '[]') as string[];
  }

  async purchaseProduct(productId: string): Promise<void> {
    const productIds = new Set(await this.listOwnedProductIds()).add(productId);
    await this.storage.setItem(STORAGE_KEY, JSON.stringify([...productIds]));
  }
}
