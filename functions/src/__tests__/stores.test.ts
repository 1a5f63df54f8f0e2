import { createAppStoreSigner } from '@test/backend/createAppStoreSigner';
import { startPlayServer } from '@test/backend/startPlayServer';

const INVALID_RECEIPT = { kind: 'receiptInvalid' };

describe('Google Play', () => {
  let play;
  beforeEach(async () => {
    play = await startPlayServer();
  });

  test.each([
    [0, 'paid'],
    [1, 'revoked'],
    [2, 'pending'],
  ])('purchaseState %i is %s', async (purchaseState, state) => {
    const receipt = play.addPurchase('ansh_1_day', {
      purchaseState,
      obfuscatedExternalAccountId: 'account',
      purchaseTimeMillis: '1800000000000',
    });
    expect(await play.store.verifyReceipt(receipt)).toEqual({
      storeId: receipt.token,
      productId: 'ansh_1_day',
      state,
      accountToken: 'account',
      purchasedAtMs: 1_800_000_000_000,
    });
  });

  test.each([400, 404, 410])('status %i is an invalid receipt', async status => {
    play.failures.get = status;
    await expect(play.store.verifyReceipt(play.addPurchase('ansh_1_day'))).rejects.toMatchObject(
      INVALID_RECEIPT,
    );
  });

  test.each([401, 403, 429, 503])('status %i is not blamed on the receipt', async status => {
    play.failures.get = status;
    const error = await play.store
      .verifyReceipt(play.addPurchase('ansh_1_day'))
      .catch(reason => reason);
    expect([error.status, error.kind]).toEqual([status, undefined]);
  });

  test('a token that Play reports for another product is invalid', async () => {
    const receipt = play.addPurchase('pro_365_days', { productId: 'ansh_1_day' });
    await expect(play.store.verifyReceipt(receipt)).rejects.toMatchObject(INVALID_RECEIPT);
  });

  test('consuming a consumed purchase succeeds', async () => {
    const receipt = play.addPurchase('ansh_1_day', { consumptionState: 1 });
    await expect(play.store.consumePurchase(receipt)).resolves.toBeUndefined();
  });

  test.each([[[]], [['first', 'second', 'third']]])(
    'voided purchases %j are read from every page',
    async tokens => {
      play.voidedTokens.push(...tokens);
      expect(await play.store.listVoidedPurchases()).toEqual(tokens);
    },
  );
});

describe('the App Store', () => {
  const signer = createAppStoreSigner();
  const store = signer.createStore();

  test('a signed transaction gives its own product, whatever the app claims', async () => {
    const receipt = signer.createReceipt('ansh_1_day', {
      transactionId: '2000000001',
      appAccountToken: 'ABC',
      purchaseDate: 1_800_000_000_000,
    });
    expect(await store.verifyReceipt({ ...receipt, productId: 'pro_365_days' })).toEqual({
      storeId: '2000000001',
      productId: 'ansh_1_day',
      state: 'paid',
      accountToken: 'abc',
      purchasedAtMs: 1_800_000_000_000,
    });
  });

  test('a transaction with a revocationDate is revoked', async () => {
    const receipt = signer.createReceipt('ansh_1_day', { revocationDate: Date.now() });
    expect((await store.verifyReceipt(receipt)).state).toBe('revoked');
  });

  test.each([
    ['another bundle id', { bundleId: 'app.other' }],
    ['the Sandbox environment', { environment: 'Sandbox' }],
    ['the Xcode environment', { environment: 'Xcode' }],
    ['an unknown product', { productId: 'unknown' }],
    ['a date on which the chain is not valid', { signedDate: Date.parse('2019-01-01') }],
  ])('a transaction with %s is invalid', async (_case, fields) => {
    await expect(
      store.verifyReceipt(signer.createReceipt('ansh_1_day', fields)),
    ).rejects.toMatchObject(INVALID_RECEIPT);
  });

  test('a transaction from another chain is invalid', async () => {
    const receipt = createAppStoreSigner().createReceipt('ansh_1_day');
    await expect(store.verifyReceipt(receipt)).rejects.toMatchObject(INVALID_RECEIPT);
  });

  test("a payload under another payload's signature is invalid", async () => {
    const [header, , signature] = signer.createReceipt('ansh_1_day').token.split('.');
    const [, payload] = signer.createReceipt('pro_365_days').token.split('.');
    const token = [header, payload, signature].join('.');
    await expect(store.verifyReceipt({ token })).rejects.toMatchObject(INVALID_RECEIPT);
  });

  test('text that is not a signed transaction is invalid', async () => {
    await expect(store.verifyReceipt({ token: 'text' })).rejects.toMatchObject(INVALID_RECEIPT);
  });

  test('Sandbox is accepted once it is configured', async () => {
    const receipt = signer.createReceipt('ansh_1_day', { environment: 'Sandbox' });
    const purchase = await signer.createStore(['Production', 'Sandbox']).verifyReceipt(receipt);
    expect(purchase.state).toBe('paid');
  });

  test('an environment that skips the signature cannot be configured', () => {
    expect(() => signer.createStore(['Xcode'])).toThrow(/Production/);
  });

  test.each([
    ['REFUND', '2000000001'],
    ['REFUND_DECLINED', null],
  ])('a %s notification refunds %s', async (type, expectedId) => {
    const receipt = signer.createReceipt('ansh_1_day', { transactionId: '2000000001' });
    const { signedPayload } = signer.createNotification(type, receipt);
    expect(await store.readRefundNotification(signedPayload)).toBe(expectedId);
  });

  test('a notification from another chain is invalid', async () => {
    const receipt = signer.createReceipt('ansh_1_day');
    const { signedPayload } = createAppStoreSigner().createNotification('REFUND', receipt);
    await expect(store.readRefundNotification(signedPayload)).rejects.toMatchObject(
      INVALID_RECEIPT,
    );
  });
});
