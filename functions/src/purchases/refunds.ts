import type { Receipt } from '@contracts/api/purchases';

import { getEntitlementsReference, readEntitlements } from '../core/accountRecords';
import type { Dependencies } from '../core/dependencies';
import { removePeriod } from './periods';
import { getPurchaseReference } from './purchaseRecords';

/** Also records a refund of an unknown purchase, whose receipt was signed earlier and still verifies. */
export async function revokePurchase(
  { firestore, now }: Dependencies,
  store: Receipt['store'],
  storeId: string,
): Promise<void> {
  const reference = getPurchaseReference(firestore, store, storeId);
  await firestore.runTransaction(async transaction => {
    const record = (await transaction.get(reference)).data();
    if (record?.state === 'revoked') return;
    const uid = record?.uid ?? null;
    if (uid) {
      const entitlements = await readEntitlements(firestore, uid, transaction);
      transaction.set(getEntitlementsReference(firestore, uid), {
        entitlements: removePeriod(entitlements, reference.id, now()),
      });
    }
    transaction.set(reference, { uid, state: 'revoked' });
  });
}

export async function revokeVoidedPurchases(dependencies: Dependencies): Promise<void> {
  for (const storeId of await dependencies.stores.play.listVoidedPurchases())
    await revokePurchase(dependencies, 'play', storeId);
}
