import type { Receipt } from '@contracts/api/purchases';
import { ApiError } from '@functions/core/ApiError';
import type { Stores, VerifiedPurchase } from '@functions/core/stores';

async function verifyReceipt({ productId, token }: Receipt): Promise<VerifiedPurchase> {
  const accountToken = /^canned:(.+):/.exec(token)?.[1];
  if (!accountToken) throw new ApiError(400, 'receiptInvalid', 'The token is not a canned one.');
  return { storeId: token, productId, state: 'paid', accountToken, purchasedAtMs: Date.now() };
}

/** Accepts the receipts of FakeBilling, and contacts no store. */
export const cannedStores: Stores = {
  play: {
    verifyReceipt,
    consumePurchase: async () => undefined,
    listVoidedPurchases: async () => [],
  },
  appStore: { verifyReceipt, readRefundNotification: async () => null },
};
