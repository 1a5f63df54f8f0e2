import type { OpenedShare } from '@contracts/api/shares';
import { getChunkId } from '@contracts/shareAccess';
import { countChunks } from '@contracts/sharePayload';

import { ApiError } from '../core/ApiError';
import type { Dependencies } from '../core/dependencies';
import { MINUTE_MS } from '../core/rateLimit';
import { unwrapKey } from '../core/secrets';
import { hashPin, issueTicket, verifyTicket } from './credentials';
import {
  createNotFoundError,
  getShareCollection,
  getShareStatus,
  readShare,
  type ShareRecord,
  summarizeShare,
  throwIfEnded,
} from './shareRecords';

const WRONG_PINS_PER_LOCK = 5;
const LOCK_DURATION_MS = 15 * MINUTE_MS;

function findLockError(share: ShareRecord, now: Date): ApiError | null {
  const status = getShareStatus(share, now);
  if (status === 'disabled')
    return new ApiError(423, 'shareDisabled', 'The owner must enable the share again.');
  if (status !== 'locked') return null;
  const minutes = Math.ceil((share.lockedUntilMs - now.getTime()) / MINUTE_MS);
  return new ApiError(423, 'shareLocked', `The share is locked for ${minutes} min.`, { minutes });
}

/** Resolves to the refusal, because throwing would roll back the count of wrong PINs. */
function checkPin(
  { firestore, serverSecret, now }: Dependencies,
  shareId: string,
  pin: string,
): Promise<ApiError | null> {
  const pinHash = hashPin(serverSecret, shareId, pin);
  return firestore.runTransaction(async transaction => {
    const share = await readShare(firestore, shareId, transaction);
    const lockError = findLockError(share, now());
    if (lockError || pinHash === share.pinHash) return lockError;

    const wrongPinCount = share.wrongPinCount + 1;
    const countSinceLock = wrongPinCount % WRONG_PINS_PER_LOCK;
    const lockedUntilMs = countSinceLock === 0 ? now().getTime() + LOCK_DURATION_MS : 0;
    transaction.update(getShareCollection(firestore).doc(shareId), {
      wrongPinCount,
      lockedUntilMs,
    });
    return (
      findLockError({ ...share, wrongPinCount, lockedUntilMs }, now()) ??
      new ApiError(403, 'sharePinIncorrect', 'The PIN is incorrect.', {
        remainingCount: WRONG_PINS_PER_LOCK - countSinceLock,
      })
    );
  });
}

/** `getCallerUid` is called only for a share to a colleague. */
export async function grantAccess(
  dependencies: Dependencies,
  { shareId, pin }: { shareId: string; pin: string | null },
  getCallerUid: () => Promise<string>,
): Promise<OpenedShare> {
  const { firestore, serverSecret, now } = dependencies;
  const share = await readShare(firestore, shareId);
  const { recipient } = share;
  if (recipient && recipient.uid !== (await getCallerUid())) throw createNotFoundError(shareId);
  throwIfEnded(share, now());
  if (share.state === 'uploading') throw createNotFoundError(shareId);

  const lockError = findLockError(share, now());
  if (lockError) throw lockError;
  if (share.pinHash !== null) {
    if (pin === null) throw new ApiError(403, 'sharePinRequired', 'The share needs a PIN.');
    const refusal = await checkPin(dependencies, shareId, pin);
    if (refusal) throw refusal;
  }
  return {
    share: summarizeShare(share, now()),
    ticket: issueTicket(dependencies, shareId),
    key: recipient && unwrapKey(serverSecret, shareId, recipient.wrappedKey),
  };
}

/** Reads the share for every chunk, so that a revocation also ends the tickets already issued. */
export async function loadChunk(
  dependencies: Dependencies,
  { shareId, index, ticket }: { shareId: string; index: number; ticket: string },
): Promise<Uint8Array> {
  const { firestore, mediaStore, now } = dependencies;
  verifyTicket(dependencies, shareId, ticket);
  const share = await readShare(firestore, shareId);
  throwIfEnded(share, now());
  if (index >= countChunks(share.sizeBytes))
    throw new ApiError(404, 'chunkDamaged', `The share has no chunk ${index}.`);
  return mediaStore.get(getChunkId(shareId, index));
}
