import { AppError, hasErrorKind } from '@/domain/AppError';
import {
  type AccountPorts,
  cacheAccount,
  callAccountApi,
  isSessionEnded,
  readCachedAccount,
  refreshAccount,
} from '@/modules/account/accountService';
import type { BillingPorts, PaidPurchase } from '@/ports/billing';
import * as endpoints from '@contracts/api/purchases';

type PurchasePorts = AccountPorts & BillingPorts;
export type PurchaseStatus = 'granted' | 'pending' | 'cancelled';

const FINAL_REFUSAL_KINDS = ['receiptInvalid', 'receiptOfOtherAccount', 'receiptRevoked'];

function isFinalRefusal(error: unknown): boolean {
  return FINAL_REFUSAL_KINDS.some(kind => hasErrorKind(error, kind));
}

/** Play refuses if the server has consumed the purchase. After any other failure it is restored. */
async function finishPurchase(purchase: PaidPurchase): Promise<void> {
  await purchase.finish().catch(() => undefined);
}

async function readCachedPeriodIds(ports: AccountPorts): Promise<string[]> {
  return (await readCachedAccount(ports))?.entitlements.map(period => period.id) ?? [];
}

/** Resolves to true if the period is new to this phone. The store keeps the receipt until then. */
async function redeemPurchase(ports: PurchasePorts, purchase: PaidPurchase): Promise<boolean> {
  const cachedIds = await readCachedPeriodIds(ports);
  try {
    const { entitlementId, account } = await callAccountApi(
      ports,
      endpoints.redeemReceipt,
      purchase.receipt,
    );
    await cacheAccount(ports, account);
    await finishPurchase(purchase);
    return !cachedIds.includes(entitlementId);
  } catch (error) {
    if (hasErrorKind(error, 'receiptRevoked')) await finishPurchase(purchase);
    if (isFinalRefusal(error) || isSessionEnded(error) || hasErrorKind(error, 'paymentPending'))
      throw error;
    throw new AppError('purchaseUnconfirmed', `redeemReceipt failed: ${error}`);
  }
}

/** Redeems every paid, unfinished purchase, and counts the new ones. Throws only if there is none. */
export async function restorePurchases(ports: PurchasePorts): Promise<number> {
  const errors: unknown[] = [];
  let grantedCount = 0;
  for (const purchase of await ports.billing.restore()) {
    try {
      if (purchase.state === 'paid' && (await redeemPurchase(ports, purchase))) grantedCount++;
    } catch (error) {
      errors.push(error);
    }
  }
  if (grantedCount === 0 && errors.length > 0) throw errors[0];
  return grantedCount;
}

/** Null if no unfinished purchase of the product stands in for a new one. */
async function resumePurchase(
  ports: PurchasePorts,
  productId: endpoints.ProductId,
): Promise<PurchaseStatus | null> {
  const purchases = await ports.billing.restore();
  for (const purchase of purchases.filter(entry => entry.productId === productId)) {
    if (purchase.state === 'pending') return 'pending';
    try {
      if (await redeemPurchase(ports, purchase)) return 'granted';
    } catch (error) {
      if (!isFinalRefusal(error)) throw error;
    }
  }
  return null;
}

/** Play stops listing a purchase that the server has consumed, even if the response was lost. */
async function fetchHasUncachedGrant(
  ports: AccountPorts,
  productId: endpoints.ProductId,
): Promise<boolean> {
  const { passKind } = endpoints.PRODUCTS[productId];
  const cachedIds = await readCachedPeriodIds(ports);
  const { entitlements } = await refreshAccount(ports);
  return entitlements.some(
    period => period.passKind === passKind && !period.isTrial && !cachedIds.includes(period.id),
  );
}

/** A user who taps again after an interruption gets the earlier purchase, and does not pay twice. */
export async function buyProduct(
  ports: PurchasePorts,
  request: endpoints.PurchaseRequest,
): Promise<PurchaseStatus> {
  const resumedStatus = await resumePurchase(ports, request.productId);
  if (resumedStatus) return resumedStatus;
  if (await fetchHasUncachedGrant(ports, request.productId)) return 'granted';

  const { accountToken } = await callAccountApi(ports, endpoints.preparePurchase, request);
  const purchase = await ports.billing.purchase(request.productId, accountToken);
  if (purchase.state !== 'paid') return purchase.state;
  await redeemPurchase(ports, purchase);
  return 'granted';
}

export async function startTrial(
  ports: AccountPorts,
  request: endpoints.TrialRequest,
): Promise<void> {
  try {
    await cacheAccount(ports, await callAccountApi(ports, endpoints.startTrial, request));
  } catch (error) {
    // Another phone, or a request whose response was lost, has started it.
    if (hasErrorKind(error, 'trialUsed')) await refreshAccount(ports);
    throw error;
  }
}
