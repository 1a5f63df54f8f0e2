import { type DocumentSnapshot, FieldValue } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions';

import type { Dependencies } from '../core/dependencies';
import { getPurchaseCollection, type PurchaseRecord } from './purchaseRecords';

/** A failure is only logged: the period is granted, and maintenance tries again. */
export async function consumePurchase(
  { stores }: Dependencies,
  snapshot: DocumentSnapshot<PurchaseRecord>,
): Promise<void> {
  const receipt = snapshot.data()?.receipt;
  if (!receipt) return;
  try {
    await stores.play.consumePurchase(receipt);
    // The precondition keeps a refund that was recorded meanwhile.
    await snapshot.ref.update(
      { state: 'granted', receipt: FieldValue.delete() },
      { lastUpdateTime: snapshot.updateTime },
    );
  } catch (error) {
    logger.warn(`Purchase "${snapshot.id}" was not marked as consumed.`, String(error));
  }
}

/** Play refunds a purchase that is still unconsumed after 3 days. */
export async function consumeRemainingPurchases(dependencies: Dependencies): Promise<void> {
  const { docs } = await getPurchaseCollection(dependencies.firestore)
    .where('state', '==', 'unconsumed')
    .get();
  for (const snapshot of docs) await consumePurchase(dependencies, snapshot);
}
