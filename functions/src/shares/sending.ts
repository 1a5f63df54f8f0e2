import { FieldValue } from 'firebase-admin/firestore';

import { MAX_FREE_SHARE_COUNT, type NewShare, type ShareSummary } from '@contracts/api/shares';
import { getChunkId } from '@contracts/shareAccess';
import { countChunks } from '@contracts/sharePayload';

import { findUidByColleagueCode, readDisplayName } from '../core/accountRecords';
import { ApiError } from '../core/ApiError';
import type { Caller } from '../core/authenticate';
import type { Dependencies } from '../core/dependencies';
import { consumeRateLimit, DAY_MS, HOUR_MS } from '../core/rateLimit';
import { wrapKey } from '../core/secrets';
import { hashPin } from './credentials';
import {
  createNotFoundError,
  getOwnerReference,
  getShareCollection,
  readOwnedShare,
  type ShareRecord,
  summarizeShare,
  throwIfEnded,
  writeShareState,
} from './shareRecords';

/** An upload that takes longer counts as abandoned. */
const UPLOAD_WINDOW_MS = DAY_MS;
const MAX_HOURLY_LOOKUP_COUNT = 120;

/** Rate-limited, so that names cannot be collected by guessing codes. */
export async function resolveColleague(
  dependencies: Dependencies,
  caller: Caller,
  code: string,
): Promise<{ uid: string; name: string }> {
  await consumeRateLimit(dependencies, {
    key: `colleague lookup ${caller.uid}`,
    maxCount: MAX_HOURLY_LOOKUP_COUNT,
    windowMs: HOUR_MS,
  });
  const uid = await findUidByColleagueCode(dependencies.firestore, code);
  if (!uid) throw new ApiError(404, 'colleagueNotFound', `No account has code "${code}".`);
  if (uid === caller.uid) throw new ApiError(400, 'colleagueIsSelf', 'The code is the caller’s.');
  const name = await readDisplayName(dependencies.firestore, uid);
  if (!name) throw new ApiError(409, 'colleagueUnnamed', `The account of "${code}" has no name.`);
  return { uid, name };
}

async function createShareRecord(
  dependencies: Dependencies,
  caller: Caller,
  { shareId, sizeBytes, expiryDays, pin, colleague }: NewShare,
): Promise<ShareRecord> {
  const { firestore, serverSecret, now } = dependencies;
  const createdAtMs = now().getTime();
  return {
    id: shareId,
    state: 'uploading',
    ownerUid: caller.uid,
    senderName: await readDisplayName(firestore, caller.uid),
    recipient: colleague && {
      ...(await resolveColleague(dependencies, caller, colleague.code)),
      wrappedKey: wrapKey(serverSecret, shareId, colleague.key),
    },
    sizeBytes,
    uploadedIndexes: [],
    expiryDays,
    pinHash: pin && hashPin(serverSecret, shareId, pin),
    wrongPinCount: 0,
    lockedUntilMs: 0,
    createdAtMs,
    endsAtMs: createdAtMs + UPLOAD_WINDOW_MS,
    cleanupAtMs: createdAtMs + UPLOAD_WINDOW_MS,
  };
}

export async function reserveShare(
  dependencies: Dependencies,
  caller: Caller,
  newShare: NewShare,
): Promise<Record<string, never>> {
  const { firestore, now } = dependencies;
  const share = await createShareRecord(dependencies, caller, newShare);
  const shareReference = getShareCollection(firestore).doc(share.id);
  const ownerReference = getOwnerReference(firestore, caller.uid);

  await firestore.runTransaction(async transaction => {
    const owner = (await transaction.get(ownerReference)).data();
    const existingShare = (await transaction.get(shareReference)).data();
    if (existingShare?.ownerUid === caller.uid) return;
    if (existingShare) throw createNotFoundError(share.id);

    const activeEntries = Object.entries(owner?.endTimesMs ?? {}).filter(
      ([, endsAtMs]) => endsAtMs > now().getTime(),
    );
    if (!caller.isPro && activeEntries.length >= MAX_FREE_SHARE_COUNT) {
      throw new ApiError(403, 'shareLimitReached', 'The free limit of active shares is reached.', {
        limit: MAX_FREE_SHARE_COUNT,
      });
    }
    transaction.create(shareReference, share);
    transaction.set(ownerReference, {
      endTimesMs: { ...Object.fromEntries(activeEntries), [share.id]: share.endsAtMs },
    });
  });
  return {};
}

export async function storeChunk(
  { firestore, mediaStore, now }: Dependencies,
  { uid }: Caller,
  { shareId, index, bytes }: { shareId: string; index: number; bytes: Uint8Array },
): Promise<void> {
  const share = await readOwnedShare(firestore, { uid, shareId });
  throwIfEnded(share, now());
  if (share.state !== 'uploading' || index >= countChunks(share.sizeBytes))
    throw new ApiError(400, 'invalidRequest', `The share does not accept chunk ${index}.`);
  await mediaStore.put(getChunkId(shareId, index), bytes);
  await getShareCollection(firestore)
    .doc(shareId)
    .update({ uploadedIndexes: FieldValue.arrayUnion(index) });
}

export function activateShare(
  { firestore, now }: Dependencies,
  { uid }: Caller,
  { shareId }: { shareId: string },
): Promise<ShareSummary> {
  return firestore.runTransaction(async transaction => {
    const share = await readOwnedShare(firestore, { uid, shareId }, transaction);
    throwIfEnded(share, now());
    if (share.state === 'active') return summarizeShare(share, now());
    if (share.uploadedIndexes.length < countChunks(share.sizeBytes))
      throw new ApiError(400, 'invalidRequest', 'Not every chunk of the share is uploaded.');

    const endsAtMs = now().getTime() + share.expiryDays * DAY_MS;
    const activeShare: ShareRecord = { ...share, state: 'active', endsAtMs };
    writeShareState(firestore, transaction, activeShare);
    return summarizeShare(activeShare, now());
  });
}
