import { randomUUID } from 'node:crypto';

import { BACKUP_QUOTA_BYTES } from '@contracts/api/backup';
import { QUOTA_FULL_KIND } from '@contracts/api/media';
import { MediaStoreError } from '@contracts/mediaStore';

import { ApiError } from '../core/ApiError';
import type { Caller } from '../core/authenticate';
import type { Dependencies } from '../core/dependencies';
import { type ChunkRecord, createRevisionUpdate, getBackupReferences, requirePro } from './records';

/** Charges the quota before any byte is stored, and once however often the upload is retried. */
function reserveChunk(
  { firestore, now }: Dependencies,
  uid: string,
  chunkId: string,
  sizeBytes: number,
): Promise<ChunkRecord> {
  const references = getBackupReferences(firestore, uid);
  return firestore.runTransaction(async transaction => {
    const backup = (await transaction.get(references.backup)).data();
    if (!backup?.wrappedKey)
      throw new ApiError(404, 'snapshotNotFound', 'The account has not started a snapshot.');
    const existingChunk = (await transaction.get(references.chunks.doc(chunkId))).data();
    if (existingChunk) return existingChunk;

    const usedBytes = backup.usedBytes + sizeBytes;
    if (usedBytes > BACKUP_QUOTA_BYTES)
      throw new ApiError(403, QUOTA_FULL_KIND, `usedBytes would exceed ${BACKUP_QUOTA_BYTES}.`);
    const chunk = { objectId: `backup/${uid}/${randomUUID()}`, sizeBytes, isStored: false };
    transaction.create(references.chunks.doc(chunkId), chunk);
    transaction.update(references.backup, { ...createRevisionUpdate(now()), usedBytes });
    return chunk;
  });
}

/** A stored chunk is never replaced, because earlier snapshots depend on it. */
export async function storeChunk(
  dependencies: Dependencies,
  caller: Caller,
  chunkId: string,
  bytes: Uint8Array,
): Promise<void> {
  requirePro(caller);
  const { firestore, mediaStore } = dependencies;
  const chunk = await reserveChunk(dependencies, caller.uid, chunkId, bytes.length);
  if (chunk.sizeBytes !== bytes.length)
    throw new ApiError(400, 'invalidRequest', `Chunk "${chunkId}" has ${chunk.sizeBytes} bytes.`);
  if (chunk.isStored) return;

  await mediaStore.put(chunk.objectId, bytes);
  const reference = getBackupReferences(firestore, caller.uid).chunks.doc(chunkId);
  const isStillReserved = await firestore.runTransaction(async transaction => {
    if ((await transaction.get(reference)).data()?.objectId !== chunk.objectId) return false;
    transaction.update(reference, { isStored: true });
    return true;
  });
  if (isStillReserved) return;
  await mediaStore.delete(chunk.objectId);
  throw new ApiError(404, 'snapshotNotFound', `No snapshot uses chunk "${chunkId}" any more.`);
}

export async function readChunk(
  { firestore, mediaStore }: Dependencies,
  { uid }: Caller,
  chunkId: string,
): Promise<Uint8Array> {
  const missingError = new ApiError(404, 'backupDamaged', `Chunk "${chunkId}" is not stored.`);
  const chunk = (await getBackupReferences(firestore, uid).chunks.doc(chunkId).get()).data();
  if (!chunk?.isStored) throw missingError;
  return mediaStore.get(chunk.objectId).catch(error => {
    throw error instanceof MediaStoreError && error.kind === 'Refused' ? missingError : error;
  });
}

export async function readUsage(
  { firestore }: Dependencies,
  { uid }: Caller,
): Promise<{ usedBytes: number }> {
  const backup = await getBackupReferences(firestore, uid).backup.get();
  return { usedBytes: backup.data()?.usedBytes ?? 0 };
}
