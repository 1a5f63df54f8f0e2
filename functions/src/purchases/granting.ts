import { hasActivePro } from '@contracts/api/entitlements';
import { PRODUCTS, type Receipt } from '@contracts/api/purchases';

import {
  type AccountRecord,
  getAccountReference,
  getEntitlementsReference,
  readCallerRecords,
  readEntitlements,
} from '../core/accountRecords';
import { ApiError } from '../core/ApiError';
import type { Caller } from '../core/authenticate';
import type { Dependencies } from '../core/dependencies';
import { getChosenEmployeeCode } from './checkout';
import { consumePurchase } from './consuming';
import { appendPeriod } from './periods';
import { getPurchaseReference } from './purchaseRecords';

/** Slots left from an ended Pro are freed, so that the phone that pays for a new one has Pro. */
function resetProSlots(
  { devices }: AccountRecord,
  buyerDeviceId: string,
): AccountRecord['devices'] {
  return Object.fromEntries(
    Object.entries(devices).map(([id, device]) => [
      id,
      { ...device, hasProSlot: id === buyerDeviceId },
    ]),
  );
}

/** Grants the receipt's period unless it is already granted. Resolves to the entitlement's id. */
export async function grantPurchase(
  dependencies: Dependencies,
  caller: Caller,
  receipt: Receipt,
): Promise<string> {
  const { firestore, stores, now } = dependencies;
  const { uid, deviceId } = caller;
  const purchase = await stores[receipt.store].verifyReceipt(receipt);
  if (purchase.state === 'pending')
    throw new ApiError(409, 'paymentPending', 'The store has not received the payment.');
  const reference = getPurchaseReference(firestore, receipt.store, purchase.storeId);

  await firestore.runTransaction(async transaction => {
    const record = (await transaction.get(reference)).data();
    if (purchase.state === 'revoked' || record?.state === 'revoked')
      throw new ApiError(410, 'receiptRevoked', 'The purchase was cancelled or refunded.');
    const { account } = await readCallerRecords(firestore, caller, transaction);
    if (purchase.accountToken !== account.accountToken)
      throw new ApiError(403, 'receiptOfOtherAccount', "The accountToken is not the caller's.");
    if (record) return;

    const entitlements = await readEntitlements(firestore, uid, transaction);
    const product = PRODUCTS[purchase.productId];
    const employeeCode = getChosenEmployeeCode(account, purchase);
    const grant = { ...product, id: reference.id, employeeCode, isTrial: false };
    transaction.create(
      reference,
      receipt.store === 'play' ? { uid, state: 'unconsumed', receipt } : { uid, state: 'granted' },
    );
    transaction.set(getEntitlementsReference(firestore, uid), {
      entitlements: appendPeriod(entitlements, grant, now()),
    });
    if (product.passKind === null && !hasActivePro(entitlements, now()))
      transaction.update(getAccountReference(firestore, uid), {
        devices: resetProSlots(account, deviceId),
      });
  });

  await consumePurchase(dependencies, await reference.get());
  return reference.id;
}
