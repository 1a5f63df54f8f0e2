import { GrpcStatus } from 'firebase-admin/firestore';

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

function throwIfLocked(share: ShareRecord, now: Date): void {
  const status = getShareStatus(share, now);
  if (status === 'disabled')
    throw new ApiError(423, 'shareDisabled', 'The owner must enable the share again.');
  if (status !== 'locked') return;
  const minutes = Math.ceil((share.lockedUntilMs - now.getTime()) / MINUTE_MS);
  throw new ApiError(423, 'shareLocked', `The share is locked for ${minutes} min.`, { minutes });
}

function isWriteConflict(error: unknown): boolean {
  const { code } = error as { code?: number };
  return code === GrpcStatus.FAILED_PRECONDITION || code === GrpcStatus.ABORTED;
}

/**
 * Every attempt, right or wrong, takes effect only by a write on the version that it read, so
 * parallel guesses are judged one at a time. A conflict means that another attempt was counted,
 * so the retries end at the lock.
 */
async function checkPin(dependencies: Dependencies, shareId: string, pin: string): Promise<void> {
  const { firestore, serverSecret, now } = dependencies;
  const snapshot = await getShareCollection(firestore).doc(shareId).get();
  const share = snapshot.data();
  if (!share) throw createNotFoundError(shareId);
  throwIfLocked(share, now());

  const isCorrect = hashPin(serverSecret, shareId, pin) === share.pinHash;
  const wrongPinCount = share.wrongPinCount + (isCorrect ? 0 : 1);
  const countSinceLock = wrongPinCount % WRONG_PINS_PER_LOCK;
  const lockedUntilMs = !isCorrect && countSinceLock === 0 ? now().getTime() + LOCK_DURATION_MS : 0;
  try {
    const precondition = { lastUpdateTime: snapshot.updateTime };
    await snapshot.ref.update({ wrongPinCount, lockedUntilMs }, precondition);
  } catch (error) {
    if (!isWriteConflict(error)) throw error;
    return checkPin(dependencies, shareId, pin);
  }
  if (isCorrect) return;
  throwIfLocked({ ...share, wrongPinCount, lockedUntilMs }, now());
  throw new ApiError(403, 'sharePinIncorrect', 'The PIN is incorrect.', {
    remainingCount: WRONG_PINS_PER_LOCK - countSinceLock,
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

  throwIfLocked(share, now());
  if (share.pinHash !== null) {
    if (pin === null) throw new ApiError(403, 'sharePinRequired', 'The share needs a PIN.');
    await checkPin(dependencies, shareId, pin);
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
