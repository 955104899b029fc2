/** The boundary for a store's billing library. Fivestack sells nothing, so only fakes exist. */
export interface Billing {
  listOwnedProductIds(): Promise<readonly string[]>;
  purchaseProduct(productId: string): Promise<void>;
}
