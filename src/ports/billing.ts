import type { ProductId, Receipt } from '@contracts/api/purchases';

export interface StoreProduct {
  id: ProductId;
  /** Formatted by the store, in the user's currency. */
  price: string;
}

export interface PaidPurchase {
  state: 'paid';
  productId: ProductId;
  receipt: Receipt;
  /** Tells the store that the purchase is delivered. Until then, `restore` returns it. */
  finish(): Promise<void>;
}

export type StorePurchase = PaidPurchase | { state: 'pending'; productId: ProductId };

/** The app store's own billing. Calls fail with an `AppError` of kind `storeUnavailable`. */
export interface Billing {
  /** Omits a product that the store does not offer. */
  products(): Promise<StoreProduct[]>;
  /** Shows the store's payment sheet. Also fails with `paymentFailed` or `productAlreadyOwned`. */
  purchase(id: ProductId, accountToken: string): Promise<StorePurchase | { state: 'cancelled' }>;
  /** The purchases that are not finished, among them those of an earlier launch. */
  restore(): Promise<StorePurchase[]>;
  /** Calls `listener` when the store reports a purchase, such as a pending one that is now paid. */
  subscribe(listener: () => void): () => void;
}

export interface BillingPorts {
  billing: Billing;
}
