import { createHash } from 'node:crypto';

import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';

import type { Receipt } from '@contracts/api/purchases';

/** One for each store purchase. Its document id is also the id of the entitlement. */
export interface PurchaseRecord {
  /** Null if the refund arrived before the receipt. */
  uid: string | null;
  state: 'unconsumed' | 'granted' | 'revoked';
  /** Kept only in the state `unconsumed`, in which Play has yet to be told of the grant. */
  receipt?: Receipt;
}

export function getPurchaseCollection(firestore: Firestore): CollectionReference<PurchaseRecord> {
  return firestore.collection('purchases') as CollectionReference<PurchaseRecord>;
}

export function getPurchaseReference(
  firestore: Firestore,
  store: Receipt['store'],
  storeId: string,
): DocumentReference<PurchaseRecord> {
  const id = createHash('sha256').update(`${store} ${storeId}`).digest('base64url');
  return getPurchaseCollection(firestore).doc(id);
}
