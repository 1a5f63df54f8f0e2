import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions';

import { getAccountReference, getEntitlementsReference } from '../core/accountRecords';
import type { Dependencies } from '../core/dependencies';

/** An empty document, named by the uid, for each deletion that has begun and not finished. */
function getDeletionCollection(firestore: Firestore): CollectionReference {
  return firestore.collection('accountDeletions');
}

async function deleteAccountDocuments(firestore: Firestore, uid: string): Promise<void> {
  const accountReference = getAccountReference(firestore, uid);
  const colleagueCode = (await accountReference.get()).data()?.colleagueCode;
  await firestore
    .batch()
    .delete(firestore.doc(`users/${uid}`))
    .delete(firestore.doc(`colleagueCodes/${colleagueCode}`))
    .delete(getEntitlementsReference(firestore, uid))
    .delete(accountReference)
    .delete(getDeletionCollection(firestore).doc(uid))
    .commit();
}

/**
 * Until the Auth user is deleted, the caller still authenticates and can retry. After that, nobody
 * can, so maintenance removes any documents that remain.
 */
export async function deleteUserAndDocuments(
  { auth, firestore }: Dependencies,
  uid: string,
): Promise<void> {
  await getDeletionCollection(firestore).doc(uid).set({});
  await auth.deleteUser(uid);
  await deleteAccountDocuments(firestore, uid).catch(error => logger.error(error));
}

export async function finishAccountDeletions({ auth, firestore }: Dependencies): Promise<void> {
  for (const { id: uid } of (await getDeletionCollection(firestore).get()).docs) {
    // A user who still exists was told that the deletion failed, and may have kept the account.
    const { users } = await auth.getUsers([{ uid }]);
    if (users.length === 0) await deleteAccountDocuments(firestore, uid);
  }
}
