import { androidpublisher, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import { z } from 'zod';

import { ApiError } from '../core/ApiError';
import type { PlayStore, VerifiedPurchase } from '../core/stores';

/** Shorter than the app's timeout, so that the app receives the refusal. */
const REQUEST_TIMEOUT_MS = 5_000;
const PURCHASE_STATES: Record<number, VerifiedPurchase['state']> = {
  0: 'paid',
  1: 'revoked',
  2: 'pending',
};

/** Any other status is a fault of the deployment (401, 403) or is temporary (429, 5xx). */
const unknownPurchaseErrorSchema = z.object({ status: z.literal([400, 404, 410]) });

function isUnknownPurchase(error: unknown): boolean {
  return unknownPurchaseErrorSchema.safeParse(error).success;
}

interface PlayStoreOptions extends Pick<androidpublisher_v3.Options, 'auth' | 'rootUrl'> {
  packageName: string;
}

export function createPlayStore({ packageName, ...clientOptions }: PlayStoreOptions): PlayStore {
  const { products, voidedpurchases } = androidpublisher({
    ...clientOptions,
    version: 'v3',
    timeout: REQUEST_TIMEOUT_MS,
    // The app and the hourly maintenance repeat whatever fails.
    retry: false,
  }).purchases;

  return {
    async verifyReceipt({ productId, token }) {
      const { data } = await products.get({ packageName, productId, token }).catch(error => {
        if (!isUnknownPurchase(error)) throw error;
        throw new ApiError(400, 'receiptInvalid', 'Google Play does not know the token.');
      });
      if (data.productId && data.productId !== productId)
        throw new ApiError(400, 'receiptInvalid', `The token is not for "${productId}".`);
      const state = PURCHASE_STATES[data.purchaseState ?? NaN];
      if (!state) throw new Error(`purchaseState ${data.purchaseState} is unknown.`);
      return {
        storeId: token,
        productId,
        state,
        accountToken: data.obfuscatedExternalAccountId ?? null,
        purchasedAtMs: Number(data.purchaseTimeMillis),
      };
    },

    async consumePurchase({ productId, token }) {
      await products.consume({ packageName, productId, token }).catch(error => {
        if (!isUnknownPurchase(error)) throw error;
      });
    },

    async listVoidedPurchases() {
      const storeIds: string[] = [];
      let pageToken: string | undefined;
      do {
        const { data } = await voidedpurchases.list({ packageName, token: pageToken });
        storeIds.push(...(data.voidedPurchases ?? []).flatMap(entry => entry.purchaseToken ?? []));
        pageToken = data.tokenPagination?.nextPageToken ?? undefined;
      } while (pageToken);
      return storeIds;
    },
  };
}
