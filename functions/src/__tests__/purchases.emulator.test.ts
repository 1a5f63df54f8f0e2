import { logger } from 'firebase-functions';

import { deleteAccount, getAccount, getCurrentDevice } from '@contracts/api/accounts';
import { preparePurchase, redeemReceipt, startTrial } from '@contracts/api/purchases';
import { createAppStoreSigner } from '@test/backend/createAppStoreSigner';
import { getOutcome } from '@test/backend/getOutcome';
import { startPlayServer } from '@test/backend/startPlayServer';
import { startTestServer } from '@test/backend/startTestServer';

import { appStoreNotifications, purchasesModule } from '../purchases';

const DAY_MS = 86_400_000;
const PARALLEL_REQUEST_COUNT = 5;
const ANSH_TRIAL = { passKind: 'ansh', employeeCode: null };

const signer = createAppStoreSigner();
let server;
let play;
let user;
let nowMs: number;

beforeEach(async () => {
  jest.spyOn(logger, 'warn').mockImplementation();
  jest.spyOn(logger, 'error').mockImplementation();
  nowMs = Date.parse('2027-03-01T06:00:00Z');
  play = await startPlayServer();
  server = await startTestServer({
    now: () => new Date(nowMs),
    stores: { play: play.store, appStore: signer.createStore() },
  });
  user = await server.signIn();
});

const readPeriods = async (client = user) => (await client.call(getAccount)).entitlements;
const runMaintenance = () => purchasesModule.runMaintenance(server.dependencies);
const callInParallel = (endpoint, body) =>
  Promise.all(
    Array.from({ length: PARALLEL_REQUEST_COUNT }, () => getOutcome(user.call(endpoint, body))),
  );

async function payOnPlay(productId: string, { employeeCode = null, ...fields } = {}) {
  const { accountToken } = await user.call(preparePurchase, { productId, employeeCode });
  return play.addPurchase(productId, {
    obfuscatedExternalAccountId: accountToken,
    purchaseTimeMillis: String(nowMs),
    ...fields,
  });
}

async function payOnAppStore(productId: string) {
  const { accountToken } = await user.call(preparePurchase, { productId, employeeCode: null });
  return signer.createReceipt(productId, { appAccountToken: accountToken });
}

async function refundOnPlay({ token }) {
  play.voidedTokens.push(token);
  await runMaintenance();
}

const refundOnAppStore = receipt =>
  user.callPublic(appStoreNotifications, signer.createNotification('REFUND', receipt));

describe('a trial', () => {
  test("lasts one day by the server's clock", async () => {
    const account = await user.call(startTrial, { passKind: 'survey', employeeCode: ' e-12 ' });
    expect(account.entitlements).toEqual([
      {
        id: expect.any(String),
        tier: 'free',
        passKind: 'survey',
        employeeCode: 'E-12',
        startsAt: '2027-03-01T06:00:00.000Z',
        endsAt: '2027-03-02T06:00:00.000Z',
        isTrial: true,
      },
    ]);
  });

  test('is granted once to parallel requests', async () => {
    const outcomes = await callInParallel(startTrial, ANSH_TRIAL);
    expect(outcomes.filter(outcome => outcome === 'accepted')).toHaveLength(1);
    expect(await readPeriods()).toHaveLength(1);
  });

  test('of one pass leaves that of another', async () => {
    await user.call(startTrial, ANSH_TRIAL);
    const account = await user.call(startTrial, { passKind: 'reviewer', employeeCode: null });
    expect(account.usedTrials).toEqual(['ansh', 'reviewer']);
  });

  test('is not granted again after the account is deleted and recreated', async () => {
    await user.call(startTrial, ANSH_TRIAL);
    await user.call(deleteAccount);
    const recreatedUser = await server.signIn({ email: user.email });
    expect(await getOutcome(recreatedUser.call(startTrial, ANSH_TRIAL))).toBe('trialUsed');
  });

  test('of the survey pass needs an employee code', async () => {
    const body = { passKind: 'survey', employeeCode: null };
    expect(await getOutcome(user.call(startTrial, body))).toBe('invalidRequest');
  });
});

test('no purchase endpoint answers without a session', async () => {
  const calls = [startTrial, preparePurchase, redeemReceipt].map(endpoint =>
    user.callPublic(endpoint),
  );
  expect(await Promise.all(calls.map(getOutcome))).toEqual(Array(3).fill('signInRequired'));
});

