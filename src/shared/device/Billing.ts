/** The boundary for a store's billing library. Fivestack sells nothing, so only a fake exists. */
export interface Billing {
  listOwnedProductIds(): Promise<readonly string[]>;
  purchaseProduct(productId: string): Promise<void>;
}
