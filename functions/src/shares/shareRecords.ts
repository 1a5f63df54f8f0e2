import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';

import type { ShareStatus, ShareSummary } from '@contracts/api/shares';

import { ApiError } from '../core/ApiError';

export const MAX_WRONG_PIN_COUNT = 25;

/** Holds no title and no file name: those are in the encrypted chunks. */
export interface ShareRecord {
  id: string;
  state: 'uploading' | 'active' | 'revoked';
  ownerUid: string;
  senderName: string;
  /** Null for a link. */
  recipient: { uid: string; name: string; wrappedKey: string } | null;
  sizeBytes: number;
  uploadedIndexes: number[];
  expiryDays: number;
  pinHash: string | null;
  wrongPinCount: number;
  lockedUntilMs: number;
  createdAtMs: number;
  /** The deadline of the upload, the expiry, or the time of revocation, according to `state`. */
  endsAtMs: number;
  /** When maintenance next looks at the share. */
  cleanupAtMs: number;
}

/** The end time of each of an owner's shares, by id. One document, so that creations serialise. */
interface OwnerRecord {
  endTimesMs: Record<string, number>;
}

export function getShareCollection(firestore: Firestore): CollectionReference<ShareRecord> {
  return firestore.collection('shares') as CollectionReference<ShareRecord>;
}

export function getOwnerReference(
  firestore: Firestore,
  uid: string,
): DocumentReference<OwnerRecord> {
  return firestore.doc(`shareOwners/${uid}`) as DocumentReference<OwnerRecord>;
}

/** Also the answer for another user's share, so that an id reveals nothing. */
export function createNotFoundError(shareId: string): ApiError {
  return new ApiError(404, 'shareNotFound', `The caller has no share with id "${shareId}".`);
}

export async function readShare(
  firestore: Firestore,
  shareId: string,
  transaction?: Transaction,
): Promise<ShareRecord> {
  const reference = getShareCollection(firestore).doc(shareId);
  const share = (await (transaction ? transaction.get(reference) : reference.get())).data();
  if (!share) throw createNotFoundError(shareId);
  return share;
}

export async function readOwnedShare(
  firestore: Firestore,
  { uid, shareId }: { uid: string; shareId: string },
  transaction?: Transaction,
): Promise<ShareRecord> {
  const share = await readShare(firestore, shareId, transaction);
  if (share.ownerUid !== uid) throw createNotFoundError(shareId);
  return share;
}

/** Changes the state and end time, in the share and in its owner's record. */
export function writeShareState(
  firestore: Firestore,
  transaction: Transaction,
  { id, ownerUid, state, endsAtMs }: ShareRecord,
): void {
  transaction.update(getShareCollection(firestore).doc(id), {
    state,
    endsAtMs,
    cleanupAtMs: endsAtMs,
  });
  transaction.set(
    getOwnerReference(firestore, ownerUid),
    { endTimesMs: { [id]: endsAtMs } },
    { merge: true },
  );
}

export function getShareStatus(share: ShareRecord, now: Date): ShareStatus {
  if (share.state === 'revoked') return 'revoked';
  if (share.endsAtMs <= now.getTime()) return 'expired';
  if (share.wrongPinCount >= MAX_WRONG_PIN_COUNT) return 'disabled';
  return share.lockedUntilMs > now.getTime() ? 'locked' : share.state;
}

export function throwIfEnded(share: ShareRecord, now: Date): void {
  const status = getShareStatus(share, now);
  if (status === 'revoked') throw new ApiError(410, 'shareRevoked', 'The share was revoked.');
  if (status === 'expired') throw new ApiError(410, 'shareExpired', 'The share has expired.');
}

export function summarizeShare(share: ShareRecord, now: Date): ShareSummary {
  return {
    id: share.id,
    status: getShareStatus(share, now),
    senderName: share.senderName,
    recipientName: share.recipient?.name ?? null,
    hasPin: share.pinHash !== null,
    sizeBytes: share.sizeBytes,
    createdAt: new Date(share.createdAtMs).toISOString(),
    endsAt: new Date(share.endsAtMs).toISOString(),
  };
}
