import { Platform } from 'react-native';

import { billing } from '..';

const ACCOUNT_TOKEN = '7f1c1d0e-5b7a-4c53-9d0a-0a4c8f6f2b11';
const NATIVE_PURCHASE = {
  id: '2000000001',
  transactionId: '2000000001',
  productId: 'ansh_1_day',
  transactionDate: 1_800_000_000_000,
  purchaseToken: 'token',
  purchaseState: 'purchased',
  quantity: 1,
  isAutoRenewing: false,
};

const mockListeners = { update: undefined, error: undefined };
/** The native module delivers these to the first listener that is added. */
const mockQueuedErrors = [];
const mockNative = {
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  getAvailablePurchases: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  finishTransaction: jest.fn(),
  addPurchaseUpdatedListener: listener => {
    mockListeners.update = listener;
    return 1;
  },
  addPurchaseErrorListener: listener => {
    mockListeners.error = listener;
    mockQueuedErrors.splice(0).forEach(error => listener(error));
  },
  removePurchaseUpdatedListener: () => undefined,
  removePurchaseErrorListener: () => undefined,
};

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => mockNative },
}));

beforeEach(() => {
  jest.resetAllMocks();
  jest.spyOn(console, 'error').mockImplementation();
  mockNative.initConnection.mockResolvedValue(true);
  mockNative.finishTransaction.mockResolvedValue(true);
});

function purchaseWithEvent(name: 'update' | 'error', event: object) {
  mockNative.requestPurchase.mockImplementation(async () => mockListeners[name](event));
  return billing.purchase('ansh_1_day', ACCOUNT_TOKEN);
}

describe.each([
  {
    os: 'android',
    nativeStore: 'google',
    store: 'play',
    request: { google: { skus: ['ansh_1_day'], obfuscatedAccountId: ACCOUNT_TOKEN } },
    finishParameters: { android: { purchaseToken: 'token', isConsumable: true } },
    productType: 'in-app',
  },
  {
    os: 'ios',
    nativeStore: 'apple',
    store: 'appStore',
    request: { apple: { sku: 'ansh_1_day', appAccountToken: ACCOUNT_TOKEN } },
    finishParameters: { ios: { transactionId: '2000000001' } },
    productType: 'subs',
  },
])('on $os', ({ os, nativeStore, store, request, finishParameters, productType }) => {
  const purchase = { ...NATIVE_PURCHASE, platform: os, store: nativeStore };
  const receipt = { store, productId: 'ansh_1_day', token: 'token' };
  beforeEach(() => jest.replaceProperty(Platform, 'OS', os));

  test("products have the store's price", async () => {
    const product = { id: 'ansh_1_day', title: 'Ansh', description: '', displayPrice: '₹29.00' };
    mockNative.fetchProducts.mockImplementation(async (_skus, type) =>
      [productType, 'all'].includes(type) ? [{ ...product, type: productType, platform: os }] : [],
    );
    expect(await billing.products()).toEqual([{ id: 'ansh_1_day', price: '₹29.00' }]);
  });

  test('a purchase carries the account token', async () => {
    await purchaseWithEvent('update', purchase);
    expect(mockNative.requestPurchase).toHaveBeenCalledWith({ type: 'in-app', ...request });
  });

  test('a paid purchase gives a receipt, and stays unfinished', async () => {
    expect(await purchaseWithEvent('update', purchase)).toMatchObject({ state: 'paid', receipt });
    expect(mockNative.finishTransaction).not.toHaveBeenCalled();
  });

  test('finish names the purchase', async () => {
    await (await purchaseWithEvent('update', purchase)).finish();
    expect(mockNative.finishTransaction).toHaveBeenCalledWith(finishParameters);
  });

  test('restore returns the unfinished purchases of known products', async () => {
    const purchases = [purchase, { ...purchase, productId: 'retired_product' }];
    mockNative.getPendingTransactionsIOS.mockResolvedValue(purchases);
    mockNative.getAvailablePurchases.mockImplementation(async ({ android }) =>
      android?.type === 'in-app' ? purchases : [],
    );
    expect(await billing.restore()).toMatchObject([{ state: 'paid', receipt }]);
  });
});

test("Play's pending purchase is pending", async () => {
  const purchase = { ...NATIVE_PURCHASE, store: 'google', purchaseState: 'pending' };
  expect((await purchaseWithEvent('update', purchase)).state).toBe('pending');
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
])('the error %s is the state %s', async (code, state) => {
  expect((await purchaseWithEvent('error', { code, message: '' })).state).toBe(state);
});

test.each([
  ['already-owned', 'productAlreadyOwned'],
  ['network-error', 'storeUnavailable'],
  ['purchase-error', 'paymentFailed'],
])('the error %s has the kind %s', async (code, kind) => {
  await expect(purchaseWithEvent('error', { code, message: '' })).rejects.toMatchObject({ kind });
});

test("an earlier payment's queued error does not end the next purchase", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await purchaseWithEvent('error', { code: 'deferred-payment', message: '' });
  mockQueuedErrors.push({ code: 'purchase-error', message: '' });
  const unsubscribe = billing.subscribe(() => undefined);
  const purchase = await purchaseWithEvent('update', { ...NATIVE_PURCHASE, store: 'google' });
  unsubscribe();
  expect(purchase.state).toBe('paid');
});

test('a purchase fails if the store does not connect', async () => {
  mockNative.initConnection.mockRejectedValue(new Error('No Play services'));
  await expect(billing.purchase('ansh_1_day', ACCOUNT_TOKEN)).rejects.toMatchObject({
    kind: 'storeUnavailable',
  });
});
