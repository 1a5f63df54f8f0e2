import { randomUUID } from 'node:crypto';

import { needsEmployeeCode, PRODUCTS, type PurchaseRequest } from '@contracts/api/purchases';

import { type AccountRecord, getAccountReference, readCallerRecords } from '../core/accountRecords';
import { ApiError } from '../core/ApiError';
import type { Caller } from '../core/authenticate';
import type { Dependencies } from '../core/dependencies';
import type { VerifiedPurchase } from '../core/stores';

const MAX_CHOICE_COUNT = 100;

/** The server keeps the employee code, so that it outlasts a killed or reinstalled app. */
export function recordCheckout(
  { firestore, now }: Dependencies,
  caller: Caller,
  { productId, employeeCode }: PurchaseRequest,
): Promise<{ accountToken: string }> {
  return firestore.runTransaction(async transaction => {
    const { account } = await readCallerRecords(firestore, caller, transaction);
    const { accountToken = randomUUID(), employeeCodeChoices = [] } = account;
    if (employeeCode)
      employeeCodeChoices.push({ productId, employeeCode, chosenAtMs: now().getTime() });
    transaction.update(getAccountReference(firestore, caller.uid), {
      accountToken,
      employeeCodeChoices: employeeCodeChoices.slice(-MAX_CHOICE_COUNT),
    });
    return { accountToken };
  });
}

/**
 * The code that was last chosen for the product before the payment. If the store's clock dates the
 * payment before every choice, it is the first code, because a paid receipt must not be refused.
 */
export function getChosenEmployeeCode(
  { employeeCodeChoices = [] }: AccountRecord,
  { productId, purchasedAtMs }: VerifiedPurchase,
): string | null {
  if (!needsEmployeeCode(PRODUCTS[productId].passKind)) return null;
  const choices = employeeCodeChoices.filter(entry => entry.productId === productId);
  const choice = choices.filter(entry => entry.chosenAtMs <= purchasedAtMs).at(-1) ?? choices[0];
  if (!choice)
    throw new ApiError(400, 'receiptInvalid', `No employeeCode was chosen for "${productId}".`);
  return choice.employeeCode;
}
