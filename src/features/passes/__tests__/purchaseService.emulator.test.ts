import { readCachedAccount } from '@/modules/account/accountService';
import {
  preparePurchase,
  redeemReceipt,
  startTrial as startTrialEndpoint,
} from '@contracts/api/purchases';
import { FakeBilling } from '@dev/standIns/FakeBilling';
import { getOutcome } from '@test/backend/getOutcome';
import { startTestServer } from '@test/backend/startTestServer';
import { createTestPlatform } from '@test/harness/createTestServices';

import { buyProduct, restorePurchases, startTrial } from '../services/purchaseService';

const REQUEST = { productId: 'ansh_1_day', employeeCode: null };

let user;
let ports;

beforeEach(async () => {
  const platform = createTestPlatform();
  user = await (await startTestServer()).signIn({ platform });
  ports = { ...platform, ...user.ports, billing: new FakeBilling(platform) };
});

const countPeriods = async () => (await readCachedAccount(ports))?.entitlements.length ?? 0;

/** The connection drops while the store's sheet is open, and returns after the call. */
async function buyWithLostConnection() {
  const unsubscribe = ports.billing.subscribe(() => ports.network.setOnline(false));
  const outcome = await getOutcome(buyProduct(ports, REQUEST));
  unsubscribe();
  ports.network.setOnline(true);
  return outcome;
}

test('a granted purchase is finished in the store', async () => {
  await buyProduct(ports, REQUEST);
  expect([await countPeriods(), await ports.billing.restore()]).toEqual([1, []]);
});

test('a cancelled purchase is no error, and grants nothing', async () => {
  ports.billing.outcome = 'cancelled';
  expect([await buyProduct(ports, REQUEST), await countPeriods()]).toEqual(['cancelled', 0]);
});

test('a failed payment is reported', async () => {
  ports.billing.outcome = 'failed';
  expect(await getOutcome(buyProduct(ports, REQUEST))).toBe('paymentFailed');
});

test('no payment is taken while the server cannot be reached', async () => {
  ports.network.setOnline(false);
  const outcome = await getOutcome(buyProduct(ports, REQUEST));
  expect([outcome, await ports.billing.restore()]).toEqual(['offline', []]);
});

test('a payment that could not be validated is restored later', async () => {
  expect(await buyWithLostConnection()).toBe('purchaseUnconfirmed');
  expect(await restorePurchases(ports)).toBe(1);
});

test('buying again after a lost connection does not pay twice', async () => {
  await buyWithLostConnection();
  expect([await buyProduct(ports, REQUEST), await countPeriods()]).toEqual(['granted', 1]);
});

test('buying again after the response to a consumed purchase was lost does not pay twice', async () => {
  const { accountToken } = await user.call(preparePurchase, REQUEST);
  const purchase = await ports.billing.purchase(REQUEST.productId, accountToken);
  await user.call(redeemReceipt, purchase.receipt);
  await purchase.finish();
  expect([await buyProduct(ports, REQUEST), await countPeriods()]).toEqual(['granted', 1]);
});

test('buying again after a completed purchase adds a period', async () => {
  await buyProduct(ports, REQUEST);
  await buyProduct(ports, REQUEST);
  expect(await countPeriods()).toBe(2);
});

test('buying again while a payment is pending does not pay twice', async () => {
  ports.billing.outcome = 'pending';
  await buyProduct(ports, REQUEST);
  await buyProduct(ports, REQUEST);
  expect(await ports.billing.restore()).toHaveLength(1);
});

describe("another account's receipt on the phone", () => {
  beforeEach(() => ports.billing.purchase(REQUEST.productId, 'other-account-token'));

  test('does not prevent a purchase, and is left for its owner', async () => {
    await buyProduct(ports, REQUEST);
    expect([await countPeriods(), (await ports.billing.restore()).length]).toEqual([1, 1]);
  });

  test("does not prevent restoring the user's own", async () => {
    const { accountToken } = await user.call(preparePurchase, REQUEST);
    await ports.billing.purchase(REQUEST.productId, accountToken);
    expect(await restorePurchases(ports)).toBe(1);
  });
});

test('a trial whose response was lost shows after the next tap', async () => {
  const request = { passKind: 'ansh', employeeCode: null };
  await user.call(startTrialEndpoint, request);
  const outcome = await getOutcome(startTrial(ports, request));
  expect([outcome, await countPeriods()]).toEqual(['trialUsed', 1]);
});