describe.each([
  ['Play', payOnPlay, refundOnPlay],
  ['App Store', payOnAppStore, refundOnAppStore],
])('a %s receipt', (_store, pay, refund) => {
  test('grants its period once, however often it is replayed', async () => {
    const receipt = await pay('ansh_3_days');
    await user.call(redeemReceipt, receipt);
    nowMs += DAY_MS;
    const { account } = await user.call(redeemReceipt, receipt);
    expect(account.entitlements).toMatchObject([
      { passKind: 'ansh', isTrial: false, endsAt: '2027-03-04T06:00:00.000Z' },
    ]);
  });

  test('is refused for another account', async () => {
    const receipt = await pay('ansh_3_days');
    const otherUser = await server.signIn();
    expect(await getOutcome(otherUser.call(redeemReceipt, receipt))).toBe('receiptOfOtherAccount');
  });

  test('loses its period when refunded, and the next period starts at once', async () => {
    const receipt = await pay('ansh_3_days');
    await user.call(redeemReceipt, receipt);
    await user.call(redeemReceipt, await pay('ansh_7_days'));
    nowMs += DAY_MS;
    await refund(receipt);
    await refund(receipt);
    expect(await readPeriods()).toMatchObject([
      { startsAt: '2027-03-02T06:00:00.000Z', endsAt: '2027-03-09T06:00:00.000Z' },
    ]);
  });

  test('is refused if its refund arrived first', async () => {
    const receipt = await pay('ansh_3_days');
    await refund(receipt);
    expect(await getOutcome(user.call(redeemReceipt, receipt))).toBe('receiptRevoked');
  });
});

test('parallel requests with one receipt grant once', async () => {
  await callInParallel(redeemReceipt, await payOnPlay('ansh_3_days'));
  expect(await readPeriods()).toHaveLength(1);
});

test('a receipt is not granted again after the account is deleted and recreated', async () => {
  const receipt = await payOnPlay('pro_30_days');
  await user.call(redeemReceipt, receipt);
  await user.call(deleteAccount);
  user = await server.signIn({ email: user.email });
  await user.call(preparePurchase, { productId: 'pro_30_days', employeeCode: null });
  expect(await getOutcome(user.call(redeemReceipt, receipt))).toBe('receiptOfOtherAccount');
});

test('a receipt with no account token is refused for an account that has none', async () => {
  const receipt = play.addPurchase('pro_30_days');
  expect(await getOutcome(user.call(redeemReceipt, receipt))).toBe('receiptOfOtherAccount');
});

test.each([
  [1, 'receiptRevoked'],
  [2, 'paymentPending'],
])('purchaseState %i is refused with %s', async (purchaseState, expectedKind) => {
  const receipt = await payOnPlay('ansh_1_day', { purchaseState });
  expect(await getOutcome(user.call(redeemReceipt, receipt))).toBe(expectedKind);
});

test('a late receipt gets the employee code that was chosen before its payment', async () => {
  const receipt = await payOnPlay('survey_7_days', { employeeCode: 'FIRST' });
  nowMs += DAY_MS;
  await user.call(preparePurchase, { productId: 'survey_7_days', employeeCode: 'SECOND' });
  const { account } = await user.call(redeemReceipt, receipt);
  expect(account.entitlements).toMatchObject([{ employeeCode: 'FIRST' }]);
});

test("a receipt is granted although the store's clock dates it before the checkout", async () => {
  const purchaseTimeMillis = String(nowMs - 1000);
  const receipt = await payOnPlay('survey_7_days', { employeeCode: 'E12', purchaseTimeMillis });
  const { account } = await user.call(redeemReceipt, receipt);
  expect(account.entitlements).toMatchObject([{ employeeCode: 'E12' }]);
});

describe('a Play purchase', () => {
  test('is consumed once it is granted', async () => {
    const receipt = await payOnPlay('ansh_1_day');
    await user.call(redeemReceipt, receipt);
    expect(play.isConsumed(receipt)).toBe(true);
  });

  test('is granted when consuming fails, and maintenance consumes it', async () => {
    const receipt = await payOnPlay('ansh_1_day');
    play.failures.consume = 503;
    const { account } = await user.call(redeemReceipt, receipt);
    play.failures.consume = 0;
    await runMaintenance();
    expect([account.entitlements.length, play.isConsumed(receipt)]).toEqual([1, true]);
  });

  test('is granted on a retry after an outage of Play', async () => {
    const receipt = await payOnPlay('ansh_1_day');
    play.failures.get = 503;
    const firstOutcome = await getOutcome(user.call(redeemReceipt, receipt));
    play.failures.get = 0;
    const secondOutcome = await getOutcome(user.call(redeemReceipt, receipt));
    expect([firstOutcome, secondOutcome]).toEqual(['serverUnavailable', 'accepted']);
  });
});

describe('buying Pro', () => {
  const hasProSlot = async client => getCurrentDevice(await client.call(getAccount)).hasProSlot;
  const buyPro = async () => user.call(redeemReceipt, await payOnPlay('pro_30_days'));

  test('gives it to the paying phone and one other', async () => {
    const [second, third] = [
      await server.signIn({ email: user.email }),
      await server.signIn({ email: user.email }),
    ];
    await buyPro();
    expect([await hasProSlot(second), await hasProSlot(third), await hasProSlot(user)]).toEqual([
      true,
      false,
      true,
    ]);
  });

  test.each([
    ['after it has ended takes a slot', 30, true],
    ['while it is active takes no slot', 29, false],
  ])('on a third phone %s', async (_case, dayCount, isExpected) => {
    await buyPro();
    await server.signIn({ email: user.email });
    user = await server.signIn({ email: user.email });
    nowMs += dayCount * DAY_MS;
    await buyPro();
    expect(await hasProSlot(user)).toBe(isExpected);
  });
});
