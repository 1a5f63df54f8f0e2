import type { ProductId, Receipt } from '@contracts/api/purchases';

/** What a store attests about a receipt. */
export interface VerifiedPurchase {
  /** Play's purchase token, or the App Store's transaction id. */
  storeId: string;
  productId: ProductId;
  state: 'paid' | 'pending' | 'revoked';
  accountToken: string | null;
  purchasedAtMs: number;
}

export interface ReceiptVerifier {
  /** Throws an `ApiError` of kind `receiptInvalid` if the store does not attest the receipt. */
  verifyReceipt(receipt: Receipt): Promise<VerifiedPurchase>;
}

export interface PlayStore extends ReceiptVerifier {
  /** Also resolves if the purchase is already consumed. */
  consumePurchase(receipt: Receipt): Promise<void>;
  /** The `storeId` of each purchase that was refunded or charged back in the last 30 days. */
  listVoidedPurchases(): Promise<string[]>;
}

export interface AppStore extends ReceiptVerifier {
  /** Verifies a server notification. Resolves to the `storeId` that it refunds, or else null. */
  readRefundNotification(signedPayload: string): Promise<string | null>;
}

export interface Stores {
  play: PlayStore;
  appStore: AppStore;
}
