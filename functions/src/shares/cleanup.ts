import { getChunkId } from '@contracts/shareAccess';
import { countChunks } from '@contracts/sharePayload';

import type { Dependencies } from '../core/dependencies';
import { DAY_MS } from '../core/rateLimit';
import { revokeOwnedShare } from './managing';
import { getOwnerReference, getShareCollection, type ShareRecord } from './shareRecords';

/** An ended share's record stays this long, so that its link can say why it no longer opens. */
const RETENTION_MS = 7 * DAY_MS;

async function deleteChunks({ mediaStore }: Dependencies, share: ShareRecord): Promise<void> {
  const chunkIds = Array.from({ length: countChunks(share.sizeBytes) }, (_, index) =>
    getChunkId(share.id, index),
  );
  await Promise.all(chunkIds.map(chunkId => mediaStore.delete(chunkId)));
}

/** Chunks are deleted again with the record, in case an upload was in flight the first time. */
export async function removeEndedShares(dependencies: Dependencies): Promise<void> {
  const nowMs = dependencies.now().getTime();
  const { docs } = await getShareCollection(dependencies.firestore)
    .where('cleanupAtMs', '<=', nowMs)
    .get();
  for (const snapshot of docs) {
    const share = snapshot.data();
    await deleteChunks(dependencies, share);
    const deleteAtMs = share.endsAtMs + RETENTION_MS;
    if (deleteAtMs <= nowMs) await snapshot.ref.delete();
    else await snapshot.ref.update({ cleanupAtMs: deleteAtMs });
  }
}

/** Shares to the account go too: nobody else can open them, and they hold the account's name. */
export async function deleteAccountShares(dependencies: Dependencies, uid: string): Promise<void> {
  const { firestore } = dependencies;
  for (const field of ['ownerUid', 'recipient.uid']) {
    const { docs } = await getShareCollection(firestore).where(field, '==', uid).get();
    for (const snapshot of docs) {
      const share = snapshot.data();
      await revokeOwnedShare(dependencies, { uid: share.ownerUid }, { shareId: share.id });
      await deleteChunks(dependencies, share);
      await snapshot.ref.delete();
    }
  }
  await getOwnerReference(firestore, uid).delete();
}
