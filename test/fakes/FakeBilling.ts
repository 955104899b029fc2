import type { Billing } from '@shared/device/Billing';

/** Grants each purchase at once, in memory. */
export class FakeBilling implements Billing {
  private readonly ownedProductIds = new Set<string>();

  listOwnedProductIds(): Promise<readonly string[]> {
    return Promise.resolve([...this.ownedProductIds]);
  }

  purchaseProduct(productId: string): Promise<void> {
    this.ownedProductIds.add(productId);
    return Promise.resolve();
  }
}
