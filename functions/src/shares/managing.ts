import { hasShareEnded, type ShareSummary } from '@contracts/api/shares';

import type { Caller } from '../core/authenticate';
import type { Dependencies } from '../core/dependencies';
import {
  getShareCollection,
  getShareStatus,
  readOwnedShare,
  summarizeShare,
  writeShareState,
} from './shareRecords';

export async function revokeOwnedShare(
  { firestore, now }: Dependencies,
  { uid }: Pick<Caller, 'uid'>,
  { shareId }: { shareId: string },
): Promise<Record<string, never>> {
  await firestore.runTransaction(async transaction => {
    const share = await readOwnedShare(firestore, { uid, shareId }, transaction);
    if (hasShareEnded(getShareStatus(share, now()))) return;
    const endsAtMs = now().getTime();
    writeShareState(firestore, transaction, { ...share, state: 'revoked', endsAtMs });
  });
  return {};
}

export async function resetWrongPins(
  { firestore }: Dependencies,
  { uid }: Caller,
  { shareId }: { shareId: string },
): Promise<Record<string, never>> {
  await readOwnedShare(firestore, { uid, shareId });
  await getShareCollection(firestore).doc(shareId).update({ wrongPinCount: 0, lockedUntilMs: 0 });
  return {};
}

/** Newest first. Sorted here, because ended shares are soon deleted and the lists stay short. */
export async function listCallerShares(
  { firestore, now }: Dependencies,
  { uid }: Caller,
): Promise<{ sent: ShareSummary[]; received: ShareSummary[] }> {
  async function listByField(field: string): Promise<ShareSummary[]> {
    const { docs } = await getShareCollection(firestore).where(field, '==', uid).get();
    return docs
      .map(snapshot => summarizeShare(snapshot.data(), now()))
      .sort((first, second) => second.createdAt.localeCompare(first.createdAt));
  }

  const [sent, received] = await Promise.all([
    listByField('ownerUid'),
    listByField('recipient.uid'),
  ]);
  return {
    sent,
    received: received.filter(({ status }) => status !== 'uploading' && !hasShareEnded(status)),
  };
}
