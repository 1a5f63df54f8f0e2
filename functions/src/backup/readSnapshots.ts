import type { SnapshotSummary } from '@contracts/api/backup';

import { ApiError } from '../core/ApiError';
import type { Caller } from '../core/authenticate';
import type { Dependencies } from '../core/dependencies';
import { unwrapKey } from '../core/secrets';
import { getBackupReferences } from './records';

export function createNotFoundError(snapshotId: string): ApiError {
  return new ApiError(
    404,
    'snapshotNotFound',
    `The caller has no usable snapshot "${snapshotId}".`,
  );
}

/** Returns the key in base64. */
export function unwrapBackupKey(serverSecret: string, uid: string, wrappedKey: string): string {
  return Buffer.from(unwrapKey(serverSecret, uid, wrappedKey), 'base64url').toString('base64');
}

export async function listSnapshots(
  { firestore }: Dependencies,
  { uid }: Caller,
): Promise<{ snapshots: SnapshotSummary[] }> {
  const { docs } = await getBackupReferences(firestore, uid).snapshots.get();
  const snapshots = docs.flatMap(document => {
    const { deviceId, deviceName, completion } = document.data();
    if (!completion) return [];
    const { completedAt, sizeBytes } = completion;
    return [{ id: document.id, deviceId, deviceName, completedAt, sizeBytes }];
  });
  snapshots.sort((first, second) => second.completedAt.localeCompare(first.completedAt));
  return { snapshots };
}

/** Needs no Pro: a user whose Pro has ended can still restore. */
export async function openSnapshot(
  { firestore, serverSecret }: Dependencies,
  { uid }: Caller,
  { snapshotId }: { snapshotId: string },
): Promise<{ key: string; encryptedIndex: string }> {
  const { backup, snapshots } = getBackupReferences(firestore, uid);
  const wrappedKey = (await backup.get()).data()?.wrappedKey;
  const completion = (await snapshots.doc(snapshotId).get()).data()?.completion;
  if (!wrappedKey || !completion) throw createNotFoundError(snapshotId);
  return {
    key: unwrapBackupKey(serverSecret, uid, wrappedKey),
    encryptedIndex: completion.encryptedIndex,
  };
}
