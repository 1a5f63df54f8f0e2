import { Platform } from 'react-native';
import {
  ErrorCode,
  type EventSubscription,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
} from 'react-native-iap';

import { AppError } from '@/domain/AppError';
import type { Billing, StorePurchase } from '@/ports/billing';
import { PRODUCT_IDS, type ProductId, productIdSchema } from '@contracts/api/purchases';

/** Play may drop the connection at any time, and connecting again while connected does nothing. */
async function runConnected<Result>(operation: () => Promise<Result>): Promise<Result> {
  try {
    await initConnection();
    return await operation();
  } catch (error) {
    throw new AppError('storeUnavailable', `The store failed: ${error}`);
  }
}

function convertPurchase(purchase: Purchase, productId: ProductId): StorePurchase {
  const { purchaseState, purchaseToken: token } = purchase;
  if (purchaseState !== 'purchased' || !token) return { state: 'pending', productId };
  return {
    state: 'paid',
    productId,
    receipt: { store: Platform.OS === 'ios' ? 'appStore' : 'play', productId, token },
    finish: () => runConnected(() => finishTransaction({ purchase, isConsumable: true })),
  };
}

function getErrorKind(code: ErrorCode): string {
  switch (code) {
    case ErrorCode.AlreadyOwned:
      return 'productAlreadyOwned';
    case ErrorCode.IapNotAvailable:
    case ErrorCode.InitConnection:
    case ErrorCode.NetworkError:
    case ErrorCode.NotPrepared:
    case ErrorCode.ServiceDisconnected:
    case ErrorCode.ServiceTimeout:
      return 'storeUnavailable';
    default:
      return 'paymentFailed';
  }
}

/** The library reports the outcome to its listeners, and not through `requestPurchase`. */
const purchaseProduct: Billing['purchase'] = (productId, accountToken) => {
  const subscriptions: EventSubscription[] = [];
  return new Promise<Awaited<ReturnType<Billing['purchase']>>>((resolve, reject) => {
    subscriptions.push(
      purchaseUpdatedListener(purchase => {
        if (purchase.productId === productId) resolve(convertPurchase(purchase, productId));
      }),
      purchaseErrorListener(({ code = ErrorCode.Unknown, message }) => {
        if (code === ErrorCode.UserCancelled) resolve({ state: 'cancelled' });
        else if (code === ErrorCode.DeferredPayment || code === ErrorCode.Pending)
          resolve({ state: 'pending', productId });
        else
          reject(new AppError(getErrorKind(code), `The purchase failed with ${code}: ${message}`));
      }),
    );
    const request = {
      apple: { sku: productId, appAccountToken: accountToken },
      google: { skus: [productId], obfuscatedAccountId: accountToken },
    };
    runConnected(() => requestPurchase({ type: 'in-app', request })).catch(reject);
  }).finally(() => subscriptions.forEach(subscription => subscription.remove()));
};

export const billing: Billing = {
  async products() {
    // The library files the App Store's non-renewing subscriptions under subscriptions.
    const type = Platform.OS === 'ios' ? 'all' : 'in-app';
    const products = await runConnected(() => fetchProducts({ skus: PRODUCT_IDS, type }));
    return (products ?? []).map(({ id, displayPrice }) => ({
      id: productIdSchema.parse(id),
      price: displayPrice,
    }));
  },

  purchase: purchaseProduct,

  async restore() {
    // On iOS, getAvailablePurchases would also return every finished non-renewing subscription.
    const purchases = await runConnected<Purchase[]>(() =>
      Platform.OS === 'ios' ? getPendingTransactionsIOS() : getAvailablePurchases(),
    );
    return purchases.flatMap(purchase => {
      const productId = productIdSchema.safeParse(purchase.productId).data;
      return productId ? convertPurchase(purchase, productId) : [];
    });
  },

  subscribe(listener) {
    const subscriptions = [
      purchaseUpdatedListener(() => listener()),
      // The library queues an error that has no listener, and would report it to the next purchase.
      purchaseErrorListener(() => undefined),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  },
};
